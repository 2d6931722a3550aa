import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { isQueryDenied, subscribeToDeniedQueries } from './accessLoss';

// Android allows about 2 MB a value and 6 MB in all, and the queues need most of that.
export const MAX_CACHE_CHARACTERS = 500_000;
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// Change it when a cached response changes shape: the cache is then discarded and fetched again.
const CACHE_VERSION = '1';

function shouldPersistQuery(query) {
  return query.state.data !== undefined && query.meta?.isPersisted !== false && !isQueryDenied(query);
}

/** Keeps the most recently fetched queries that fit, each as the success that last filled it. */
function serializeCache(persistedClient) {
  const newestFirst = [...persistedClient.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingCharacters = MAX_CACHE_CHARACTERS;
  for (const query of newestFirst) {
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const characterCount = JSON.stringify({ ...query, state }).length + 1;
    if (characterCount > remainingCharacters) continue;
    remainingCharacters -= characterCount;
    queries.push({ ...query, state });
  }
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

/** Restores the user's read cache and keeps its stored copy current. A query opts out with `meta.isPersisted`. */
export async function persistQueryCache(queryClient, storage, userId) {
  const key = `queryCache:${userId}`;
  let isStopped = false;

  const persister = createAsyncStoragePersister({
    key,
    serialize: serializeCache,
    storage: {
      getItem: () => storage.getItem(key),
      removeItem: () => storage.removeItem(key),
      // Writes are throttled, and a late one must not bring the cache back after sign-out.
      setItem: (_, value) => (isStopped ? undefined : storage.setItem(key, value)),
    },
  });
  const [unsubscribe, restorePromise] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_CACHE_AGE_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
  // The library discards a cache that it cannot read.
  await Promise.allSettled([restorePromise]);
  const unsubscribeFromDeniedQueries = subscribeToDeniedQueries(queryClient);

  function stop() {
    isStopped = true;
    unsubscribe();
    unsubscribeFromDeniedQueries();
  }

  async function clear() {
    stop();
    queryClient.clear();
    await persister.removeClient();
  }

  return { stop, clear };
}
