import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { createAssignedTrip, createStartedTrip, getTimeAt, TRIP_PICKUP } from '../trips/tripFixtures.js';
import { shareTrip } from './trackingFixtures.js';

describe('a tracked trip', () => {
  it('holds the public fields and no other', async () => {
    const { trip, vehicle, openLink } = await shareTrip(await createStartedTrip());
    await trip.sendPings([595, 48.85]);
    const { pickupAddress, destAddress, destLat, destLng, progress } = await trip.getReservation();

    expect((await openLink()).body).toEqual({
      status: 'in_progress',
      timeZone: 'Europe/Paris',
      pickupAddress,
      pickupLat: TRIP_PICKUP.lat,
      pickupLng: expect.any(Number),
      destAddress,
      destLat,
      destLng,
      startAt: getTimeAt(600),
      endAt: getTimeAt(1200),
      pickupReachedAt: null,
      completedAt: null,
      vehicle: { plate: vehicle.plate, make: vehicle.make, model: vehicle.model },
      driverFirstName: 'Marco',
      positionShared: true,
      progress: {
        lat: 48.85,
        lng: 2.35,
        recordedAt: getTimeAt(595),
        headingDegrees: null,
        nextStop: 'pickup',
        remainingKm: progress.remainingKm,
        estimatedArrivalAt: progress.estimatedArrivalAt,
        fractionDone: 0,
      },
    });
  });

  it('has no position while its vehicle is on another trip', async () => {
    const fixture = await createStartedTrip();
    await fixture.trip.sendPings([595, 48.85]);
    const { openLink } = await shareTrip({ ...fixture, trip: await fixture.bookTrip({ startMinute: 60 }) });

    expect((await openLink()).body).toMatchObject({ status: 'assigned', progress: null });
  });

  it('has no position once it is completed', async () => {
    const { trip, openLink } = await shareTrip(await createStartedTrip());
    await trip.sendPings([595, 48.85]);

    await trip.completeTrip();

    expect((await openLink()).body).toMatchObject({ status: 'completed', progress: null });
  });

  it('has no position once the driver stops sharing it', async () => {
    const { trip, driver, openLink } = await shareTrip(await createStartedTrip());
    await trip.sendPings([595, 48.85]);

    await driver.put(`${trip.path}/position-sharing`, { positionShared: false });

    expect((await openLink()).body).toMatchObject({ positionShared: false, progress: null });
  });

  it('has no position, vehicle or driver once it is cancelled', async () => {
    const { trip, cancelTrip, openLink } = await shareTrip(await createStartedTrip());
    await trip.sendPings([595, 48.85]);

    await cancelTrip(trip);

    expect((await openLink()).body).toMatchObject({ progress: null, vehicle: null, driverFirstName: null });
  });

  it('follows a reassignment', async () => {
    const fixture = await shareTrip(await createAssignedTrip());
    const driver = await fixture.createDriver({ displayName: 'Elena Paz' });
    const vehicle = await fixture.createVehicle();

    await fixture.runDispatcherAction(fixture.trip, 'assign', { vehicleId: vehicle.id, driverId: driver.id });

    expect(await requireSuccess(fixture.openLink())).toMatchObject({
      vehicle: { plate: vehicle.plate },
      driverFirstName: 'Elena',
    });
  });

  it('follows an unassignment', async () => {
    const { trip, runDispatcherAction, openLink } = await shareTrip(await createAssignedTrip());

    await runDispatcherAction(trip, 'unassign');

    expect((await openLink()).body).toMatchObject({ status: 'requested', vehicle: null });
  });

  it('is kept by no cache', async () => {
    const { openLink } = await shareTrip(await createAssignedTrip());

    expect((await openLink()).headers['cache-control']).toBe('no-store');
  });
});
