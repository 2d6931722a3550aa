import { TZDate, tzOffset } from '@date-fns/tz';
import { addYears } from 'date-fns/addYears';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

// A "date" is a calendar date, YYYY-MM-DD. An "instant" is a Date, an ISO time or epoch milliseconds.

export function getLocalDate(instant, timeZone) {
  return formatISO(new TZDate(new Date(instant), timeZone), { representation: 'date' });
}

/**
 * The instant of a wall-clock time, YYYY-MM-DDTHH:mm, in `timeZone`. As on the server, a skipped time moves later and
 * a repeated one is its first instant. TZDate's constructor would resolve both by the device's time zone.
 */
export function parseLocalDateTime(text, timeZone) {
  const getOffsetMs = (instantMs) => tzOffset(timeZone, new Date(instantMs)) * millisecondsInMinute;
  const localTimeMs = Date.parse(`${text}Z`);
  const offsetsMs = [localTimeMs - millisecondsInDay, localTimeMs + millisecondsInDay].map(getOffsetMs);
  const validOffsetMs = offsetsMs.find((offsetMs) => getOffsetMs(localTimeMs - offsetMs) === offsetMs);
  return new Date(localTimeMs - (validOffsetMs ?? offsetsMs[0]));
}

/** Noon exists on every date, also where daylight saving starts at midnight. */
export function getNoonOfDate(date, timeZone) {
  return parseLocalDateTime(`${date}T12:00`, timeZone);
}

export function addDaysToDate(date, dayCount) {
  return getLocalDate(Date.parse(date) + dayCount * millisecondsInDay, 'UTC');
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
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}
