import * as fc from 'fast-check';
import sql from 'sql-template-tag';
import { describe, expect, it, vi } from 'vitest';
import { createContext } from '../../src/context.js';
import { createReservationSchema } from '../../src/schemas/reservations.js';
import { createReservation } from '../../src/services/bookings.js';
import { authenticateToken } from '../../src/services/sessions.js';
import { runSharedScheduleTransaction } from '../../src/services/sharedTransactions.js';
import { getScheduleQueue } from '../../src/services/transactions.js';
import { requireSuccess } from '../support/apiClient.js';
import {
  bookReservation,
  buildReservation,
  buildWindow,
  getPositionNorthOfPickup,
  postAction,
} from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

async function createFleet(vehicleCount) {
  const team = await createTestOrganization();
  for (let index = 0; index < vehicleCount; index += 1) {
    await team.createVehicle({ position: getPositionNorthOfPickup(index) });
    await team.createDriver({ displayName: `Driver ${index}` });
  }
  return team;
}

/** Runs each `[caller, callback]` so that all of them wait for the schedule lock together. Resolves to their outcomes. */
async function runSharedWrites({ dependencies, organization }, writes) {
  const context = createContext(dependencies);
  const callers = await Promise.all(writes.map(([{ token }]) => authenticateToken(context, token)));
  const queue = getScheduleQueue(organization.id);
  queue.pause();
  const resultPromises = writes.map(([, callback], index) =>
    runSharedScheduleTransaction({ ...context, ...callers[index] }, callback),
  );
  queue.start();
  return Promise.allSettled(resultPromises);
}

function buildBooking(caller, overrides) {
  const values = createReservationSchema.parse(buildReservation(overrides));
  return [caller, (context) => createReservation(context, values)];
}

async function createSharedBookings(team, bookings) {
  return (await runSharedWrites(team, bookings)).map(
    ({ value, reason }) => value ?? reason.details.fieldErrors,
  );
}

describe('bookings that wait for the lock together', () => {
  it('share one transaction', async () => {
    const team = await createFleet(2);

    await createSharedBookings(team, [buildBooking(team.requester), buildBooking(team.dispatcher)]);

    const rows = await team.db.queryRows(
      sql`SELECT count(*) FROM reservations WHERE org_id = ${team.organization.id} GROUP BY xmin::text`,
    );
    expect(rows).toEqual([{ count: 2 }]);
  });

  it('are numbered in the order of their arrival, beyond the size of one transaction', async () => {
    const team = await createFleet(1);
    const bookings = Array.from({ length: 40 }, () => buildBooking(team.requester));

    const reservations = await createSharedBookings(team, bookings);

    expect(reservations.map(({ number }) => number)).toEqual(bookings.map((_, index) => 1001 + index));
  });

  it('each keep their own requester and actor', async () => {
    const team = await createFleet(2);
    const callers = [team.requester, team.dispatcher];

    const reservations = await createSharedBookings(
      team,
      callers.map((caller) => buildBooking(caller)),
    );

    for (const [index, { id, requesterId }] of reservations.entries()) {
      const [creation] = await team.listEvents(id);
      expect([requesterId, creation.actorId]).toEqual([callers[index].id, callers[index].id]);
    }
  });

  it('each notify their own driver', async () => {
    const team = await createFleet(2);

    const reservations = await createSharedBookings(team, [
      buildBooking(team.requester),
      buildBooking(team.dispatcher),
    ]);

    const notifications = await team.db.queryRows(sql`
      SELECT user_id, record_id FROM notifications WHERE org_id = ${team.organization.id} ORDER BY sequence_number`);
    expect(notifications).toEqual(
      reservations.map(({ id, driverId }) => ({ userId: driverId, recordId: id })),
    );
  });

  it('are stored once each when one of them is refused', async () => {
    const team = await createFleet(2);
    const pastWindow = buildWindow('05:00', '06:00');

    const outcomes = await createSharedBookings(team, [
      buildBooking(team.requester),
      buildBooking(team.requester, pastWindow),
      buildBooking(team.requester),
    ]);

    expect(outcomes).toMatchObject([
      { status: 'assigned' },
      { startAt: 'start_in_past' },
      { status: 'assigned' },
    ]);
    expect((await requireSuccess(team.dispatcher.get('/reservations'))).items).toHaveLength(2);
  });

  it('do not run again after a lost connection, which may have committed them', async () => {
    const team = await createTestOrganization();
    const otherWrite = vi.fn();
    const endConnection = ({ db }) => db.executeStatement(sql`SELECT pg_terminate_backend(pg_backend_pid())`);

    const outcomes = await runSharedWrites(team, [
      [team.requester, otherWrite],
      [team.requester, endConnection],
    ]);

    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
    expect(otherWrite).toHaveBeenCalledOnce();
  });

  it('get the vehicles and drivers that they would get one after another', async () => {
    const team = await createFleet(3);
    // Up to 24 hours long and over three days, so that trips cross midnight.
    const bookingArbitrary = fc
      .tuple(
        fc.integer({ min: 1, max: 48 }),
        fc.integer({ min: 1, max: 24 }),
        fc.constantFrom('auto', 'auto', 'manual'),
      )
      .map(([startHours, durationHours, assignMode]) => ({
        startAt: team.clock.getTimeAfter({ hours: startHours }),
        endAt: team.clock.getTimeAfter({ hours: startHours + durationHours }),
        assignMode,
      }));

    /** Cancels the reservations, and returns what they were given. */
    async function releaseAssignments(reservations) {
      for (const reservation of reservations) {
        await requireSuccess(postAction(team.dispatcher, reservation, 'cancel', { reason: 'Compared' }));
      }
      return reservations.map(({ vehicleId, driverId, unassignedCause }) => [
        vehicleId,
        driverId,
        unassignedCause,
      ]);
    }

    async function compareAssignments(bookings) {
      const sequentialReservations = [];
      for (const booking of bookings)
        sequentialReservations.push(await bookReservation(team.requester, booking));
      const expectedAssignments = await releaseAssignments(sequentialReservations);

      const reservations = await createSharedBookings(
        team,
        bookings.map((booking) => buildBooking(team.requester, booking)),
      );

      expect(await releaseAssignments(reservations)).toEqual(expectedAssignments);
    }
    const bookingsArbitrary = fc.array(bookingArbitrary, { minLength: 5, maxLength: 12 });
    await fc.assert(fc.asyncProperty(bookingsArbitrary, compareAssignments), { seed: 1, numRuns: 10 });
  });
});
