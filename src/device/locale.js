import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  /** Language codes in the user's order of preference. */
  getLanguages: () => getLocales().map(({ languageCode }) => languageCode),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
