const DRIVABLE_STATUSES = ['assigned', 'in_progress'];

/**
 * The reservation as the server will hold it once the trip's queue is sent.
 * A copy that says that the trip is over or has another driver wins.
 *
 * @param {object[]} trips The trip store's.
 */
export function applyQueuedActions(cachedReservation, trips) {
  const trip = trips.find(({ reservation }) => reservation.id === cachedReservation.id);
  if (!trip) return cachedReservation;

  const isCacheOutdated = trip.reservation.version > cachedReservation.version;
  const reservation = isCacheOutdated ? trip.reservation : cachedReservation;
  const isDrivable =
    DRIVABLE_STATUSES.includes(reservation.status) && reservation.driverId === trip.reservation.driverId;
  if (!isDrivable || (trip.isOver && !trip.endRequest)) return reservation;

  const reportActions = reservation.allowedActions.filter((action) => action === 'addReport');
  const startedReservation = {
    ...reservation,
    startedAt: trip.startedAt,
    positionShared: trip.isPositionShared,
    pickupReachedAt: reservation.pickupReachedAt ?? trip.pickupReachedAt,
  };

  if (trip.endRequest) {
    return {
      ...startedReservation,
      status: 'completed',
      completedAt: trip.endRequest.values.occurredAt,
      progress: null,
      alerts: [],
      allowedActions: reportActions,
    };
  }
  if (reservation.status === 'in_progress') return startedReservation;
  return {
    ...startedReservation,
    status: 'in_progress',
    alerts: [],
    allowedActions: ['complete', ...reportActions],
  };
}
