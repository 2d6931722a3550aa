import path from 'node:path';
import { startMailbox } from '../../../dev/services/mailbox.js';
import { startTestServer } from '../../../test/support/startServer.mjs';
import stopServer from '../../../test/support/stopServer.mjs';

export default async function startConsoleServer() {
  const mailbox = await startMailbox(0);
  await startTestServer({
    SMTP_URL: `smtp://127.0.0.1:${mailbox.port}`,
    BASEMAP_FILE: path.join(import.meta.dirname, '../../../dev/demo/basemap.pmtiles'),
    WEBHOOK_ALLOWED_ADDRESSES: '127.0.0.1',
  });

  return async function stopConsoleServer() {
    await stopServer();
    await mailbox.close();
  };
}
