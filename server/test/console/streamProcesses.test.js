import sql from 'sql-template-tag';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startServerProcess } from '../support/serverProcess.js';
import { getFileDatabase } from '../support/testDatabase.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { createStartedTrip, getTimeAt } from '../trips/tripFixtures.js';
import { openStream } from './streamClient.js';

// The streams are served by a second process, and the changes are made through this one.
let otherProcess;

async function startOtherProcess() {
  return startServerProcess({ DATABASE_URL: (await getFileDatabase()).url });
}

beforeAll(async () => {
  otherProcess = await startOtherProcess();
});

afterAll(() => otherProcess.stop());

/** The other process runs on the system's clock, by which a session from the test clock may have expired. */
async function openOtherStream({ db, dependencies }, user, { origin } = otherProcess) {
  await dependencies.liveUpdates.flushMessages();
  await db.executeStatement(sql`UPDATE sessions SET last_used_at = now() WHERE user_id = ${user.id}`);
  return openStream(origin, user);
}

async function readNextUpdate(stream) {
  const streamEvent = await stream.readEvent();
  return streamEvent.event === 'heartbeat' ? readNextUpdate(stream) : streamEvent.data;
}

describe('a stream on another process', () => {
  it('hears of a change', async () => {
    const fixture = await createTestOrganization();
    const stream = await openOtherStream(fixture, fixture.dispatcher);

    const vehicle = await fixture.createVehicle();

    expect(await readNextUpdate(stream)).toEqual({ type: 'vehicle.created', id: vehicle.id });
  });

  it('hears of a ping', async () => {
    const fixture = await createStartedTrip();
    const stream = await openOtherStream(fixture, fixture.dispatcher);

    await fixture.trip.sendPings([15, 48.85]);

    expect(await readNextUpdate(stream)).toMatchObject({
      items: [{ lat: 48.85, recordedAt: getTimeAt(15) }],
    });
  });

  it('ends at sign-out', async () => {
    const fixture = await createTestOrganization();
    const stream = await openOtherStream(fixture, fixture.dispatcher);

    await fixture.dispatcher.post('/auth/sign-out');

    expect(await stream.readEventsUntil()).toEqual([]);
  });

  it('ends when the database drops its connection, and the next stream works', async () => {
    const fixture = await createTestOrganization();
    const stream = await openOtherStream(fixture, fixture.dispatcher);

    await fixture.db.executeStatement(sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'redlane listener'`);
    await stream.readEventsUntil();
    const nextStream = await openOtherStream(fixture, fixture.dispatcher);
    const vehicle = await fixture.createVehicle();

    expect(await readNextUpdate(nextStream)).toEqual({ type: 'vehicle.created', id: vehicle.id });
  });

  it('does not block a graceful shutdown', async () => {
    const fixture = await createTestOrganization();
    const stoppingProcess = await startOtherProcess();
    const stream = await openOtherStream(fixture, fixture.dispatcher, stoppingProcess);

    const exitCode = await stoppingProcess.stop();

    expect([exitCode, await stream.readEventsUntil()]).toEqual([0, []]);
  });
});
