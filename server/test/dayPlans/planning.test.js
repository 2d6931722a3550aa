import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createContext } from '../../src/context.js';
import { deleteExpiredDayPlans, solveDayPlan } from '../../src/services/dayPlans.js';
import { createLogger } from '../../src/logger.js';
import { getRefusal } from '../accounts/fixtures.js';
import { bookTrip, createFleet, createSolvedPlan, createSwappableDay, DATE } from './dayPlanFixtures.js';

function copyTrip(db, trip, copyCount) {
  return db.executeStatement(sql`
    INSERT INTO reservations (
      org_id, number, requester_id, purpose, pickup_address, pickup_lat, pickup_lng, dest_address, dest_lat,
      dest_lng, start_at, end_at, passengers, assign_mode, status, created_at, updated_at)
    SELECT org_id, number + index, requester_id, purpose, pickup_address, pickup_lat, pickup_lng, dest_address,
      dest_lat, dest_lng, start_at, end_at, passengers, assign_mode, status, created_at, updated_at
    FROM reservations, generate_series(1, ${copyCount}) AS index WHERE id = ${trip.id}`);
}

describe('POST /day-plans', () => {
  it('answers 202 with a plan that is pending until its job has run', async () => {
    const { dispatcher, runPendingJobs } = await createSwappableDay();

    const response = await dispatcher.post('/day-plans', { date: DATE });
    const pendingPlan = (await dispatcher.get(`/day-plans/${response.body.id}`)).body;
    await runPendingJobs();
    const solvedPlan = (await dispatcher.get(`/day-plans/${response.body.id}`)).body;

    expect([response.status, pendingPlan.status, solvedPlan.status]).toEqual([202, 'pending', 'ready']);
  });

  it('refuses a date in the past', async () => {
    const { dispatcher } = await createFleet([]);

    const response = await dispatcher.post('/day-plans', { date: '2027-01-11' });

    expect([response.status, response.body.fieldErrors]).toEqual([422, { date: 'date_in_past' }]);
  });

  it('refuses 2,001 trips', async () => {
    const { db, dispatcher } = await createFleet([]);
    await copyTrip(db, await bookTrip(dispatcher, ['10:00', '11:00']), 2000);

    const response = await dispatcher.post('/day-plans', { date: DATE });

    expect(getRefusal(response)).toEqual([422, 'day_plan_too_large']);
  });

  it('refuses 1,001 vehicles', async () => {
    const { db, dispatcher, organization } = await createFleet([]);
    await db.executeStatement(sql`
      INSERT INTO vehicles (org_id, plate, make, model, year, fuel, seats, mileage_km, base_status)
      SELECT ${organization.id}, index, 'Renault', 'Trafic', 2024, 'diesel', 9, 0, 'available'
      FROM generate_series(1, 1001) AS index`);

    const response = await dispatcher.post('/day-plans', { date: DATE });

    expect(getRefusal(response)).toEqual([422, 'day_plan_too_large']);
  });
});

describe('GET /day-plans/:id', () => {
  it('compares the current and the proposed metrics', async () => {
    const dayPlan = await createSolvedPlan(await createSwappableDay());

    const counts = {
      servedCount: 2,
      assignedCount: 2,
      unassignedCount: 0,
      unreachableCount: 0,
      vehicleCount: 2,
    };
    expect(dayPlan.currentMetrics).toEqual({ ...counts, emptyKm: expect.closeTo(14 * 1.3) });
    expect(dayPlan.proposedMetrics).toEqual({ ...counts, emptyKm: expect.closeTo(6 * 1.3) });
  });

  it('describes each change', async () => {
    const day = await createSwappableDay();
    const { firstTrip, vehicles } = day;

    const { changes } = await createSolvedPlan(day);

    expect(changes).toHaveLength(2);
    expect(changes[0]).toMatchObject({
      number: firstTrip.number,
      startAt: firstTrip.startAt,
      previous: { plate: vehicles[0].plate, driverName: 'Driver 1' },
      proposed: { plate: vehicles[1].plate, driverName: 'Driver 1' },
      emptyKmChange: expect.closeTo(2 * 1.3),
    });
  });

  it('is ready and empty for a day without trips or vehicles', async () => {
    const dayPlan = await createSolvedPlan(await createFleet([]));

    expect(dayPlan).toMatchObject({ status: 'ready', changes: [], assignments: [], unservedTrips: [] });
  });

  it('reports a plan whose job never finishes as failed', async () => {
    const { dispatcher, clock } = await createFleet([]);
    const { id } = (await dispatcher.post('/day-plans', { date: DATE })).body;

    clock.advanceBy({ minutes: 2 });

    expect((await dispatcher.get(`/day-plans/${id}`)).body.status).toBe('failed');
  });

  it('reports a plan whose day outgrew the limit before its job ran as failed', async () => {
    const { db, dispatcher, dependencies, organization } = await createFleet([]);
    const { id } = (await dispatcher.post('/day-plans', { date: DATE })).body;
    await copyTrip(db, await bookTrip(dispatcher, ['10:00', '11:00']), 2000);

    const context = createContext({ ...dependencies, logger: createLogger('silent') });
    await solveDayPlan(context, { orgId: organization.id, dayPlanId: id });

    expect((await dispatcher.get(`/day-plans/${id}`)).body.status).toBe('failed');
  });

  it('finds a plan for 7 days', async () => {
    const fleet = await createFleet([]);
    const oldPlan = await createSolvedPlan(fleet);
    fleet.clock.advanceBy({ days: 2 });
    const recentPlan = await createSolvedPlan(fleet, '2027-01-14');
    fleet.clock.advanceBy({ days: 6 });

    await deleteExpiredDayPlans(createContext(fleet.dependencies));

    expect((await fleet.dispatcher.get(`/day-plans/${oldPlan.id}`)).status).toBe(404);
    expect((await fleet.dispatcher.get(`/day-plans/${recentPlan.id}`)).status).toBe(200);
  });
});
