import { I18n } from 'i18n-js';

/** @param {{ en?: object[], fr?: object[] }} bundlesByLanguage */
export function createI18n(bundlesByLanguage) {
  const i18n = new I18n({}, { defaultLocale: 'en' });

  // store() merges deeply, so each feature's bundle adds its own `errors` and `fieldErrors`.
  for (const [language, bundles] of Object.entries(bundlesByLanguage)) {
    for (const bundle of bundles) i18n.store({ [language]: bundle });
  }
  // French takes the singular for zero.
  i18n.pluralization.register('fr', (_, count) => [count < 2 ? 'one' : 'other']);
  return i18n;
}

/** Returns `t(key, options)`. */
export function bindLanguage(i18n, language) {
  return (key, options) => i18n.t(key, { ...options, locale: language });
}
