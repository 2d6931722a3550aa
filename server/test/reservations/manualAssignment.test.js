import { describe, expect, it } from 'vitest';
import {
  bookReservation,
  buildWindow,
  createAssignedReservation,
  postAction,
} from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

async function createManualReservation() {
  const fixture = await createAssignedReservation({ assignMode: 'manual' });
  const { dispatcher, vehicle, driver } = fixture;
  const assignReservation = (reservation, overrides) =>
    postAction(dispatcher, reservation, 'assign', {
      vehicleId: vehicle.id,
      driverId: driver.id,
      ...overrides,
    });
  return { ...fixture, assignReservation };
}

describe('POST /reservations/:id/assign', () => {
  it('assigns a requested reservation', async () => {
    const { reservation, vehicle, driver, assignReservation } = await createManualReservation();

    const response = await assignReservation(reservation);

    expect(response.body).toMatchObject({
      status: 'assigned',
      vehicleId: vehicle.id,
      driverId: driver.id,
      version: 2,
    });
  });

  it('makes an automatic reservation manual', async () => {
    const { dispatcher, reservation, driver, createVehicle } = await createAssignedReservation();
    const { id: vehicleId } = await createVehicle();

    const response = await postAction(dispatcher, reservation, 'assign', { vehicleId, driverId: driver.id });

    expect(response.body).toMatchObject({ assignMode: 'manual', vehicleId });
  });

  it.each(['vehicle', 'driver'])(
    'refuses only the overlapping one of three trips of one %s',
    async (sharedResource) => {
      const { requester, createVehicle, createDriver, assignReservation } = await createManualReservation();

      const outcomes = [];
      for (const times of [
        ['09:00', '10:00'],
        ['09:30', '10:30'],
        ['10:00', '11:00'],
      ]) {
        const reservation = await bookReservation(requester, {
          assignMode: 'manual',
          ...buildWindow(...times),
        });
        const otherResource =
          sharedResource === 'vehicle'
            ? { driverId: (await createDriver()).id }
            : { vehicleId: (await createVehicle()).id };
        const { status, body } = await assignReservation(reservation, otherResource);
        outcomes.push([status, body.code]);
      }

      expect(outcomes).toEqual([
        [200, undefined],
        [409, `${sharedResource}_booked`],
        [200, undefined],
      ]);
    },
  );

  it.each([
    [{ status: 'maintenance' }, 409, 'vehicle_maintenance'],
    [{ status: 'retired' }, 409, 'vehicle_retired'],
    [{ nextServiceDate: '2027-01-12' }, 409, 'vehicle_service_day'],
    [{ seats: 2 }, 422, 'vehicle_not_enough_seats'],
  ])('refuses a vehicle with %j', async (vehicleValues, status, code) => {
    const { reservation, createVehicle, assignReservation } = await createManualReservation();
    const vehicle = await createVehicle(vehicleValues);

    expect(await assignReservation(reservation, { vehicleId: vehicle.id })).toMatchObject({
      status,
      body: { code },
    });
  });

  it('refuses an absent driver', async () => {
    const { dispatcher, reservation, driver, assignReservation } = await createManualReservation();
    await dispatcher.post('/absences', { driverId: driver.id, fromDate: '2027-01-12', toDate: '2027-01-12' });

    expect((await assignReservation(reservation)).body.code).toBe('driver_absent');
  });

  it('refuses a user who is no driver', async () => {
    const { reservation, supervisor, assignReservation } = await createManualReservation();

    const response = await assignReservation(reservation, { driverId: supervisor.id });

    expect(response.body.fieldErrors).toEqual({ driverId: 'driver_inactive' });
  });

  it("refuses another organization's vehicle", async () => {
    const { reservation, assignReservation } = await createManualReservation();
    const vehicle = await (await createTestOrganization()).createVehicle();

    const response = await assignReservation(reservation, { vehicleId: vehicle.id });

    expect(response.body.fieldErrors).toEqual({ vehicleId: 'unknown_vehicle' });
  });

  it('needs both a vehicle and a driver', async () => {
    const { reservation, assignReservation } = await createManualReservation();

    const response = await assignReservation(reservation, { driverId: undefined });

    expect(response.body.fieldErrors).toEqual({ driverId: 'required' });
  });

  it('accepts one of two concurrent assignments', async () => {
    const { reservation, assignReservation } = await createManualReservation();

    const responses = await Promise.all([assignReservation(reservation), assignReservation(reservation)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('POST /reservations/:id/unassign', () => {
  it('returns the reservation to requested', async () => {
    const { dispatcher, reservation } = await createAssignedReservation();

    const response = await postAction(dispatcher, reservation, 'unassign');

    expect(response.body).toMatchObject({
      status: 'requested',
      vehicle: null,
      driver: null,
      unassignedCause: null,
    });
  });

  it('refuses a reservation that is not assigned', async () => {
    const { dispatcher, reservation } = await createManualReservation();

    expect((await postAction(dispatcher, reservation, 'unassign')).body.code).toBe('invalid_transition');
  });

  it('needs reservations.assign', async () => {
    const { requester, reservation } = await createAssignedReservation();

    expect((await postAction(requester, reservation, 'unassign')).status).toBe(403);
  });
});
