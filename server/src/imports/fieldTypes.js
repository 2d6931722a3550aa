import { normalizeLabel } from './cellText.js';
import { parseDate } from './dates.js';
import { parseNumber } from './numbers.js';

/** @typedef {{ value: unknown } | { code: string, details?: object }} CellResult */

/**
 * @typedef {object} FieldType
 * @property {(text: string, options: { cell: unknown, dateOrder: string | null }) => CellResult} parseText
 * @property {string} invalidCode The code for a value that the field's schema rejects.
 * @property {boolean} [keepsCharacters] When false, full-width digits and the like are replaced by plain ones.
 * @property {boolean} [isFreeText] When true, "-" and "N/A" are values. Otherwise they mean an empty cell.
 */

const KILOMETER_UNIT_PATTERN = / ?(?:kms?|kilom[eè]t(?:re|er)s?)\.?$/i;
const SEAT_UNIT_PATTERN = / ?(?:seats?|places?)$/i;
const EMAIL_WRAPPER_PATTERN = /^mailto:|^[^<>]*<(?=[^<>]+>$)|>$/gi;
// A program that reads "12.500" with a decimal point stores 12.5, so a small fraction may be mistaken thousands.
const MIN_ROUNDED_KILOMETERS = 1000;

function parseInteger(text, cell, minRoundedValue = Infinity) {
  const number = typeof cell === 'number' ? cell : parseNumber(text);
  const value = number >= minRoundedValue ? Math.round(number) : number;
  return Number.isInteger(value) ? { value } : { code: 'invalid_number' };
}

export const TEXT_TYPE = {
  isFreeText: true,
  keepsCharacters: true,
  invalidCode: 'invalid_text',
  parseText: (text) => ({ value: text }),
};

export const NAME_REFERENCE_TYPE = { ...TEXT_TYPE, isFreeText: false };

export const PHONE_TYPE = { ...NAME_REFERENCE_TYPE, keepsCharacters: false, invalidCode: 'invalid_phone' };

export const EMAIL_TYPE = {
  invalidCode: 'invalid_email',
  parseText: (text) => ({ value: text.replace(EMAIL_WRAPPER_PATTERN, '') }),
};

export const INTEGER_TYPE = {
  invalidCode: 'invalid_number',
  parseText: (text, { cell }) => parseInteger(text, cell),
};

export const SEAT_COUNT_TYPE = {
  ...INTEGER_TYPE,
  parseText: (text, { cell }) => parseInteger(text.replace(SEAT_UNIT_PATTERN, ''), cell),
};

export const KILOMETERS_TYPE = {
  ...INTEGER_TYPE,
  parseText: (text, { cell }) =>
    parseInteger(text.replace(KILOMETER_UNIT_PATTERN, ''), cell, MIN_ROUNDED_KILOMETERS),
};

export const DATE_TYPE = {
  invalidCode: 'invalid_date',
  parseText: (text, { dateOrder }) => parseDate(text, dateOrder),
};

/** @param {[value: unknown, labels: string[]][]} choices A value's own name is a label too. */
export function createChoiceType(choices) {
  const valuesByLabel = new Map(
    choices.flatMap(([value, labels]) =>
      [String(value), ...labels].map((label) => [normalizeLabel(label), value]),
    ),
  );
  const refusal = { code: 'unknown_choice', details: { choices: choices.map(([value]) => String(value)) } };

  function parseText(text) {
    const value = valuesByLabel.get(normalizeLabel(text));
    return value === undefined ? refusal : { value };
  }

  return { invalidCode: 'unknown_choice', parseText };
}
