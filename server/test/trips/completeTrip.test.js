import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { createAssignedTrip, createStartedTrip, getTimeAt } from './tripFixtures.js';

async function createTripCompletedByDispatcher() {
  const fixture = await createStartedTrip();
  await requireSuccess(fixture.dispatcher.post(`${fixture.trip.path}/complete`));
  fixture.clock.setTime(getTimeAt(3600));
  return fixture;
}

describe('POST /reservations/:id/complete', () => {
  it('completes the trip with its distance and frees the vehicle', async () => {
    const { trip, getVehicle } = await createStartedTrip();
    await trip.sendPings([0, 48.85], [15, 48.852]);

    const response = await trip.completeTrip();

    expect(response.body).toMatchObject({
      status: 'completed',
      completedAt: getTimeAt(600),
      distanceKm: 0.222,
    });
    expect(await getVehicle()).toMatchObject({ status: 'available' });
  });

  it('leaves the distance unknown without a ping', async () => {
    const { trip } = await createStartedTrip();

    expect((await trip.completeTrip()).body.distanceKm).toBeNull();
  });

  it('keeps a vehicle in maintenance that was put there during the trip', async () => {
    const { trip, dispatcher, vehicle, getVehicle } = await createStartedTrip();
    await requireSuccess(dispatcher.patch(`/vehicles/${vehicle.id}`, { status: 'maintenance' }));

    await requireSuccess(trip.completeTrip());

    expect(await getVehicle()).toMatchObject({ status: 'maintenance' });
  });

  it.each([
    ['now', 9000, 600],
    ['the start', -60, 0],
  ])('clamps occurredAt to %s', async (_, seconds, expectedSeconds) => {
    const { trip } = await createStartedTrip();

    const response = await trip.completeTrip({ occurredAt: getTimeAt(seconds) });

    expect(response.body.completedAt).toBe(getTimeAt(expectedSeconds));
  });

  it.each(['requester', 'supervisor'])('refuses the %s', async (userName) => {
    const fixture = await createStartedTrip();

    expect((await fixture[userName].post(`${fixture.trip.path}/complete`)).status).toBe(403);
  });

  it('refuses a trip that has not started', async () => {
    const { trip } = await createAssignedTrip();

    expect(await trip.completeTrip()).toMatchObject({ status: 409, body: { code: 'trip_not_started' } });
  });

  it("keeps the time of the driver's first End", async () => {
    const { trip } = await createStartedTrip();
    await requireSuccess(trip.completeTrip());

    expect((await trip.completeTrip({ occurredAt: getTimeAt(60) })).body.code).toBe('trip_completed');
  });

  it('repeats its first response for the same idempotency key', async () => {
    const { trip } = await createStartedTrip();
    const firstResponse = await trip.completeTrip({}, { 'Idempotency-Key': 'end' });

    const response = await trip.completeTrip({}, { 'Idempotency-Key': 'end' });

    expect(response.body).toEqual(firstResponse.body);
  });

  it('stores a whole trip made offline the day before', async () => {
    const { trip, clock } = await createAssignedTrip();
    clock.advanceBy({ days: 1 });

    await requireSuccess(trip.startTrip({ occurredAt: getTimeAt(300) }));
    await requireSuccess(trip.sendPings([300, 48.85], [400, 48.86], [700, 48.9]));
    const response = await trip.completeTrip({ occurredAt: getTimeAt(720) });

    expect(response.body).toMatchObject({
      startedAt: getTimeAt(300),
      pickupReachedAt: getTimeAt(400),
      completedAt: getTimeAt(720),
      distanceKm: 5.56,
    });
  });
});

describe("after a dispatcher's completion", () => {
  it.each([300, 900])("the driver's late End corrects the time to second %i", async (seconds) => {
    const { trip } = await createTripCompletedByDispatcher();

    const response = await trip.completeTrip({ occurredAt: getTimeAt(seconds) });

    expect(response.body).toMatchObject({ status: 'completed', completedAt: getTimeAt(seconds) });
  });

  it('an End without occurredAt corrects nothing', async () => {
    const { trip } = await createTripCompletedByDispatcher();

    expect((await trip.completeTrip()).body.code).toBe('trip_completed');
  });

  it('a dispatcher cannot correct the time', async () => {
    const { trip, administrator } = await createTripCompletedByDispatcher();

    const response = await administrator.post(`${trip.path}/complete`, { occurredAt: getTimeAt(300) });

    expect(response.body.code).toBe('invalid_transition');
  });

  it("pings up to the driver's later End count once it has arrived", async () => {
    const { trip } = await createTripCompletedByDispatcher();
    await requireSuccess(trip.completeTrip({ occurredAt: getTimeAt(900) }));

    await trip.sendPings([800, 48.85], [815, 48.852]);

    expect(await trip.getReservation()).toMatchObject({ distanceKm: 0.222 });
  });
});
