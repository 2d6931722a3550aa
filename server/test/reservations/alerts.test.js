import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import {
  bookReservation,
  buildWindow,
  createAssignedReservation,
  reloadReservation,
} from '../support/reservationFixtures.js';

function markDriverAbsent(dispatcher, driver, date = '2027-01-12') {
  return requireSuccess(dispatcher.post('/absences', { driverId: driver.id, fromDate: date, toDate: date }));
}

function editVehicle(dispatcher, vehicle, changes) {
  return requireSuccess(dispatcher.patch(`/vehicles/${vehicle.id}`, changes));
}

describe('alerts', () => {
  it.each([
    ['10:01', []],
    ['10:00', ['assignment_due']],
  ])('at 08:00, a %s trip without a vehicle has %j', async (startTime, alerts) => {
    const { reservation } = await createAssignedReservation({
      assignMode: 'manual',
      ...buildWindow(startTime, '11:00'),
    });

    expect(reservation.alerts).toEqual(alerts);
  });

  it.each([
    [9, []],
    [10, ['not_started']],
  ])('a trip that is %i minutes late has %j', async (lateMinutes, alerts) => {
    const { dispatcher, reservation, clock } = await createAssignedReservation();
    clock.advanceBy({ hours: 1, minutes: lateMinutes });

    expect((await reloadReservation(dispatcher, reservation)).alerts).toEqual(alerts);
  });

  it.each([
    [{ status: 'maintenance' }, ['vehicle_unavailable']],
    [{ status: 'retired' }, ['vehicle_unavailable']],
    [{ seats: 2 }, ['vehicle_unavailable']],
    [{ seats: 3 }, []],
    [{ nextServiceDate: '2027-01-12' }, ['vehicle_unavailable']],
    [{ nextServiceDate: '2027-01-11' }, []],
  ])('a trip whose vehicle gets %j stays assigned with %j', async (changes, alerts) => {
    const { dispatcher, reservation, vehicle } = await createAssignedReservation();
    await editVehicle(dispatcher, vehicle, changes);

    expect(await reloadReservation(dispatcher, reservation)).toMatchObject({ status: 'assigned', alerts });
  });

  it.each([
    ['2027-01-12', []],
    ['2027-01-13', ['driver_unavailable']],
  ])('a trip at 00:15 on 13 January whose driver is absent on %s has %j', async (date, alerts) => {
    const { dispatcher, reservation, driver } = await createAssignedReservation(
      buildWindow('00:15', '00:45', '2027-01-13'),
    );
    await markDriverAbsent(dispatcher, driver, date);

    expect((await reloadReservation(dispatcher, reservation)).alerts).toEqual(alerts);
  });

  it.each([{ active: false }, { isDriver: false }])(
    'a trip whose driver gets %j has driver_unavailable',
    async (changes) => {
      const { administrator, reservation, driver } = await createAssignedReservation();
      await requireSuccess(administrator.patch(`/users/${driver.id}`, changes));

      expect((await reloadReservation(administrator, reservation)).alerts).toEqual(['driver_unavailable']);
    },
  );

  it.each([
    [{ hasAlerts: true }, [1001, 1002]],
    [{ hasAlerts: false }, [1003, 1004]],
    [{ alert: 'driver_unavailable' }, [1001]],
    [{ needsAttention: true }, [1001, 1002, 1004]],
  ])('the list filters by %j', async (query, expectedNumbers) => {
    const { dispatcher, driver } = await createAssignedReservation();
    await bookReservation(dispatcher, { assignMode: 'manual', ...buildWindow('09:30', '10:00') });
    await bookReservation(dispatcher, buildWindow('09:00', '10:00', '2027-01-13'));
    await bookReservation(dispatcher, buildWindow('09:30', '10:00', '2027-01-13'));
    await markDriverAbsent(dispatcher, driver);

    const { items } = (await dispatcher.get('/reservations', query)).body;

    expect(items.map((reservation) => reservation.number)).toEqual(expectedNumbers);
  });

  it("a requester's list finds their own trips with alerts only", async () => {
    const { dispatcher, requester, driver } = await createAssignedReservation();
    await bookReservation(dispatcher, buildWindow('11:00', '12:00'));
    await bookReservation(requester, buildWindow('09:00', '10:00', '2027-01-13'));
    await markDriverAbsent(dispatcher, driver);

    const { items } = (await requester.get('/reservations', { hasAlerts: true })).body;

    expect(items).toMatchObject([{ number: 1001 }]);
  });
});

describe('POST /reservations/reassign', () => {
  it('replaces a vehicle in maintenance and keeps the driver', async () => {
    const { dispatcher, vehicle, driver, createVehicle, createDriver } = await createAssignedReservation();
    const spareVehicle = await createVehicle();
    await createDriver({ displayName: 'Ana' });
    await editVehicle(dispatcher, vehicle, { status: 'maintenance' });

    const response = await dispatcher.post('/reservations/reassign', { vehicleId: vehicle.id });

    expect(response.body).toMatchObject({
      reassigned: [{ vehicleId: spareVehicle.id, driverId: driver.id, alerts: [] }],
      unresolved: [],
    });
  });

  it('replaces an absent driver on the days of the absence only, and keeps the vehicle', async () => {
    const { dispatcher, reservation, vehicle, driver, createVehicle, createDriver } =
      await createAssignedReservation();
    await bookReservation(dispatcher, buildWindow('09:00', '10:00', '2027-01-13'));
    await createVehicle({ mileageKm: 1 });
    const spareDriver = await createDriver();
    await markDriverAbsent(dispatcher, driver);

    const response = await dispatcher.post('/reservations/reassign', { driverId: driver.id });

    expect(response.body.reassigned).toMatchObject([
      { id: reservation.id, vehicleId: vehicle.id, driverId: spareDriver.id },
    ]);
  });

  it('leaves a trip that finds nothing assigned, with its alert, and names the cause', async () => {
    const { dispatcher, vehicle, createVehicle } = await createAssignedReservation();
    await bookReservation(dispatcher, { passengers: 8, ...buildWindow('11:00', '12:00') });
    await createVehicle({ seats: 5 });
    await editVehicle(dispatcher, vehicle, { status: 'maintenance' });

    const response = await dispatcher.post('/reservations/reassign', { vehicleId: vehicle.id });

    expect(response.body).toMatchObject({
      reassigned: [{ number: 1001 }],
      unresolved: [
        {
          cause: 'not_enough_seats',
          reservation: { number: 1002, vehicleId: vehicle.id, alerts: ['vehicle_unavailable'] },
        },
      ],
    });
  });

  it.each([
    ['vehicleId', 'unknown_vehicle'],
    ['driverId', 'unknown_driver'],
  ])("refuses another organization's %s", async (fieldName, code) => {
    const { dispatcher } = await createAssignedReservation();
    const { reservation: foreignReservation } = await createAssignedReservation();

    const response = await dispatcher.post('/reservations/reassign', {
      [fieldName]: foreignReservation[fieldName],
    });

    expect(response).toMatchObject({ status: 422, body: { fieldErrors: { [fieldName]: code } } });
  });

  it('needs a vehicle or a driver', async () => {
    const { dispatcher } = await createAssignedReservation();

    expect((await dispatcher.post('/reservations/reassign', {})).status).toBe(422);
  });
});
