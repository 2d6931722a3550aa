import { isDeepStrictEqual } from 'node:util';
import { TZDate } from '@date-fns/tz';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { InvalidFieldError } from '../errors/ApiError.js';
import { LIMITS } from '../schemas/limits.js';
import { addDaysToDate, addYearsToDate, getIsoWeekday, getLocalDate } from './calendar.js';

/** Fields that only make sense together: a change to one of them applies the whole group. */
const FIELD_GROUPS = [
  ['startAt', 'endAt'],
  ['pickupAddress', 'pickupLat', 'pickupLng'],
  ['destAddress', 'destLat', 'destLng'],
];

export function assertValidEndDate(firstDate, endDate) {
  if (endDate < firstDate) {
    throw new InvalidFieldError('endDate', 'series_end_before_start', `Expected ${firstDate} or later`);
  }
  const latestEndDate = addYearsToDate(firstDate, LIMITS.maxSeriesYears);
  if (endDate > latestEndDate) {
    throw new InvalidFieldError('endDate', 'series_too_long', `Expected ${latestEndDate} or earlier`);
  }
}

/** `firstDate`, whatever its weekday, then each date on one of `weekdays` up to and including `endDate`. */
export function listOccurrenceDates(firstDate, { weekdays, endDate }) {
  const dates = [firstDate];
  for (let date = addDaysToDate(firstDate, 1); date <= endDate; date = addDaysToDate(date, 1)) {
    if (weekdays.includes(getIsoWeekday(date))) dates.push(date);
  }
  return dates;
}

/** The window with the same local start time and duration on `date`. A time that the clocks skip moves later. */
export function moveWindowToDate({ startAt, endAt }, date, timeZone) {
  // On its own date, a local time can name two instants.
  if (getLocalDate(startAt, timeZone) === date) return { startAt, endAt };

  const [year, month, day] = date.split('-').map(Number);
  const localStart = new TZDate(startAt, timeZone);
  const time = [localStart.getHours(), localStart.getMinutes(), localStart.getSeconds()];
  const movedStartAt = new Date(new TZDate(year, month - 1, day, ...time, timeZone));
  return { startAt: movedStartAt, endAt: addMilliseconds(movedStartAt, endAt - startAt) };
}

/** The fields of `values` that differ from `reservation`, each with the rest of its group. */
export function selectSeriesChanges(reservation, values) {
  const edited = { ...reservation, ...values };
  const changedFields = Object.keys(values)
    .filter((field) => !isDeepStrictEqual(reservation[field], values[field]))
    .flatMap((field) => FIELD_GROUPS.find((group) => group.includes(field)) ?? [field]);
  return Object.fromEntries(changedFields.map((field) => [field, edited[field]]));
}
