import { createTranslator } from '../locales/translator';
import { createFormatters } from './formatters';

function createParisFormatters(language = 'en') {
  return createFormatters({ t: createTranslator(language), language, timeZone: 'Europe/Paris' });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-05-31T22:30:00Z') }));
afterEach(() => jest.useRealTimers());

describe('formatters', () => {
  it("take today from the organization's zone", () => {
    expect(createParisFormatters().getDate()).toBe('2027-06-01');
  });

  it.each([
    ['2027-05-31T22:30:00Z', 'Today 00:30'],
    ['2027-05-31T21:30:00Z', 'Yesterday 23:30'],
    ['2027-06-04T06:00:00Z', 'Fri 4 Jun 08:00'],
    ['2028-01-04T07:00:00Z', 'Tue 4 Jan 2028 08:00'],
  ])('write %s as %s', (instant, expectedText) => {
    expect(createParisFormatters().formatDateTime(instant)).toBe(expectedText);
  });

  it('mark a time range that crosses midnight', () => {
    expect(createParisFormatters().formatTimeRange('2027-06-01T21:00:00Z', '2027-06-01T23:00:00Z')).toBe(
      '23:00 – 01:00 +1',
    );
  });

  it.each([
    [8, '8 min'],
    [119.7, '2 h'],
    [80, '1 h 20 min'],
  ])('write %d minutes as %s', (minutes, expectedText) => {
    expect(createParisFormatters().formatDuration(minutes)).toBe(expectedText);
  });

  it('write French distances with a decimal comma', () => {
    expect(createParisFormatters('fr').formatKilometers(1.44)).toBe('1,4 km');
  });
});
