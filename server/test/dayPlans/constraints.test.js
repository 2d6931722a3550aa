import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { postAction } from '../support/reservationFixtures.js';
import { bookTrip, createFleet, createSolvedPlan, createSwappableDay, DATE } from './dayPlanFixtures.js';

const NEXT_DATE = '2027-01-13';

function getAssignment(dayPlan, trip) {
  return dayPlan.assignments.find(({ reservationId }) => reservationId === trip.id);
}

function listCauses(dayPlan) {
  return dayPlan.unservedTrips.map(({ cause }) => cause);
}

describe('travel time', () => {
  it('gives a 10:05 pickup to another vehicle than the one that ends 40 km away at 10:00', async () => {
    const fleet = await createFleet([0, 5]);
    const longTrip = await bookTrip(fleet.requester, ['09:00', '10:00'], { toKm: 40 });
    const laterTrip = await bookTrip(fleet.requester, ['10:05', '11:00']);

    const dayPlan = await createSolvedPlan(fleet);

    expect([dayPlan.currentMetrics.unreachableCount, dayPlan.proposedMetrics.servedCount]).toEqual([1, 2]);
    expect(getAssignment(dayPlan, laterTrip).vehicleId).not.toBe(getAssignment(dayPlan, longTrip).vehicleId);
  });

  it('lists a trip that the only vehicle cannot reach, although it is assigned now', async () => {
    const fleet = await createFleet([0]);
    await bookTrip(fleet.requester, ['09:00', '10:00'], { toKm: 40 });
    const laterTrip = await bookTrip(fleet.requester, ['10:05', '11:00'], { fromKm: -1 });

    const { unservedTrips } = await createSolvedPlan(fleet);

    expect(unservedTrips).toMatchObject([
      { reservationId: laterTrip.id, cause: 'vehicles_too_far', wasAssigned: true },
    ]);
  });

  it('holds for a driver who would change vehicles', async () => {
    const fleet = await createFleet([0]);
    await fleet.createVehicle();
    await bookTrip(fleet.requester, ['09:00', '10:00'], { toKm: 40 });
    await bookTrip(fleet.requester, ['10:05', '11:00'], { toKm: 40 });

    expect(listCauses(await createSolvedPlan(fleet))).toEqual(['drivers_too_far']);
  });

  it('keeps the first pickup of the next day within reach', async () => {
    const fleet = await createFleet([0]);
    await bookTrip(fleet.requester, ['00:10', '01:00', NEXT_DATE]);
    await bookTrip(fleet.requester, ['23:00', '23:59'], { toKm: 40, assignMode: 'manual' });

    expect(listCauses(await createSolvedPlan(fleet))).toEqual(['vehicles_too_far']);
  });

  it('starts from where the last trip of the previous day ends', async () => {
    const fleet = await createFleet([0]);
    await bookTrip(fleet.requester, ['23:00', '23:59'], { toKm: 40 });
    await bookTrip(fleet.requester, ['00:10', '01:00', NEXT_DATE], { assignMode: 'manual' });

    expect(listCauses(await createSolvedPlan(fleet, NEXT_DATE))).toEqual(['vehicles_too_far']);
  });
});

describe('fixed trips', () => {
  it('include one that was assigned by hand', async () => {
    const day = await createSwappableDay();
    const { vehicleId, driverId } = day.firstTrip;
    await requireSuccess(postAction(day.dispatcher, day.firstTrip, 'assign', { vehicleId, driverId }));

    expect((await createSolvedPlan(day)).changes).toEqual([]);
  });

  it('include those due within 30 minutes', async () => {
    const day = await createSwappableDay();
    day.clock.advanceBy({ minutes: 90 });

    expect((await createSolvedPlan(day)).changes).toEqual([]);
  });

  it('are listed when they have no vehicle', async () => {
    const fleet = await createFleet([0]);
    await bookTrip(fleet.requester, ['08:20', '09:00'], { assignMode: 'manual' });

    expect(listCauses(await createSolvedPlan(fleet))).toEqual(['due_soon']);
  });

  it.each([[['start']], [['start', 'complete']]])('block their window after %j', async (actions) => {
    const fleet = await createFleet([0]);
    const trip = await bookTrip(fleet.requester, ['08:00', '12:00']);
    for (const action of actions) {
      await requireSuccess(fleet.drivers[0].post(`/reservations/${trip.id}/${action}`));
    }
    await bookTrip(fleet.requester, ['11:00', '13:00']);

    expect(listCauses(await createSolvedPlan(fleet))).toEqual(['vehicles_booked']);
  });
});

