import sql from 'sql-template-tag';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logger.js';
import { getRefusal } from '../accounts/fixtures.js';
import { openStream } from '../console/streamClient.js';
import { startMailbox } from '../support/mailbox.js';
import { buildReservation } from '../support/reservationFixtures.js';
import { createTestApp } from '../support/testApp.js';
import { getFileDatabase } from '../support/testDatabase.js';
import { createTestOrganization, TEST_PASSWORD } from '../support/testOrganization.js';
import { createProcessFixture, listRecipients, pollValue, startProcess, SUITE_OPTIONS } from './fixtures.js';
import { startTcpProxy } from './tcpProxy.js';

const UNAVAILABLE = [503, 'database_unavailable'];

/** A test organization, and a second app that reaches its database through `proxy`. */
async function createProxiedApp(poolOptions) {
  const fixture = await createTestOrganization();
  const proxy = await startTcpProxy((await getFileDatabase()).url);
  const logger = createLogger('silent');
  const pool = createPool(proxy.url, logger, poolOptions);
  onTestFinished(() => pool.end());
  const { anonymous, createCaller } = await createTestApp({ database: { url: proxy.url, pool }, logger });
  return { ...fixture, proxy, anonymous, caller: createCaller(fixture.dispatcher.token) };
}

function waitForStatus(caller, path, status) {
  return pollValue(async () => (await caller.get(path)).status).toBe(status);
}

describe('a request', SUITE_OPTIONS, () => {
  it('gets 503 with Retry-After, and keeps its session, while the database is unreachable', async () => {
    const { proxy, caller } = await createProxiedApp();
    proxy.setMode('cut');

    const response = await caller.get('/me');

    expect([...getRefusal(response), response.headers['retry-after']]).toEqual([...UNAVAILABLE, '2']);
  });

  it('gets 503 for a sign-in, whose attempts cannot be counted', async () => {
    const { proxy, anonymous, dispatcher } = await createProxiedApp();
    proxy.setMode('cut');

    const response = await anonymous.post('/auth/sign-in', {
      email: dispatcher.email,
      password: TEST_PASSWORD,
    });

    expect(getRefusal(response)).toEqual(UNAVAILABLE);
  });

  it('gets 503 when an open connection passes no more data', async () => {
    const { proxy, caller } = await createProxiedApp({ socketTimeoutMs: 1000 });
    await waitForStatus(caller, '/me', 200);
    proxy.setMode('stall');

    const response = await caller.get('/me');

    proxy.setMode('forward');
    expect(getRefusal(response)).toEqual(UNAVAILABLE);
  });

  it('is stored once when the reply to its COMMIT is lost and it is repeated', async () => {
    const { proxy, caller, db, organization } = await createProxiedApp();
    const sendBooking = () =>
      caller.post('/reservations', buildReservation(), { 'Idempotency-Key': 'first' });
    const dropPromise = proxy.dropNextReply({ replyText: 'COMMIT' });

    const [firstResponse] = await Promise.all([sendBooking(), dropPromise]);
    const repeatedResponse = await sendBooking();

    const storedIds = await db.queryRows(sql`SELECT id FROM reservations WHERE org_id = ${organization.id}`);
    expect(storedIds).toEqual([{ id: firstResponse.body.id }]);
    expect(repeatedResponse.body).toEqual(firstResponse.body);
  });
});

describe('a server process', SUITE_OPTIONS, () => {
  it('waits for the database at start-up', async () => {
    const { database } = await createProcessFixture();
    const proxy = await startTcpProxy(database.url);
    proxy.setMode('cut');

    const serverPromise = startProcess({ DATABASE_URL: proxy.url });
    await pollValue(proxy.countConnections).toBeGreaterThan(1);
    proxy.setMode('forward');

    const server = await serverPromise;
    expect((await server.createCaller().get('/health')).status).toBe(204);
  });

  it('exits at start-up when the database does not exist', async () => {
    const { url } = await getFileDatabase();

    await expect(startProcess({ DATABASE_URL: `${url}_missing` })).rejects.toThrow('exited with code 1');
  });

  it('resumes requests, streams and jobs after an outage', async () => {
    const fixture = await createProcessFixture();
    const mailbox = await startMailbox();
    const proxy = await startTcpProxy(fixture.database.url);
    const server = await fixture.startProcess({ DATABASE_URL: proxy.url, ...mailbox.environment });
    const firstStream = await openStream(server.origin, fixture.dispatcher);

    proxy.setMode('cut');
    await firstStream.readEventsUntil();
    const user = await fixture.inviteUser();
    // Enough refused connections for the worker groups to fail and to retry.
    await pollValue(proxy.countConnections).toBeGreaterThan(proxy.countConnections() + 8);
    proxy.setMode('forward');

    await waitForStatus(server.createCaller(fixture.dispatcher), '/me', 200);
    await pollValue(() => listRecipients(mailbox)).toEqual([user.email]);
    const secondStream = await openStream(server.origin, fixture.dispatcher);
    const vehicle = await fixture.createVehicle();
    await pollValue(async () => (await secondStream.readEvent()).data.id).toBe(vehicle.id);
  });
});
