import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';

export function getOffsetMs(instantMs, timeZone) {
  return tzOffset(timeZone, new Date(instantMs)) * millisecondsInMinute;
}

/**
 * The instant of a local time, which `localTimeMs` holds as if it were UTC. A skipped time moves later, and a repeated
 * one is its first instant. TZDate's constructor would resolve both by the host's time zone.
 */
export function resolveLocalTime(localTimeMs, timeZone) {
  const [previousOffsetMs, nextOffsetMs] = [-millisecondsInDay, millisecondsInDay].map((shiftMs) =>
    getOffsetMs(localTimeMs + shiftMs, timeZone),
  );
  const validOffsetMs = [previousOffsetMs, nextOffsetMs].find(
    (offsetMs) => getOffsetMs(localTimeMs - offsetMs, timeZone) === offsetMs,
  );
  return new Date(localTimeMs - (validOffsetMs ?? previousOffsetMs));
}

function parseUtcDate(date) {
  return new TZDate(Date.parse(date), 'UTC');
}

/** The calendar date (YYYY-MM-DD) of an instant in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  const instantMs = new Date(instant).getTime();
  // TZDate's constructor would look up the offset several times.
  return new Date(instantMs + getOffsetMs(instantMs, timeZone)).toISOString().split('T')[0];
}

export function addDaysToDate(date, dayCount) {
  return formatISO(addDays(parseUtcDate(date), dayCount), { representation: 'date' });
}

export function addYearsToDate(date, yearCount) {
  return formatISO(addYears(parseUtcDate(date), yearCount), { representation: 'date' });
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date) {
  return getISODay(parseUtcDate(date));
}

/** The instants at which a calendar date starts (inclusive) and ends (exclusive) in `timeZone`. */
export function getDayBounds(date, timeZone) {
  return {
    startAt: resolveLocalTime(Date.parse(date), timeZone),
    endAt: resolveLocalTime(Date.parse(date) + millisecondsInDay, timeZone),
  };
}

/** As getDayBounds, for a month given as YYYY-MM. */
export function getMonthBounds(month, timeZone) {
  const firstDay = parseUtcDate(`${month}-01`);
  return {
    startAt: resolveLocalTime(firstDay.getTime(), timeZone),
    endAt: resolveLocalTime(addMonths(firstDay, 1).getTime(), timeZone),
  };
}
