import { createApiCaller } from './apiCaller';
import { createPositionSharing } from './positionSharing';
import { checkTripsOnServer } from './serverCheck';
import { buildTrip, createTripQueue } from './tripQueue';
import { createTripSender } from './tripSender';

/** The driver's trips: Start, End and position sharing, stored first and sent by the sync loop. */
export async function createTripSync(dependencies) {
  const { userId, apiClient, device, queryClient, connectionStore, entryStorage, requestSync } = dependencies;
  const tripQueue = await createTripQueue(entryStorage);
  const { callApi, stop: stopApiCalls } = createApiCaller(apiClient);
  const sender = createTripSender({ tripQueue, callApi, queryClient, requestServerCheck });
  const sharing = createPositionSharing({ ...dependencies, tripQueue });
  let isServerCheckDue = tripQueue.store.getState().activeTrip !== null;

  function buildRequest(tappedAtMs, values) {
    const occurredAt = new Date(connectionStore.getState().getServerTimeMs(tappedAtMs)).toISOString();
    return { idempotencyKey: device.createId(), values: { ...values, occurredAt } };
  }

  /** Does nothing while a trip is active. `tappedAtMs` is on the phone's clock. */
  async function startTrip(reservation, tappedAtMs = Date.now()) {
    const isPositionShared = (await device.location.getAccess()) === 'granted';
    if (tripQueue.store.getState().activeTrip || tripQueue.findTrip(reservation.id)?.endRequest) return;

    const startRequest = buildRequest(tappedAtMs, { positionShared: isPositionShared });
    const startedAt = startRequest.values.occurredAt;
    await tripQueue.saveTrip(buildTrip(reservation, { startedAt, startRequest, isPositionShared }));
    requestSync();
  }

  async function endTrip(reservation, tappedAtMs = Date.now()) {
    if (!tripQueue.findTrip(reservation.id)?.isOver) await sharing.queueLastFix();
    const trip = tripQueue.findTrip(reservation.id) ?? buildTrip(reservation);
    if (trip.isOver) return;

    await tripQueue.saveTrip({ ...trip, isOver: true, endRequest: buildRequest(tappedAtMs) });
    requestSync();
  }

  /** Call it when a read suggests that the server's trip in progress is not the phone's. */
  function requestServerCheck() {
    isServerCheckDue = true;
    return requestSync();
  }

  async function sendNext() {
    if (await sender.sendNext()) return true;
    if (!isServerCheckDue) return false;
    isServerCheckDue = false;
    try {
      await checkTripsOnServer({ userId, tripQueue, callApi, queryClient });
    } catch (error) {
      isServerCheckDue = true;
      throw error;
    }
    return true;
  }

  function stopTripSync() {
    stopApiCalls();
    sharing.stop();
  }

  return {
    store: tripQueue.store,
    positionStore: sharing.positionStore,
    refreshSharing: sharing.refreshSharing,
    dismissNotice: (reservationId) => tripQueue.updateTrip(reservationId, { noticeCode: null }),
    startTrip,
    endTrip,
    requestServerCheck,
    sendNext,
    stop: stopTripSync,
  };
}
