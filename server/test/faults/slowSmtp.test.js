import { describe, expect, it } from 'vitest';
import { startMailbox } from '../support/mailbox.js';
import { createProcessFixture, listJobs, listRecipients, pollValue, SUITE_OPTIONS } from './fixtures.js';
import { startTcpProxy } from './tcpProxy.js';

// At 10 s for each timeout, these would fill every slot of a shared worker group for longer than the test waits.
const BACKLOG_SIZE = 45;

async function startWithSmtpProxy(mode) {
  const fixture = await createProcessFixture();
  const mailbox = await startMailbox();
  const proxy = await startTcpProxy(mailbox.environment.SMTP_URL);
  proxy.setMode(mode);
  const server = await fixture.startProcess({ SMTP_URL: proxy.url });
  return { ...fixture, mailbox, proxy, caller: server.createCaller(fixture.administrator) };
}

describe('an SMTP server', SUITE_OPTIONS, () => {
  it('that is down gets the mail when it is back', async () => {
    const { db, mailbox, proxy, caller, inviteUser } = await startWithSmtpProxy('cut');

    const user = await inviteUser(caller);
    await pollValue(() => listJobs(db, 'sendInviteMail')).toMatchObject([{ lastError: expect.any(String) }]);
    proxy.setMode('forward');

    await pollValue(() => listRecipients(mailbox)).toEqual([user.email]);
  });

  it('that never answers blocks no request and no other worker group', async () => {
    const { mailbox, proxy, caller, inviteUser, createDayPlan, waitForDayPlan } =
      await startWithSmtpProxy('stall');

    const emails = [];
    while (emails.length < BACKLOG_SIZE) emails.push((await inviteUser(caller)).email);
    await waitForDayPlan(await createDayPlan(caller));
    proxy.setMode('forward');

    await pollValue(() => listRecipients(mailbox).sort()).toEqual(emails.sort());
  });
});
