import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';

function getStartOfDate(date, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day, timeZone);
}

/** The calendar date (YYYY-MM-DD) of an instant in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  return formatISO(new TZDate(instant, timeZone), { representation: 'date' });
}

export function addDaysToDate(date, dayCount) {
  return formatISO(addDays(getStartOfDate(date, 'UTC'), dayCount), { representation: 'date' });
}

export function addYearsToDate(date, yearCount) {
  return formatISO(addYears(getStartOfDate(date, 'UTC'), yearCount), { representation: 'date' });
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date) {
  return getISODay(getStartOfDate(date, 'UTC'));
}

/** The instants at which a calendar date starts (inclusive) and ends (exclusive) in `timeZone`. */
export function getDayBounds(date, timeZone) {
  return {
    startAt: new Date(getStartOfDate(date, timeZone)),
    endAt: new Date(getStartOfDate(addDaysToDate(date, 1), timeZone)),
  };
}
