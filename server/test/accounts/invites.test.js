import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import {
  buildUser,
  createMailingOrganization,
  generateEmail,
  getRefusal,
  listSortedStatuses,
  NEW_PASSWORD,
} from './fixtures.js';

const INVALID_CODE = { code: 'invalid_code' };

describe('an invite code', () => {
  it('sets the password and starts a session', async () => {
    const { inviteUser, submitCode, createCaller } = await createMailingOrganization();
    const { user, code } = await inviteUser();

    const { token } = await requireSuccess(submitCode(code));

    const account = await requireSuccess(createCaller(token).get('/me'));
    expect(account.user).toMatchObject({ id: user.id, status: 'active' });
  });

  it('leads to an account whose address ignores case and spaces', async () => {
    const { anonymous, inviteUser, submitCode } = await createMailingOrganization();
    await submitCode((await inviteUser({ email: 'Ana@Example.com' })).code);

    const response = await anonymous.post('/auth/sign-in', {
      email: ' ana@example.com ',
      password: NEW_PASSWORD,
    });

    expect(response.status).toBe(200);
  });

  it('works once, also under concurrent requests', async () => {
    const { inviteUser, submitCode } = await createMailingOrganization();
    const { code } = await inviteUser();

    const responses = await Promise.all([1, 2, 3].map(() => submitCode(code)));

    expect(listSortedStatuses(responses)).toEqual([200, 422, 422]);
  });

  it.each([
    [{ days: 6, hours: 23 }, 200],
    [{ days: 7 }, 422],
  ])('after %o answers %i', async (duration, expectedStatus) => {
    const { clock, inviteUser, submitCode } = await createMailingOrganization();
    const { code } = await inviteUser();

    clock.advanceBy(duration);

    expect((await submitCode(code)).status).toBe(expectedStatus);
  });

  it('is refused when guessed', async () => {
    const { inviteUser, submitCode } = await createMailingOrganization();
    await inviteUser();

    expect((await submitCode('AAAA-BBBB-CCCC-DDDD')).body.fieldErrors).toEqual(INVALID_CODE);
  });

  it('survives a password that is too short', async () => {
    const { anonymous, inviteUser, submitCode } = await createMailingOrganization();
    const { code } = await inviteUser();

    const refusal = await anonymous.post('/auth/set-password', { code, password: 'short' });

    expect(refusal.body.fieldErrors).toEqual({ password: 'too_small' });
    expect((await submitCode(code)).status).toBe(200);
  });

  it.each(['email', 'profileId', 'clientId', 'active'])('is revoked when %s changes', async (field) => {
    const { administrator, profileIds, createClient, inviteUser, submitCode } =
      await createMailingOrganization({ mode: 'b2b' });
    const { user, code } = await inviteUser();
    const client = await createClient('Acme');
    const newValues = {
      email: generateEmail(),
      profileId: profileIds.Technician,
      clientId: client.id,
      active: false,
    };

    await requireSuccess(administrator.patch(`/users/${user.id}`, { [field]: newValues[field] }));

    expect((await submitCode(code)).body.fieldErrors).toEqual(INVALID_CODE);
  });

  it('survives a change of name', async () => {
    const { administrator, inviteUser, submitCode } = await createMailingOrganization();
    const { user, code } = await inviteUser();

    await requireSuccess(
      administrator.patch(`/users/${user.id}`, { displayName: 'Ana Costa', email: user.email }),
    );

    expect((await submitCode(code)).status).toBe(200);
  });

  it('is replaced by a mail to the corrected address', async () => {
    const { administrator, mailbox, inviteUser, receiveCode, submitCode } = await createMailingOrganization();
    const { user } = await inviteUser();
    const email = generateEmail();

    await requireSuccess(administrator.patch(`/users/${user.id}`, { email }));

    expect((await submitCode(await receiveCode())).status).toBe(200);
    expect(mailbox.messages.at(-1).recipients).toEqual([email]);
  });

  it("is refused while the user's client is deactivated", async () => {
    const { administrator, createClient, inviteUser, submitCode } = await createMailingOrganization({
      mode: 'b2b',
    });
    const client = await createClient('Acme');
    const { code } = await inviteUser({ clientId: client.id });

    await requireSuccess(administrator.patch(`/clients/${client.id}`, { active: false }));

    expect(getRefusal(await submitCode(code))).toEqual([401, 'account_deactivated']);
  });
});

describe('POST /users/:id/invite', () => {
  it('returns a working code and its link', async () => {
    const { administrator, inviteUser, receiveCode, submitCode } = await createMailingOrganization();
    const { user } = await inviteUser();

    const { code, url } = await requireSuccess(administrator.post(`/users/${user.id}/invite`));
    await receiveCode();

    expect(url).toBe(`https://redlane.example/set-password#code=${code}`);
    expect((await submitCode(code)).status).toBe(200);
  });

  it('revokes the earlier code', async () => {
    const { administrator, inviteUser, submitCode } = await createMailingOrganization();
    const { user, code } = await inviteUser();

    await requireSuccess(administrator.post(`/users/${user.id}/invite`));

    expect((await submitCode(code)).body.fieldErrors).toEqual(INVALID_CODE);
  });

  it('ends the shared code when the mailed one is used', async () => {
    const { administrator, inviteUser, receiveCode, submitCode } = await createMailingOrganization();
    const { user } = await inviteUser();
    const sharedInvite = await requireSuccess(administrator.post(`/users/${user.id}/invite`));

    await requireSuccess(submitCode(await receiveCode()));

    expect((await submitCode(sharedInvite.code)).body.fieldErrors).toEqual(INVALID_CODE);
  });

  it('refuses a user who has a password', async () => {
    const { administrator, requester } = await createMailingOrganization();

    const response = await administrator.post(`/users/${requester.id}/invite`);

    expect(getRefusal(response)).toEqual([409, 'invite_already_accepted']);
  });

  it('refuses a deactivated user', async () => {
    const { administrator, profileIds } = await createMailingOrganization();
    const user = await requireSuccess(administrator.post('/users', buildUser(profileIds.Requester)));
    await requireSuccess(administrator.patch(`/users/${user.id}`, { active: false }));

    expect(getRefusal(await administrator.post(`/users/${user.id}/invite`))).toEqual([
      409,
      'user_deactivated',
    ]);
  });
});
