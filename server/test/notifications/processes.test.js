import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it, onTestFinished } from 'vitest';
import { enqueueJob } from '../../src/models/jobs.js';
import { addDaysToDate, getLocalDate } from '../../src/rules/calendar.js';
import { createApiClient, requireSuccess } from '../support/apiClient.js';
import { startMailbox } from '../support/mailbox.js';
import { buildReport } from '../support/reportFixtures.js';
import { bookReservation } from '../support/reservationFixtures.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestClock } from '../support/testClock.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { applyAction, assignTrip, captureTypes, createTeam, editTrip } from './fixtures.js';

const TEST_TIMEOUT_MS = 120_000;
const REMINDER_JOB_NAMES = ['notifyOfLateTrips', 'notifyOfDueDates'];

/** The processes run on the system's clock, and due dates are announced by day. */
function findMiddayTimeZone() {
  const offsetHours = 12 - new Date().getUTCHours();
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

async function createDeployment() {
  const database = await createTestDatabase();
  const mailbox = await startMailbox();
  const { environment } = mailbox;
  const team = await createTeam({
    database,
    environment,
    clock: createTestClock(Date.now()),
    timeZone: findMiddayTimeZone(),
  });
  await team.db.executeStatement(sql`UPDATE users SET email_notifications = true`);

  /** Resolves to a function that gives a user's API client on each process. */
  async function startProcesses() {
    const processes = await Promise.all(
      [1, 2].map(() => startServerProcess({ DATABASE_URL: database.url, ...environment })),
    );
    onTestFinished(() => Promise.all(processes.map(({ stop }) => stop())));
    return (user) => processes.map(({ origin }) => createApiClient(origin, user.token));
  }

  return { ...team, mailbox, startProcesses };
}

function buildWindowAfter({ clock }, minutes) {
  return { startAt: clock.getTimeAfter({ minutes }), endAt: clock.getTimeAfter({ minutes: minutes + 30 }) };
}

async function waitForJobs({ db }) {
  const taskNames = [...REMINDER_JOB_NAMES, 'sendNotificationMail'];
  const query = sql`SELECT id FROM graphile_worker.jobs WHERE task_identifier = ANY(${taskNames})`;
  await expect.poll(() => db.queryRows(query), { timeout: 60_000 }).toEqual([]);
}

function expectOneMailEach(team, typesByName) {
  const expectedAddresses = Object.entries(typesByName).flatMap(([name, types]) =>
    types.map(() => team[name].email),
  );
  expect(team.mailbox.messages.flatMap(({ recipients }) => recipients).sort()).toEqual(
    expectedAddresses.sort(),
  );
}

describe('two server processes', { timeout: TEST_TIMEOUT_MS }, () => {
  it('send each notification of an event once, in the inbox and by mail', async () => {
    const team = await createDeployment();
    const listClients = await team.startProcesses();
    const [dispatchers, drivers] = [team.dispatcher, team.driver].map(listClients);
    const [requester] = listClients(team.requester);
    const reportPath = `/reports/${randomUUID()}`;

    const types = await captureTypes(team, async () => {
      let trip = await bookReservation(requester, { ...buildWindowAfter(team, 20), assignMode: 'manual' });
      trip = await assignTrip(dispatchers[1], trip, team.vehicle, team.otherDriver);
      trip = await applyAction(dispatchers[0], trip, 'unassign');
      trip = await assignTrip(dispatchers[1], trip, team.vehicle, team.driver);
      trip = await editTrip(dispatchers[0], trip, { notes: 'Gate 2' });
      trip = await applyAction(drivers[1], trip, 'start');
      const cancellation = { version: trip.version, reason: 'Breakdown' };
      await Promise.all(
        dispatchers.map((client) => client.post(`/reservations/${trip.id}/cancel`, cancellation)),
      );
      await Promise.all(
        drivers.map((client) => requireSuccess(client.put(reportPath, buildReport({ type: 'incident' })))),
      );
    });
    await waitForJobs(team);

    expect(types).toEqual({
      administrator: ['incident_reported', 'vehicle_needed', 'vehicle_needed'],
      dispatcher: ['incident_reported', 'vehicle_needed'],
      requester: [
        'trip_cancelled',
        'trip_started',
        'trip_changed',
        'trip_confirmed',
        'trip_unassigned',
        'trip_confirmed',
      ],
      driver: ['trip_cancelled', 'trip_changed', 'trip_assigned'],
      otherDriver: ['trip_removed', 'trip_assigned'],
    });
    expectOneMailEach(team, types);
  });

  it('send each reminder once when both run its job at the same time', async () => {
    const team = await createDeployment();
    const dueDate = addDaysToDate(getLocalDate(team.clock.now(), team.organization.timeZone), 5);
    await team.createVehicle({ nextServiceDate: dueDate, insuranceExpiry: dueDate });
    team.clock.advanceBy({ hours: -3 });
    await team.db.executeStatement(sql`UPDATE users SET email_notifications = false`);
    const runningTrip = await bookReservation(team.requester, buildWindowAfter(team, 0));
    await bookReservation(team.requester, buildWindowAfter(team, 60));
    await applyAction(team.driver, runningTrip, 'start');
    await team.db.executeStatement(sql`UPDATE users SET email_notifications = true`);

    const types = await captureTypes(team, async () => {
      await team.startProcesses();
      // More jobs than one process has slots for, and they become visible together.
      await team.db.runTransaction(async (db) => {
        for (const jobName of REMINDER_JOB_NAMES.flatMap((name) => Array(6).fill(name)))
          await enqueueJob(db, jobName, {});
      });
      await waitForJobs(team);
    });

    const sortedTypes = Object.entries(types).map(([name, userTypes]) => [name, userTypes.toSorted()]);
    const expectedTypes = ['trips_late', 'vehicles_due'];
    expect(Object.fromEntries(sortedTypes)).toEqual({
      administrator: expectedTypes,
      dispatcher: expectedTypes,
    });
    expectOneMailEach(team, types);
  });
});
