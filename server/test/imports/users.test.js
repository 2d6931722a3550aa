import { describe, expect, it } from 'vitest';
import { createMailingOrganization, generateEmail } from '../accounts/fixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { listErrors, postFile } from './importFixtures.js';

const HEADER = 'E-mail,Name,Profile';

function importUsers(caller, lines, query) {
  return postFile(caller, 'users', lines, query);
}

async function findUser(caller, email) {
  return (await caller.get('/users', { q: email })).body.items[0];
}

describe('POST /imports/users', () => {
  it("adds a user with the form's defaults", async () => {
    const { administrator, listEvents } = await createTestOrganization();
    const email = generateEmail();

    await importUsers(administrator, [
      'Prénom;Nom;Courriel;Profil',
      `Ana;Silva; ${email.toUpperCase()} ;driver`,
    ]);

    const user = await findUser(administrator, email);
    expect(user).toMatchObject({ displayName: 'Ana Silva', email, profileName: 'Driver', isDriver: true });
    expect(await listEvents(user.id)).toMatchObject([{ type: 'user.created' }]);
  });

  it('updates by e-mail, and only the fields whose cells are filled', async () => {
    const { administrator, createDriver, listEvents } = await createTestOrganization();
    const driver = await createDriver({ phone: '0612345678' });

    await importUsers(administrator, [`${HEADER},Phone,Driver,Language`, `${driver.email},Ben,,,,French`], {
      'default.profile': 'Requester',
      'default.isDriver': 'no',
    });

    expect(await findUser(administrator, driver.email)).toMatchObject({ language: 'en', isDriver: true });
    expect((await listEvents(driver.id)).map(({ newValues }) => newValues)).toEqual([{ displayName: 'Ben' }]);
  });

  it('reports each row that the form would refuse', async () => {
    const { administrator, createClient, createDriver } = await createTestOrganization({ mode: 'b2b' });
    const outsider = (await createTestOrganization()).requester;
    const driver = await createDriver();
    await createClient('Nortec');
    await administrator.patch(`/clients/${(await createClient('Closed')).id}`, { active: false });

    const response = await importUsers(administrator, [
      `${HEADER},Client`,
      'ana.example.com,Ana,Requester,',
      `${outsider.email},Ana,Requester,`,
      `${generateEmail()},Ana,Pilot,Nobody`,
      `${generateEmail()},Ana,Requester,Closed`,
      `${driver.email},,,Nortec`,
      `${driver.email.toUpperCase()},Ana,,`,
    ]);

    expect(listErrors(response)).toEqual([
      [2, 'E-mail', 'invalid_email'],
      [3, 'E-mail', 'email_taken'],
      [4, 'Profile', 'unknown_profile'],
      [4, 'Client', 'unknown_client'],
      [5, 'Client', 'client_deactivated'],
      [6, 'isDriver', 'client_user_cannot_drive'],
      [7, 'E-mail', 'duplicate_key'],
    ]);
  });

  it('lets nobody grant or edit more than they hold', async () => {
    const { administrator, createUser } = await createTestOrganization();
    const manager = await createUser({ privileges: ['users.manage'] });

    const response = await importUsers(manager, [
      HEADER,
      `${manager.email},,Administrator`,
      `${generateEmail()},Ana,Administrator`,
      `${administrator.email},Renamed,`,
    ]);

    expect(listErrors(response)).toEqual([
      [2, 'Profile', 'privilege_not_held'],
      [3, 'Profile', 'privilege_not_held'],
      [4, 'E-mail', 'privilege_not_held'],
    ]);
  });

  it('keeps the last administrator and imports the other rows', async () => {
    const { administrator } = await createTestOrganization();

    const response = await importUsers(administrator, [
      HEADER,
      `${administrator.email},,Requester`,
      `${generateEmail()},Ana,Administrator`,
    ]);

    expect(listErrors(response)).toEqual([[2, 'E-mail', 'last_administrator']]);
    expect(response.body.createdCount).toBe(1);
  });

  it('lets one file hand the administration to another user', async () => {
    const { administrator, requester } = await createTestOrganization();

    const { body } = await importUsers(administrator, [
      HEADER,
      `${administrator.email},,Requester`,
      `${requester.email},,Administrator`,
    ]);

    expect(body).toMatchObject({ updatedCount: 2, errors: [] });
  });

  it('does not restore the sessions of a reactivated user', async () => {
    const { administrator, requester } = await createTestOrganization();
    await importUsers(administrator, ['E-mail,Status', `${requester.email},Deactivated`]);

    await importUsers(administrator, ['E-mail,Status', `${requester.email},Active`]);

    expect((await requester.get('/me')).body.code).toBe('session_expired');
  });
});

