/** Changes the data of every query under `queryKey`, and keeps its age. A refused query stays as it is, since new data would clear its error. */
export function updateCachedData(queryClient, queryKey, updateData) {
  for (const { queryKey: key, state } of queryClient.getQueryCache().findAll({ queryKey })) {
    if (state.data && !state.error?.isAccessDenied)
      queryClient.setQueryData(key, updateData, { updatedAt: state.dataUpdatedAt });
  }
}

/** Applies `updateItems` to each page of every cached list of the resource. */
export function updateCachedLists(queryClient, resourceName, updateItems) {
  updateCachedData(queryClient, [resourceName, 'list'], (list) => ({
    ...list,
    pages: list.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
  }));
}
