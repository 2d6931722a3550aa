import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createProcessFixture, pollValue, SUITE_OPTIONS, terminateServerConnections } from './fixtures.js';
import { runWorkload } from './workload.js';

const MIN_TERMINATION_COUNT = 5;

const STORED_ONCE = {
  status: 'completed',
  eventTypes: ['reservation.created', 'reservation.assigned', 'reservation.started', 'reservation.completed'],
  pingCount: 1,
  reportVersions: [1],
  photoCount: 1,
};

async function startTwoProcesses() {
  const fixture = await createProcessFixture();
  const servers = await Promise.all([fixture.startProcess(), fixture.startProcess()]);
  return { fixture, servers, origins: servers.map((server) => server.origin) };
}

async function expectStoredOnce({ db }, reservationIds) {
  const storedTrips = await db.queryRows(sql`
    SELECT id, status,
      array(SELECT type FROM events WHERE record_id = trip.id ORDER BY events.id) AS event_types,
      (SELECT count(*) FROM position_pings WHERE reservation_id = trip.id) AS ping_count,
      array(SELECT version FROM reports WHERE reservation_id = trip.id) AS report_versions,
      (SELECT count(*) FROM photos JOIN reports ON reports.id = report_id WHERE reservation_id = trip.id) AS photo_count
    FROM reservations trip ORDER BY id`);

  expect(storedTrips).toEqual(reservationIds.toSorted().map((id) => ({ id, ...STORED_ONCE })));
}

describe('each acknowledged write exists exactly once', SUITE_OPTIONS, () => {
  it('when one of two processes is killed', async () => {
    const { fixture, servers, origins } = await startTwoProcesses();

    const reservationIds = await runWorkload(fixture, origins, async ({ waitForWrites }) => {
      await waitForWrites(40);
      await servers[0].stop('SIGKILL');
      await waitForWrites(40);
    });

    await expectStoredOnce(fixture, reservationIds);
  });

  it('when the database drops every connection, and both processes go on', async () => {
    const { fixture, servers, origins } = await startTwoProcesses();

    const reservationIds = await runWorkload(fixture, origins, async ({ counts, waitForWrites }) => {
      for (let count = 0; count < MIN_TERMINATION_COUNT || counts.unavailable === 0; count++) {
        await waitForWrites(15);
        await terminateServerConnections(fixture.db);
      }
    });

    await expectStoredOnce(fixture, reservationIds);
    for (const server of servers) {
      await pollValue(async () => (await server.createCaller().get('/health')).status).toBe(204);
    }
  });
});