describe('the invites of an import', () => {
  async function importNewUser(query) {
    const testOrganization = await createMailingOrganization();
    const { administrator, runPendingJobs } = testOrganization;
    const email = generateEmail();
    const lines = [HEADER, `${email},Ana,Requester`];
    await importUsers(administrator, lines, query);
    await runPendingJobs();
    return { ...testOrganization, lines, user: await findUser(administrator, email) };
  }

  it('are not sent by default, nor by a later edit', async () => {
    const { administrator, user, profileIds, runPendingJobs, mailbox } = await importNewUser();

    await administrator.patch(`/users/${user.id}`, { profileId: profileIds.Technician });
    await runPendingJobs();

    expect([user.isInviteDeferred, mailbox.messages]).toEqual([true, []]);
  });

  it('let the user join', async () => {
    const { user, receiveCode, submitCode } = await importNewUser({ sendInvites: true });

    expect((await submitCode(await receiveCode())).body.user.id).toBe(user.id);
  });

  it('can be sent later to one user', async () => {
    const { administrator, user, listEvents } = await importNewUser();

    await administrator.post(`/users/${user.id}/invite`);

    expect((await findUser(administrator, user.email)).isInviteDeferred).toBe(false);
    expect((await listEvents(user.id)).map(({ type }) => type)).toEqual(['user.created', 'user.invited']);
  });

  it('are sent once, however often the file is imported with sendInvites', async () => {
    const { administrator, lines, runPendingJobs, mailbox } = await importNewUser();

    for (const expectedCount of [1, 0]) {
      const { body } = await importUsers(administrator, lines, { sendInvites: true });
      await runPendingJobs();
      expect(body.invitedCount).toBe(expectedCount);
    }

    expect(mailbox.messages).toHaveLength(1);
  });

  it('skip a deactivated user', async () => {
    const { administrator } = await createTestOrganization();
    const lines = [`${HEADER},Active`, `${generateEmail()},Ana,Requester,No`];

    const { body } = await importUsers(administrator, lines, { sendInvites: true });

    expect(body).toMatchObject({ createdCount: 1, invitedCount: 0 });
  });

  it('skip a reactivated user whose client is deactivated', async () => {
    const { administrator, createClient, createUser } = await createTestOrganization({ mode: 'b2b' });
    const client = await createClient('Acme');
    const user = await createUser({ clientId: client.id, active: false, passwordHash: null });
    await administrator.patch(`/clients/${client.id}`, { active: false });

    const { body } = await importUsers(administrator, ['E-mail,Active', `${user.email},Yes`], {
      sendInvites: true,
    });

    expect(body).toMatchObject({ updatedCount: 1, invitedCount: 0 });
  });

  it("are revoked when the user's profile changes", async () => {
    const { administrator, inviteUser, submitCode } = await createMailingOrganization();
    const { user, code } = await inviteUser();

    const { body } = await importUsers(administrator, [HEADER, `${user.email},,Dispatcher`]);

    expect(body.uninvitedCount).toBe(1);
    expect((await submitCode(code)).ok).toBe(false);
  });
});
