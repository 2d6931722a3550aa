import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import { joinDetails } from './names';
import { searchItems } from './searchText';

// Hermes has no Intl.supportedValuesOf, and this list also knows each zone's country and cities.
const TIME_ZONES = [
  ...rawTimeZones,
  { name: 'UTC', alternativeName: 'Coordinated Universal Time', countryName: '', mainCities: [], group: [] },
].sort((first, second) => (first.name < second.name ? -1 : 1));

export function formatTimeZone(name) {
  return name.replace(/_/g, ' ');
}

/** The current name of a device's zone: some report Asia/Calcutta for Asia/Kolkata. Null when it is unknown. */
export function findTimeZoneName(deviceName) {
  const timeZone =
    TIME_ZONES.find(({ name }) => name === deviceName) ??
    TIME_ZONES.find(({ group }) => group.includes(deviceName));
  return timeZone?.name ?? null;
}

/** A picker's options, searched by zone, country and city. The zone `firstName` leads the list. */
export function listTimeZoneOptions(searchText, firstName) {
  const timeZones = searchItems(TIME_ZONES, searchText, (timeZone) => [
    formatTimeZone([timeZone.name, ...timeZone.group].join('|')),
    timeZone.alternativeName,
    timeZone.countryName,
    ...timeZone.mainCities,
  ]);

  return [
    ...timeZones.filter(({ name }) => name === firstName),
    ...timeZones.filter(({ name }) => name !== firstName),
  ].map(({ name, countryName, mainCities }) => ({
    value: name,
    label: formatTimeZone(name),
    description: joinDetails(countryName, mainCities.join(', ')),
  }));
}
