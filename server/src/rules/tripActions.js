import { clamp } from 'date-fns/clamp';
import { min as getEarliestDate } from 'date-fns/min';
import { ApiError } from '../errors/ApiError.js';
import { getEarliestStartAt } from './reservationTransitions.js';

const ERROR_CODE_BY_STATUS = {
  assigned: 'trip_not_started',
  in_progress: 'trip_already_started',
  completed: 'trip_completed',
  cancelled: 'trip_cancelled',
};

/** Names the status that refuses a driver's action, so that the phone can say what happened while it was offline. */
export function createTripStatusError({ id, status }) {
  return new ApiError(ERROR_CODE_BY_STATUS[status], `Reservation ${id} has status ${status}`);
}

export function resolveStartTime(reservation, occurredAt, now) {
  const startedAt = getEarliestDate([occurredAt ?? now, now]);
  const earliestStartAt = getEarliestStartAt(reservation);
  if (startedAt >= earliestStartAt) return startedAt;

  const message = `Expected a start from ${earliestStartAt.toISOString()}, received ${startedAt.toISOString()}`;
  throw new ApiError('start_too_early', message);
}

export function resolveEndTime(reservation, occurredAt, now) {
  return clamp(occurredAt ?? now, { start: reservation.startedAt, end: now });
}

/** True for the driver's queued End of a trip that a dispatcher has completed meanwhile. */
export function isEndCorrection(reservation, occurredAt, actor) {
  return (
    reservation.status === 'completed' &&
    reservation.driverId === actor.userId &&
    reservation.completedBy !== actor.userId &&
    occurredAt !== undefined
  );
}
