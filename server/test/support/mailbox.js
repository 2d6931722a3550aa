import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server on a loopback port, for the current test. Pass `environment` to the test app. */
export async function startMailbox() {
  const mailbox = { messages: [], isAvailable: true, refusedAddresses: [] };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(session, callback) {
      callback(mailbox.isAvailable ? null : Object.assign(new Error('Unavailable'), { responseCode: 421 }));
    },
    onRcptTo({ address }, session, callback) {
      const isRefused = mailbox.refusedAddresses.includes(address);
      callback(isRefused ? Object.assign(new Error('Mailbox busy'), { responseCode: 450 }) : null);
    },
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      mailbox.messages.push({ ...(await simpleParser(stream)), recipients });
      callback();
    },
  });
  server.listen(0, '127.0.0.1');
  await once(server.server, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  mailbox.environment = { SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}` };
  return mailbox;
}

/** The code in the link of an invite or reset mail. */
export function readCode(message) {
  return /#code=(\S+)/.exec(message.text)[1];
}
