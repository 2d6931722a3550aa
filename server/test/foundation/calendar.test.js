import { describe, expect, it } from 'vitest';
import { getDayBounds, getLocalDate } from '../../src/rules/calendar.js';

describe('calendar', () => {
  it('dates an instant in the given zone', () => {
    expect(getLocalDate(new Date('2027-05-31T22:30:00Z'), 'Europe/Paris')).toBe('2027-06-01');
  });

  it('bounds the 23-hour day on which daylight saving starts', () => {
    expect(getDayBounds('2027-03-28', 'Europe/Paris')).toEqual({
      startAt: new Date('2027-03-27T23:00:00Z'),
      endAt: new Date('2027-03-28T22:00:00Z'),
    });
  });

  it('starts a day whose midnight is skipped at 01:00', () => {
    expect(getDayBounds('2026-09-06', 'America/Santiago').startAt).toEqual(new Date('2026-09-06T04:00:00Z'));
  });
});
