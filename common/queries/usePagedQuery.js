import { useInfiniteQuery } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';

function selectItems({ pages }) {
  return pages.flatMap((page) => page.items);
}

export function omitEmptyFilters(filters) {
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => value !== '' && value !== null));
}

/**
 * Follows a list's `nextCursor`. `data` is the items of all fetched pages.
 * A filter that is empty or null is not sent, so that it shares the unfiltered list's cache.
 *
 * @param {unknown[]} queryKeyPrefix
 * @param {(client, query: object) => Promise<{ items: object[], nextCursor: string | null }>} listRecords
 */
export function usePagedQuery(queryKeyPrefix, listRecords, filters = {}, options = {}) {
  const client = useApiClient();
  const activeFilters = omitEmptyFilters(filters);

  return useInfiniteQuery({
    queryKey: [...queryKeyPrefix, 'list', activeFilters],
    queryFn: ({ pageParam }) => listRecords(client, { ...activeFilters, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...options,
  });
}
