import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { getDashboard } from '../api/dashboard';

export function useDashboard(options) {
  const client = useApiClient();
  return useQuery({ queryKey: ['dashboard'], queryFn: () => getDashboard(client), ...options });
}
