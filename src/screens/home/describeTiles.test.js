import { createFormatters } from '@redlane/common/format/formatters';
import { createTranslator } from '@redlane/common/locales/translator';
import { describeNextTrip, describeTodayCounts, describeUnsentReports } from './describeTiles';

const NO_TRIPS = { requested: 0, assigned: 0, in_progress: 0, completed: 0 };
const t = createTranslator('en');
const locale = { t, ...createFormatters({ t, language: 'en', timeZone: 'Europe/Paris' }) };

describe('describeTodayCounts', () => {
  it.each([
    { counts: { requested: 3, assigned: 2 }, isDispatcher: true, expected: '3 to assign' },
    { counts: { requested: 3, assigned: 2 }, isDispatcher: false, expected: '5 to come' },
    { counts: { in_progress: 1, completed: 4 }, isDispatcher: true, expected: '1 under way' },
    { counts: { completed: 4 }, isDispatcher: true, expected: 'All done' },
    { counts: {}, isDispatcher: true, expected: null },
  ])('returns $expected for $counts', ({ counts, isDispatcher, expected }) => {
    expect(describeTodayCounts(locale, { ...NO_TRIPS, ...counts }, isDispatcher)).toBe(expected);
  });
});

describe('describeNextTrip', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-12T08:41:00Z') }));
  afterEach(() => jest.useRealTimers());

  it("gives the start in the organization's time zone", () => {
    expect(describeNextTrip(locale, { status: 'assigned', startAt: '2027-01-12T15:00:00Z' })).toBe(
      'Next at 16:00',
    );
  });

  it('gives no time for a trip after midnight', () => {
    expect(describeNextTrip(locale, { status: 'assigned', startAt: '2027-01-12T23:30:00Z' })).toBe('Today');
  });
});

describe('describeUnsentReports', () => {
  it.each([
    { unsentCount: 0, queuedCount: 0, isSyncing: true, expected: 'All synced' },
    { unsentCount: 1, queuedCount: 0, isSyncing: true, expected: 'To finish' },
    { unsentCount: 2, queuedCount: 1, isSyncing: false, expected: 'Waiting' },
    { unsentCount: 2, queuedCount: 1, isSyncing: true, expected: 'Syncing now' },
  ])('returns $expected', ({ expected, ...syncState }) => {
    expect(describeUnsentReports(locale, syncState)).toBe(expected);
  });
});
