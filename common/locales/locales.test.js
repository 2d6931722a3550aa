import { globSync, readFileSync } from 'node:fs';
import { ERROR_CODE_VALUES } from '../api/generated/constants';
import { createI18n } from './createI18n';
import { ENGLISH_CONSOLE_BUNDLES } from './en/console';
import { ENGLISH_TRACKING_PAGE_BUNDLES } from './en/console/trackingPageBundles';
import { FRENCH_CONSOLE_BUNDLES } from './fr/console';
import { FRENCH_TRACKING_PAGE_BUNDLES } from './fr/console/trackingPageBundles';
import { createTranslator, i18n as phoneI18n } from './translator';

const consoleI18n = createI18n({ en: ENGLISH_CONSOLE_BUNDLES, fr: FRENCH_CONSOLE_BUNDLES });
const trackingPageI18n = createI18n({ en: ENGLISH_TRACKING_PAGE_BUNDLES, fr: FRENCH_TRACKING_PAGE_BUNDLES });

const APPS = [
  { name: 'phone', i18n: phoneI18n, sourcePattern: 'src/**/*.js' },
  { name: 'console', i18n: consoleI18n, sourcePattern: '{common,web/src/!(tracking)}/**/*.{js,jsx}' },
  { name: 'tracking page', i18n: trackingPageI18n, sourcePattern: 'web/src/tracking/*.{js,jsx}' },
];

function listTexts(bundle, keyPrefix = '') {
  return Object.entries(bundle).flatMap(([key, value]) =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : listTexts(value, `${keyPrefix}${key}.`),
  );
}

/** Each key with its placeholders. `count` is left out, because a singular may spell its number. */
function listSignatures(i18n, language) {
  const signatures = listTexts(i18n.translations[language]).map(([key, text]) => {
    const placeholders = new Set(text.match(/%\{(?!count\})\w+\}/g));
    return [key, ...[...placeholders].sort()].join(' ');
  });
  return signatures.sort();
}

function listLiteralKeys(sourcePattern) {
  return globSync(sourcePattern).flatMap((sourceFile) =>
    Array.from(readFileSync(sourceFile, 'utf8').matchAll(/\bt\('([\w.]+)'/g), ([, key]) => key),
  );
}

describe.each(APPS)('the texts of the $name', ({ i18n, sourcePattern }) => {
  it('have the same keys and placeholders in English and French', () => {
    expect(listSignatures(i18n, 'fr')).toEqual(listSignatures(i18n, 'en'));
  });

  it('hold every key that its sources name', () => {
    const keys = listLiteralKeys(sourcePattern);

    expect(keys).toContain('actions.retry');
    expect(keys.filter((key) => i18n.get(key) === undefined)).toEqual([]);
  });
});

describe('the locales', () => {
  it('define each key in one bundle only', () => {
    const keys = ENGLISH_CONSOLE_BUNDLES.flatMap((bundle) => listTexts(bundle).map(([key]) => key));

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it("translate every one of the API's error codes", () => {
    expect(ERROR_CODE_VALUES.filter((code) => !consoleI18n.translations.en.errors[code])).toEqual([]);
  });

  it('take the singular for zero in French', () => {
    expect(createTranslator('fr')('fleet.seatCount', { count: 0 })).toBe('0 place');
  });

  it("insert a user's text as it is", () => {
    const plate = "$& $' %{plate}";

    expect(createTranslator('en')('vehicleForm.saved', { plate })).toBe(`${plate} saved`);
  });
});
