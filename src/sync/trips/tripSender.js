import { sendPings } from '@redlane/common/api/positions';
import { completeTrip, setPositionSharing, startTrip } from '@redlane/common/api/trips';
import { cacheReservation } from './reservationCache';

const ALREADY_APPLIED_CODES = ['trip_already_started', 'trip_completed'];

/**
 * The requests of a queued trip. Each rejects when it has to be repeated.
 *
 * @param {Function} options.callApi From createApiCaller.
 */
export function createTripSender({ tripQueue, callApi, queryClient, requestServerCheck }) {
  const { pingQueue, findTrip, updateTrip } = tripQueue;

  /** The server's state wins: what is queued for the trip is dropped, and the driver is told. */
  async function dropTrip(reservationId, noticeCode) {
    await Promise.all([
      pingQueue.removePings(reservationId),
      updateTrip(reservationId, { startRequest: null, endRequest: null, isOver: true, noticeCode }),
    ]);
    queryClient.invalidateQueries();
  }

  async function applyOutcome(reservationId, { result: reservation, refusal }, changes) {
    if (reservation) {
      cacheReservation(queryClient, reservation);
      return updateTrip(reservationId, { ...changes, reservation });
    }
    if (!ALREADY_APPLIED_CODES.includes(refusal.code)) return dropTrip(reservationId, refusal.code);
    requestServerCheck();
    queryClient.invalidateQueries();
    return updateTrip(reservationId, changes);
  }

  async function sendStart({ reservation: { id }, startRequest: { values, idempotencyKey } }) {
    const outcome = await callApi(startTrip, id, values, idempotencyKey);
    if (outcome.refusal?.code === 'trip_in_progress') {
      await updateTrip(id, { isBlocked: true });
      throw outcome.refusal;
    }
    await applyOutcome(id, outcome, { startRequest: null, isBlocked: false });
  }

  async function sendEnd({ reservation: { id }, endRequest: { values, idempotencyKey } }) {
    await applyOutcome(id, await callApi(completeTrip, id, values, idempotencyKey), { endRequest: null });
  }

  async function sendSharingChange({ reservation: { id }, isPositionShared }) {
    const outcome = await callApi(setPositionSharing, id, isPositionShared);
    if (outcome.result) return applyOutcome(id, outcome);
    // The trip is over on the server. A queued End still has to go, to correct the time.
    requestServerCheck();
    return updateTrip(id, { reservation: { ...findTrip(id).reservation, positionShared: isPositionShared } });
  }

  /** A batch that is refused whole is removed too: it would be refused again, and would hold back the End. */
  async function sendPingBatch({ reservation: { id } }) {
    const { pings, removeBatch } = pingQueue.peekBatch(id);
    const { result } = await callApi(sendPings, pings);
    const hasEndedOnServer = result?.endedReservationIds.includes(id);

    // A dispatcher has completed the trip. The driver's End corrects its time, and the later pings then count.
    if (hasEndedOnServer && findTrip(id).endRequest) return sendEnd(findTrip(id));
    if (hasEndedOnServer) requestServerCheck();
    await removeBatch();
    // Saving the trip again removes it if these pings were all that it had left.
    if (findTrip(id)?.isOver) await updateTrip(id, {});
  }

  /** The function that sends the trip's next request, or null. The order is Start, pings, End. */
  function getNextSender(trip) {
    if (trip.startRequest) return sendStart;
    if (pingQueue.countPings(trip.reservation.id) > 0) return sendPingBatch;
    if (trip.endRequest) return sendEnd;
    if (!trip.isOver && trip.isPositionShared !== trip.reservation.positionShared) return sendSharingChange;
    return null;
  }

  const blockingErrorsById = new Map();

  /** A trip whose Start is blocked lets the later ones pass, and its error is thrown once they are sent. */
  async function sendNext() {
    const trip = tripQueue
      .getTrips()
      .find((candidate) => !blockingErrorsById.has(candidate.reservation.id) && getNextSender(candidate));
    if (!trip) {
      const [blockingError] = blockingErrorsById.values();
      blockingErrorsById.clear();
      if (blockingError) throw blockingError;
      return false;
    }

    try {
      await getNextSender(trip)(trip);
    } catch (error) {
      if (error.code !== 'trip_in_progress') {
        blockingErrorsById.clear();
        throw error;
      }
      blockingErrorsById.set(trip.reservation.id, error);
    }
    return true;
  }

  return { sendNext };
}
