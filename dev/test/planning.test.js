import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addDays, addHours, addMinutes, differenceInMinutes } from 'date-fns';
import { SIMULATED_DRIVERS } from '../organization/users.js';
import { getArrivalTime, listDuePings } from '../simulator/driving.js';
import { listTimetableBookings, planExtraBookings, selectAction } from '../simulator/planning.js';
import { findRoute } from '../simulator/routes.js';
import { buildTimetable } from '../simulator/timetable.js';
import { buildTripRequest } from '../simulator/tripRequests.js';

const NOW = new Date('2027-01-12T15:02:00Z');

function buildTrip({ leadMinutes = 0, ...overrides }) {
  const { fields } = buildTripRequest('test', addMinutes(NOW, leadMinutes));
  return { ...fields, createdAt: NOW, kind: 'regular', status: 'assigned', isModified: false, ...overrides };
}

function convertToTrips(bookings) {
  return bookings.map(({ fields, kind }) => ({ ...fields, kind, status: 'requested', isModified: false }));
}

function listLeadMinutes(bookings, kind, now) {
  return bookings
    .filter((booking) => booking.kind === kind)
    .map(({ fields }) => differenceInMinutes(fields.startAt, now));
}

describe('timetable', () => {
  it('is the same on every call', () => {
    assert.deepEqual(buildTimetable('2027-01-12'), buildTimetable('2027-01-12'));
  });

  it('is quieter on a Saturday than on a Friday', () => {
    assert.ok(buildTimetable('2027-01-16').length < buildTimetable('2027-01-15').length);
  });

  it('books only future trips, up to three days ahead, on any later day', () => {
    const now = addDays(NOW, 400);
    const bookings = listTimetableBookings(now);

    assert.ok(bookings.every(({ fields }) => fields.startAt > now));
    assert.deepEqual(
      [...new Set(bookings.map(({ key }) => key.slice(0, 10)))],
      ['2028-02-16', '2028-02-17', '2028-02-18', '2028-02-19'],
    );
  });
});

describe('planExtraBookings', () => {
  it('fills an empty schedule at every hour', () => {
    for (let hour = 0; hour < 24; hour += 1) {
      const now = addHours(NOW, hour);
      const bookings = planExtraBookings([], now);

      assert.deepEqual(listLeadMinutes(bookings, 'regular', now), [0, 0, 0, 0, 38, 73, 108]);
      assert.deepEqual(listLeadMinutes(bookings, 'startable', now), [23]);
      assert.deepEqual(listLeadMinutes(bookings, 'unassigned', now), [108, 68]);
    }
  });

  it('gives each trip its own route', () => {
    const routes = convertToTrips(planExtraBookings([], NOW)).map(findRoute);

    assert.equal(new Set(routes).size, routes.length);
  });

  it('books nothing when the targets are met', () => {
    assert.deepEqual(planExtraBookings(convertToTrips(planExtraBookings([], NOW)), NOW), []);
  });

  it('replaces a trip that has ended', () => {
    const [, ...remainingTrips] = convertToTrips(planExtraBookings([], NOW));

    assert.deepEqual(listLeadMinutes(planExtraBookings(remainingTrips, NOW), 'regular', NOW), [0]);
  });

  it('books no startable trip while the demo driver is on one', () => {
    const trip = buildTrip({ kind: 'startable', status: 'in_progress', startedAt: NOW, isModified: true });

    assert.deepEqual(listLeadMinutes(planExtraBookings([trip], NOW), 'startable', NOW), []);
  });
});

describe('selectAction', () => {
  const [simulatedDriver] = SIMULATED_DRIVERS;
  const cases = [
    ['drives a due trip', { simulatedDriver }, 'drive'],
    ['waits for a later trip', { simulatedDriver, leadMinutes: 10 }, null],
    ['assigns a new trip', { status: 'requested' }, 'assign'],
    ['cancels an expired request', { status: 'requested', leadMinutes: -200 }, 'cancel'],
    [
      'leaves a request for the dispatcher',
      { kind: 'unassigned', status: 'requested', leadMinutes: 60 },
      null,
    ],
    ['postpones a due request', { kind: 'unassigned', status: 'requested' }, 'postpone'],
    ["postpones the demo driver's due trip", { kind: 'startable' }, 'postpone'],
    [
      "reassigns the demo driver's regular trip when it is near",
      { kind: 'demoRegular', leadMinutes: 90 },
      'assign',
    ],
    ['leaves a trip that a person has unassigned', { status: 'requested', isModified: true }, null],
    ['leaves a trip that a person has given to another driver', { isModified: true }, null],
    [
      'leaves a trip whose address has changed',
      { simulatedDriver, destAddress: 'Salto', isModified: true },
      null,
    ],
  ];
  for (const [name, overrides, expectedAction] of cases) {
    it(name, () => assert.equal(selectAction(buildTrip(overrides), NOW), expectedAction));
  }
});

describe('listDuePings', () => {
  it('resumes after the last stored ping', () => {
    const trip = buildTrip({ startedAt: NOW, progress: { recordedAt: addMinutes(NOW, 1) } });

    const pings = listDuePings(trip, addMinutes(NOW, 2));

    assert.deepEqual(
      pings.map(({ recordedAt }) => (recordedAt - NOW) / 1000),
      [75, 90, 105, 120],
    );
  });

  it('ends at the end of the route, at the arrival time', () => {
    const trip = buildTrip({ startedAt: NOW });
    const lastPoint = findRoute(trip).points.at(-1);

    const lastPing = listDuePings(trip, addDays(NOW, 1)).at(-1);

    assert.deepEqual(lastPing.recordedAt, getArrivalTime(trip));
    assert.ok(Math.hypot(lastPing.lat - lastPoint.lat, lastPing.lng - lastPoint.lng) < 1e-6);
  });
});
