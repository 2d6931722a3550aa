import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { getLocalDate } from './calendar';
import { capitalizeText } from './names';

// A "month" is a calendar month, YYYY-MM.

export function getLocalMonth(instant, timeZone) {
  return getLocalDate(instant, timeZone).slice(0, 7);
}

export function addMonthsToMonth(month, monthCount) {
  return getLocalMonth(addMonths(new TZDate(Date.parse(`${month}-01`), 'UTC'), monthCount), 'UTC');
}

/** From `lastMonth` back to `firstMonth`, both included. */
export function listMonths(firstMonth, lastMonth) {
  const months = [];
  for (let month = lastMonth; month >= firstMonth; month = addMonthsToMonth(month, -1)) months.push(month);
  return months;
}

/** January 2027, with a capital in French too. */
export function formatMonth({ formatInstant }, month) {
  // The middle of a month is in that month in every time zone.
  const text = formatInstant(`${month}-15T12:00Z`, 'LLLL yyyy');
  return capitalizeText(text);
}
