import { addDaysToDate } from '../rules/calendar.js';
import { normalizeLabel } from './cellText.js';

const MONTH_NAMES = [
  ['january', 'janvier'],
  ['february', 'fevrier'],
  ['march', 'mars'],
  ['april', 'avril'],
  ['may', 'mai'],
  ['june', 'juin'],
  ['july', 'juillet'],
  ['august', 'aout'],
  ['september', 'septembre'],
  ['october', 'octobre'],
  ['november', 'novembre'],
  ['december', 'decembre'],
];
const MONTH_COUNT = MONTH_NAMES.length;
const FIRST_TWO_DIGIT_YEAR = 1970;
const MAX_DATE_LENGTH = 60;

// A date cell that lost its format shows the days since this date. The pattern covers 1982 to 2091.
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^([3-6]\d{4})(?:[.,]\d+)?$/;

const TIME_PATTERN =
  /(?:T|,? (?:at |à )?)\d{1,2}[:h]\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]m)? ?(?:Z|UTC|GMT)?(?:[+-]\d\d:?(?:\d\d)?)?$/i;
const WEEKDAY_PATTERN =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mer|jeu|ven|sam|dim)[a-z]*|mardi|mar(?=\.? \d+ \p{L}))\.?,? /iu;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(?:st|nd|rd|th|er)\b(?: of\b)?/i;

const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4}) (?<month>\d\d?|\p{L}+) (?<day>\d\d?)$/u,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?) ?(?<month>\p{L}+) ?(?<year>\d{4}|\d\d)$/u,
  /^(?<month>\p{L}+) (?<day>\d\d?) (?<year>\d{4}|\d\d)$/u,
];
const NUMERIC_PATTERN = /^(?<first>\d\d?) (?<second>\d\d?) (?<year>\d{4}|\d\d)$/;

/** Leaves the day, month and year, with one space between them. */
function simplifyDateText(text) {
  if (text.length > MAX_DATE_LENGTH) return '';
  return text
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .replace(/[\s/.,\u2010-\u2015-]+/g, ' ')
    .trim();
}

/** Returns 0 for a word that names no month or several, such as "jui". */
function parseMonth(text) {
  if (/^\d/.test(text)) return Number(text);
  const prefix = normalizeLabel(text);
  const matches = MONTH_NAMES.filter((names) => names.some((name) => name.startsWith(prefix)));
  return prefix.length >= 3 && matches.length === 1 ? MONTH_NAMES.indexOf(matches[0]) + 1 : 0;
}

function expandYear(text) {
  if (text.length === 4) return text;
  const year = 1900 + Number(text);
  return year < FIRST_TWO_DIGIT_YEAR ? year + 100 : year;
}

function formatIsoDate({ year, month, day }) {
  return `${expandYear(year)}-${String(parseMonth(month)).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** The order that `text` proves: only one of its first two numbers can be a month. Null for any other text. */
function findProvenOrder(text) {
  const { first, second } = NUMERIC_PATTERN.exec(simplifyDateText(text))?.groups ?? {};
  if (first > MONTH_COUNT && second <= MONTH_COUNT) return 'dayFirst';
  return second > MONTH_COUNT && first <= MONTH_COUNT ? 'monthFirst' : null;
}

/** The order that the texts of one column prove, or null when they prove none or both. */
export function inferDateOrder(texts) {
  const orders = new Set(texts.map(findProvenOrder).filter(Boolean));
  return orders.size === 1 ? [...orders][0] : null;
}

/**
 * The value is YYYY-MM-DD, and may still name a day that does not exist.
 *
 * @param {'dayFirst' | 'monthFirst' | null} dateOrder
 * @returns {import('./fieldTypes.js').CellResult}
 */
export function parseDate(text, dateOrder) {
  const [, serial] = SERIAL_PATTERN.exec(text) ?? [];
  if (serial) return { value: addDaysToDate(SERIAL_EPOCH, Number(serial)) };

  const simpleText = simplifyDateText(text);
  const match = UNAMBIGUOUS_PATTERNS.map((pattern) => pattern.exec(simpleText)).find(Boolean);
  if (match) return { value: formatIsoDate(match.groups) };

  const { first, second, year } = NUMERIC_PATTERN.exec(simpleText)?.groups ?? {};
  if (!year) return { code: 'invalid_date' };

  const order = dateOrder ?? findProvenOrder(text);
  if (!order && Number(first) !== Number(second) && first <= MONTH_COUNT && first * second > 0) {
    return { code: 'ambiguous_date' };
  }
  const [day, month] = order === 'monthFirst' ? [second, first] : [first, second];
  return { value: formatIsoDate({ year, month, day }) };
}
