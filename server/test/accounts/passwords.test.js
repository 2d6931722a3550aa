import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { buildEnvironment } from '../support/environment.js';
import { TEST_PASSWORD } from '../support/testOrganization.js';
import { createMailingOrganization, generateEmail, NEW_PASSWORD } from './fixtures.js';

const RESET_LINK_COMMAND = path.join(import.meta.dirname, '../../src/commands/printResetLink.js');
const PASSWORD_CHANGE = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };

async function getSignInStatus(anonymous, { email }, password) {
  return (await anonymous.post('/auth/sign-in', { email, password })).status;
}

describe('a password reset', () => {
  it('replaces the password', async () => {
    const { anonymous, requester, requestResetCode, submitCode } = await createMailingOrganization();

    await requireSuccess(submitCode(await requestResetCode(requester.email)));

    expect(await getSignInStatus(anonymous, requester, NEW_PASSWORD)).toBe(200);
    expect(await getSignInStatus(anonymous, requester, TEST_PASSWORD)).toBe(401);
  });

  it("ends the user's sessions", async () => {
    const { requester, requestResetCode, submitCode } = await createMailingOrganization();

    await requireSuccess(submitCode(await requestResetCode(requester.email)));

    expect((await requester.get('/me')).status).toBe(401);
  });

  it('answers an unknown and a deactivated account like any other, and mails neither', async () => {
    const { anonymous, mailbox, createUser, runPendingJobs } = await createMailingOrganization();
    const deactivatedUser = await createUser({ active: false });

    for (const email of [generateEmail(), deactivatedUser.email]) {
      expect((await anonymous.post('/auth/reset', { email })).status).toBe(204);
    }
    await runPendingJobs();

    expect(mailbox.messages).toEqual([]);
  });

  it.each([
    [59, 200],
    [60, 422],
  ])('after %i minutes answers %i', async (minutes, expectedStatus) => {
    const { clock, requester, requestResetCode, submitCode } = await createMailingOrganization();
    const code = await requestResetCode(requester.email);

    clock.advanceBy({ minutes });

    expect((await submitCode(code)).status).toBe(expectedStatus);
  });

  it('works once', async () => {
    const { requester, requestResetCode, submitCode } = await createMailingOrganization();
    const code = await requestResetCode(requester.email);
    await requireSuccess(submitCode(code));

    expect((await submitCode(code)).body.fieldErrors).toEqual({ code: 'invalid_code' });
  });

  it("survives someone else's later request", async () => {
    const { requester, requestResetCode, submitCode } = await createMailingOrganization();
    const firstCode = await requestResetCode(requester.email);

    await requestResetCode(requester.email);

    expect((await submitCode(firstCode)).status).toBe(200);
  });
});

describe('POST /auth/change-password', () => {
  it("keeps the caller's session and ends the others", async () => {
    const { anonymous, requester, createCaller } = await createMailingOrganization();
    const otherSession = await requireSuccess(
      anonymous.post('/auth/sign-in', { email: requester.email, password: TEST_PASSWORD }),
    );

    await requireSuccess(requester.post('/auth/change-password', PASSWORD_CHANGE));

    expect((await requester.get('/me')).status).toBe(200);
    expect((await createCaller(otherSession.token).get('/me')).status).toBe(401);
    expect(await getSignInStatus(anonymous, requester, NEW_PASSWORD)).toBe(200);
  });

  it('refuses a wrong current password on its field', async () => {
    const { requester } = await createMailingOrganization();

    const response = await requester.post('/auth/change-password', {
      ...PASSWORD_CHANGE,
      currentPassword: 'wrong',
    });

    expect([response.status, response.body.fieldErrors]).toEqual([
      422,
      { currentPassword: 'wrong_password' },
    ]);
  });

  it('revokes a reset code', async () => {
    const { requester, requestResetCode, submitCode } = await createMailingOrganization();
    const code = await requestResetCode(requester.email);

    await requireSuccess(requester.post('/auth/change-password', PASSWORD_CHANGE));

    expect((await submitCode(code)).status).toBe(422);
  });

  it('records an event without values', async () => {
    const { requester, listEvents } = await createMailingOrganization();

    await requireSuccess(requester.post('/auth/change-password', PASSWORD_CHANGE));

    const [event] = await listEvents(requester.id);
    expect([event.type, event.previousValues, event.newValues]).toEqual(['user.passwordChanged', {}, {}]);
  });
});

describe('the users:reset-link command', () => {
  function runCommand({ config }, email) {
    const env = buildEnvironment({ DATABASE_URL: config.databaseUrl });
    return spawnSync(process.execPath, [RESET_LINK_COMMAND, email], { env, encoding: 'utf8' });
  }

  it('prints a link that works', async () => {
    const { clock, dependencies, administrator, submitCode } = await createMailingOrganization();

    const { stdout } = runCommand(dependencies, administrator.email.toUpperCase());

    clock.setTime(new Date());
    const [, code] = /https:\/\/redlane\.example\/set-password#code=(\S+)/.exec(stdout);
    expect((await submitCode(code)).body.user.id).toBe(administrator.id);
  });

  it('fails for an unknown address', async () => {
    const { dependencies } = await createMailingOrganization();

    const { status, stderr } = runCommand(dependencies, 'nobody@example.com');

    expect([status, stderr]).toEqual([1, 'No active account has the address nobody@example.com\n']);
  });
});
