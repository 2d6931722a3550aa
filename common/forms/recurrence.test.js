import { getDefaultRecurrence, summarizeOccurrences } from './recurrence';

const WORKING_WEEK = { weekdays: [1, 2, 3, 4, 5], endDate: '2027-03-30' };

describe('summarizeOccurrences', () => {
  it('counts the chosen weekdays up to and including the end date', () => {
    expect(summarizeOccurrences('2027-03-01', WORKING_WEEK)).toMatchObject({
      count: 22,
      lastDate: '2027-03-30',
    });
  });

  it('counts a first trip on another weekday', () => {
    expect(summarizeOccurrences('2027-02-28', WORKING_WEEK).count).toBe(23);
  });

  it.each([{ weekdays: [] }, { endDate: null }, { endDate: '2027-02-28' }, { endDate: '2028-03-02' }])(
    'has no summary with %j',
    (overrides) => {
      expect(summarizeOccurrences('2027-03-01', { ...WORKING_WEEK, ...overrides })).toBeNull();
    },
  );
});

describe('getDefaultRecurrence', () => {
  it('repeats a Sunday trip weekly for four weeks', () => {
    expect(getDefaultRecurrence('2027-02-28')).toEqual({ weekdays: [7], endDate: '2027-03-27' });
  });
});
