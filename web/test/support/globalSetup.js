import path from 'node:path';
import { startTestServer } from '../../../test/support/startServer.mjs';
import stopServer from '../../../test/support/stopServer.mjs';

export default async function startConsoleServer() {
  await startTestServer({
    BASEMAP_FILE: path.join(import.meta.dirname, '../../../dev/demo/basemap.pmtiles'),
    WEBHOOK_ALLOWED_ADDRESSES: '127.0.0.1',
  });

  return stopServer;
}
