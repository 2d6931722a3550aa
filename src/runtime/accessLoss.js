// The read cache outlives the right to read it. Offline, nothing else would hide what the server has refused.

export function isQueryDenied(query) {
  return Boolean(query.state.error?.isAccessDenied);
}

/** Removes a query that got 403 or 404 once no screen shows the refusal. Returns the function that unsubscribes. */
export function subscribeToDeniedQueries(queryClient) {
  const cache = queryClient.getQueryCache();

  return cache.subscribe(({ type, query }) => {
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
