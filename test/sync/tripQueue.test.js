import { createAssignedTrip } from '../support/assignedTrip';
import { createReservation, PICKUP } from '../support/reservations';
import { launchTripSync } from '../support/tripSync';

const MINUTE_MS = 60_000;
const formatInstant = (timeMs) => new Date(timeMs).toISOString();

async function setUpTrip() {
  const trip = await createAssignedTrip();
  return { ...trip, phone: await launchTripSync(trip.driver) };
}

/** Queues Start, a ping and End, 10, 8 and 5 minutes ago. */
async function queueWholeTrip(phone, reservation, now = Date.now()) {
  await phone.startTrip(reservation, now - 10 * MINUTE_MS);
  await phone.device.location.emitFix({ ...PICKUP, timestampMs: now - 8 * MINUTE_MS });
  await phone.trips.endTrip(reservation, now - 5 * MINUTE_MS);
}

describe('a queued trip', () => {
  it('is sent as Start, pings, End after a restart', async () => {
    const { phone, reservation } = await setUpTrip();
    await queueWholeTrip(phone, reservation);
    const restartedPhone = await phone.restart();

    await restartedPhone.sendAll();

    expect(restartedPhone.listWrites()).toEqual(['start', 'positions', 'complete']);
  });

  it('leaves nothing in storage once it is sent', async () => {
    const { phone, reservation } = await setUpTrip();
    await queueWholeTrip(phone, reservation);

    await phone.sendAll();

    expect(await phone.device.storage.getAllKeys()).toEqual([]);
  });

  it("carries the times of the taps, on the server's clock", async () => {
    const { phone, reservation, fetchReservation } = await setUpTrip();
    const now = Date.now();
    phone.connectionStore.setState({ clockOffsetMs: 60 * MINUTE_MS });
    await queueWholeTrip(phone, reservation, now - 60 * MINUTE_MS);

    await phone.sendAll();

    expect(await fetchReservation()).toMatchObject({
      startedAt: formatInstant(now - 10 * MINUTE_MS),
      pickupReachedAt: formatInstant(now - 8 * MINUTE_MS),
      completedAt: formatInstant(now - 5 * MINUTE_MS),
    });
  });

  it.each([
    ['loseResponse', /start/],
    ['loseResponse', /complete/],
    ['captivePortal', /positions/],
    ['serverError', /complete/],
  ])('arrives whole after %s on %s', async (behavior, pattern) => {
    const { phone, reservation, fetchReservation } = await setUpTrip();
    await queueWholeTrip(phone, reservation);
    phone.network.setFault(behavior, { pattern, count: 1 });
    await expect(phone.sendAll()).rejects.toThrow();

    await phone.sendAll();

    expect(await fetchReservation()).toMatchObject({ status: 'completed', distanceKm: 0 });
    expect(phone.getState().trips).toEqual([]);
  });

  it('is kept when the session has ended', async () => {
    const { phone, reservation, driver } = await setUpTrip();
    await queueWholeTrip(phone, reservation);
    await driver.api.post('/auth/sign-out');

    await expect(phone.sendAll()).rejects.toMatchObject({ status: 401 });

    expect(phone.getState()).toMatchObject({ unsentCount: 3, pingCount: 1 });
  });

  it('replaces its copy in a cached list once it is sent', async () => {
    const { phone, reservation } = await setUpTrip();
    const queryKey = ['reservations', 'list', {}];
    phone.queryClient.setQueryData(queryKey, { pages: [{ items: [reservation] }] });
    await queueWholeTrip(phone, reservation);

    await phone.sendAll();

    expect(phone.queryClient.getQueryData(queryKey).pages[0].items[0].status).toBe('completed');
  });

  it('is sent whole before the next one', async () => {
    const trip = await createAssignedTrip({ endAt: new Date(Date.now() + 15 * MINUTE_MS) });
    const nextReservation = await createReservation(trip.requester, { startsInMinutes: 20 });
    const phone = await launchTripSync(trip.driver);
    await queueWholeTrip(phone, trip.reservation);
    await queueWholeTrip(phone, nextReservation, Date.now() + 5 * MINUTE_MS);
    const restartedPhone = await phone.restart();

    await restartedPhone.sendAll();

    expect(restartedPhone.listWrites().join()).toBe('start,positions,complete,start,positions,complete');
  });

  it("waits for the End of the vehicle's previous driver", async () => {
    const trip = await createAssignedTrip({ endAt: new Date(Date.now() + 15 * MINUTE_MS) });
    await trip.driver.api.post(`/reservations/${trip.reservation.id}/start`, {});
    const nextDriver = await trip.createUser('Driver');
    const nextReservation = await createReservation(trip.requester, { startsInMinutes: 20 });
    const phone = await launchTripSync(nextDriver);
    await phone.startTrip(nextReservation);
    await expect(phone.sendAll()).rejects.toMatchObject({ code: 'trip_in_progress' });
    await trip.driver.api.post(`/reservations/${trip.reservation.id}/complete`, {});

    await phone.sendAll();

    expect((await trip.fetchReservation(nextReservation.id)).status).toBe('in_progress');
  });
});

