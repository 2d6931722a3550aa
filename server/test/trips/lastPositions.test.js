import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { createAssignedTrip, createStartedTrip, getTimeAt, TRIP_PICKUP } from './tripFixtures.js';

async function getProgress(trip) {
  return (await trip.getReservation()).progress;
}

async function listVehiclePositions(user) {
  return (await requireSuccess(user.get('/vehicles/positions'))).items;
}

describe('the last position', () => {
  it('only moves forward in time', async () => {
    const { trip, getVehicle } = await createStartedTrip();
    await trip.sendPings([30, 48.852], [15, 48.851]);

    await trip.sendPings([0, 48.85]);

    expect(await getVehicle()).toMatchObject({ lastLat: 48.852 });
    expect(await getProgress(trip)).toMatchObject({ lat: 48.852 });
  });

  it.each([
    ['a trip in progress replaces', false, 48.85],
    ['a completed trip keeps', true, 45],
  ])('an older ping of %s a position set by hand', async (_, isCompleted, expectedLat) => {
    const { trip, dispatcher, vehicle, getVehicle } = await createStartedTrip();
    if (isCompleted) await requireSuccess(trip.completeTrip());
    await requireSuccess(dispatcher.patch(`/vehicles/${vehicle.id}`, { lastLat: 45, lastLng: 2 }));

    await trip.sendPings([15, 48.85]);

    expect(await getVehicle()).toMatchObject({ lastLat: expectedLat });
  });

  it('takes its heading from the last two pings of a batch', async () => {
    const { trip } = await createStartedTrip();

    await trip.sendPings([0, 48.84], [15, 48.85], [30, 48.85, { lng: 2.349 }]);

    expect(await getProgress(trip)).toMatchObject({ headingDegrees: 270 });
  });

  it('keeps its heading while the vehicle is still', async () => {
    const { trip } = await createStartedTrip();

    await trip.sendPings([0, 48.851]);
    await trip.sendPings([15, 48.85]);
    await trip.sendPings([75, 48.85002]);

    expect(await getProgress(trip)).toMatchObject({ headingDegrees: 180 });
  });
});

describe("a reservation's progress", () => {
  it("is null before the trip's first ping, whatever the vehicle's position", async () => {
    const { trip, dispatcher, vehicle } = await createStartedTrip();
    await requireSuccess(dispatcher.patch(`/vehicles/${vehicle.id}`, { lastLat: 45, lastLng: 2 }));

    expect(await getProgress(trip)).toBeNull();
  });

  it('leads to the pickup while no ping is within 200 m of it', async () => {
    const { trip } = await createStartedTrip();

    await trip.sendPings([600, TRIP_PICKUP.lat - 0.0019]);

    expect(await getProgress(trip)).toMatchObject({
      nextStop: 'pickup',
      remainingKm: 0.275,
      fractionDone: 0,
    });
  });

  it('leads to the destination afterwards', async () => {
    const { trip } = await createStartedTrip();

    await trip.sendPings([300, TRIP_PICKUP.lat - 0.0017], [600, 48.88]);

    const progress = await getProgress(trip);
    expect(progress).toMatchObject({ nextStop: 'destination', remainingKm: 2.891, fractionDone: 0.5 });
    expect(progress.estimatedArrivalAt).toMatch('2027-01-12T07:15:46');
  });

  it('never estimates an arrival in the past', async () => {
    const { trip } = await createStartedTrip();

    await trip.sendPings([0, 48.855]);

    expect(await getProgress(trip)).toMatchObject({ estimatedArrivalAt: getTimeAt(600) });
  });

  it('dates the pickup by the earliest ping near it, whatever the arrival order', async () => {
    const { trip } = await createStartedTrip();

    for (const seconds of [200, 100, 300]) await trip.sendPings([seconds, TRIP_PICKUP.lat]);

    expect(await trip.getReservation()).toMatchObject({ pickupReachedAt: getTimeAt(100) });
  });
});

describe('GET /vehicles/positions', () => {
  it('describes a vehicle on a trip', async () => {
    const { trip, supervisor, vehicle } = await createStartedTrip();
    await trip.sendPings([0, 48.85], [15, 48.852, { speedKmh: 38.2 }]);

    expect(await listVehiclePositions(supervisor)).toEqual([
      {
        id: vehicle.id,
        plate: vehicle.plate,
        make: vehicle.make,
        model: vehicle.model,
        status: 'in_use',
        lastLat: 48.852,
        lastLng: 2.35,
        lastSeenAt: getTimeAt(15),
        trip: {
          reservationId: trip.id,
          driverName: 'Marco Silva',
          positionShared: true,
          speedKmh: 38.2,
          headingDegrees: 0,
        },
      },
    ]);
  });

  it('says that a driver does not share', async () => {
    const { trip, supervisor } = await createAssignedTrip();
    await requireSuccess(trip.startTrip({ positionShared: false }));

    expect(await listVehiclePositions(supervisor)).toMatchObject([
      { lastLat: null, trip: { positionShared: false } },
    ]);
  });

  it('omits the id of a reservation that the caller may not read', async () => {
    const { createUser } = await createStartedTrip();
    const tracker = await createUser({ privileges: ['fleet.track'] });

    expect(await listVehiclePositions(tracker)).toMatchObject([{ trip: { reservationId: null } }]);
  });

  it('needs fleet.track', async () => {
    const { requester } = await createStartedTrip();

    expect((await requester.get('/vehicles/positions')).status).toBe(403);
  });

  it('lists 2,000 vehicles in one response', async () => {
    const { db, organization, supervisor } = await createAssignedTrip();
    await db.executeStatement(sql`
      INSERT INTO vehicles (org_id, plate, make, model, year, fuel, seats, mileage_km, base_status)
      SELECT ${organization.id}, 'V' || number, 'Kia', 'Niro', 2024, 'hybrid', 5, 0, 'available'
      FROM generate_series(2, 2000) AS number`);

    expect(await listVehiclePositions(supervisor)).toHaveLength(2000);
  });
});
