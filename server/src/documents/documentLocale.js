import { I18n } from 'i18n-js';

const FORMAT_LOCALES = { en: 'en-GB', fr: 'fr-FR' };

const FOOTER_TEXTS = {
  en: { timeZone: 'Times in %{timeZone}', pageNumber: 'Page %{pageNumber} of %{pageCount}' },
  fr: { timeZone: 'Fuseau horaire : %{timeZone}', pageNumber: 'Page %{pageNumber} sur %{pageCount}' },
};

/** `t` for a document's own texts and the footer's, and the locale to give to Intl. */
export function createDocumentLocale(textsByLanguage, language) {
  const texts = { ...FOOTER_TEXTS[language], ...textsByLanguage[language] };
  const i18n = new I18n({ [language]: texts }, { locale: language });
  return { t: (key, options) => i18n.t(key, options), formatLocale: FORMAT_LOCALES[language] };
}
