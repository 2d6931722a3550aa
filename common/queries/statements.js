import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { getStatement } from '../api/statements';

/** Runs once `clientId` is known. */
export function useStatement(clientId, month) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['statements', clientId, month],
    queryFn: () => getStatement(client, clientId, month),
    enabled: Boolean(clientId),
  });
}

export function canReadStatements({ organization, hasPrivilege }) {
  return organization.mode === 'b2b' && hasPrivilege('reservations.viewAll', 'reservations.assign');
}
