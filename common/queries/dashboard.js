import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { getDashboard, getTripTrends } from '../api/dashboard';

export function useDashboard(options) {
  const client = useApiClient();
  return useQuery({ queryKey: ['dashboard'], queryFn: () => getDashboard(client), ...options });
}

export function useTripTrends(dayCount, options) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['tripTrends', dayCount],
    queryFn: () => getTripTrends(client, { dayCount }),
    placeholderData: keepPreviousData,
    ...options,
  });
}
