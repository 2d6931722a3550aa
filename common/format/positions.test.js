import { createTranslator } from '../locales/translator';
import { createFormatters } from './formatters';
import { describePosition, getStaleNote } from './positions';
import { describeTripProgress } from './tripProgress';

const NOW = Date.parse('2027-01-12T08:41:00Z');
const t = createTranslator('en');
const locale = { t, ...createFormatters({ t, language: 'en', timeZone: 'Europe/Paris' }) };

function subtractSeconds(seconds) {
  return new Date(NOW - seconds * 1000).toISOString();
}

describe('describePosition', () => {
  it.each([
    ['live', 'Live · 8 s ago', { isOnTrip: true, recordedAt: subtractSeconds(8) }],
    ['stale', 'Last seen 5 min ago', { isOnTrip: true, recordedAt: subtractSeconds(300) }],
    ['parked', 'Last seen 3 h ago', { isOnTrip: false, recordedAt: subtractSeconds(3 * 3600) }],
    ['stale', 'Last seen 4 days ago', { isOnTrip: false, recordedAt: subtractSeconds(96 * 3600) }],
    ['notShared', 'Position not shared', { isOnTrip: true, isShared: false, recordedAt: null }],
    [
      'notShared',
      'Position not shared · Last seen 8 s ago',
      { isOnTrip: true, isShared: false, recordedAt: subtractSeconds(8) },
    ],
    ['waiting', 'Waiting for a position', { isOnTrip: true, recordedAt: null }],
    ['unknown', 'No position yet', { isOnTrip: false, recordedAt: null }],
  ])('is %s: %s', (state, text, position) => {
    expect(describePosition(locale, position, NOW)).toEqual({ state, text });
  });
});

describe('getStaleNote', () => {
  it('is null for a still vehicle that pings every minute', () => {
    expect(getStaleNote(locale, { status: 'in_use', lastSeenAt: subtractSeconds(70) }, NOW)).toBeNull();
  });

  it('is the age once the pings have stopped', () => {
    expect(getStaleNote(locale, { status: 'in_use', lastSeenAt: subtractSeconds(600) }, NOW)).toBe(
      '10 min ago',
    );
  });
});

describe('describeTripProgress', () => {
  const progress = { nextStop: 'destination', remainingKm: 2.94, estimatedArrivalAt: '2027-01-12T08:49:00Z' };

  it("words the estimates in the organization's time zone", () => {
    expect(describeTripProgress(locale, progress, NOW)).toEqual({
      arrival: 'Arrives about 09:49',
      duration: 'about 8 min',
      distance: '2.9 km left',
    });
  });

  it('names the pickup until it is reached', () => {
    expect(describeTripProgress(locale, { ...progress, nextStop: 'pickup' }, NOW)).toMatchObject({
      arrival: 'At pickup about 09:49',
      distance: '2.9 km to pickup',
    });
  });

  it('never counts below one minute', () => {
    expect(describeTripProgress(locale, progress, NOW + 3_600_000).duration).toBe('about 1 min');
  });
});
