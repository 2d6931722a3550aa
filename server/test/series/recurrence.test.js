import { afterEach, describe, expect, it, vi } from 'vitest';
import { moveWindowToDate } from '../../src/rules/recurrence.js';
import { buildWindow } from '../support/reservationFixtures.js';

function moveParisStart(date) {
  const { startAt, endAt } = buildWindow('02:30', '03:00');
  const window = { startAt: new Date(startAt), endAt: new Date(endAt) };
  return moveWindowToDate(window, date, 'Europe/Paris').startAt.toISOString();
}

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'Europe/London', 'Europe/Paris'])(
  'moveWindowToDate on a host in %s',
  (hostTimeZone) => {
    it('moves a skipped 02:30 to 03:30', () => {
      vi.stubEnv('TZ', hostTimeZone);

      expect(moveParisStart('2027-03-28')).toBe('2027-03-28T01:30:00.000Z');
    });

    it('takes the first of a repeated 02:30', () => {
      vi.stubEnv('TZ', hostTimeZone);

      expect(moveParisStart('2027-10-31')).toBe('2027-10-31T00:30:00.000Z');
    });
  },
);
