import { updateCachedData, updateCachedLists } from '../../runtime/cachedData';

/**
 * Puts the server's copy in every cached read before the queue forgets its action. Otherwise a connection that drops
 * before the refetch would leave the trip in its former status.
 */
export function cacheReservation(queryClient, reservation) {
  const replaceCopy = (copy) => (copy?.id === reservation.id ? reservation : copy);

  queryClient.setQueryData(['reservations', reservation.id], reservation);
  updateCachedLists(queryClient, 'reservations', (items) => items.map(replaceCopy));
  updateCachedData(queryClient, ['dashboard'], ({ myTrips, ...dashboard }) => ({
    ...dashboard,
    myTrips: myTrips && { ...myTrips, nextTrip: replaceCopy(myTrips.nextTrip) },
  }));
  queryClient.invalidateQueries();
}
