import startServer from '../../../test/support/startServer.mjs';
import stopServer from '../../../test/support/stopServer.mjs';

export default async function startTestServer() {
  await startServer();
  return stopServer;
}
