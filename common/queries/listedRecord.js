/**
 * Query options that start a detail from its copy in a cached list: it shows at once, and offline too.
 * The list's items must have the detail's shape.
 */
export function startFromListedRecord(queryClient, queryKeyPrefix, recordId) {
  function findNewestCopy() {
    return queryClient
      .getQueryCache()
      .findAll({ queryKey: [...queryKeyPrefix, 'list'] })
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .map(({ state }) => ({
        record: state.data?.pages.flatMap((page) => page.items).find((item) => item.id === recordId),
        updatedAt: state.dataUpdatedAt,
      }))
      .find((copy) => copy.record);
  }

  return {
    initialData: () => findNewestCopy()?.record,
    initialDataUpdatedAt: () => findNewestCopy()?.updatedAt,
  };
}