describe('when the server changed the trip meanwhile', () => {
  it.each([
    ['cancel', { reason: 'Flight delayed' }, 'trip_cancelled'],
    ['unassign', {}, 'trip_reassigned'],
  ])('drops the queue after %s, and keeps a notice across a restart', async (action, values, noticeCode) => {
    const { phone, reservation, postAction } = await setUpTrip();
    await queueWholeTrip(phone, reservation);
    await postAction(action, values);

    await phone.sendAll();

    expect((await phone.restart()).getState()).toMatchObject({ unsentCount: 0, trips: [{ noticeCode }] });
  });

  it("corrects a dispatcher's completion and keeps the pings recorded after it", async () => {
    const { phone, reservation, administrator, fetchReservation, fetchTrack } = await setUpTrip();
    const now = Date.now();
    await phone.startTrip(reservation, now - 10 * MINUTE_MS);
    await phone.sendAll();
    const occurredAt = formatInstant(now - 9 * MINUTE_MS);
    await administrator.api.post(`/reservations/${reservation.id}/complete`, { occurredAt });
    await phone.device.location.emitFix({ ...PICKUP, timestampMs: now - 2 * MINUTE_MS });
    await phone.trips.endTrip(reservation, now - MINUTE_MS);

    await phone.sendAll();

    expect((await fetchReservation()).completedAt).toBe(formatInstant(now - MINUTE_MS));
    expect((await fetchTrack()).trackPoints).toHaveLength(1);
  });

  it('stops sharing when a batch reports that the trip is over', async () => {
    const { phone, reservation, postAction } = await setUpTrip();
    await phone.startTrip(reservation);
    await phone.sendAll();
    await postAction('cancel', { reason: 'Flight delayed' });
    await phone.device.location.emitFix(PICKUP);

    await phone.sendAll();
    await phone.trips.refreshSharing();

    expect(phone.device.location.isUpdating()).toBe(false);
    expect(phone.getState().trips).toMatchObject([{ noticeCode: 'trip_cancelled' }]);
  });

  it('resumes a trip that was started on another phone', async () => {
    const { phone, reservation, driver } = await setUpTrip();
    await driver.api.post(`/reservations/${reservation.id}/start`, {});

    phone.trips.requestServerCheck();
    await phone.sendAll();
    await phone.trips.refreshSharing();

    expect(phone.device.location.isUpdating()).toBe(true);
  });
});

describe('with full storage', () => {
  it('reports the failed write and still sends the Start', async () => {
    const { phone, reservation, fetchReservation } = await setUpTrip();
    phone.device.storage.setFull(true);

    await phone.startTrip(reservation);
    await phone.sendAll();

    expect(phone.getState().hasStorageError).toBe(true);
    expect((await fetchReservation()).status).toBe('in_progress');
  });

  it('stores what failed as soon as there is space', async () => {
    const { phone, reservation } = await setUpTrip();
    phone.device.storage.setFull(true);
    await phone.startTrip(reservation);
    phone.device.storage.setFull(false);

    await phone.device.location.emitFix({ lat: 48.9, lng: 2.3 });

    expect(phone.getState().hasStorageError).toBe(false);
    expect((await phone.restart()).getState().queuedActions).toMatchObject([{ type: 'start' }]);
  });
});
