import { z } from 'zod';

export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2199-12-31';

const DAY_FIRST_PATTERN = /^(\d{1,2})[/. -](\d{1,2})[/. -](\d{4})$/;
const DIGITS_ONLY_PATTERN = /^(\d{2})(\d{2})(\d{4})$/;

export const supportedDateSchema = z.iso.date().refine((date) => date >= MIN_DATE && date <= MAX_DATE);

/** 12/01/2027. Both languages put the day first. */
export function formatNumericDate(date) {
  return date.split('-').reverse().join('/');
}

/** The calendar date of a text such as 12/01/2027, 12.1.2027, 12012027 or 2027-01-12; otherwise null. */
export function parseNumericDate(text) {
  const trimmedText = text.trim();
  const [, day, month, year] =
    DAY_FIRST_PATTERN.exec(trimmedText) ?? DIGITS_ONLY_PATTERN.exec(trimmedText) ?? [];
  const date = year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : trimmedText;
  return supportedDateSchema.catch(null).parse(date);
}
