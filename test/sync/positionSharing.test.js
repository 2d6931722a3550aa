import { createAssignedTrip } from '../support/assignedTrip';
import { PICKUP } from '../support/reservations';
import { launchTripSync } from '../support/tripSync';

const HOUR_MS = 3_600_000;

async function startTrip({ access = 'granted' } = {}) {
  const trip = await createAssignedTrip();
  const phone = await launchTripSync(trip.driver);
  const startMs = Date.now() - 10 * 60_000;
  phone.device.location.access = access;
  await phone.startTrip(trip.reservation, startMs);

  /** Emits `count` fixes, `intervalMs` apart from the start on. `getValues` gets the fix's index. */
  async function emitFixes(count, intervalMs, getValues = () => ({})) {
    for (let index = 0; index < count; index += 1) {
      const timestampMs = startMs + index * intervalMs;
      await phone.device.location.emitFix({ ...PICKUP, timestampMs, ...getValues(index) });
    }
  }

  async function listPingSeconds() {
    await phone.sendAll();
    const { trackPoints } = await trip.fetchTrack();
    return trackPoints.map(({ recordedAt }) => (Date.parse(recordedAt) - startMs) / 1000);
  }

  return { ...trip, phone, location: phone.device.location, startMs, emitFixes, listPingSeconds };
}

describe('pings', () => {
  it('are taken at Start and every 15 s when moving', async () => {
    const { emitFixes, listPingSeconds } = await startTrip();

    await emitFixes(50, 1000);

    expect(await listPingSeconds()).toEqual([0, 15, 30, 45]);
  });

  it('are taken every 60 s when still', async () => {
    const { emitFixes, listPingSeconds } = await startTrip();

    await emitFixes(26, 5000, (index) => ({ speedKmh: 0, lat: PICKUP.lat + (index % 2) * 0.0001 }));

    expect(await listPingSeconds()).toEqual([0, 60, 120]);
  });

  it('are taken every 15 s when the position changes at an unknown speed', async () => {
    const { emitFixes, listPingSeconds } = await startTrip();

    await emitFixes(7, 5000, (index) => ({ speedKmh: null, lat: PICKUP.lat + index * 0.0005 }));

    expect(await listPingSeconds()).toEqual([0, 15, 30]);
  });

  it("leave out the system's cached fix from before the trip", async () => {
    const { phone, location, startMs } = await startTrip();

    await location.emitFix({ ...PICKUP, timestampMs: startMs - HOUR_MS });

    expect(phone.getState().pingCount).toBe(0);
  });

  it('end with the newest fix at End', async () => {
    const { phone, reservation, emitFixes, listPingSeconds } = await startTrip();
    await emitFixes(5, 5000);

    await phone.trips.endTrip(reservation);

    expect(await listPingSeconds()).toEqual([0, 15, 20]);
  });
});

describe('position sharing', () => {
  it('stops at End', async () => {
    const { phone, location, reservation } = await startTrip();

    await phone.trips.endTrip(reservation);
    await phone.trips.refreshSharing();

    expect(location.isUpdating()).toBe(false);
  });

  it('stops at sign-out', async () => {
    const { phone, location } = await startTrip();

    phone.trips.stop();

    expect(location.isUpdating()).toBe(false);
  });

  it('resumes after a restart, without the server', async () => {
    const { phone, location } = await startTrip();

    await phone.restart();

    expect(location.isUpdating()).toBe(true);
  });

  it.each([
    ['denied', 'granted', true],
    ['servicesOff', 'granted', true],
    ['granted', 'denied', false],
  ])('tells the server when access goes from %s to %s', async (access, newAccess, positionShared) => {
    const { phone, location, fetchReservation } = await startTrip({ access });
    await phone.sendAll();
    location.access = newAccess;

    await phone.trips.refreshSharing();
    await phone.sendAll();

    expect(await fetchReservation()).toMatchObject({ positionShared });
    expect(location.isUpdating()).toBe(positionShared);
  });

  it('reports that the system refused to start the updates', async () => {
    const { phone, location } = await startTrip({ access: 'denied' });
    location.access = 'granted';
    location.startUpdates = () => Promise.reject(new Error('The app is in the background'));

    await phone.trips.refreshSharing();

    expect(phone.trips.positionStore.getState().sharingStatus).toBe('failed');
  });
});
