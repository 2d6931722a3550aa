import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createContext } from '../../src/context.js';
import { hashSecret } from '../../src/rules/secrets.js';
import { deleteExpiredCredentials } from '../../src/services/cleanup.js';
import { requireSuccess } from '../support/apiClient.js';
import { createTestOrganization, TEST_PASSWORD } from '../support/testOrganization.js';
import { buildUser, generateEmail, getRefusal } from './fixtures.js';

function signIn(anonymous, email, password = TEST_PASSWORD) {
  return anonymous.post('/auth/sign-in', { email, password });
}

describe('POST /auth/sign-in', () => {
  it('returns a token for the user', async () => {
    const { anonymous, requester, createCaller } = await createTestOrganization();

    const { token } = await requireSuccess(signIn(anonymous, requester.email));

    expect((await createCaller(token).get('/me')).body.user.id).toBe(requester.id);
  });

  it('answers a wrong password, an unknown address and an invited user alike', async () => {
    const { anonymous, administrator, requester, profileIds } = await createTestOrganization();
    const invitedUser = await requireSuccess(administrator.post('/users', buildUser(profileIds.Requester)));

    const wrongPasswordResponse = await signIn(anonymous, requester.email, 'wrong');

    expect(getRefusal(wrongPasswordResponse)).toEqual([401, 'invalid_credentials']);
    expect((await signIn(anonymous, generateEmail())).body).toEqual(wrongPasswordResponse.body);
    expect((await signIn(anonymous, invitedUser.email)).body).toEqual(wrongPasswordResponse.body);
  });

  it('tells of a deactivation only to who knows the password', async () => {
    const { anonymous, createUser } = await createTestOrganization();
    const { email } = await createUser({ active: false });

    expect(getRefusal(await signIn(anonymous, email))).toEqual([401, 'account_deactivated']);
    expect(getRefusal(await signIn(anonymous, email, 'wrong'))).toEqual([401, 'invalid_credentials']);
  });
});

describe('a token', () => {
  it('is stored only as a hash', async () => {
    const { db, requester } = await createTestOrganization();

    const session = await db.queryRow(sql`SELECT * FROM sessions WHERE user_id = ${requester.id}`);

    expect(session).toEqual({
      userId: requester.id,
      tokenHash: hashSecret(requester.token),
      lastUsedAt: expect.any(Date),
    });
  });

  it('expires after 90 days without use', async () => {
    const { clock, requester } = await createTestOrganization();

    clock.advanceBy({ days: 90 });

    expect(getRefusal(await requester.get('/me'))).toEqual([401, 'session_expired']);
  });

  it('lasts while it is used', async () => {
    const { clock, requester } = await createTestOrganization();
    clock.advanceBy({ days: 89 });
    await requester.get('/me');

    clock.advanceBy({ days: 89 });

    expect((await requester.get('/me')).status).toBe(200);
  });

  it("ends at sign-out, which leaves the user's other sessions", async () => {
    const { anonymous, requester, createCaller } = await createTestOrganization();
    const { token } = await requireSuccess(signIn(anonymous, requester.email));

    await requireSuccess(requester.post('/auth/sign-out'));

    expect(getRefusal(await requester.get('/me'))).toEqual([401, 'session_expired']);
    expect((await createCaller(token).get('/me')).status).toBe(200);
  });

  it('is deleted by the cleanup job once expired, and not before', async () => {
    const { db, clock, dependencies, requester, dispatcher } = await createTestOrganization();
    clock.advanceBy({ days: 50 });
    await dispatcher.get('/me');
    clock.advanceBy({ days: 50 });

    await deleteExpiredCredentials(createContext(dependencies));

    const sessions = await db.queryRows(
      sql`SELECT user_id FROM sessions WHERE user_id IN (${requester.id}, ${dispatcher.id})`,
    );
    expect(sessions).toEqual([{ userId: dispatcher.id }]);
  });
});

describe.each(['user', 'client'])('deactivating a %s', (recordType) => {
  async function createDeactivatedUser() {
    const testOrganization = await createTestOrganization({ mode: 'b2b' });
    const client = await testOrganization.createClient('Acme');
    const user = await testOrganization.createUser({ clientId: client.id });
    const recordUrl = recordType === 'user' ? `/users/${user.id}` : `/clients/${client.id}`;
    await requireSuccess(testOrganization.administrator.patch(recordUrl, { active: false }));
    return { ...testOrganization, user, recordUrl };
  }

  it('ends the sessions and says why', async () => {
    const { user } = await createDeactivatedUser();

    expect(getRefusal(await user.get('/me'))).toEqual([401, 'account_deactivated']);
  });

  it('requires a new sign-in after reactivation', async () => {
    const { anonymous, administrator, user, recordUrl } = await createDeactivatedUser();

    await requireSuccess(administrator.patch(recordUrl, { active: true }));

    expect(getRefusal(await user.get('/me'))).toEqual([401, 'session_expired']);
    expect((await signIn(anonymous, user.email)).status).toBe(200);
  });

  it('keeps the sessions ended when the user leaves the client', async () => {
    const { administrator, user } = await createDeactivatedUser();

    await requireSuccess(administrator.patch(`/users/${user.id}`, { clientId: null }));

    expect((await user.get('/me')).status).toBe(401);
  });
});

describe('PATCH /me', () => {
  it("edits the caller's name, phone and language", async () => {
    const { requester } = await createTestOrganization();
    const changes = { displayName: 'Zoé Martin', phone: '+33 6 12 34 56 78', language: 'fr' };

    expect((await requester.patch('/me', changes)).body.user).toMatchObject(changes);
  });

  it('ignores the fields that need users.manage', async () => {
    const { requester, profileIds } = await createTestOrganization();

    const response = await requester.patch('/me', {
      profileId: profileIds.Administrator,
      isDriver: true,
      email: generateEmail(),
    });

    expect(response.body.user).toMatchObject({
      profileId: profileIds.Requester,
      isDriver: false,
      email: requester.email,
    });
  });
});
