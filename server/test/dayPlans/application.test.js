import { describe, expect, it } from 'vitest';
import { getRefusal } from '../accounts/fixtures.js';
import { requireSuccess } from '../support/apiClient.js';
import { postAction, reloadReservation } from '../support/reservationFixtures.js';
import {
  applyPlan,
  bookTrip,
  createFleet,
  createSolvedPlan,
  createSwappableDay,
  DATE,
} from './dayPlanFixtures.js';

async function createPlannedSwap() {
  const day = await createSwappableDay();
  return { ...day, dayPlan: await createSolvedPlan(day) };
}

describe('POST /day-plans/:id/apply', () => {
  it('swaps the vehicles of two simultaneous trips and keeps them automatic', async () => {
    const { dispatcher, dayPlan, firstTrip, secondTrip } = await createPlannedSwap();

    const response = await applyPlan(dispatcher, dayPlan);

    expect(response.body).toEqual({ ...dayPlan, status: 'applied' });
    expect(await reloadReservation(dispatcher, firstTrip)).toMatchObject({
      vehicleId: secondTrip.vehicleId,
      assignMode: 'auto',
      version: firstTrip.version + 1,
    });
    expect((await reloadReservation(dispatcher, secondTrip)).vehicleId).toBe(firstTrip.vehicleId);
  });

  it('records an event for each change', async () => {
    const { dispatcher, dayPlan, firstTrip, secondTrip, listEvents } = await createPlannedSwap();

    await applyPlan(dispatcher, dayPlan);

    expect((await listEvents(secondTrip.id)).at(-1)).toMatchObject({
      type: 'reservation.assigned',
      actorId: dispatcher.id,
      previousValues: { vehicleId: secondTrip.vehicleId },
      newValues: { vehicleId: firstTrip.vehicleId },
    });
  });

  it('applies once when it is sent twice at the same time', async () => {
    const { dispatcher, dayPlan, firstTrip } = await createPlannedSwap();

    const responses = await Promise.all([applyPlan(dispatcher, dayPlan), applyPlan(dispatcher, dayPlan)]);

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
    expect((await reloadReservation(dispatcher, firstTrip)).version).toBe(firstTrip.version + 1);
  });

  it('leaves nothing for a second plan to change', async () => {
    const day = await createPlannedSwap();

    await applyPlan(day.dispatcher, day.dayPlan);

    expect((await createSolvedPlan(day)).changes).toEqual([]);
  });

  it('flags a trip that it unassigns as needing attention', async () => {
    const fleet = await createFleet([40]);
    const trip = await bookTrip(fleet.requester, ['09:00', '10:00']);

    await applyPlan(fleet.dispatcher, await createSolvedPlan(fleet));

    const { items } = (await fleet.dispatcher.get('/reservations?needsAttention=true')).body;
    expect(items).toMatchObject([{ id: trip.id, status: 'requested', unassignedCause: 'vehicles_booked' }]);
    expect((await fleet.listEvents(trip.id)).at(-1).type).toBe('reservation.unassigned');
  });

  it('refuses a pending plan', async () => {
    const { dispatcher } = await createFleet([]);
    const dayPlan = (await dispatcher.post('/day-plans', { date: DATE })).body;

    expect(getRefusal(await applyPlan(dispatcher, dayPlan))).toEqual([409, 'day_plan_not_ready']);
  });
});

describe('a change after the plan was made', () => {
  const changesByName = {
    'a new trip': ({ requester }) => bookTrip(requester, ['15:00', '16:00']),
    'a cancellation': ({ requester, secondTrip }) =>
      requireSuccess(postAction(requester, secondTrip, 'cancel', { reason: 'Ill' })),
    'a breakdown': ({ dispatcher, vehicles }) =>
      requireSuccess(dispatcher.patch(`/vehicles/${vehicles[0].id}`, { status: 'maintenance' })),
    'an absence': ({ dispatcher, drivers }) =>
      requireSuccess(dispatcher.post('/absences', { driverId: drivers[0].id, fromDate: DATE, toDate: DATE })),
    'a far pickup early on the next day': ({ requester }) =>
      bookTrip(requester, ['00:10', '01:00', '2027-01-13'], { fromKm: 900 }),
    'a trip becoming due': ({ clock }) => clock.advanceBy({ minutes: 90 }),
  };

  it.each(Object.keys(changesByName))('makes it stale, and nothing is applied: %s', async (name) => {
    const day = await createPlannedSwap();
    await changesByName[name](day);

    const response = await applyPlan(day.dispatcher, day.dayPlan);

    expect(getRefusal(response)).toEqual([409, 'day_plan_stale']);
    expect((await reloadReservation(day.dispatcher, day.firstTrip)).version).toBe(day.firstTrip.version);
  });

  it('does not matter when it concerns another day only', async () => {
    const { dispatcher, dayPlan } = await createPlannedSwap();
    await bookTrip(dispatcher, ['10:00', '11:00', '2027-01-13']);

    expect((await applyPlan(dispatcher, dayPlan)).status).toBe(200);
  });
});
