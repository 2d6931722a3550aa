import { parseLocalDateTime } from './calendar';

describe('parseLocalDateTime', () => {
  it.each([
    ['an ordinary time', '2027-06-01T00:30', '2027-05-31T22:30:00Z'],
    ['a skipped time an hour later', '2027-03-28T02:30', '2027-03-28T01:30:00Z'],
    ['a repeated time as its first instant', '2027-10-31T02:30', '2027-10-31T00:30:00Z'],
    ["a time that the device's own zone skips", '2027-03-14T02:30', '2027-03-14T01:30:00Z'],
  ])('reads %s', (_, text, expectedInstant) => {
    expect(parseLocalDateTime(text, 'Europe/Paris')).toEqual(new Date(expectedInstant));
  });
});
