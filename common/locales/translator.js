import { bindLanguage, createI18n } from './createI18n';
import { ENGLISH_BUNDLES } from './en';
import { FRENCH_BUNDLES } from './fr';

/** The phone's texts, in both languages. The console loads its own on demand. */
export const i18n = createI18n({ en: ENGLISH_BUNDLES, fr: FRENCH_BUNDLES });

export function createTranslator(language) {
  return bindLanguage(i18n, language);
}
