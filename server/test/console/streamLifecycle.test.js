import { once } from 'node:events';
import { createServer, get as sendGetRequest } from 'node:http';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startEventStream } from '../../src/http/eventStream.js';
import { createLogger } from '../../src/logger.js';
import { requireSuccess } from '../support/apiClient.js';
import { createTestApp } from '../support/testApp.js';
import { createTestOrganization, TEST_PASSWORD } from '../support/testOrganization.js';
import { openStream, requestStream, serveTestApp } from './streamClient.js';

afterEach(() => vi.useRealTimers());

async function openRequesterStream(options) {
  const fixture = await createTestOrganization(options);
  return { ...fixture, stream: await openStream(await serveTestApp(fixture), fixture.requester) };
}

describe('a stream ends, with no further event,', () => {
  it('at sign-out', async () => {
    const { requester, stream } = await openRequesterStream();

    await requireSuccess(requester.post('/auth/sign-out'));

    expect(await stream.readEventsUntil()).toEqual([]);
  });

  it('when its user is deactivated', async () => {
    const { administrator, requester, stream } = await openRequesterStream();

    await requireSuccess(administrator.patch(`/users/${requester.id}`, { active: false }));

    expect(await stream.readEventsUntil()).toEqual([]);
  });

  it('when its user gets another profile', async () => {
    const { administrator, requester, profileIds, stream } = await openRequesterStream();

    await requireSuccess(administrator.patch(`/users/${requester.id}`, { profileId: profileIds.Supervisor }));

    expect(await stream.readEventsUntil()).toEqual([]);
  });

  it("when its user's profile loses a privilege", async () => {
    const { administrator, profileIds, stream } = await openRequesterStream();

    await requireSuccess(administrator.patch(`/profiles/${profileIds.Requester}`, { privileges: [] }));

    expect(await stream.readEventsUntil()).toEqual([]);
  });

  it('when its user moves to a client', async () => {
    const { administrator, requester, createClient, stream } = await openRequesterStream({ mode: 'b2b' });

    await requireSuccess(
      administrator.patch(`/users/${requester.id}`, { clientId: (await createClient('X')).id }),
    );

    expect(await stream.readEventsUntil()).toEqual([]);
  });

  it("when its user's client is deactivated", async () => {
    const { administrator, createClient, createUser, ...fixture } = await createTestOrganization({
      mode: 'b2b',
    });
    const client = await createClient('X');
    const stream = await openStream(await serveTestApp(fixture), await createUser({ clientId: client.id }));

    await requireSuccess(administrator.patch(`/clients/${client.id}`, { active: false }));

    expect(await stream.readEventsUntil()).toEqual([]);
  });

  it('when another session changes the password', async () => {
    const { anonymous, createCaller, requester, stream } = await openRequesterStream();
    const { token } = await requireSuccess(
      anonymous.post('/auth/sign-in', { email: requester.email, password: TEST_PASSWORD }),
    );

    const passwords = { currentPassword: TEST_PASSWORD, newPassword: 'another long password' };
    await requireSuccess(createCaller(token).post('/auth/change-password', passwords));

    expect(await stream.readEventsUntil()).toEqual([]);
  });

  it('at the next heartbeat after its session has expired', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { db, requester, stream } = await openRequesterStream();
    await db.executeStatement(sql`DELETE FROM sessions WHERE user_id = ${requester.id}`);

    vi.advanceTimersToNextTimer();

    expect(await stream.readEventsUntil()).toEqual([]);
  });
});

describe('a stream', () => {
  it('stays open when another user signs out', async () => {
    const { administrator, technician, requester, stream } = await openRequesterStream();

    await requireSuccess(technician.post('/auth/sign-out'));
    await requireSuccess(administrator.patch(`/users/${requester.id}`, { displayName: 'Ana' }));

    expect((await stream.readEvent()).data).toEqual({ type: 'user.updated', id: requester.id });
  });

  it('has a heartbeat', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { stream } = await openRequesterStream();

    vi.advanceTimersByTime(15_000);

    expect((await stream.readEvent()).event).toBe('heartbeat');
  });

  it('is neither compressed nor buffered by a proxy', async () => {
    const { headers } = (await openRequesterStream()).stream;

    expect([headers.get('content-encoding'), headers.get('x-accel-buffering')]).toEqual([null, 'no']);
  });

  it('answers 503 when it cannot listen to the database', async () => {
    const { requester, dependencies } = await createTestOrganization();
    const missingDatabaseUrl = `${dependencies.config.databaseUrl}_missing`;
    const testApp = await createTestApp({
      environment: { DATABASE_URL: missingDatabaseUrl },
      logger: createLogger('silent'),
    });

    const response = await requestStream(await serveTestApp(testApp), requester);

    expect([response.status, (await response.json()).code]).toEqual([503, 'database_unavailable']);
  });

  it('drops a client that stops reading', async () => {
    const httpServer = createServer().listen(0, '127.0.0.1');
    onTestFinished(() => httpServer.close().closeAllConnections());
    await once(httpServer, 'listening');
    const clientRequest = sendGetRequest(`http://127.0.0.1:${httpServer.address().port}`, (body) =>
      body.pause(),
    );
    onTestFinished(() => clientRequest.destroy());
    const [request, response] = await once(httpServer, 'request');
    const stream = await startEventStream(request, response);

    for (let eventCount = 0; eventCount < 1000 && !response.destroyed; eventCount += 1) {
      stream.sendEvent('positions.updated', 'x'.repeat(100_000));
      await waitForNextTurn();
    }

    expect(response.destroyed).toBe(true);
  });
});
