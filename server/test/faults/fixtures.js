import sql from 'sql-template-tag';
import { expect, onTestFinished } from 'vitest';
import { updateTownLoadProgress } from '../../src/models/addressEntries.js';
import { getLocalDate } from '../../src/rules/calendar.js';
import { buildUser } from '../accounts/fixtures.js';
import { createApiClient, requireSuccess } from '../support/apiClient.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestClock } from '../support/testClock.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { createTestOrganization } from '../support/testOrganization.js';

const POLL_OPTIONS = { timeout: 100_000, interval: 100 };

/** A test waits for several restarts and retries, each of which is slow on a busy machine. */
export const SUITE_OPTIONS = { timeout: 180_000 };

export function pollValue(getValue) {
  return expect.poll(getValue, POLL_OPTIONS);
}

/** A server process that is killed after the test. `createCaller` takes a user of the test organization. */
export async function startProcess(environment) {
  // The faults are deliberate, and graphile-worker prints a stack trace for each lost connection.
  const server = await startServerProcess(
    { PGAPPNAME: 'redlane server', ...environment },
    { stderr: 'ignore' },
  );
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, createCaller: ({ token } = {}) => createApiClient(server.origin, token) };
}

export function listJobs(db, taskName) {
  return db.queryRows(
    sql`SELECT * FROM graphile_worker.jobs WHERE task_identifier = ${taskName} ORDER BY id`,
  );
}

// graphile-worker reads PostgreSQL's clock, so these two stand in for a minute that passes.
export function backdateJobLocks(db) {
  return db.executeStatement(
    sql`UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute'`,
  );
}

export function backdateHeartbeats(db) {
  return db.executeStatement(sql`UPDATE job_heartbeats SET recorded_at = recorded_at - interval '1 minute'`);
}

/** Holds `tableName` against every other query until the returned function is called, or the test ends. */
export async function lockTable({ pool }, tableName) {
  const connection = await pool.connect();
  await connection.query(`BEGIN; LOCK TABLE ${tableName}`);
  const unlockTable = () => connection.query('ROLLBACK');
  onTestFinished(() => connection.release(true));
  return unlockTable;
}

const BLOCKED_SESSIONS = sql`pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

export function waitForBlockedQuery(db) {
  return pollValue(() => db.executeStatement(sql`SELECT FROM ${BLOCKED_SESSIONS}`)).toBeGreaterThan(0);
}

export function terminateBlockedQueries(db) {
  return db.executeStatement(sql`SELECT pg_terminate_backend(pid) FROM ${BLOCKED_SESSIONS}`);
}

/** Ends the connections of the server processes on this database. The test's own have no application name. */
export function terminateServerConnections(db) {
  return db.executeStatement(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name LIKE 'redlane%'`);
}

/** A test organization on a database of its own and at the system's time, as a server process sees it. */
export async function createProcessFixture(options) {
  const database = await createTestDatabase();
  const fixture = await createTestOrganization({ database, clock: createTestClock(new Date()), ...options });
  const { db, clock, organization, profileIds } = fixture;
  await updateTownLoadProgress(db, { loadedCount: 0, isComplete: true });
  const tomorrow = getLocalDate(new Date(clock.getTimeAfter({ days: 1 })), organization.timeZone);

  return {
    ...fixture,
    database,
    startProcess: (environment) => startProcess({ DATABASE_URL: database.url, ...environment }),
    inviteUser: (caller = fixture.administrator) =>
      requireSuccess(caller.post('/users', buildUser(profileIds.Requester))),
    createDayPlan: (caller = fixture.dispatcher) =>
      requireSuccess(caller.post('/day-plans', { date: tomorrow })),
    waitForDayPlan: ({ id }) =>
      pollValue(async () => (await fixture.dispatcher.get(`/day-plans/${id}`)).body.status).toBe('ready'),
  };
}

export function listRecipients(mailbox) {
  return mailbox.messages.flatMap((message) => message.recipients);
}
