import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { buildTaskList } from '../../src/jobs/runner.js';
import { requireSuccess } from '../support/apiClient.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { createStartedTrip, getTimeAt } from './tripFixtures.js';

const RETENTION_SECONDS = 30 * 86_400;

/** A trip in progress with pings over 0.445 km at seconds 0, 15 and 30, and a retention of 30 days. */
async function createTrackedTrip() {
  const fixture = await createStartedTrip({ database: await createTestDatabase() });
  await fixture.db.executeStatement(sql`UPDATE organizations SET position_retention_days = 30`);
  await requireSuccess(fixture.trip.sendPings([0, 48.85], [15, 48.852], [30, 48.854]));

  async function deletePingsBeforeSecond(seconds) {
    fixture.clock.setTime(getTimeAt(RETENTION_SECONDS + seconds));
    await buildTaskList(fixture.dependencies).deleteExpiredPings();
  }
  return { ...fixture, deletePingsBeforeSecond };
}

describe('the retention job', () => {
  it("keeps pings within the organization's retention", async () => {
    const { trip, deletePingsBeforeSecond } = await createTrackedTrip();

    await deletePingsBeforeSecond(0);

    expect(await trip.countPings()).toBe(3);
  });

  it("deletes older pings and keeps a completed trip's distance", async () => {
    const { trip, deletePingsBeforeSecond } = await createTrackedTrip();
    await requireSuccess(trip.completeTrip());

    await deletePingsBeforeSecond(60);

    expect(await trip.getTrack()).toEqual({ trackPoints: [], distanceKm: 0.445 });
    expect(await trip.getReservation()).toMatchObject({ distanceKm: 0.445 });
  });

  it('keeps the distance of a trip that was cancelled in progress', async () => {
    const { trip, cancelTrip, deletePingsBeforeSecond } = await createTrackedTrip();
    await cancelTrip(trip);

    await deletePingsBeforeSecond(60);

    expect(await trip.getReservation()).toMatchObject({ distanceKm: 0.445 });
  });

  it('keeps the distance of a trip whose pings expire over two runs', async () => {
    const { trip, deletePingsBeforeSecond } = await createTrackedTrip();

    await deletePingsBeforeSecond(10);
    const partialTrack = await trip.getTrack();
    await deletePingsBeforeSecond(60);

    expect(partialTrack).toMatchObject({
      trackPoints: [{ lat: 48.852 }, { lat: 48.854 }],
      distanceKm: 0.445,
    });
    expect((await trip.completeTrip()).body.distanceKm).toBe(0.445);
  });

  it("deletes the trip's last position", async () => {
    const { trip, deletePingsBeforeSecond } = await createTrackedTrip();

    await deletePingsBeforeSecond(60);

    expect(await trip.getReservation()).toMatchObject({ progress: null });
  });

  it('lets no very late ping shrink the distance or count twice', async () => {
    const { trip, deletePingsBeforeSecond } = await createTrackedTrip();
    await requireSuccess(trip.completeTrip());
    await deletePingsBeforeSecond(60);

    const response = await trip.sendPings([15, 48.852], [90, 48.854]);

    expect(response.body.rejected).toEqual([{ index: 0, code: 'retention_expired' }]);
    expect(await trip.getReservation()).toMatchObject({ distanceKm: 0.445 });
  });
});
