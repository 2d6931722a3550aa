import { updateCachedLists } from './cachedData';

// The read cache outlives the right to read it. Offline, nothing else would hide what the server has refused.

export function isQueryDenied(query) {
  return Boolean(query.state.error?.isAccessDenied);
}

/** A detail starts from its copy in a list, which would show a refused record again. */
function removeListedCopies(queryClient, queryKey) {
  if (queryKey.length !== 2) return;
  const [resourceName, recordId] = queryKey;
  updateCachedLists(queryClient, resourceName, (items) => items.filter(({ id }) => id !== recordId));
}

/**
 * A query that got 403 or 404 keeps that error until it succeeds, and is removed once no screen shows the refusal.
 * Returns the function that unsubscribes.
 */
export function subscribeToDeniedQueries(queryClient) {
  const cache = queryClient.getQueryCache();
  const refusalsByQuery = new WeakMap();

  function handleError(query, error) {
    if (error.isAccessDenied) {
      refusalsByQuery.set(query, error);
      removeListedCopies(queryClient, query.queryKey);
    } else if (refusalsByQuery.has(query)) {
      // A screen shows cached data under any other error.
      query.setState({ error: refusalsByQuery.get(query) });
    }
  }

  return cache.subscribe(({ type, query, action }) => {
    if (action?.type === 'error') handleError(query, action.error);
    if (action?.type === 'success') refusalsByQuery.delete(query);
    if (type === 'observerRemoved' && isQueryDenied(query) && query.getObserversCount() === 0)
      cache.remove(query);
  });
}

/** When the user has lost a privilege or changed client, drops every read that is not on screen, and refetches the others. */
export function dropOutOfScopeQueries(queryClient, previousAccount, account) {
  const hasLostPrivilege = previousAccount.privileges.some(
    (privilege) => !account.privileges.includes(privilege),
  );
  if (!hasLostPrivilege && previousAccount.user.clientId === account.user.clientId) return;
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  queryClient.invalidateQueries();
}
