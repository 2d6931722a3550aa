import { I18n } from 'i18n-js';
import { ENGLISH_BUNDLES } from './en';
import { FRENCH_BUNDLES } from './fr';

export const i18n = new I18n({}, { defaultLocale: 'en' });

// store() merges deeply, so each feature's bundle adds its own `errors` and `fieldErrors`.
for (const bundle of ENGLISH_BUNDLES) i18n.store({ en: bundle });
for (const bundle of FRENCH_BUNDLES) i18n.store({ fr: bundle });

// French takes the singular for zero.
i18n.pluralization.register('fr', (_, count) => [count < 2 ? 'one' : 'other']);

export function createTranslator(language) {
  return (key, options) => i18n.t(key, { ...options, locale: language });
}
