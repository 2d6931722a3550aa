import { createI18n } from './createI18n';
import { ENGLISH_BUNDLES } from './en';
import { FRENCH_BUNDLES } from './fr';

export const i18n = createI18n({ en: ENGLISH_BUNDLES, fr: FRENCH_BUNDLES });

export function createTranslator(language) {
  return (key, options) => i18n.t(key, { ...options, locale: language });
}
