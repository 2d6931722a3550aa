import sql, { raw } from 'sql-template-tag';
import { LIMITS } from '../schemas/limits.js';

export const MAX_WINDOW_INTERVAL = raw(`interval '${LIMITS.maxReservationHours} hours'`);

/** True when the row of `reservations` overlaps the window, whose bounds are values or SQL expressions. */
export function buildOverlapCondition({ startAt, endAt }) {
  return sql`${buildEndsAfterCondition(startAt)} AND reservations.start_at < ${endAt}`;
}

export function buildEndsAfterCondition(instant) {
  // The lower bound on start_at lets a B-tree index serve the condition.
  return sql`
    reservations.end_at > ${instant}
    AND reservations.start_at > ${instant}::timestamptz - ${MAX_WINDOW_INTERVAL}`;
}
