import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { isQueryDenied, subscribeToDeniedQueries } from './accessLoss';

// Android allows about 2 MB a value and 6 MB in all, and the queues need most of that.
export const MAX_CACHE_CHARACTERS = 500_000;
const SAVE_DELAY_MS = 1000;
const CHANGE_EVENT_TYPES = ['added', 'removed', 'updated'];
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

function createPersister(storage, key) {
  return {
    persistClient: (persistedClient) => storage.setItem(key, serializeCache(persistedClient)),
    restoreClient: async () => JSON.parse(await storage.getItem(key)),
    removeClient: () => storage.removeItem(key),
  };
}

/** Restores the user's read cache and keeps its stored copy current. A query opts out with `meta.isPersisted`. */
export async function persistQueryCache(queryClient, storage, userId) {
  const persister = createPersister(storage, `queryCache:${userId}`);
  const options = { queryClient, persister, buster: CACHE_VERSION };
  // The library's own throttle cannot be cancelled, so its last write would outlive the session.
  let saveTimer = null;

  /** A write that fails is repeated after the next change. */
  async function saveCache() {
    saveTimer = null;
    const dehydrateOptions = { shouldDehydrateQuery: shouldPersistQuery };
    await Promise.allSettled([persistQueryClientSave({ ...options, dehydrateOptions })]);
  }

  // The library discards a cache that it cannot read.
  await Promise.allSettled([persistQueryClientRestore({ ...options, maxAge: MAX_CACHE_AGE_MS })]);
  const unsubscribeFromDeniedQueries = subscribeToDeniedQueries(queryClient);
  const unsubscribeFromChanges = queryClient.getQueryCache().subscribe(({ type }) => {
    if (CHANGE_EVENT_TYPES.includes(type)) saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
  });

  function stopPersisting() {
    clearTimeout(saveTimer);
    unsubscribeFromChanges();
    unsubscribeFromDeniedQueries();
  }

  async function clearCache() {
    stopPersisting();
    queryClient.clear();
    await persister.removeClient();
  }

  return { stop: stopPersisting, clear: clearCache };
}
