import { splitIntoTokens } from './tokens.js';

const NUMBER_FIRST_COUNTRY_CODES = new Set(
  'AU BJ BL CA CD CG CI CM DZ FR GA GB GF GH GP IE IL IN JM KE LK LU MA MC MF MG MQ MU MY NC NG NZ PF PH PK PM PR RE SA SG SN TG TH TN US VN YT ZA'.split(
    ' ',
  ),
);
const POSTCODE_LAST_COUNTRY_CODES = new Set('AU CA GB IE IN NZ PR SG US ZA'.split(' '));

const countryNamesByLanguage = {
  en: new Intl.DisplayNames('en', { type: 'region' }),
  fr: new Intl.DisplayNames('fr', { type: 'region' }),
};
const wordsByCountryCode = new Map();

export function getCountryName(countryCode, language) {
  return countryNamesByLanguage[language].of(countryCode);
}

/** The words of the country's name in every language. Cached, because each candidate of each search needs them. */
export function listCountryWords(countryCode) {
  if (!wordsByCountryCode.has(countryCode)) {
    const names = Object.values(countryNamesByLanguage).map((countryNames) => countryNames.of(countryCode));
    wordsByCountryCode.set(countryCode, [...new Set(names.flatMap(splitIntoTokens))]);
  }
  return wordsByCountryCode.get(countryCode);
}

/** `12 Rue Haute` or `Hoogstraat 12`. In an unknown country the number comes first. */
export function formatStreetLine(streetName, numberLabel, countryCode) {
  const isNumberFirst = !countryCode || NUMBER_FIRST_COUNTRY_CODES.has(countryCode);
  const parts = isNumberFirst ? [numberLabel, streetName] : [streetName, numberLabel];
  return parts.filter(Boolean).join(' ');
}

/** `75002 Paris` or `Boston 02108`. */
export function formatLocalityLine(locality, postcode, countryCode) {
  const parts = POSTCODE_LAST_COUNTRY_CODES.has(countryCode) ? [locality, postcode] : [postcode, locality];
  return parts.filter(Boolean).join(' ');
}
