import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findPlausiblePath } from '../../src/rules/track.js';
import { requireSuccess } from '../support/apiClient.js';
import { createAssignedTrip, createStartedTrip, getTimeAt } from './tripFixtures.js';

function buildPings(latitudes) {
  return latitudes.map((lat, index) => ({ lat, lng: 2.35, recordedAt: new Date(index * 15_000) }));
}

function buildLatitudes(count, firstLat = 48.85) {
  return Array.from({ length: count }, (_, index) => firstLat + index / 1000);
}

describe('findPlausiblePath', () => {
  it('drops a first fix that later pings could have been reached from', () => {
    const pings = buildPings([49.15, ...buildLatitudes(100)]);

    expect(findPlausiblePath(pings).points).toEqual(pings.slice(1));
  });

  it('bridges a long run of outliers', () => {
    const pings = buildPings([
      ...buildLatitudes(60),
      ...buildLatitudes(50, 10),
      ...buildLatitudes(60, 48.91),
    ]);

    expect(findPlausiblePath(pings).distanceKm).toBeCloseTo(13.232);
  });

  it('drops distant outliers at any indexes', () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.nat(49), { maxLength: 20 }), (outlierIndexes) => {
        const pings = buildPings(
          buildLatitudes(50).map((lat, index) => (outlierIndexes.includes(index) ? 10 : lat)),
        );

        expect(findPlausiblePath(pings).points).toEqual(pings.filter((ping) => ping.lat !== 10));
      }),
    );
  });
});

describe('GET /reservations/:id/track', () => {
  it.each([
    ['first', [49.15, 48.85, 48.852]],
    ['middle', [48.85, 49.15, 48.852]],
    ['last', [48.85, 48.852, 49.15]],
  ])('omits a %s fix that implies more than 250 km/h', async (_, latitudes) => {
    const { trip } = await createStartedTrip();

    await trip.sendPings(...latitudes.map((lat, index) => [index * 15, lat]));

    expect(await trip.getTrack()).toMatchObject({
      distanceKm: 0.222,
      trackPoints: [{ lat: 48.85 }, { lat: 48.852 }],
    });
  });

  it('sums the distance in recordedAt order', async () => {
    const { trip } = await createStartedTrip();

    await trip.sendPings([30, 48.852], [0, 48.85]);
    await trip.sendPings([15, 48.851]);

    expect(await trip.getTrack()).toMatchObject({ distanceKm: 0.222 });
  });

  it('is empty before the first ping', async () => {
    const { trip } = await createAssignedTrip();

    expect(await trip.getTrack()).toEqual({ trackPoints: [], distanceKm: 0 });
  });

  it('samples a 24-hour trip and keeps its ends and its whole distance', async () => {
    const { trip, clock } = await createStartedTrip();
    clock.advanceBy({ hours: 24 });
    const pings = buildLatitudes(5760).map((lat, index) => [index * 15, lat]);
    while (pings.length > 0) await requireSuccess(trip.sendPings(...pings.splice(0, 500)));

    const { trackPoints, distanceKm } = await trip.getTrack();

    expect(trackPoints).toHaveLength(1000);
    expect([trackPoints[0].recordedAt, trackPoints.at(-1).recordedAt]).toEqual([
      getTimeAt(0),
      getTimeAt(86_385),
    ]);
    expect(distanceKm).toBeCloseTo(640.37, 1);
  });

  it('answers 404 to a user who may not read the reservation', async () => {
    const { trip, technician } = await createStartedTrip();

    expect((await technician.get(`${trip.path}/track`)).status).toBe(404);
  });
});
