import { describe, expect, it } from 'vitest';
import {
  bookReservation,
  buildWindow,
  createAssignedReservation,
  editReservation,
  reloadReservation,
} from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

describe('PATCH /reservations/:id', () => {
  it('changes only the given fields', async () => {
    const { requester, reservation } = await createAssignedReservation();

    const response = await editReservation(requester, reservation, { notes: 'Two suitcases' });

    expect(response.body).toEqual({ ...reservation, notes: 'Two suitcases', version: 2 });
  });

  it('keeps the version when nothing changes', async () => {
    const { requester, reservation } = await createAssignedReservation();

    expect(
      (await editReservation(requester, reservation, { startAt: reservation.startAt })).body.version,
    ).toBe(1);
  });

  it('answers a stale version with the current reservation', async () => {
    const { dispatcher, requester, reservation } = await createAssignedReservation();
    await editReservation(dispatcher, reservation, { notes: 'First' });

    const response = await editReservation(requester, reservation, { notes: 'Second' });

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: 'version_conflict',
      currentReservation: { notes: 'First', version: 2 },
    });
  });

  it('checks a new end against the stored start', async () => {
    const { requester, reservation } = await createAssignedReservation();

    const response = await editReservation(requester, reservation, { endAt: '2027-01-12T07:30:00Z' });

    expect(response.body.fieldErrors).toEqual({ endAt: 'end_before_start' });
  });

  it('refuses to move the start into the past', async () => {
    const { requester, reservation } = await createAssignedReservation();

    const response = await editReservation(requester, reservation, buildWindow('07:00', '10:00'));

    expect(response.body.fieldErrors).toEqual({ startAt: 'start_in_past' });
  });

  it('accepts an unchanged start that has passed', async () => {
    const { requester, reservation, clock } = await createAssignedReservation();
    clock.advanceBy({ minutes: 90 });

    expect((await editReservation(requester, reservation, buildWindow('09:00', '11:00'))).status).toBe(200);
  });

  it('keeps a vehicle that still fits, even when a better one is free', async () => {
    const { requester, reservation, vehicle, createVehicle } = await createAssignedReservation();
    await createVehicle({ mileageKm: 1 });

    const response = await editReservation(requester, reservation, buildWindow('09:30', '10:30'));

    expect(response.body.vehicleId).toBe(vehicle.id);
  });

  it('assigns another vehicle in auto mode when the passengers no longer fit', async () => {
    const { requester, reservation, driver, createVehicle } = await createAssignedReservation();
    const bus = await createVehicle({ seats: 20 });

    const response = await editReservation(requester, reservation, { passengers: 9 });

    expect(response.body).toMatchObject({ vehicleId: bus.id, driverId: driver.id });
  });

  it('returns to requested with the cause in auto mode when nothing fits', async () => {
    const { requester, reservation } = await createAssignedReservation();
    await bookReservation(requester, buildWindow('11:00', '12:00'));

    const response = await editReservation(requester, reservation, buildWindow('11:30', '12:30'));

    expect(response.body).toMatchObject({
      status: 'requested',
      vehicleId: null,
      unassignedCause: 'vehicles_booked',
    });
  });

  it.each([
    [buildWindow('11:30', '12:30'), 'vehicle_booked'],
    [{ passengers: 9 }, 'vehicle_not_enough_seats'],
  ])('refuses %j in manual mode with %s', async (changes, code) => {
    const { requester, reservation } = await createAssignedReservation();
    await bookReservation(requester, buildWindow('11:00', '12:00'));

    const response = await editReservation(requester, reservation, { ...changes, assignMode: 'manual' });

    expect(response.body.code).toBe(code);
    expect(await reloadReservation(requester, reservation)).toEqual(reservation);
  });

  it('tries again for a requested automatic reservation whose window moves', async () => {
    const { requester } = await createAssignedReservation();
    const reservation = await bookReservation(requester);

    const response = await editReservation(requester, reservation, buildWindow('14:00', '15:00'));

    expect(response.body).toMatchObject({ status: 'assigned', unassignedCause: null });
  });

  it('does not unassign for a note when the vehicle is in maintenance', async () => {
    const { dispatcher, reservation, vehicle } = await createAssignedReservation();
    await dispatcher.patch(`/vehicles/${vehicle.id}`, { status: 'maintenance' });

    expect((await editReservation(dispatcher, reservation, { notes: 'Call first' })).body.status).toBe(
      'assigned',
    );
  });

  it("refuses a coordinator the edit of a colleague's reservation", async () => {
    const { reservation, createUser } = await createAssignedReservation();
    const coordinator = await createUser({ privileges: ['reservations.create', 'reservations.viewAll'] });

    expect((await editReservation(coordinator, reservation, { notes: 'Mine' })).status).toBe(403);
  });

  it("keeps a client user's reservation with their client", async () => {
    const { createClient, createUser } = await createTestOrganization({ mode: 'b2b' });
    const client = await createClient('Nortec');
    const clientUser = await createUser({ clientId: client.id });
    const reservation = await bookReservation(clientUser);

    expect((await editReservation(clientUser, reservation, { clientId: null })).body.clientId).toBe(
      client.id,
    );
  });
});
