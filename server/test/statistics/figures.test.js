import { addMinutes } from 'date-fns/addMinutes';
import * as fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, it } from 'vitest';
import { buildInsertValues } from '../../src/models/sqlFragments.js';
import { addDaysToDate } from '../../src/rules/calendar.js';
import { requireSuccess } from '../support/apiClient.js';
import { buildReservation } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { computeFigures, computeUsage } from './statisticsOracle.js';

const PROPERTY_TIMEOUT_MS = 120_000;

// Each date is that of a clock change in its zone, apart from Kathmandu's, which has none.
const ZONES = [
  { timeZone: 'Europe/Paris', date: '2027-03-28' },
  { timeZone: 'America/Havana', date: '2027-03-14' },
  { timeZone: 'America/St_Johns', date: '2027-03-14' },
  { timeZone: 'Australia/Lord_Howe', date: '2027-04-04' },
  { timeZone: 'Pacific/Chatham', date: '2027-04-04' },
  { timeZone: 'Asia/Kathmandu', date: '2027-03-31' },
];

// In quarters of an hour, so that many fall exactly on a local midnight.
const offsetMinutesArbitrary = fc.integer({ min: -4 * 96, max: 4 * 96 }).map((quarters) => quarters * 15);

const tripArbitrary = fc.record({
  startMinutes: offsetMinutesArbitrary,
  state: fc.constantFrom('completed', 'completed', 'requested', 'withdrawn', 'cancelled', 'interrupted'),
  delayMinutes: fc.constantFrom(-30, 0, 9, 10, 200),
  durationMinutes: fc.constantFrom(0, 45, 600, 4000),
  passengers: fc.integer({ min: 1, max: 8 }),
  distanceKm: fc.constantFrom(null, 0, 2.5, 31.25),
  vehicleIndex: fc.nat(1),
  clientIndex: fc.nat(2),
});

const caseArbitrary = fc.record({
  trips: fc.array(tripArbitrary, { maxLength: 30, size: 'max' }),
  nowMinutes: offsetMinutesArbitrary,
  daysBefore: fc.constantFrom(0, 1, 2, 60, 200),
  daysAfter: fc.constantFrom(0, 1, 5),
  filterIndex: fc.nat(2),
});

function buildRow({ vehicles, clientIds, driver, origin }, trip) {
  const startAt = addMinutes(origin, trip.startMinutes);
  const startedAt = addMinutes(startAt, trip.delayMinutes);
  const endedAt = addMinutes(startedAt, trip.durationMinutes);
  const assignment = { vehicleId: vehicles[trip.vehicleIndex].id, driverId: driver.id };
  const drive = { ...assignment, startedAt, updatedAt: endedAt, distanceKm: trip.distanceKm };
  const valuesByState = {
    requested: { status: 'requested' },
    withdrawn: { status: 'cancelled' },
    cancelled: { status: 'cancelled', ...assignment },
    interrupted: { status: 'cancelled', ...drive },
    completed: { status: 'completed', ...drive, completedAt: endedAt },
  };
  return buildReservation({
    startAt,
    endAt: addMinutes(startAt, 90),
    passengers: trip.passengers,
    clientId: clientIds[trip.clientIndex],
    requesterId: driver.id,
    createdAt: origin,
    updatedAt: startedAt,
    ...valuesByState[trip.state],
  });
}

async function replaceReservations({ db, organization }, rows) {
  await db.executeStatement(sql`DELETE FROM reservations WHERE org_id = ${organization.id}`);
  for (const [number, row] of rows.entries()) {
    const values = buildInsertValues({ ...row, number, orgId: organization.id });
    await db.executeStatement(sql`INSERT INTO reservations ${values}`);
  }
}

async function createFixture({ timeZone, date }) {
  const testOrganization = await createTestOrganization({ mode: 'b2b', timeZone });
  const { db, createVehicle, createClient, createDriver } = testOrganization;
  const vehicles = [await createVehicle(), await createVehicle()];
  // Without their events, the vehicles are in the fleet in every period.
  await db.executeStatement(sql`DELETE FROM events WHERE record_id = ANY(${vehicles.map(({ id }) => id)})`);
  const clientIds = [null, (await createClient('Andina')).id, (await createClient('Nortec')).id];
  return { ...testOrganization, vehicles, clientIds, driver: await createDriver(), origin: new Date(date) };
}

function expectNaiveStatistics({ totals, buckets, clients, fleet }, rows, period) {
  const selectRows = (fieldName, id) => rows.filter((row) => row[fieldName] === id);
  const sumReservations = (items) => items.reduce((sum, item) => sum + item.reservationCount, 0);

  expect(totals).toEqual(computeFigures(rows, period));
  expect([buckets, clients].map(sumReservations)).toEqual(Array(2).fill(totals.reservationCount));
  for (const bucket of buckets) expect(bucket).toMatchObject(computeFigures(rows, { ...period, ...bucket }));
  for (const client of clients)
    expect(client).toMatchObject(computeFigures(selectRows('clientId', client.id), period));
  for (const vehicle of fleet.vehicles) {
    const vehicleRows = selectRows('vehicleId', vehicle.id);
    const { tripHours, utilization } = computeUsage(vehicleRows, period);
    expect(vehicle).toMatchObject({
      ...computeFigures(vehicleRows, period),
      tripHours: expect.closeTo(tripHours, 2),
      utilization: utilization === null ? null : expect.closeTo(utilization, 6),
    });
  }
}

it.each(ZONES)(
  'equals a naive computation around $date in $timeZone',
  async ({ timeZone, date }) => {
    const fixture = await createFixture({ timeZone, date });

    const property = fc.asyncProperty(caseArbitrary, async (values) => {
      const rows = values.trips.map((trip) => buildRow(fixture, trip));
      const now = addMinutes(fixture.origin, values.nowMinutes);
      const dates = {
        fromDate: addDaysToDate(date, -values.daysBefore),
        toDate: addDaysToDate(date, values.daysAfter),
      };
      const clientId = fixture.clientIds[values.filterIndex];
      await replaceReservations(fixture, rows);
      fixture.clock.setTime(now);

      const statistics = await requireSuccess(
        fixture.supervisor.get('/statistics', { ...dates, ...(clientId && { clientId }) }),
      );

      const selectedRows = rows.filter((row) => !clientId || row.clientId === clientId);
      expectNaiveStatistics(statistics, selectedRows, { ...dates, timeZone, now });
    });

    await fc.assert(property, { numRuns: 12 });
  },
  PROPERTY_TIMEOUT_MS,
);
