import { useApiClient } from '@redlane/common/api/ApiClientContext';
import { useQuery } from '@tanstack/react-query';

/** `data.bounds` is the area of the server's basemap, or null when it has none. */
export function useBasemap() {
  const client = useApiClient();
  return useQuery({ queryKey: ['basemap'], queryFn: () => client.get('/basemap'), staleTime: 'static' });
}
