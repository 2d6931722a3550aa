import { describe, expect, it } from 'vitest';
import { createContext } from '../../src/context.js';
import { summarizeTrackingLinks } from '../../src/models/trackingLinks.js';
import { deleteExpiredCredentials } from '../../src/services/cleanup.js';
import { requireSuccess } from '../support/apiClient.js';
import { createAssignedTrip, createStartedTrip, getTimeAt } from '../trips/tripFixtures.js';
import { shareTrip } from './trackingFixtures.js';

const HOUR_SECONDS = 3600;
const BOOKED_END_SECOND = 1200;

async function expectExpiryAt({ clock, openLink }, expirySecond) {
  clock.setTime(getTimeAt(expirySecond - 1));
  expect((await openLink()).status).toBe(200);
  clock.setTime(getTimeAt(expirySecond));
  expect((await openLink()).status).toBe(404);
}

describe('a tracking link expires', () => {
  it('an hour after the completion', async () => {
    const fixture = await shareTrip(await createStartedTrip());
    await fixture.trip.completeTrip({ occurredAt: getTimeAt(300) });

    await expectExpiryAt(fixture, 300 + HOUR_SECONDS);
  });

  it('an hour after the cancellation', async () => {
    const fixture = await shareTrip(await createAssignedTrip());
    fixture.clock.setTime(getTimeAt(60));
    await fixture.cancelTrip(fixture.trip);

    await expectExpiryAt(fixture, 60 + HOUR_SECONDS);
  });

  it('an hour after the booked end of a trip that never starts', async () => {
    await expectExpiryAt(await shareTrip(await createAssignedTrip()), BOOKED_END_SECOND + HOUR_SECONDS);
  });

  it('an hour after the edited end', async () => {
    const fixture = await shareTrip(await createAssignedTrip());
    const { version } = await fixture.trip.getReservation();
    await requireSuccess(fixture.requester.patch(fixture.trip.path, { version, endAt: getTimeAt(9000) }));

    await expectExpiryAt(fixture, 9000 + HOUR_SECONDS);
  });

  it('25 hours after the start of a trip that is never ended', async () => {
    await expectExpiryAt(await shareTrip(await createStartedTrip()), 25 * HOUR_SECONDS);
  });
});

describe('an expired tracking link', () => {
  it('stays expired when its trip is cancelled later', async () => {
    const { clock, trip, cancelTrip, openLink } = await shareTrip(await createAssignedTrip());
    clock.advanceBy({ days: 1 });

    await cancelTrip(trip);

    expect((await openLink()).status).toBe(404);
  });

  it('is not counted in the status', async () => {
    const { clock, requester, linkPath } = await shareTrip(await createAssignedTrip());
    clock.advanceBy({ days: 1 });

    expect((await requester.get(linkPath)).body).toMatchObject({ linkCount: 0, canCreate: false });
  });

  it.each(['unknown', '%00', 'x'.repeat(5000)])('answers as an unknown token does (%#)', async (token) => {
    const { clock, openLink } = await shareTrip(await createAssignedTrip());
    clock.advanceBy({ days: 1 });

    const responses = [await openLink(), await openLink({ token })];

    expect(responses.map(({ status }) => status)).toEqual([404, 404]);
    expect(responses[0].text).toBe(responses[1].text);
  });

  it.each([
    [59, 1],
    [61, 0],
  ])('leaves, after a cleanup %i minutes past the completion, %i row', async (minutes, linkCount) => {
    const { db, clock, trip, dependencies } = await shareTrip(await createStartedTrip());
    await trip.completeTrip();
    clock.advanceBy({ minutes });

    await deleteExpiredCredentials(createContext(dependencies));

    expect(await summarizeTrackingLinks(db, trip.id)).toMatchObject({ linkCount });
  });
});
