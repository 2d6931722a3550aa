import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { openStream, serveTestApp } from '../console/streamClient.js';
import { requireSuccess } from '../support/apiClient.js';
import { bookReservation } from '../support/reservationFixtures.js';
import { applyAction, createTeam, createTeamWithTrip, readInbox, runJob } from './fixtures.js';

async function readUnreadCount(user) {
  return (await requireSuccess(user.get('/notifications/unread-count'))).count;
}

/** The driver has two unread notifications, and the requester one. */
async function createCancelledTrip() {
  const team = await createTeamWithTrip();
  await applyAction(team.dispatcher, team.trip, 'cancel', { reason: 'Snow' });
  return team;
}

describe('the inbox', () => {
  it('describes the trip, who acted and what to open', async () => {
    const { driver, trip, clock } = await createTeamWithTrip();
    const { id, number, startAt, endAt, pickupAddress, destAddress } = trip;
    const tripFields = { id, number, startAt, endAt, pickupAddress, destAddress };

    expect(await readInbox(driver)).toEqual([
      {
        id: expect.any(String),
        type: 'trip_assigned',
        counts: [{ type: 'trip_assigned', count: 1 }],
        items: [
          {
            type: 'trip_assigned',
            reservation: { ...tripFields, plate: 'AB 123', driverName: 'Ana Driver', cancelReason: null },
          },
        ],
        target: { recordType: 'reservation', recordId: id, filters: { date: '2027-01-12' } },
        actorName: 'Requester',
        createdAt: clock.now().toISOString(),
        readAt: null,
      },
    ]);
  });

  it('lists the newest first, across pages', async () => {
    const { driver } = await createCancelledTrip();

    const firstPage = await requireSuccess(driver.get('/notifications', { limit: 1 }));
    const lastPage = await requireSuccess(
      driver.get('/notifications', { limit: 1, cursor: firstPage.nextCursor }),
    );

    expect(firstPage.items).toMatchObject([{ type: 'trip_cancelled' }]);
    expect(lastPage).toMatchObject({ items: [{ type: 'trip_assigned' }], nextCursor: null });
  });

  it('marks one notification as read, also twice', async () => {
    const { driver } = await createCancelledTrip();
    const [newest, oldest] = await readInbox(driver);

    await requireSuccess(driver.post(`/notifications/${newest.id}/read`));
    await requireSuccess(driver.post(`/notifications/${newest.id}/read`));

    expect(await readUnreadCount(driver)).toBe(1);
    expect((await driver.get('/notifications', { unread: true })).body.items).toEqual([oldest]);
  });

  it("marks all of the caller's notifications, and nobody else's", async () => {
    const { driver, requester } = await createCancelledTrip();

    await requireSuccess(driver.post('/notifications/read'));

    expect([await readUnreadCount(driver), await readUnreadCount(requester)]).toEqual([0, 1]);
  });

  it('counts unread notifications up to 100', async () => {
    const { db, driver } = await createTeamWithTrip();
    const columns = sql`org_id, user_id, audience, type, counts, items, record_type, list_filters, created_at`;

    await db.executeStatement(sql`
      INSERT INTO notifications (${columns})
      SELECT ${columns} FROM notifications, generate_series(1, 150) WHERE user_id = ${driver.id}`);

    expect(await readUnreadCount(driver)).toBe(100);
  });

  it('keeps a notification for 90 days', async () => {
    const team = await createTeamWithTrip();
    team.clock.advanceBy({ days: 2 });
    await applyAction(team.dispatcher, team.trip, 'cancel', { reason: 'Snow' });
    team.clock.advanceBy({ days: 89 });

    await runJob(team, 'deleteExpiredNotifications');

    const rows = await team.db.queryRows(
      sql`SELECT type FROM notifications WHERE user_id = ${team.driver.id}`,
    );
    expect(rows).toEqual([{ type: 'trip_cancelled' }]);
  });
});

describe('the stream', () => {
  it('announces a new notification to its recipient alone', async () => {
    const team = await createTeam();
    await team.dependencies.liveUpdates.flushMessages();
    const origin = await serveTestApp(team);
    const streams = await Promise.all(
      [team.driver, team.administrator].map((user) => openStream(origin, user)),
    );

    const trip = await bookReservation(team.requester);

    const [driverEvent, administratorEvent] = await Promise.all(streams.map((stream) => stream.readEvent()));
    expect(driverEvent.data).toEqual({ type: 'inbox.updated', id: team.driver.id });
    expect(administratorEvent.data).toEqual({ type: 'reservation.created', id: trip.id });
  });

  it("announces a reading to the user's other consoles", async () => {
    const team = await createTeamWithTrip();
    await team.dependencies.liveUpdates.flushMessages();
    const stream = await openStream(await serveTestApp(team), team.driver);

    await requireSuccess(team.driver.post('/notifications/read'));

    expect((await stream.readEvent()).data).toEqual({ type: 'inbox.updated', id: team.driver.id });
  });
});
