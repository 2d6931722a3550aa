import { getReservation, listReservations } from '@redlane/common/api/reservations';
import { cacheReservation } from './reservationCache';
import { buildTrip } from './tripQueue';

const NOTICE_CODE_BY_STATUS = { completed: 'trip_completed', cancelled: 'trip_cancelled' };

/**
 * Compares the phone's active trip with the server's. It ends a trip that is over there, and takes on one that was
 * started elsewhere. It runs inside the sync loop, so that no Start or End is in flight meanwhile.
 */
export async function checkTripsOnServer({ userId, tripQueue, callApi, queryClient }) {
  const getActiveTrip = () => tripQueue.store.getState().activeTrip;

  async function refreshActiveTrip(reservationId) {
    const { result: reservation, refusal } = await callApi(getReservation, reservationId);
    if (tripQueue.findTrip(reservationId).isOver) return;
    if (refusal) return tripQueue.updateTrip(reservationId, { isOver: true, noticeCode: refusal.code });

    const noticeCode = NOTICE_CODE_BY_STATUS[reservation.status] ?? null;
    if (noticeCode) cacheReservation(queryClient, reservation);
    await tripQueue.updateTrip(reservationId, { reservation, isOver: noticeCode !== null, noticeCode });
  }

  async function adoptTripInProgress() {
    const { result } = await callApi(listReservations, { driverId: userId, status: 'in_progress' });
    const reservation = result?.items[0];
    if (!reservation || getActiveTrip() || tripQueue.findTrip(reservation.id)) return;
    await tripQueue.saveTrip(buildTrip(reservation));
  }

  const activeTrip = getActiveTrip();
  if (!activeTrip) await adoptTripInProgress();
  else if (!activeTrip.startRequest) await refreshActiveTrip(activeTrip.reservation.id);
}
