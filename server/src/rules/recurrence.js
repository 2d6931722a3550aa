import { isDeepStrictEqual } from 'node:util';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { InvalidFieldError } from '../errors/ApiError.js';
import { LIMITS } from '../schemas/limits.js';
import {
  addDaysToDate,
  addYearsToDate,
  getIsoWeekday,
  getLocalDate,
  getOffsetMs,
  resolveLocalTime,
} from './calendar.js';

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

/** The window with the same local start time and duration on `date`. */
export function moveWindowToDate({ startAt, endAt }, date, timeZone) {
  const shiftMs = Date.parse(date) - Date.parse(getLocalDate(startAt, timeZone));
  // On its own date, the start may be the second instant of a repeated time.
  if (shiftMs === 0) return { startAt, endAt };

  const localStartMs = startAt.getTime() + getOffsetMs(startAt.getTime(), timeZone);
  const movedStartAt = resolveLocalTime(localStartMs + shiftMs, timeZone);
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
