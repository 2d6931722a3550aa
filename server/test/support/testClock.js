import { milliseconds } from 'date-fns/milliseconds';

/** Tuesday 12 January 2027, 08:00 in Europe/Paris. */
export const TEST_START_TIME = '2027-01-12T07:00:00.000Z';

export function createTestClock(startTime = TEST_START_TIME) {
  let currentTimeMs = new Date(startTime).getTime();

  return {
    now: () => new Date(currentTimeMs),
    /** @param {import('date-fns').Duration} duration Such as `{ minutes: 10 }`. */
    advanceBy(duration) {
      currentTimeMs += milliseconds(duration);
    },
    setTime(time) {
      currentTimeMs = new Date(time).getTime();
    },
    /** The ISO time at `duration` from now. */
    getTimeAfter: (duration) => new Date(currentTimeMs + milliseconds(duration)).toISOString(),
  };
}
