/**
 * Puts the server's copy in every cached read before the queue forgets its action. Otherwise a connection that drops
 * before the refetch would leave the trip in its former status.
 */
export function cacheReservation(queryClient, reservation) {
  const replaceCopy = (copy) => (copy?.id === reservation.id ? reservation : copy);

  function updateQueries(queryKey, updateData) {
    for (const { queryKey: key, state } of queryClient.getQueryCache().findAll({ queryKey })) {
      if (state.data) queryClient.setQueryData(key, updateData, { updatedAt: state.dataUpdatedAt });
    }
  }

  queryClient.setQueryData(['reservations', reservation.id], reservation);
  updateQueries(['reservations', 'list'], (list) => ({
    ...list,
    pages: list.pages.map((page) => ({ ...page, items: page.items.map(replaceCopy) })),
  }));
  updateQueries(['dashboard'], ({ myTrips, ...dashboard }) => ({
    ...dashboard,
    myTrips: myTrips && { ...myTrips, nextTrip: replaceCopy(myTrips.nextTrip) },
  }));
  queryClient.invalidateQueries();
}
