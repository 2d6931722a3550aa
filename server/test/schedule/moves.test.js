import { describe, expect, it } from 'vitest';
import {
  bookReservation,
  buildWindow,
  createAssignedReservation,
  postAction,
  reloadReservation,
} from '../support/reservationFixtures.js';

const NOON_WINDOW = buildWindow('12:00', '13:00');

function moveToNoon({ dispatcher, reservation }, resourceIds) {
  return postAction(dispatcher, reservation, 'move', { startAt: NOON_WINDOW.startAt, ...resourceIds });
}

describe('POST /reservations/:id/move', () => {
  it('changes the start and the vehicle, and keeps the duration and the driver', async () => {
    const scenario = await createAssignedReservation();
    const { id: vehicleId } = await scenario.createVehicle();
    await scenario.createDriver({ displayName: 'Ana' });

    const { body } = await moveToNoon(scenario, { vehicleId });

    expect(body).toMatchObject({
      ...NOON_WINDOW,
      vehicleId,
      driverId: scenario.driver.id,
      assignMode: 'manual',
    });
  });

  it('records the edit and the assignment', async () => {
    const scenario = await createAssignedReservation();

    await moveToNoon(scenario, { vehicleId: (await scenario.createVehicle()).id });

    const events = await scenario.listEvents(scenario.reservation.id);
    expect(events.slice(2).map(({ type }) => type)).toEqual(['reservation.updated', 'reservation.assigned']);
  });

  it('completes the assignment of a request with a free vehicle', async () => {
    const { dispatcher, reservation, vehicle, driver } = await createAssignedReservation({
      assignMode: 'manual',
    });

    const { body } = await postAction(dispatcher, reservation, 'move', { driverId: driver.id });

    expect(body).toMatchObject({ status: 'assigned', vehicleId: vehicle.id, startAt: reservation.startAt });
  });

  it('replaces a driver who is booked at the new time', async () => {
    const scenario = await createAssignedReservation();
    await bookReservation(scenario.dispatcher, NOON_WINDOW);
    const freeDriver = await scenario.createDriver();

    const { body } = await moveToNoon(scenario, { vehicleId: (await scenario.createVehicle()).id });

    expect(body.driverId).toBe(freeDriver.id);
  });

  it('refuses a booked vehicle and changes nothing', async () => {
    const scenario = await createAssignedReservation();
    const { dispatcher, reservation, vehicle } = scenario;
    await bookReservation(dispatcher, NOON_WINDOW);

    const response = await moveToNoon(scenario, { vehicleId: vehicle.id });

    expect(response).toMatchObject({ status: 409, body: { code: 'vehicle_booked' } });
    const { startAt, version } = reservation;
    expect(await reloadReservation(dispatcher, reservation)).toMatchObject({ startAt, version });
  });

  it('refuses a free vehicle when no driver is free', async () => {
    const scenario = await createAssignedReservation();
    await bookReservation(scenario.dispatcher, NOON_WINDOW);

    const response = await moveToNoon(scenario, { vehicleId: (await scenario.createVehicle()).id });

    expect(response).toMatchObject({ status: 409, body: { code: 'no_free_driver' } });
  });

  it('refuses a start in the past', async () => {
    const { dispatcher, reservation } = await createAssignedReservation();

    const { body } = await postAction(dispatcher, reservation, 'move', { startAt: '2027-01-12T05:00:00Z' });

    expect(body.fieldErrors).toEqual({ startAt: 'start_in_past' });
  });

  it('refuses a stale version', async () => {
    const scenario = await createAssignedReservation();
    await postAction(scenario.dispatcher, scenario.reservation, 'unassign');

    expect((await moveToNoon(scenario)).body.code).toBe('version_conflict');
  });
});
