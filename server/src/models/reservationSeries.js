import sql from 'sql-template-tag';
import { UNSTARTED_STATUSES } from '../rules/reservationTransitions.js';
import { buildReservationScope, buildReservationSelect } from './reservations.js';
import { buildInsertValues } from './sqlFragments.js';

export function insertSeries({ db, now, organization }, { weekdays, endDate }) {
  const row = { orgId: organization.id, weekdays, endDate, createdAt: now };
  return db.queryRow(sql`INSERT INTO reservation_series ${buildInsertValues(row)} RETURNING id`);
}

/** Locks the unstarted occurrences in the caller's scope from `reservation` on, and returns them by start. */
export async function lockFollowingOccurrences(context, { seriesId, startAt }) {
  const condition = sql`
    reservations.series_id = ${seriesId} AND reservations.start_at >= ${startAt}
    AND reservations.status = ANY(${UNSTARTED_STATUSES}) AND ${buildReservationScope(context)}`;
  await context.db.executeStatement(sql`SELECT FROM reservations WHERE ${condition} FOR NO KEY UPDATE`);
  return context.db.queryRows(
    sql`${buildReservationSelect(context)} WHERE ${condition} ORDER BY reservations.start_at, reservations.id`,
  );
}

/** Moves the end date back to the last occurrence that is not cancelled, if there is one. Returns the Recurrence. */
export function shortenSeries({ db, organization }, seriesId) {
  return db.queryRow(sql`
    UPDATE reservation_series SET end_date = least(end_date, (
      SELECT (max(start_at) AT TIME ZONE ${organization.timeZone})::date
      FROM reservations WHERE series_id = ${seriesId} AND status <> 'cancelled'))
    WHERE id = ${seriesId}
    RETURNING weekdays, end_date`);
}
