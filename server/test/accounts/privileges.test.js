import { describe, expect, it, onTestFinished } from 'vitest';
import { PRIVILEGES } from '../../src/rules/privileges.js';
import { createApiClient, requireSuccess } from '../support/apiClient.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestClock } from '../support/testClock.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { buildUser, generateEmail, getRefusal, listSortedStatuses } from './fixtures.js';

const NOT_HELD = [403, 'privilege_not_held'];
const LAST_ADMINISTRATOR = [409, 'last_administrator'];

async function createManagerTest(privileges) {
  const testOrganization = await createTestOrganization();
  return { ...testOrganization, manager: await testOrganization.createUser({ privileges }) };
}

describe("a user's privileges", () => {
  it('follow their profile from the next request', async () => {
    const { administrator, requester, profileIds } = await createTestOrganization();

    await requireSuccess(
      administrator.patch(`/profiles/${profileIds.Requester}`, { privileges: ['fleet.track'] }),
    );

    expect((await requester.get('/me')).body.privileges).toEqual(['fleet.track']);
    expect((await requester.get('/vehicles')).status).toBe(200);
  });

  it("are capped for a client's user, whatever the profile", async () => {
    const { createClient, createUser } = await createTestOrganization({ mode: 'b2b' });
    const user = await createUser({ profile: 'Administrator', clientId: (await createClient('Acme')).id });

    expect((await user.get('/me')).body.privileges).toEqual(['reservations.create', 'reservations.viewAll']);
  });
});

describe('a user with only users.manage', () => {
  it('cannot take the Administrator profile', async () => {
    const { manager, profileIds } = await createManagerTest(['users.manage']);

    const response = await manager.patch(`/users/${manager.id}`, { profileId: profileIds.Administrator });

    expect(getRefusal(response)).toEqual(NOT_HELD);
  });

  it('cannot invite an administrator', async () => {
    const { manager, profileIds } = await createManagerTest(['users.manage']);

    expect(getRefusal(await manager.post('/users', buildUser(profileIds.Administrator)))).toEqual(NOT_HELD);
  });

  it.each([{ email: generateEmail() }, { active: false }])(
    'cannot set %o on an administrator',
    async (changes) => {
      const { manager, administrator } = await createManagerTest(['users.manage']);

      expect(getRefusal(await manager.patch(`/users/${administrator.id}`, changes))).toEqual(NOT_HELD);
    },
  );

  it("cannot obtain an invited administrator's code", async () => {
    const { manager, createUser } = await createManagerTest(['users.manage']);
    const invitedUser = await createUser({ profile: 'Administrator', passwordHash: null });

    expect(getRefusal(await manager.post(`/users/${invitedUser.id}/invite`))).toEqual(NOT_HELD);
  });

  it('is told which users they may edit and which profiles they may assign', async () => {
    const { manager } = await createManagerTest(['users.manage']);

    const users = (await manager.get('/users')).body.items;
    const profiles = (await manager.get('/profiles')).body.items;

    expect(users.filter((user) => user.canEdit)).toMatchObject([{ id: manager.id }]);
    expect(profiles.filter((profile) => profile.canAssign)).toMatchObject([
      { id: manager.profileId, canEdit: false },
    ]);
  });
});

describe('a user with only profiles.manage', () => {
  it('cannot grant another privilege', async () => {
    const { manager } = await createManagerTest(['profiles.manage']);
    const values = { name: 'Fleet', privileges: ['profiles.manage', 'fleet.manage'] };

    expect(getRefusal(await manager.post('/profiles', values))).toEqual(NOT_HELD);
    expect(getRefusal(await manager.patch(`/profiles/${manager.profileId}`, values))).toEqual(NOT_HELD);
  });

  it('cannot empty or delete a profile that holds another privilege', async () => {
    const { manager, profileIds } = await createManagerTest(['profiles.manage']);

    expect(getRefusal(await manager.patch(`/profiles/${profileIds.Driver}`, { privileges: [] }))).toEqual(
      NOT_HELD,
    );
    expect(getRefusal(await manager.delete(`/profiles/${profileIds.Driver}`))).toEqual(NOT_HELD);
  });
});

describe('the only administrator', () => {
  it.each(['active', 'profileId', 'clientId'])('cannot change their own %s', async (field) => {
    const { administrator, profileIds, createClient } = await createTestOrganization({ mode: 'b2b' });
    const newValues = {
      active: false,
      profileId: profileIds.Dispatcher,
      clientId: (await createClient('Acme')).id,
    };

    const response = await administrator.patch(`/users/${administrator.id}`, { [field]: newValues[field] });

    expect(getRefusal(response)).toEqual(LAST_ADMINISTRATOR);
    expect((await administrator.get('/me')).body.privileges).toEqual(PRIVILEGES);
  });

  it.each([
    ['an invited administrator', { profile: 'Administrator', passwordHash: null }],
    ['a deactivated administrator', { profile: 'Administrator', active: false }],
    ['a user who could not grant every privilege', { privileges: ['users.manage', 'profiles.manage'] }],
  ])('is not replaced by %s', async (description, values) => {
    const { administrator, createUser } = await createTestOrganization();
    await createUser(values);

    const response = await administrator.patch(`/users/${administrator.id}`, { active: false });

    expect(getRefusal(response)).toEqual(LAST_ADMINISTRATOR);
  });

  it('cannot remove a privilege from their own custom profile', async () => {
    const { administrator, manager } = await createManagerTest(PRIVILEGES);
    await requireSuccess(manager.patch(`/users/${administrator.id}`, { active: false }));

    const response = await manager.patch(`/profiles/${manager.profileId}`, { privileges: ['users.manage'] });

    expect(getRefusal(response)).toEqual(LAST_ADMINISTRATOR);
  });

  it('remains when all administrators demote themselves concurrently, through two server processes', async () => {
    const database = await createTestDatabase();
    const { administrator, createUser } = await createTestOrganization({
      database,
      clock: createTestClock(new Date()),
    });
    const administrators = [administrator];
    while (administrators.length < 6) administrators.push(await createUser({ profile: 'Administrator' }));
    const servers = await Promise.all([1, 2].map(() => startServerProcess({ DATABASE_URL: database.url })));
    onTestFinished(() => Promise.all(servers.map((server) => server.stop('SIGKILL'))));

    const responses = await Promise.all(
      administrators.map(({ id, token }, index) =>
        createApiClient(servers[index % 2].origin, token).patch(`/users/${id}`, { active: false }),
      ),
    );

    expect(listSortedStatuses(responses)).toEqual([200, 200, 200, 200, 200, 409]);
  });
});
