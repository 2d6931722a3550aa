import { TZDate } from '@date-fns/tz';
import { addYears } from 'date-fns/addYears';
import { formatISO } from 'date-fns/formatISO';

const MILLISECONDS_PER_DAY = 86_400_000;

// A "date" is a calendar date, YYYY-MM-DD. An "instant" is a Date, an ISO time or epoch milliseconds.

export function getLocalDate(instant, timeZone) {
  return formatISO(new TZDate(new Date(instant), timeZone), { representation: 'date' });
}

/** Noon exists on every date, also where daylight saving starts at midnight. */
export function getNoonOfDate(date, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, 12, timeZone));
}

/** The instant of a wall-clock time, YYYY-MM-DDTHH:mm, in `timeZone`. */
export function parseLocalDateTime(text, timeZone) {
  const [year, month, day, hours, minutes] = text.split(/\D/).map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone));
}

export function addDaysToDate(date, dayCount) {
  return getLocalDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY, 'UTC');
}

export function addYearsToDate(date, yearCount) {
  return getLocalDate(addYears(new TZDate(Date.parse(date), 'UTC'), yearCount), 'UTC');
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

/** Negative when `toDate` is earlier. */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MILLISECONDS_PER_DAY;
}
