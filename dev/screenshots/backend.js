import { randomBytes } from 'node:crypto';
import { startApi } from '../environment/api.js';
import { seedDatabase } from '../environment/backend.js';
import { copyDatabase, dropDatabase, ensureDatabase, getDatabaseName } from '../environment/database.js';
import { DEMO_PASSWORD, ORGANIZATION } from '../organization/users.js';
import { createSettableClock } from '../seed/settableClock.js';
import { startMailbox } from '../services/mailbox.js';

/** A Wednesday morning in the demo town. The seed ends and every page opens at this time, so runs are comparable. */
export const CAPTURE_TIME = new Date('2027-01-06T10:20:00-03:00');

export const EMPTY_ORGANIZATION_LOGIN = { email: 'founder@northline.example', displayName: 'Nora Keller' };
export const NO_ORGANIZATION_LOGIN = { email: 'newcomer@northline.example', displayName: 'Omar Haddad' };

async function createNewAccounts({ anonymousClient, getClient }) {
  for (const login of [EMPTY_ORGANIZATION_LOGIN, NO_ORGANIZATION_LOGIN]) {
    await anonymousClient.post('/auth/sign-up', { ...login, password: DEMO_PASSWORD });
  }
  await getClient(EMPTY_ORGANIZATION_LOGIN).post('/orgs', { ...ORGANIZATION, name: 'Northline' });
}

/**
 * Serves a temporary copy of the seeded demo on a free port, and registers its removal in the
 * AsyncDisposableStack `cleanup`. The seeded database is kept as the template of later runs.
 */
export async function startScreenshotBackend(settings, cleanup) {
  const templateUrl = settings.screenshotDatabaseUrl;
  await ensureDatabase(templateUrl, (stagingUrl) =>
    seedDatabase({ ...settings, databaseUrl: templateUrl }, stagingUrl, CAPTURE_TIME),
  );
  const copyName = `${getDatabaseName(templateUrl)}_${randomBytes(4).toString('hex')}`;
  const databaseUrl = cleanup.adopt(await copyDatabase(templateUrl, copyName), dropDatabase);

  const mailbox = await startMailbox(0);
  cleanup.defer(mailbox.close);
  const api = await startApi({
    publicUrl: 'https://redlane.example',
    databaseUrl,
    port: 0,
    host: '127.0.0.1',
    mailbox,
    clock: createSettableClock(CAPTURE_TIME),
    variables: { WEBHOOK_ALLOWED_ADDRESSES: '127.0.0.1' },
  });
  cleanup.defer(api.close);

  await createNewAccounts(api.sessions);
  return { origin: api.origin, sessions: api.sessions, mailbox };
}
