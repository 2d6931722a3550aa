import { addDaysToDate, countDaysBetween, getIsoWeekday } from '../format/calendar';
import { getEndDateErrorKey } from '../schemas/series';

const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
const DEFAULT_DAY_COUNT = 28;

/** Four weeks: Monday to Friday, or weekly for a trip at the weekend. */
export function getDefaultRecurrence(firstDate) {
  const weekday = getIsoWeekday(firstDate);
  return {
    weekdays: WORKING_WEEKDAYS.includes(weekday) ? WORKING_WEEKDAYS : [weekday],
    endDate: addDaysToDate(firstDate, DEFAULT_DAY_COUNT - 1),
  };
}

export function toggleWeekday(weekdays, weekday) {
  return weekdays.includes(weekday)
    ? weekdays.filter((day) => day !== weekday)
    : [...weekdays, weekday].sort();
}

/**
 * `{ count, firstDate, lastDate }` of the trips that the server would book, or null for an invalid recurrence.
 * The first trip is booked whatever its weekday.
 */
export function summarizeOccurrences(firstDate, { weekdays, endDate }) {
  if (weekdays.length === 0 || getEndDateErrorKey(firstDate, endDate)) return null;
  const firstWeekday = getIsoWeekday(firstDate);
  const dayOffsets = Array.from(
    { length: countDaysBetween(firstDate, endDate) + 1 },
    (_, offset) => offset,
  ).filter((offset) => offset === 0 || weekdays.includes(((firstWeekday + offset - 1) % 7) + 1));
  return { count: dayOffsets.length, firstDate, lastDate: addDaysToDate(firstDate, dayOffsets.at(-1)) };
}
