import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations as applyJobQueueMigrations } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { applyMigrations } from '../../src/database/migrations.js';
import { createPool } from '../../src/database/pool.js';
import { createJobLogger } from '../../src/jobs/jobLogger.js';
import { createLogger } from '../../src/logger.js';
import { requireSuccess } from '../support/apiClient.js';
import { createTemporaryDatabase } from '../support/databases.js';
import { startMailbox } from '../support/mailbox.js';
import { buildReport } from '../support/reportFixtures.js';
import { bookReservation, buildWindow, PICKUP } from '../support/reservationFixtures.js';
import { createTestApp } from '../support/testApp.js';
import { createTestClock } from '../support/testClock.js';
import { TEST_PASSWORD } from '../support/testOrganization.js';
import { listRecipients } from './fixtures.js';

const RELEASED_MIGRATION = 1799598009500;

// From releasedRows.sql.
const DRIVER_TOKEN = '3GDYLGFQY--VatbCsZrtdp5lBYIrgEM05ShPfETPpHE';
const CLIENT_ID = '1eca5203-75a2-4e62-8e40-dc6b1484c29d';
const COMPLETED_TRIP_ID = '72c548db-898b-44aa-ba42-a2190dc81232';
const RUNNING_TRIP_ID = 'ca2b86d3-c524-4aac-a2a0-86d77cc944b3';
const PHOTO_ID = 'c3a9d0f4-62b7-4e18-8d5c-1f7a4b9e2c02';
const REPORT_PATH = '/reports/7b1e6a52-0c4d-4f0e-9a35-5d2f8c1b7e01';
const DAY_PLAN_PATH = '/day-plans/440ee022-8551-4feb-890e-fcf956b90eaa';

const logger = createLogger('error');
let database;
let administrator;
let driver;

async function createReleasedDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  await runMigrations({
    databaseUrl: url,
    dir: path.join(import.meta.dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    timestamp: true,
    count: RELEASED_MIGRATION,
    log: (message) => logger.debug(message),
  });
  await applyJobQueueMigrations({ connectionString: url, logger: createJobLogger(logger) });
  const pool = createPool(url, logger);
  await pool.query(await readFile(path.join(import.meta.dirname, 'releasedRows.sql'), 'utf8'));
  return { url, pool, drop };
}

function createUpgradedApp(environment) {
  return createTestApp({ database, environment, clock: createTestClock('2027-01-12T07:10:00Z') });
}

beforeAll(async () => {
  database = await createReleasedDatabase();
  await applyMigrations(database.url, logger);

  const { anonymous, createCaller } = await createUpgradedApp();
  const credentials = { email: 'ana@example.com', password: TEST_PASSWORD };
  administrator = createCaller((await requireSuccess(anonymous.post('/auth/sign-in', credentials))).token);
  driver = createCaller(DRIVER_TOKEN);
});

afterAll(async () => {
  await database.pool.end();
  await database.drop();
});

describe('a released database under the current migrations', () => {
  it.each([
    ['/users', 3],
    ['/profiles', 6],
    ['/clients', 1],
    ['/vehicles', 1],
    ['/vehicles/positions', 1],
    ['/absences', 1],
    ['/saved-addresses', 1],
    ['/reservations', 6],
    ['/reservations?q=clignancourt', 6],
    [`/reservations/${COMPLETED_TRIP_ID}/timeline`, 4],
    ['/reports', 1],
    ['/reports?q=pump', 1],
    [`${REPORT_PATH}/versions`, 2],
    ['/events', 25],
  ])('lists every record of %s', async (listPath, itemCount) => {
    expect((await requireSuccess(administrator.get(listPath))).items).toHaveLength(itemCount);
  });

  it.each([
    '/dashboard',
    DAY_PLAN_PATH,
    REPORT_PATH,
    `${REPORT_PATH}/pdf`,
    `${REPORT_PATH}/photos/${PHOTO_ID}`,
  ])('serves %s', async (recordPath) => {
    expect((await administrator.get(recordPath)).status).toBe(200);
  });

  it("answers a phone's repeated request with its first response", async () => {
    const report = buildReport({ reservationId: COMPLETED_TRIP_ID, photoIds: [PHOTO_ID] });

    const response = await driver.put(REPORT_PATH, report, { 'Idempotency-Key': 'first-save' });

    expect([response.status, response.body.version]).toEqual([200, 1]);
  });

  it("adds to a running trip's track", async () => {
    const ping = {
      reservationId: RUNNING_TRIP_ID,
      ...PICKUP,
      lat: 48.852,
      recordedAt: '2027-01-12T07:06:00Z',
    };

    await requireSuccess(driver.post('/positions', { pings: [ping] }));

    const { trackPoints } = await requireSuccess(driver.get(`/reservations/${RUNNING_TRIP_ID}/track`));
    expect(trackPoints).toHaveLength(2);
  });

  it('runs its pending jobs', async () => {
    const mailbox = await startMailbox();
    const { runPendingJobs } = await createUpgradedApp(mailbox.environment);

    await runPendingJobs();

    expect(listRecipients(mailbox)).toContain('lea@example.com');
  });

  it('numbers and assigns a new booking', async () => {
    const reservation = await bookReservation(administrator, {
      clientId: CLIENT_ID,
      ...buildWindow('15:00', '16:00'),
    });

    expect(reservation).toMatchObject({ number: 1007, status: 'assigned' });
  });
});
