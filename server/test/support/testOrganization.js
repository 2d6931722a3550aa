import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { insertClient } from '../../src/models/clients.js';
import { insertProfile } from '../../src/models/profiles.js';
import { insertUser } from '../../src/models/users.js';
import { createSession } from '../../src/services/sessions.js';
import { hashPassword } from '../../src/services/passwords.js';
import { requireSuccess } from './apiClient.js';
import { createTestApp } from './testApp.js';
import { buildVehicle } from './vehicleFixtures.js';

export const TEST_PASSWORD = 'correct horse battery';
const passwordHash = await hashPassword(TEST_PASSWORD);

/** Inserts a signed-in user and returns an API client that also carries the user's fields. */
async function createSignedInUser({ db, clock, createCaller }, values) {
  const now = clock.now();
  const user = await insertUser(db, {
    email: `${randomUUID()}@example.com`,
    passwordHash,
    // A test that expects notification mails switches them on and starts a mailbox.
    emailNotifications: false,
    createdAt: now,
    ...values,
  });
  return { ...user, ...createCaller(await createSession({ db, now }, user.id)) };
}

/**
 * An organization in Europe/Paris with a signed-in user for each default profile but Driver:
 * a test creates the drivers and vehicles that it needs, so that it knows every candidate for an assignment.
 */
export async function createTestOrganization({
  mode = 'internal',
  timeZone = 'Europe/Paris',
  ...appOptions
} = {}) {
  const testApp = await createTestApp(appOptions);
  const { db } = testApp;

  const founder = await createSignedInUser(testApp, { displayName: 'Administrator' });
  const organization = await requireSuccess(
    founder.post('/orgs', { name: 'Test Transport', mode, timeZone }),
  );
  const orgId = organization.id;
  const profileRows = await db.queryRows(sql`SELECT id, name FROM profiles WHERE org_id = ${orgId}`);
  const profileIds = Object.fromEntries(profileRows.map(({ id, name }) => [name, id]));
  const administrator = { ...founder, orgId, profileId: profileIds.Administrator };

  /** Takes a default profile's name, or `privileges` for a profile of the user's own. */
  async function createUser({ profile = 'Requester', privileges, ...values } = {}) {
    const customProfile = privileges && (await insertProfile(db, { orgId, name: randomUUID(), privileges }));
    const profileId = customProfile?.id ?? profileIds[profile];
    return createSignedInUser(testApp, { orgId, profileId, displayName: profile, ...values });
  }

  return {
    ...testApp,
    organization,
    profileIds,
    administrator,
    dispatcher: await createUser({ profile: 'Dispatcher' }),
    requester: await createUser({ profile: 'Requester' }),
    technician: await createUser({ profile: 'Technician' }),
    supervisor: await createUser({ profile: 'Supervisor' }),
    createUser,
    createDriver: (values) => createUser({ profile: 'Driver', isDriver: true, ...values }),
    createClient: (name) => insertClient(db, { orgId, name }),
    createVehicle: ({ position, ...values } = {}) =>
      requireSuccess(
        administrator.post(
          '/vehicles',
          buildVehicle({ lastLat: position?.lat, lastLng: position?.lng, ...values }),
        ),
      ),
    listEvents: (recordId) =>
      db.queryRows(sql`SELECT * FROM events WHERE record_id = ${recordId} ORDER BY id`),
  };
}
