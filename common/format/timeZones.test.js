import { findTimeZoneName, listTimeZoneOptions } from './timeZones';

describe('the time zone list', () => {
  it.each([
    ['marseille', 'Europe/Paris'],
    ['new york', 'America/New_York'],
    ['uruguay', 'America/Montevideo'],
    ['são paulo', 'America/Sao_Paulo'],
    ['utc', 'UTC'],
  ])('finds "%s"', (searchText, expectedName) => {
    expect(listTimeZoneOptions(searchText).map(({ value }) => value)).toContain(expectedName);
  });

  it('starts with the chosen zone', () => {
    expect(listTimeZoneOptions('', 'Asia/Tokyo')[0].value).toBe('Asia/Tokyo');
  });

  it.each([
    ['Europe/Paris', 'Europe/Paris'],
    ['Asia/Calcutta', 'Asia/Kolkata'],
    ['GMT+03:00', null],
  ])("reads the device's zone %s as %s", (deviceName, expectedName) => {
    expect(findTimeZoneName(deviceName)).toBe(expectedName);
  });
});
