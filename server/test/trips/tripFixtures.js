import sql from 'sql-template-tag';
import { requireSuccess } from '../support/apiClient.js';
import { bookReservation } from '../support/reservationFixtures.js';
import { TEST_START_TIME } from '../support/testClock.js';
import { createTestOrganization } from '../support/testOrganization.js';

export const TRIP_PICKUP = { lat: 48.86, lng: 2.35 };

/** The ISO time at `seconds` from the test clock's start. */
export function getTimeAt(seconds) {
  return new Date(Date.parse(TEST_START_TIME) + seconds * 1000).toISOString();
}

function createTripClient({ requester, db }, reservation, driver) {
  const path = `/reservations/${reservation.id}`;
  const buildPing = (seconds, lat, overrides) => ({
    reservationId: reservation.id,
    lat,
    lng: 2.35,
    speedKmh: 30,
    recordedAt: getTimeAt(seconds),
    ...overrides,
  });

  return {
    id: reservation.id,
    path,
    buildPing,
    startTrip: (body, headers) => driver.post(`${path}/start`, body, headers),
    completeTrip: (body, headers) => driver.post(`${path}/complete`, body, headers),
    /** Takes the arguments of `buildPing` for each ping. */
    sendPings: (...pings) => driver.post('/positions', { pings: pings.map((ping) => buildPing(...ping)) }),
    getReservation: () => requireSuccess(requester.get(path)),
    getTrack: () => requireSuccess(requester.get(`${path}/track`)),
    async countPings() {
      const row = await db.queryRow(
        sql`SELECT count(*) FROM position_pings WHERE reservation_id = ${reservation.id}`,
      );
      return row.count;
    },
  };
}

/** An organization with one driver, one vehicle and their `trip`, which is due in 10 minutes. */
export async function createAssignedTrip(options) {
  const organization = await createTestOrganization(options);
  const { requester, dispatcher, createDriver, createVehicle } = organization;
  const driver = await createDriver({ displayName: 'Marco Silva' });
  const vehicle = await createVehicle();

  async function runDispatcherAction(trip, action, body) {
    const { version } = await trip.getReservation();
    return requireSuccess(dispatcher.post(`${trip.path}/${action}`, { version, ...body }));
  }

  /** Books 10 minutes from `startMinute` of the test clock. */
  async function bookTrip({ startMinute, tripDriver = driver, tripVehicle = vehicle }) {
    const reservation = await bookReservation(requester, {
      pickupLat: TRIP_PICKUP.lat,
      startAt: getTimeAt(startMinute * 60),
      endAt: getTimeAt((startMinute + 10) * 60),
      assignMode: 'manual',
    });
    const trip = createTripClient(organization, reservation, tripDriver);
    await runDispatcherAction(trip, 'assign', { vehicleId: tripVehicle.id, driverId: tripDriver.id });
    return trip;
  }

  return {
    ...organization,
    driver,
    vehicle,
    trip: await bookTrip({ startMinute: 10 }),
    bookTrip,
    runDispatcherAction,
    cancelTrip: (trip) => runDispatcherAction(trip, 'cancel', { reason: 'No longer needed' }),
    getVehicle: () => requireSuccess(dispatcher.get(`/vehicles/${vehicle.id}`)),
  };
}

/** The same, started at second 0, with the clock at second 600. */
export async function createStartedTrip(options) {
  const fixture = await createAssignedTrip(options);
  await requireSuccess(fixture.trip.startTrip());
  fixture.clock.setTime(getTimeAt(600));
  return fixture;
}
