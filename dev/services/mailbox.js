import { once } from 'node:events';
import { requireServerPackage } from '../environment/serverPackages.js';

const { simpleParser } = requireServerPackage('mailparser');
const { SMTPServer } = requireServerPackage('smtp-server');

const MAX_MAIL_COUNT = 200;
const CLOSE_TIMEOUT_MS = 100;

/** An SMTP server on the loopback interface that keeps the latest mails in memory and delivers none. */
export async function startMailbox(port) {
  let mails = [];
  let lastMailId = 0;

  async function storeMail(stream) {
    const { to, subject = '', text = '', html } = await simpleParser(stream);
    lastMailId += 1;
    const mail = { id: lastMailId, receivedAt: new Date(), to: to?.text ?? '', subject, text, html };
    mails = [mail, ...mails].slice(0, MAX_MAIL_COUNT);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData: (stream, session, callback) => storeMail(stream).then(() => callback(), callback),
  });
  smtpServer.on('error', (error) => console.warn(`[mailbox] ${error.message}`));
  const socketServer = smtpServer.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    port: socketServer.address().port,
    listMails: () => mails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
