import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { getOffsetMs } from '../rules/calendar.js';

/**
 * @typedef {{ en: string, fr: string }} Translations
 *
 * @typedef {object} Column
 * @property {string} field The record's field. Null, undefined and '' give an empty cell.
 * @property {Translations} header
 * @property {'text' | 'integer' | 'decimal' | 'date' | 'dateTime'} type A date is YYYY-MM-DD; a dateTime is a Date.
 * @property {number} width In characters.
 * @property {Record<string, Translations>} [labels] For an enum: the text of each value.
 */

const OFFSET_INTERVAL_MS = 15 * millisecondsInMinute;

/** An offset lookup costs more than the rest of a cell, and a zone changes its offset on a quarter hour. */
function createLocalTimeConverter(timeZone) {
  const offsetsByInterval = new Map();
  return function convertToLocalTimeMs(instant) {
    const instantMs = Math.floor(instant.getTime() / millisecondsInSecond) * millisecondsInSecond;
    const interval = Math.floor(instantMs / OFFSET_INTERVAL_MS);
    if (!offsetsByInterval.has(interval)) offsetsByInterval.set(interval, getOffsetMs(instantMs, timeZone));
    return instantMs + offsetsByInterval.get(interval);
  };
}

/**
 * One array of strings, numbers and nulls for each record. A spreadsheet has no time zones, so a date or a dateTime
 * becomes the milliseconds of its local time, as if that were UTC.
 *
 * @param {{ columns: Column[], language: string, timeZone: string }} sheet
 */
export function convertToCellValues(records, { columns, language, timeZone }) {
  const convertToLocalTimeMs = createLocalTimeConverter(timeZone);

  function convertValue(value, { type, labels }) {
    if (value === null || value === undefined || value === '') return null;
    if (labels) return labels[value][language];
    if (type === 'date') return Date.parse(value);
    return type === 'dateTime' ? convertToLocalTimeMs(value) : value;
  }

  return records.map((record) => columns.map((column) => convertValue(record[column.field], column)));
}
