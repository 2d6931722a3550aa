import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { hashSecret } from '../../src/rules/secrets.js';
import { LIMITS } from '../../src/schemas/limits.js';
import { getRefusal } from '../accounts/fixtures.js';
import { requireSuccess } from '../support/apiClient.js';
import { createAssignedTrip, getTimeAt } from '../trips/tripFixtures.js';
import { shareTrip } from './trackingFixtures.js';

describe('creating a tracking link', () => {
  it("puts the token in the fragment of the page's URL", async () => {
    const { link, dependencies } = await shareTrip(await createAssignedTrip());

    expect(link.url).toBe(`${dependencies.config.publicUrl}/track#${link.token}`);
  });

  it('stores only the hash of the token', async () => {
    const { link, db, trip, listEvents } = await shareTrip(await createAssignedTrip());

    const rows = await db.queryRows(sql`SELECT * FROM tracking_links WHERE reservation_id = ${trip.id}`);

    expect(rows).toMatchObject([{ tokenHash: hashSecret(link.token) }]);
    expect(JSON.stringify([rows, await listEvents(trip.id)])).not.toContain(link.token);
  });

  it('logs no token', async () => {
    const logLines = [];
    const logger = createLogger('info', { write: (line) => logLines.push(line) });
    const { link, openLink } = await shareTrip(await createAssignedTrip({ logger }));

    await openLink();
    await openLink({ token: `${link.token}x` });

    expect(logLines.join()).toContain('/tracking/:token');
    expect(logLines.join()).not.toContain(link.token);
  });

  it('keeps the earlier link valid', async () => {
    const { dispatcher, linkPath, openLink } = await shareTrip(await createAssignedTrip());

    const { body: secondLink } = await dispatcher.post(linkPath);

    expect([(await openLink()).status, (await openLink(secondLink)).status]).toEqual([200, 200]);
  });

  it('stops at the limit, also under concurrent requests', async () => {
    const { dispatcher, linkPath } = await shareTrip(await createAssignedTrip());

    const responses = await Promise.all(
      Array.from({ length: LIMITS.maxTrackingLinks }, () => dispatcher.post(linkPath)),
    );

    expect(responses.filter(({ ok }) => !ok).map(getRefusal)).toEqual([[422, 'too_many_tracking_links']]);
  });

  it('is refused for a cancelled trip', async () => {
    const { requester, linkPath, trip, cancelTrip } = await shareTrip(await createAssignedTrip());
    await cancelTrip(trip);

    expect(getRefusal(await requester.post(linkPath))).toEqual([409, 'tracking_ended']);
  });

  it("leaves the reservation's version, so that an open form meets no conflict", async () => {
    const fixture = await createAssignedTrip();
    const { version } = await fixture.trip.getReservation();

    await shareTrip(fixture);

    expect(await fixture.trip.getReservation()).toMatchObject({ version });
  });
});

describe('revoking tracking links', () => {
  it('ends every link of the reservation', async () => {
    const { dispatcher, linkPath, openLink } = await shareTrip(await createAssignedTrip());
    const { body: secondLink } = await dispatcher.post(linkPath);

    await dispatcher.delete(linkPath);

    expect([(await openLink()).status, (await openLink(secondLink)).status]).toEqual([404, 404]);
  });

  it("leaves another reservation's links", async () => {
    const fixture = await shareTrip(await createAssignedTrip());
    const otherTrip = await shareTrip({ ...fixture, trip: await fixture.bookTrip({ startMinute: 60 }) });

    await fixture.requester.delete(fixture.linkPath);

    expect((await otherTrip.openLink()).status).toBe(200);
  });

  it('is one entry of the timeline, however often it is repeated', async () => {
    const { dispatcher, linkPath, trip } = await shareTrip(await createAssignedTrip());

    await dispatcher.delete(linkPath);
    await dispatcher.delete(linkPath);

    expect((await dispatcher.get(`${trip.path}/timeline`)).body.items.slice(-2)).toMatchObject([
      { type: 'reservation.linkCreated', actorName: 'Requester' },
      { type: 'reservation.linksRevoked', actorName: 'Dispatcher' },
    ]);
  });
});

describe('editing a shared trip', () => {
  async function editSharedTrip(buildChanges) {
    const fixture = await shareTrip(await createAssignedTrip());
    const { dispatcher, trip } = fixture;
    const { version } = await trip.getReservation();
    await requireSuccess(dispatcher.patch(trip.path, { version, ...buildChanges(fixture) }));
    return fixture;
  }

  it("revokes the former requester's links when it is booked for someone else", async () => {
    const { openLink } = await editSharedTrip(({ technician }) => ({ requesterId: technician.id }));

    expect((await openLink()).status).toBe(404);
  });

  it('keeps the links when its requester stays', async () => {
    const { openLink } = await editSharedTrip(() => ({ destAddress: 'Gare de Lyon' }));

    expect((await openLink()).body).toMatchObject({ destAddress: 'Gare de Lyon' });
  });
});

describe('access to tracking links', () => {
  it.each(['dispatcher', 'requester'])('lets the %s create and revoke', async (callerName) => {
    const fixture = await shareTrip(await createAssignedTrip());

    expect((await fixture[callerName].get(fixture.linkPath)).body).toEqual({
      linkCount: 1,
      firstCreatedAt: getTimeAt(0),
      canCreate: true,
      canRevoke: true,
    });
  });

  it.each(['supervisor', 'driver'])('lets the %s read only their status', async (callerName) => {
    const { [callerName]: caller, linkPath } = await shareTrip(await createAssignedTrip());

    expect(getRefusal(await caller.post(linkPath))).toEqual([403, 'missing_privilege']);
    expect(getRefusal(await caller.delete(linkPath))).toEqual([403, 'missing_privilege']);
    expect((await caller.get(linkPath)).body).toMatchObject({
      linkCount: 1,
      canCreate: false,
      canRevoke: false,
    });
  });

  it('does not accept a tracking token as a session', async () => {
    const { createCaller, link, trip } = await shareTrip(await createAssignedTrip());

    expect((await createCaller(link.token).get(trip.path)).status).toBe(401);
  });
});
