import { LANGUAGE_VALUES } from '@redlane/common/api/generated/constants';

/** The first of the browser's languages that has texts, or English. */
export function getBrowserLanguage() {
  const browserLanguages = navigator.languages.map((languageTag) => languageTag.split('-')[0]);
  return browserLanguages.find((candidate) => LANGUAGE_VALUES.includes(candidate)) ?? 'en';
}
