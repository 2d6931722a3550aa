import { addHours } from 'date-fns/addHours';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { subMinutes } from 'date-fns/subMinutes';
import { InvalidFieldError } from '../errors/ApiError.js';
import { LIMITS } from '../schemas/limits.js';
import { getLocalDate } from './calendar.js';

const WINDOW_STEP_MINUTES = 15;

export function assertValidWindow({ startAt, endAt }) {
  if (endAt <= startAt) {
    throw new InvalidFieldError(
      'endAt',
      'end_before_start',
      `Expected a time after ${startAt.toISOString()}`,
    );
  }
  if (endAt > addHours(startAt, LIMITS.maxReservationHours)) {
    const message = `Expected at most ${LIMITS.maxReservationHours} hours after startAt`;
    throw new InvalidFieldError('endAt', 'window_too_long', message);
  }
}

export function assertStartNotPast(startAt, now) {
  if (startAt >= subMinutes(now, LIMITS.pastStartToleranceMinutes)) return;
  const message = `Expected at most ${LIMITS.pastStartToleranceMinutes} minutes before ${now.toISOString()}`;
  throw new InvalidFieldError('startAt', 'start_in_past', message);
}

/** The first and last calendar dates that a window touches. Its end is exclusive. */
export function getWindowDates({ startAt, endAt }, timeZone) {
  return {
    fromDate: getLocalDate(startAt, timeZone),
    toDate: getLocalDate(subMilliseconds(endAt, 1), timeZone),
  };
}

export function getSuggestedWindowMinutes(travelMinutes) {
  const stepCount = Math.max(1, Math.ceil(travelMinutes / WINDOW_STEP_MINUTES));
  return Math.min(stepCount * WINDOW_STEP_MINUTES, LIMITS.maxReservationHours * 60);
}
