import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { applyMigrations } from '../../src/database/migrations.js';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logger.js';
import { loadTowns } from '../../src/services/towns.js';
import { buildUser, listItemValues } from '../accounts/fixtures.js';
import { buildTown, searchLabels } from '../addresses/addressFixtures.js';
import { requireSuccess } from '../support/apiClient.js';
import { createTemporaryDatabase } from '../support/databases.js';
import { startMailbox } from '../support/mailbox.js';
import { createReport, getPhotoPath, uploadPhoto } from '../support/reportFixtures.js';
import { bookReservation, createAssignedReservation, PICKUP } from '../support/reservationFixtures.js';
import { createTestApp } from '../support/testApp.js';
import { TEST_PASSWORD } from '../support/testOrganization.js';
import { listRecipients } from './fixtures.js';

const MANUAL_FILE = path.join(import.meta.dirname, '../../../docs/deployment.md');
const logger = createLogger('error');

let original;
let restoredDatabase;
let restoredApp;
let dispatcher;

async function createOriginalRecords() {
  const fixture = await createAssignedReservation();
  const { db, administrator, technician, profileIds } = fixture;
  await loadTowns(db, [buildTown('Valmont', PICKUP)]);
  const report = await createReport(technician, { title: 'Vanne réparée', photoIds: [randomUUID()] });
  await requireSuccess(uploadPhoto(technician, report));
  const invitedUser = await requireSuccess(administrator.post('/users', buildUser(profileIds.Requester)));
  return { ...fixture, report, invitedUser };
}

/** Runs the manual's own pg_dump and pg_restore lines. */
async function runManualCommands(variables) {
  const commands = (await readFile(MANUAL_FILE, 'utf8')).match(/^pg_(dump|restore) .*$/gm);
  const directory = await mkdtemp(path.join(tmpdir(), 'redlane-test-'));
  const options = { cwd: directory, env: { ...process.env, ...variables } };
  await promisify(execFile)('sh', ['-ec', commands.join('\n')], options).finally(() =>
    rm(directory, { recursive: true }),
  );
}

beforeAll(async () => {
  original = await createOriginalRecords();
  const { url, drop } = await createTemporaryDatabase();
  restoredDatabase = { url, drop, pool: createPool(url, logger) };

  await runManualCommands({ DATABASE_URL: original.dependencies.config.databaseUrl, NEW_DATABASE_URL: url });

  // As a server does when it starts.
  await applyMigrations(url, logger);
  restoredApp = await createTestApp({ database: restoredDatabase });
  dispatcher = restoredApp.createCaller(original.dispatcher.token);
});

afterAll(async () => {
  await restoredDatabase.pool.end();
  await restoredDatabase.drop();
});

describe('a restored backup', () => {
  it('accepts a password', async () => {
    const credentials = { email: original.technician.email, password: TEST_PASSWORD };

    expect((await restoredApp.anonymous.post('/auth/sign-in', credentials)).status).toBe(200);
  });

  it.each([
    ['report', ({ report }) => `/reports/${report.id}`],
    ['photo', ({ report }) => getPhotoPath(report)],
  ])('serves the same %s to an open session', async (recordType, getPath) => {
    const originalBody = await requireSuccess(original.dispatcher.get(getPath(original)));

    expect(await requireSuccess(dispatcher.get(getPath(original)))).toEqual(originalBody);
  });

  it('finds reports, reservations and addresses', async () => {
    const findIds = async (listPath, q) => listItemValues(await dispatcher.get(listPath, { q }), 'id');

    expect(await findIds('/reports', 'reparee')).toEqual([original.report.id]);
    expect(await findIds('/reservations', 'clignancourt')).toContain(original.reservation.id);
    expect(await searchLabels(dispatcher, 'valmont')).toEqual(['Valmont, France']);
  });

  it('knows that a vehicle is booked', async () => {
    const reservation = await bookReservation(dispatcher);

    expect(reservation).toMatchObject({ status: 'requested', number: original.reservation.number + 1 });
  });

  it('runs the jobs that were pending', async () => {
    const mailbox = await startMailbox();
    const { runPendingJobs } = await createTestApp({
      database: restoredDatabase,
      environment: mailbox.environment,
    });

    await runPendingJobs();

    expect(listRecipients(mailbox)).toContain(original.invitedUser.email);
  });
});