describe('drivers', () => {
  it('stay with their own mission when its vehicle changes', async () => {
    const fleet = await createFleet([0]);
    const technician = await fleet.createDriver({ profile: 'Technician' });
    const mission = await bookTrip(technician, ['10:00', '11:00'], { purpose: 'mission', fromKm: 9 });
    const nearVehicle = await fleet.createVehicle({
      position: { lat: mission.pickupLat, lng: mission.pickupLng },
    });

    const dayPlan = await createSolvedPlan(fleet);

    expect(getAssignment(dayPlan, mission)).toMatchObject({
      vehicleId: nearVehicle.id,
      driverId: technician.id,
    });
  });

  it('are not replaced on their own mission when they are absent', async () => {
    const fleet = await createFleet([0]);
    const technician = await fleet.createDriver({ profile: 'Technician' });
    await bookTrip(technician, ['10:00', '11:00'], { purpose: 'mission' });
    const absence = { driverId: technician.id, fromDate: DATE, toDate: DATE };
    await requireSuccess(fleet.dispatcher.post('/absences', absence));

    expect(listCauses(await createSolvedPlan(fleet))).toEqual(['requester_unavailable']);
  });

  it('are not planned while absent', async () => {
    const fleet = await createFleet([0]);
    await bookTrip(fleet.requester, ['10:00', '11:00']);
    const absence = { driverId: fleet.drivers[0].id, fromDate: DATE, toDate: DATE };
    await requireSuccess(fleet.dispatcher.post('/absences', absence));

    expect(listCauses(await createSolvedPlan(fleet))).toEqual(['drivers_absent']);
  });
});

describe('vehicles', () => {
  it.each([
    [{ seats: 2 }, 'not_enough_seats'],
    [{ nextServiceDate: DATE }, 'vehicles_service_day'],
    [{ status: 'maintenance' }, 'no_vehicles'],
    [{ status: 'retired' }, 'no_vehicles'],
  ])('lose their trip after the change %j', async (changes, expectedCause) => {
    const fleet = await createFleet([0]);
    await bookTrip(fleet.requester, ['10:00', '11:00']);
    await requireSuccess(fleet.dispatcher.patch(`/vehicles/${fleet.vehicles[0].id}`, changes));

    expect(listCauses(await createSolvedPlan(fleet))).toEqual([expectedCause]);
  });
});

describe('a vehicle without a position', () => {
  it('takes no trip from a located vehicle', async () => {
    const fleet = await createFleet([5]);
    await fleet.createVehicle({ position: null });
    await bookTrip(fleet.requester, ['10:00', '11:00']);

    expect((await createSolvedPlan(fleet)).changes).toEqual([]);
  });

  it('counts the median approach of the located vehicles', async () => {
    const fleet = await createFleet([1, 5, 20]);
    const vehicle = await fleet.createVehicle({ position: null, seats: 20 });
    const trip = await bookTrip(fleet.requester, ['10:00', '11:00'], { passengers: 19 });

    const dayPlan = await createSolvedPlan(fleet);

    expect(getAssignment(dayPlan, trip).vehicleId).toBe(vehicle.id);
    expect(dayPlan.proposedMetrics.emptyKm).toBeCloseTo(5 * 1.3, 1);
  });
});
