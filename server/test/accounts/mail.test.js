import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { hashCode } from '../../src/rules/secrets.js';
import { createLogger } from '../../src/logger.js';
import { requireSuccess } from '../support/apiClient.js';
import { buildUser, createMailingOrganization } from './fixtures.js';

describe('an invite mail', () => {
  it('holds the link and the code, as HTML and as text', async () => {
    const { mailbox, inviteUser } = await createMailingOrganization();

    const { user, code } = await inviteUser();

    const [{ recipients, subject, html, text }] = mailbox.messages;
    expect([recipients, subject]).toEqual([
      [user.email],
      'Administrator invited you to Test Transport on Redlane',
    ]);
    expect(html).toContain(`href="https://redlane.example/set-password#code=${code}"`);
    expect(html).toContain(`>${code}<`);
    expect(text).toContain(`\n${code}\n`);
  });

  it("is in the inviter's language by default", async () => {
    const { administrator, mailbox, inviteUser } = await createMailingOrganization();
    await requireSuccess(administrator.patch('/me', { language: 'fr' }));

    await inviteUser();

    expect(mailbox.messages[0].text).toContain('Bonjour Ana Silva,');
  });

  it('is in the language that the inviter chose', async () => {
    const { mailbox, inviteUser } = await createMailingOrganization();

    await inviteUser({ language: 'fr' });

    expect(mailbox.messages[0].html).toContain('<html lang="fr">');
  });

  it('keeps names as text in the HTML', async () => {
    const { mailbox, inviteUser } = await createMailingOrganization();

    await inviteUser({ displayName: '<b>Ana</b> & "Co"' });

    expect(mailbox.messages[0].html).toContain('Hello &lt;b&gt;Ana&lt;/b&gt; &amp; &quot;Co&quot;,');
  });

  it('keeps names as text in the headers', async () => {
    const { administrator, mailbox, inviteUser } = await createMailingOrganization();
    const displayName = 'Ana <other@example.com>,\r\nBcc: other@example.com';
    await requireSuccess(administrator.patch('/me', { displayName }));

    const { user } = await inviteUser({ displayName });

    expect(mailbox.messages[0].recipients).toEqual([user.email]);
    expect(mailbox.messages[0].headers.has('bcc')).toBe(false);
  });

  it('is not sent for a refused invite', async () => {
    const { administrator, requester, profileIds, mailbox, runPendingJobs } =
      await createMailingOrganization();

    await administrator.post('/users', buildUser(profileIds.Requester, { email: requester.email }));
    await runPendingJobs();

    expect(mailbox.messages).toEqual([]);
  });

  it('is not sent to a user who was deactivated while it waited', async () => {
    const { administrator, profileIds, mailbox, runPendingJobs } = await createMailingOrganization();
    const user = await requireSuccess(administrator.post('/users', buildUser(profileIds.Requester)));

    await requireSuccess(administrator.patch(`/users/${user.id}`, { active: false }));
    await runPendingJobs();

    expect(mailbox.messages).toEqual([]);
  });

  it('waits in the queue without a code', async () => {
    const { db, administrator, profileIds } = await createMailingOrganization();

    const user = await requireSuccess(administrator.post('/users', buildUser(profileIds.Requester)));

    const jobs = await db.queryRows(sql`SELECT payload FROM graphile_worker._private_jobs`);
    expect(jobs).toEqual([{ payload: { userId: user.id, inviterId: administrator.id } }]);
  });

  it('is sent again after an SMTP failure, and leaves one hashed code', async () => {
    const { db, administrator, profileIds, mailbox, runPendingJobs, receiveCode } =
      await createMailingOrganization({ logger: createLogger('silent') });
    mailbox.isAvailable = false;
    const user = await requireSuccess(administrator.post('/users', buildUser(profileIds.Requester)));
    await runPendingJobs();
    expect(mailbox.messages).toEqual([]);

    mailbox.isAvailable = true;
    await db.executeStatement(
      sql`SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at => now())`,
    );
    const code = await receiveCode();

    const storedCodes = await db.queryRows(
      sql`SELECT code_hash FROM password_codes WHERE user_id = ${user.id}`,
    );
    expect(storedCodes).toEqual([{ codeHash: hashCode(code) }]);
  });
});

describe('a reset mail', () => {
  it.each([
    ['en', 'Reset your Redlane password'],
    ['fr', 'Réinitialisez votre mot de passe Redlane'],
  ])("is in the recipient's language, %s", async (language, expectedSubject) => {
    const { mailbox, createUser, requestResetCode } = await createMailingOrganization();
    const user = await createUser({ language });

    await requestResetCode(user.email);

    expect(mailbox.messages[0].subject).toBe(expectedSubject);
  });
});
