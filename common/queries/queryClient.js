import { MutationCache, QueryClient } from '@tanstack/react-query';

export function createQueryClient(queryOptions) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A call is always attempted and never repeated silently: a failure shows its cause and Retry at once.
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, ...queryOptions },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      // One write can change many lists and counts. Only the queries on screen are fetched again.
      onSuccess() {
        queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}
