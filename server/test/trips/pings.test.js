import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { createAssignedTrip, createStartedTrip, getTimeAt } from './tripFixtures.js';

function buildStraightTrack(pingCount) {
  return Array.from({ length: pingCount }, (_, index) => [index * 15, 48.85 + index / 1000]);
}

describe('POST /positions', () => {
  it('rejects (0, 0) and keeps the rest of the batch', async () => {
    const { trip } = await createStartedTrip();

    const response = await trip.sendPings([0, 48.85], [15, 0, { lng: 0 }], [30, 48.852]);

    expect(response.body).toEqual({
      rejected: [{ index: 1, code: 'zero_coordinates' }],
      endedReservationIds: [],
    });
    expect(await trip.getTrack()).toMatchObject({ distanceKm: 0.222 });
  });

  it('rejects a ping dated next year and follows the next one', async () => {
    const { trip, getVehicle } = await createStartedTrip();

    const response = await trip.sendPings([365 * 86_400, 49], [600, 48.85]);

    expect(response.body.rejected).toEqual([{ index: 0, code: 'future_timestamp' }]);
    expect(await getVehicle()).toMatchObject({ lastLat: 48.85, lastSeenAt: getTimeAt(600) });
  });

  it('accepts pings from 2 minutes before the start to 2 minutes from now', async () => {
    const { trip } = await createStartedTrip();

    const response = await trip.sendPings([-121, 48.85], [-120, 48.85], [720, 48.85], [721, 48.85]);

    expect(response.body.rejected).toEqual([
      { index: 0, code: 'before_trip_start' },
      { index: 3, code: 'future_timestamp' },
    ]);
  });

  it.each([
    { lat: 91 },
    { lng: '2.35' },
    { reservationId: 'R-1048' },
    { recordedAt: '2027-02-30T08:00:00Z' },
    { recordedAt: undefined },
    { speedKmh: 'fast' },
  ])('rejects only the ping with %o', async (overrides) => {
    const { trip } = await createStartedTrip();

    const response = await trip.sendPings([0, 48.85], [15, 48.851, overrides], [30, 48.852]);

    expect(response.body.rejected).toEqual([{ index: 1, code: 'invalid_ping' }]);
    expect(await trip.countPings()).toBe(2);
  });

  it('keeps fixes with an unknown or extreme speed', async () => {
    const { trip } = await createStartedTrip();

    await trip.sendPings(
      ...[-3.6, undefined, 1e300, 1e-300].map((speedKmh, index) => [index, 48.85, { speedKmh }]),
    );

    const { trackPoints } = await trip.getTrack();
    expect(trackPoints.map((point) => point.speedKmh)).toEqual([null, null, null, 0]);
  });

  it('accepts extreme coordinates', async () => {
    const { trip } = await createStartedTrip();

    await trip.sendPings([0, 90, { lng: -180 }], [1, -90, { lng: 180 }]);
    await trip.sendPings([2, 5e-324, { lng: 0 }], [3, 0, { lng: 5e-324 }]);

    expect(await trip.countPings()).toBe(4);
  });

  it('stores the same 50 pings once', async () => {
    const { trip, clock } = await createStartedTrip();
    clock.advanceBy({ hours: 1 });

    const firstResponse = await trip.sendPings(...buildStraightTrack(50));
    const secondResponse = await trip.sendPings(...buildStraightTrack(50), ...buildStraightTrack(50));

    expect([firstResponse.body.rejected, secondResponse.body.rejected]).toEqual([[], []]);
    expect(await trip.countPings()).toBe(50);
  });

  it('loses none of 960 queued pings when a batch is repeated after a timeout', async () => {
    const { trip, clock } = await createStartedTrip();
    const pings = buildStraightTrack(960);
    clock.advanceBy({ hours: 4 });

    for (const batch of [pings.slice(0, 500), pings.slice(0, 500), pings.slice(500)]) {
      await requireSuccess(trip.sendPings(...batch));
    }

    expect(await trip.countPings()).toBe(960);
  });

  it('refuses 501 pings and names the limit', async () => {
    const { trip } = await createStartedTrip();

    const response = await trip.sendPings(...buildStraightTrack(501));

    expect(response).toMatchObject({ status: 422, body: { message: expect.stringContaining('500') } });
  });

  it("rejects a ping from anyone but the trip's driver", async () => {
    const { trip, dispatcher } = await createStartedTrip();

    const response = await dispatcher.post('/positions', { pings: [trip.buildPing(0, 48.85)] });

    expect(response.body.rejected).toEqual([{ index: 0, code: 'not_trip_driver' }]);
  });

  it('rejects a ping before Start has arrived', async () => {
    const { trip } = await createAssignedTrip();

    expect((await trip.sendPings([0, 48.85])).body.rejected).toEqual([
      { index: 0, code: 'trip_not_started' },
    ]);
  });

  it("leaves the reservation's version as it is", async () => {
    const { trip } = await createStartedTrip();
    const { version, updatedAt } = await trip.getReservation();

    await requireSuccess(trip.sendPings([0, 48.86]));

    expect(await trip.getReservation()).toMatchObject({ version, updatedAt });
  });
});

describe.each([
  ['completed', ({ trip }) => requireSuccess(trip.completeTrip())],
  ['cancelled', ({ trip, cancelTrip }) => cancelTrip(trip)],
])('pings of a %s trip', (_, endTrip) => {
  it('are accepted up to its end, and report that it has ended', async () => {
    const fixture = await createStartedTrip();
    await endTrip(fixture);

    const response = await fixture.trip.sendPings([600, 48.85], [601, 48.85]);

    expect(response.body).toEqual({
      rejected: [{ index: 1, code: 'after_trip_end' }],
      endedReservationIds: [fixture.trip.id],
    });
  });

  it('correct its distance', async () => {
    const fixture = await createStartedTrip();
    await fixture.trip.sendPings([0, 48.85]);
    await endTrip(fixture);

    await fixture.trip.sendPings([15, 48.852]);

    expect(await fixture.trip.getReservation()).toMatchObject({ distanceKm: 0.222 });
  });
});

describe('concurrent requests', () => {
  it('store batches that name two trips in opposite orders', async () => {
    const { trip, driver, bookTrip, createVehicle } = await createStartedTrip();
    await requireSuccess(trip.completeTrip());
    const nextTrip = await bookTrip({ startMinute: 30, tripVehicle: await createVehicle() });
    await requireSuccess(nextTrip.startTrip());

    const batches = Array.from({ length: 20 }, (_, index) => {
      const pings = [trip.buildPing(600 - index, 48.86), nextTrip.buildPing(600 - index, 48.86)];
      return index % 2 === 0 ? pings : pings.reverse();
    });
    await Promise.all(batches.map((pings) => requireSuccess(driver.post('/positions', { pings }))));

    expect([await trip.countPings(), await nextTrip.countPings()]).toEqual([20, 20]);
  });

  it('count every ping that races with End', async () => {
    const { trip } = await createStartedTrip();

    await Promise.all([...buildStraightTrack(11).map((ping) => trip.sendPings(ping)), trip.completeTrip()]);

    expect(await trip.getReservation()).toMatchObject({ distanceKm: 1.112 });
  });
});
