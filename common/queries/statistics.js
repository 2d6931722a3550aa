import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { getStatistics } from '../api/statistics';

// A long period reads many rows, so returning to the page or to a period does not ask again at once.
const STALE_TIME_MS = 60_000;

/** `query` is `{ fromDate, toDate, clientId }`. */
export function useStatistics(query, options) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['statistics', query],
    queryFn: () => getStatistics(client, query),
    staleTime: STALE_TIME_MS,
    ...options,
  });
}
