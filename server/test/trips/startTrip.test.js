import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { createAssignedTrip, createStartedTrip, getTimeAt } from './tripFixtures.js';

describe('POST /reservations/:id/start', () => {
  it('puts the trip in progress and the vehicle in use', async () => {
    const { trip, getVehicle } = await createAssignedTrip();

    const response = await trip.startTrip();

    expect(response.body).toMatchObject({
      status: 'in_progress',
      startedAt: getTimeAt(0),
      positionShared: true,
    });
    expect(await getVehicle()).toMatchObject({ status: 'in_use' });
  });

  it("records the driver's event", async () => {
    const { trip, driver, listEvents } = await createStartedTrip();

    const events = await listEvents(trip.id);

    expect(events.at(-1)).toMatchObject({ type: 'reservation.started', actorId: driver.id });
  });

  it('starts without position sharing', async () => {
    const { trip } = await createAssignedTrip();

    const response = await trip.startTrip({ positionShared: false });

    expect(response.body).toMatchObject({ status: 'in_progress', positionShared: false });
  });

  it.each([
    [-20 * 60, { status: 'in_progress', startedAt: getTimeAt(-20 * 60) }],
    [-20 * 60 - 1, { code: 'start_too_early' }],
  ])('applies the 30-minute rule to an occurredAt at second %i', async (seconds, expectedBody) => {
    const { trip } = await createAssignedTrip();

    const response = await trip.startTrip({ occurredAt: getTimeAt(seconds) });

    expect(response.body).toMatchObject(expectedBody);
  });

  it('clamps occurredAt to now before the 30-minute rule', async () => {
    const { bookTrip } = await createAssignedTrip();
    const laterTrip = await bookTrip({ startMinute: 60 });

    const response = await laterTrip.startTrip({ occurredAt: getTimeAt(60 * 60) });

    expect(response.body.code).toBe('start_too_early');
  });

  it('repeats its first response for the same idempotency key', async () => {
    const { trip } = await createAssignedTrip();
    const firstResponse = await trip.startTrip({}, { 'Idempotency-Key': 'start' });

    const response = await trip.startTrip({}, { 'Idempotency-Key': 'start' });

    expect(response.body).toEqual(firstResponse.body);
  });

  it('refuses a second start', async () => {
    const { trip } = await createStartedTrip();

    expect((await trip.startTrip()).body.code).toBe('trip_already_started');
  });

  it('refuses a dispatcher', async () => {
    const { trip, dispatcher } = await createAssignedTrip();

    expect((await dispatcher.post(`${trip.path}/start`)).status).toBe(403);
  });

  it('hides the trip from a driver who never had it', async () => {
    const { trip, createDriver } = await createAssignedTrip();
    const otherDriver = await createDriver();

    expect((await otherDriver.post(`${trip.path}/start`)).status).toBe(404);
  });

  it('starts with a vehicle that was put in maintenance meanwhile', async () => {
    const { trip, dispatcher, vehicle } = await createAssignedTrip();
    await requireSuccess(dispatcher.patch(`/vehicles/${vehicle.id}`, { status: 'maintenance' }));

    expect((await trip.startTrip()).body.status).toBe('in_progress');
  });
});

describe('a Start while another trip is in progress', () => {
  it("succeeds with the same key once the vehicle's previous driver has sent End", async () => {
    const { trip, bookTrip, createDriver } = await createAssignedTrip();
    const nextTrip = await bookTrip({ startMinute: 20, tripDriver: await createDriver() });
    await requireSuccess(trip.startTrip());

    const refusal = await nextTrip.startTrip({}, { 'Idempotency-Key': 'start' });
    await requireSuccess(trip.completeTrip());
    const retry = await nextTrip.startTrip({}, { 'Idempotency-Key': 'start' });

    expect(refusal).toMatchObject({ status: 409, body: { code: 'trip_in_progress' } });
    expect(retry.body.status).toBe('in_progress');
  });

  it('succeeds for one of two concurrent trips of a driver', async () => {
    const { trip, bookTrip, createVehicle } = await createAssignedTrip();
    const nextTrip = await bookTrip({ startMinute: 20, tripVehicle: await createVehicle() });

    const responses = await Promise.all([trip.startTrip(), nextTrip.startTrip()]);

    const outcomes = responses.map(({ body }) => body.code ?? body.status);
    expect(outcomes.sort()).toEqual(['in_progress', 'trip_in_progress']);
  });
});

describe.each(['startTrip', 'completeTrip'])('a queued %s', (action) => {
  it('learns that the trip was cancelled', async () => {
    const { trip, cancelTrip } = await createAssignedTrip();
    await cancelTrip(trip);

    expect(await trip[action]()).toMatchObject({ status: 409, body: { code: 'trip_cancelled' } });
  });

  it('learns that the trip was reassigned', async () => {
    const { trip, vehicle, createDriver, runDispatcherAction } = await createAssignedTrip();
    const otherDriver = await createDriver();
    await runDispatcherAction(trip, 'assign', { vehicleId: vehicle.id, driverId: otherDriver.id });

    expect(await trip[action]()).toMatchObject({ status: 409, body: { code: 'trip_reassigned' } });
  });

  it('learns that the trip was unassigned', async () => {
    const { trip, runDispatcherAction } = await createAssignedTrip();
    await runDispatcherAction(trip, 'unassign');

    expect((await trip[action]()).body.code).toBe('trip_reassigned');
  });
});

describe('PUT /reservations/:id/position-sharing', () => {
  it('changes positionShared during the trip', async () => {
    const { trip, driver } = await createStartedTrip();

    await requireSuccess(driver.put(`${trip.path}/position-sharing`, { positionShared: false }));

    expect(await trip.getReservation()).toMatchObject({ positionShared: false });
  });

  it('records no event for an unchanged value', async () => {
    const { trip, driver, listEvents } = await createStartedTrip();
    const events = await listEvents(trip.id);

    await requireSuccess(driver.put(`${trip.path}/position-sharing`, { positionShared: true }));

    expect(await listEvents(trip.id)).toEqual(events);
  });

  it('refuses anyone but the driver', async () => {
    const { trip, dispatcher } = await createStartedTrip();

    const response = await dispatcher.put(`${trip.path}/position-sharing`, { positionShared: false });

    expect(response.status).toBe(403);
  });

  it('refuses a completed trip', async () => {
    const { trip, driver } = await createStartedTrip();
    await requireSuccess(trip.completeTrip());

    const response = await driver.put(`${trip.path}/position-sharing`, { positionShared: false });

    expect(response.body.code).toBe('trip_completed');
  });
});
