import { getPeriodErrorCode, resolveCustomPeriod, resolvePreset } from './periods';

const listDates = ({ period, previousPeriod }) => [period, previousPeriod].flatMap(Object.values);

describe('a preset', () => {
  it.each([
    ['last7Days', '2027-01-03', ['2026-12-28', '2027-01-03', '2026-12-21', '2026-12-27']],
    ['thisMonth', '2027-01-12', ['2027-01-01', '2027-01-12', '2026-12-01', '2026-12-12']],
    ['thisMonth', '2027-03-30', ['2027-03-01', '2027-03-30', '2027-02-01', '2027-02-28']],
    ['lastMonth', '2027-03-31', ['2027-02-01', '2027-02-28', '2027-01-01', '2027-01-31']],
    ['thisYear', '2028-02-29', ['2028-01-01', '2028-02-29', '2027-01-01', '2027-02-28']],
    ['lastYear', '2027-01-01', ['2026-01-01', '2026-12-31', '2025-01-01', '2025-12-31']],
  ])('%s on %s has its period and the one before', (presetName, today, expectedDates) => {
    expect(listDates(resolvePreset(presetName, today))).toEqual(expectedDates);
  });
});

describe('a custom period', () => {
  const period = { fromDate: '2027-01-10', toDate: '2027-01-12' };

  it('is compared with as many days before it', () => {
    expect(resolveCustomPeriod(period, '2027-01-12').previousPeriod).toEqual({
      fromDate: '2027-01-07',
      toDate: '2027-01-09',
    });
  });

  it('is not compared while it reaches into the future', () => {
    expect(resolveCustomPeriod(period, '2027-01-11').previousPeriod).toBeNull();
  });

  it.each([
    ['2027-01-09', 'before_first_day'],
    ['2032-01-10', null],
    ['2032-01-11', 'period_too_long'],
  ])('up to %s has the error code %s', (toDate, errorCode) => {
    expect(getPeriodErrorCode({ ...period, toDate })).toBe(errorCode);
  });
});
