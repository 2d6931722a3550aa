import { LIMITS } from '../../schemas/limits.js';
import { buildCellKey } from '../lexemes.js';
import { buildCompactKey, parseInteger, splitIntoTokens } from '../tokens.js';
import { AddressFileError } from './AddressFileError.js';

const MAX_CODE_LENGTH = 30;
const COORDINATE_DECIMAL_COUNT = 7;
const MAX_NEIGHBOUR_DIFFERENCE = 20;
const REPLACEMENT_CHARACTER = '\ufffd';

// What exports write in place of an empty value.
const NULL_VALUE_PATTERN = /^(null|nan|#?n\/a|\\N|-)$/i;

function cleanText(value, lineNumber) {
  const text = String(value ?? '')
    .toWellFormed()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new AddressFileError(
      lineNumber,
      `"${text.slice(0, LIMITS.maxNameLength)}" is not valid UTF-8. Save the file as UTF-8`,
    );
  }
  return NULL_VALUE_PATTERN.test(text) ? '' : text;
}

/** A spreadsheet reads a postcode as a number: it may add `.0`, and it drops the leading zero of a French one. */
function cleanPostcode({ postcode, countryCode }, lineNumber) {
  const text = cleanText(postcode, lineNumber).replace(/[.,]0+$/, '');
  return countryCode === 'FR' && /^\d{4}$/.test(text) ? `0${text}` : text;
}

/** Degrees have no thousands separator, so a comma is always a decimal comma. */
function parseCoordinate(value, lineNumber) {
  const text = cleanText(value, lineNumber).replace(',', '.').replace('−', '-');
  return text === '' ? null : Number(Number(text).toFixed(COORDINATE_DECIMAL_COUNT));
}

function getSkipCause({ street, locality, postcode, lat, lng }) {
  if (buildCompactKey(street) === '') return 'no street name';
  if (lat === null || lng === null || (lat === 0 && lng === 0)) return 'no coordinates';
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) return 'coordinates that are not WGS 84 degrees';
  const isTooLong =
    Math.max(street.length, locality.length) > LIMITS.maxNameLength || postcode.length > MAX_CODE_LENGTH;
  return isTooLong ? 'street, town or postcode too long' : null;
}

/** A spreadsheet may write 1200 as `1200.0` or `1,200`. `98,100` stays a list of two neighbours. */
function restoreInteger(text) {
  return text
    .replace(/^(\d{1,2})[ ,.'’](\d{3})(?!\d)/, (number, thousands, units) => {
      const isList = number.includes(',') && units >= 100 && units - thousands <= MAX_NEIGHBOUR_DIFFERENCE;
      return isList ? number : thousands + units;
    })
    .replace(/^(\d+)[.,]0+(?!\d)/, '$1');
}

/** `76, 76a;76b` lists three doors. A part without a number, such as `s/n` or `0`, names none. */
function listHouseNumbers(text) {
  return restoreInteger(text)
    .split(/[;,]/)
    .flatMap((part) => {
      const tokens = splitIntoTokens(part);
      const number = tokens.map(parseInteger).find(Boolean);
      if (!number || part.length > MAX_CODE_LENGTH) return [];
      return [{ number, numberKey: tokens.join(' '), numberLabel: part.trim() }];
    });
}

/** Turns a record of `readAddressFile` into `{ rows }` to import, or `{ skipCause }`. */
export function convertToRows({ lineNumber, ...record }) {
  const address = {
    street: cleanText(record.street, lineNumber),
    locality: cleanText(record.locality, lineNumber),
    postcode: cleanPostcode(record, lineNumber),
    lat: parseCoordinate(record.lat, lineNumber),
    lng: parseCoordinate(record.lng, lineNumber),
  };
  const skipCause = getSkipCause(address);
  if (skipCause) return { skipCause };

  const streetRow = {
    ...address,
    lineNumber,
    streetKey: `${buildCellKey(address)}:${buildCompactKey(address.street)}`,
    localityKey: buildCompactKey(address.locality),
    postcodeKey: buildCompactKey(address.postcode),
    countryCode: /^[A-Z]{2}$/.test(record.countryCode) ? record.countryCode : null,
  };
  const houseNumbers = listHouseNumbers(cleanText(record.number, lineNumber));
  return {
    rows: houseNumbers.length > 0 ? houseNumbers.map((house) => ({ ...streetRow, ...house })) : [streetRow],
  };
}
