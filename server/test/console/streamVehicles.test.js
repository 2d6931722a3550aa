import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { createAssignedReservation, postAction } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { captureEvents } from './streamClient.js';

/** For each user, the vehicles that their stream was sent. */
async function captureVehicles(fixture, users, makeChange) {
  const eventsByUser = await captureEvents(fixture, users, makeChange, { skippedEventNames: [] });
  return eventsByUser.map((events) => events.flatMap(({ items }) => items ?? []));
}

/** An assigned reservation that is due, and a function that starts it. */
async function createDueTrip() {
  const fixture = await createAssignedReservation();
  fixture.clock.advanceBy({ hours: 1 });
  const startTrip = () => requireSuccess(postAction(fixture.driver, fixture.reservation, 'start'));
  return { ...fixture, startTrip };
}

describe('vehicles.updated', () => {
  it('carries an edited vehicle, and no other', async () => {
    const { dispatcher, createVehicle, ...fixture } = await createTestOrganization();
    const [vehicle] = [await createVehicle(), await createVehicle()];

    const [vehicles] = await captureVehicles(fixture, [dispatcher], () =>
      requireSuccess(dispatcher.patch(`/vehicles/${vehicle.id}`, { status: 'maintenance' })),
    );

    expect(vehicles).toMatchObject([{ id: vehicle.id, status: 'maintenance', trip: null }]);
  });

  it('carries the vehicle of a trip that starts, as GET /vehicles/positions lists it', async () => {
    const { dispatcher, startTrip, ...fixture } = await createDueTrip();

    const [vehicles] = await captureVehicles(fixture, [dispatcher], startTrip);

    expect(vehicles).toEqual((await requireSuccess(dispatcher.get('/vehicles/positions'))).items);
  });

  it('frees the vehicle of a trip that ends', async () => {
    const { dispatcher, driver, startTrip, ...fixture } = await createDueTrip();
    const trip = await startTrip();

    const [vehicles] = await captureVehicles(fixture, [dispatcher], () =>
      requireSuccess(postAction(driver, trip, 'complete')),
    );

    expect(vehicles).toMatchObject([{ status: 'available', trip: null }]);
  });

  it('is not sent for a trip that has not started', async () => {
    const { dispatcher, reservation, ...fixture } = await createAssignedReservation();

    const [vehicles] = await captureVehicles(fixture, [dispatcher], () =>
      requireSuccess(postAction(dispatcher, reservation, 'cancel', { reason: 'Not needed' })),
    );

    expect(vehicles).toEqual([]);
  });

  it('goes only to holders of fleet.track', async () => {
    const { requester, driver, startTrip, ...fixture } = await createDueTrip();
    const fleetManager = await fixture.createUser({ privileges: ['fleet.manage', 'reservations.viewAll'] });

    expect(await captureVehicles(fixture, [requester, driver, fleetManager], startTrip)).toEqual([
      [],
      [],
      [],
    ]);
  });

  it('stays within the organization', async () => {
    const fixture = await createTestOrganization();
    const { createVehicle } = await createTestOrganization();

    expect(await captureVehicles(fixture, [fixture.administrator], createVehicle)).toEqual([[]]);
  });

  it("never goes to a client's user, whatever their profile", async () => {
    const { createClient, createUser, ...fixture } = await createTestOrganization({ mode: 'b2b' });
    const clientUser = await createUser({ profile: 'Administrator', clientId: (await createClient('X')).id });

    expect(await captureVehicles(fixture, [clientUser], fixture.createVehicle)).toEqual([[]]);
  });

  it('names the reservation only to those who may read it', async () => {
    const { dispatcher, reservation, startTrip, ...fixture } = await createDueTrip();
    const tracker = await fixture.createUser({ privileges: ['fleet.track'] });

    const vehiclesByUser = await captureVehicles(fixture, [dispatcher, tracker], startTrip);

    expect(vehiclesByUser.map(([vehicle]) => vehicle.trip.reservationId)).toEqual([reservation.id, null]);
  });
});
