import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { createClient, getClient, listClients, updateClient } from '../api/clients';
import { startFromListedRecord } from './listedRecord';
import { usePagedQuery } from './usePagedQuery';

export function useClients(filters, options) {
  return usePagedQuery(['clients'], listClients, filters, options);
}

export function useClient(clientId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['clients', clientId],
    queryFn: () => getClient(client, clientId),
    ...startFromListedRecord(useQueryClient(), ['clients'], clientId),
  });
}

export function useCreateClient() {
  const client = useApiClient();
  return useMutation({ mutationFn: (values) => createClient(client, values) });
}

export function useUpdateClient(clientId) {
  const client = useApiClient();
  return useMutation({ mutationFn: (changes) => updateClient(client, clientId, changes) });
}
