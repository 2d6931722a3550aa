import { describe, expect, it } from 'vitest';
import { createContext } from '../../src/context.js';
import { storePings } from '../../src/services/positions.js';
import { createStartedTrip } from './tripFixtures.js';

/** Calls in one turn of the event loop share a statement, which separate HTTP requests cannot force. */
function storePingsTogether({ dependencies, organization }, requests) {
  const context = { ...createContext(dependencies), organization };
  return Promise.all(
    requests.map(([user, ping]) =>
      storePings({ ...context, actor: { userId: user.id } }, [
        { ...ping, recordedAt: new Date(ping.recordedAt) },
      ]),
    ),
  );
}

describe('requests that share a statement', () => {
  it('each get their own rejections', async () => {
    const fixture = await createStartedTrip();
    const { driver, trip } = fixture;

    const results = await storePingsTogether(fixture, [
      [driver, trip.buildPing(15, 48.85)],
      [driver, trip.buildPing(30, 0, { lng: 0 })],
    ]);

    expect(results.map((result) => result.rejected)).toEqual([[], [{ index: 0, code: 'zero_coordinates' }]]);
  });

  it("reject another user's ping for the driver's trip", async () => {
    const fixture = await createStartedTrip();
    const { driver, requester, trip } = fixture;

    const [, otherResult] = await storePingsTogether(fixture, [
      [driver, trip.buildPing(15, 48.85)],
      [requester, trip.buildPing(30, 48.851)],
    ]);

    expect(otherResult.rejected).toEqual([{ index: 0, code: 'not_trip_driver' }]);
    expect(await trip.countPings()).toBe(1);
  });
});
