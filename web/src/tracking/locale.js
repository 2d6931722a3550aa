import { createFormatters } from '@redlane/common/format/formatters';
import { createI18n } from '@redlane/common/locales/createI18n';
import englishGeneral from '@redlane/common/locales/en/general.json';
import englishMap from '@redlane/common/locales/en/map.json';
import englishTracking from '@redlane/common/locales/en/tracking.json';
import frenchGeneral from '@redlane/common/locales/fr/general.json';
import frenchMap from '@redlane/common/locales/fr/map.json';
import frenchTracking from '@redlane/common/locales/fr/tracking.json';
import { getBrowserLanguage } from '../runtime/browserLanguage';

// LocaleProvider holds every text of both apps, which would delay the first paint on a mobile network.
const i18n = createI18n({
  en: [englishGeneral, englishMap, englishTracking],
  fr: [frenchGeneral, frenchMap, frenchTracking],
});

export const language = getBrowserLanguage();

export const t = (key, options) => i18n.t(key, { ...options, locale: language });

/** Has the shape of useLocale's result. */
export function createLocale(timeZone) {
  return { t, language, timeZone, ...createFormatters({ t, language, timeZone }) };
}
