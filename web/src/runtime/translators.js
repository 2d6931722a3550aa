import { bindLanguage, createI18n } from '@redlane/common/locales/createI18n';

const CONSOLE_BUNDLE_LOADERS = {
  en: async () => (await import('@redlane/common/locales/en/console')).ENGLISH_CONSOLE_BUNDLES,
  fr: async () => (await import('@redlane/common/locales/fr/console')).FRENCH_CONSOLE_BUNDLES,
};

const TRACKING_PAGE_BUNDLE_LOADERS = {
  en: async () =>
    (await import('@redlane/common/locales/en/console/trackingPageBundles')).ENGLISH_TRACKING_PAGE_BUNDLES,
  fr: async () =>
    (await import('@redlane/common/locales/fr/console/trackingPageBundles')).FRENCH_TRACKING_PAGE_BUNDLES,
};

async function loadTranslator(bundleLoaders, language) {
  const bundles = await bundleLoaders[language]();
  return bindLanguage(createI18n({ [language]: bundles }), language);
}

export function loadConsoleTranslator(language) {
  return loadTranslator(CONSOLE_BUNDLE_LOADERS, language);
}

export function loadTrackingPageTranslator(language) {
  return loadTranslator(TRACKING_PAGE_BUNDLE_LOADERS, language);
}
