import { once } from 'node:events';
import http from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { PICKUP } from '../support/reservationFixtures.js';
import {
  createProcessFixture,
  lockTable,
  pollValue,
  SUITE_OPTIONS,
  waitForBlockedQuery,
} from './fixtures.js';
import { startTcpProxy } from './tcpProxy.js';

function waitUntilNotListening(server) {
  return pollValue(() =>
    server
      .createCaller()
      .get('/health')
      .then(
        ({ text }) => text,
        ({ message }) => message,
      ),
  ).toContain('ECONNREFUSED');
}

/** A process that has received SIGTERM while `sendRequest(server)` waits for `unlockTable`. */
async function stopDuringRequest(fixture, sendRequest) {
  const server = await fixture.startProcess();
  const unlockTable = await lockTable(fixture.database, 'saved_addresses');
  const responsePromise = sendRequest(server);
  await waitForBlockedQuery(fixture.db);

  const exitPromise = server.stop();
  await waitUntilNotListening(server);
  await unlockTable();
  return { response: await responsePromise, exitPromise };
}

describe('on SIGTERM, a process', SUITE_OPTIONS, () => {
  it('finishes a running request', async () => {
    const fixture = await createProcessFixture();

    const { response, exitPromise } = await stopDuringRequest(fixture, (server) =>
      server
        .createCaller(fixture.administrator)
        .post('/saved-addresses', { name: 'Depot', address: 'Paris', ...PICKUP }),
    );

    expect([response.status, await exitPromise]).toEqual([201, 0]);
  });

  it('closes a keep-alive connection that goes on sending requests', async () => {
    const fixture = await createProcessFixture();
    const agent = new http.Agent({ keepAlive: true, maxSockets: 1 });
    onTestFinished(() => agent.destroy());
    const options = { agent, headers: { Authorization: `Bearer ${fixture.administrator.token}` } };

    async function getConnectionHeader({ origin }) {
      const [response] = await once(http.get(`${origin}/api/saved-addresses`, options), 'response');
      return response.resume().headers.connection;
    }

    const { response: connectionHeaders } = await stopDuringRequest(fixture, (server) =>
      Promise.all([getConnectionHeader(server), getConnectionHeader(server)]),
    );

    expect(connectionHeaders).toEqual(['keep-alive', 'close']);
  });

  it('exits by itself when the database never answers', async () => {
    const { database, startProcess } = await createProcessFixture();
    const proxy = await startTcpProxy(database.url);
    const server = await startProcess({ DATABASE_URL: proxy.url });
    proxy.setMode('stall');

    expect(await server.stop()).toBeOneOf([0, 1]);
  });
});
