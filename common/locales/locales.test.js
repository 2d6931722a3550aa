import { globSync, readFileSync } from 'node:fs';
import { ERROR_CODE_VALUES } from '../api/generated/constants';
import { ENGLISH_BUNDLES } from './en';
import { createTranslator, i18n } from './translator';

function listTexts(bundle, keyPrefix = '') {
  return Object.entries(bundle).flatMap(([key, value]) =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : listTexts(value, `${keyPrefix}${key}.`),
  );
}

/** Each key with its placeholders. `count` is left out, because a singular may spell its number. */
function listSignatures(language) {
  const signatures = listTexts(i18n.translations[language]).map(([key, text]) => {
    const placeholders = new Set(text.match(/%\{(?!count\})\w+\}/g));
    return [key, ...[...placeholders].sort()].join(' ');
  });
  return signatures.sort();
}

function listLiteralKeys() {
  return globSync('{src,common,web/src}/**/*.{js,jsx}').flatMap((sourceFile) =>
    Array.from(readFileSync(sourceFile, 'utf8').matchAll(/\bt\('([\w.]+)'/g), ([, key]) => key),
  );
}

describe('the locales', () => {
  it('have the same keys and placeholders in English and French', () => {
    expect(listSignatures('fr')).toEqual(listSignatures('en'));
  });

  it('define each key in one bundle only', () => {
    const keys = ENGLISH_BUNDLES.flatMap((bundle) => listTexts(bundle).map(([key]) => key));

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it('hold every key that the apps name', () => {
    const keys = listLiteralKeys();

    expect(keys).toContain('signIn.title');
    expect(keys.filter((key) => i18n.get(key) === undefined)).toEqual([]);
  });

  it("translate every one of the API's error codes", () => {
    expect(ERROR_CODE_VALUES.filter((code) => !i18n.translations.en.errors[code])).toEqual([]);
  });

  it('take the singular for zero in French', () => {
    expect(createTranslator('fr')('fleet.seatCount', { count: 0 })).toBe('0 place');
  });

  it("insert a user's text as it is", () => {
    const plate = "$& $' %{plate}";

    expect(createTranslator('en')('vehicleForm.saved', { plate })).toBe(`${plate} saved`);
  });
});
