import sql from 'sql-template-tag';
import { LATE_START_MINUTES } from './reservationAlerts.js';
import { buildReservationScope } from './reservations.js';
import { buildOverlapCondition } from './reservationWindows.js';

/** Each of `days` is `{ date, startAt, endAt }`, and is counted from its own index range. */
export function countTripsPerDay(context, days) {
  return context.db.queryRows(sql`
    SELECT days.date, (
      SELECT count(*) FROM reservations
      WHERE ${buildReservationScope(context)} AND reservations.status <> 'cancelled'
        AND ${buildOverlapCondition({ startAt: sql`days."startAt"`, endAt: sql`days."endAt"` })}
    ) AS count
    FROM json_to_recordset(${JSON.stringify(days)}) AS days (date date, "startAt" timestamptz, "endAt" timestamptz)
    ORDER BY days.date`);
}

export function countStarts(context, { startAt, endAt }) {
  return context.db.queryRow(sql`
    SELECT
      count(started_at) AS started_count,
      count(*) FILTER (WHERE started_at < start_at + make_interval(mins => ${LATE_START_MINUTES})) AS on_time_count
    FROM reservations
    WHERE ${buildReservationScope(context)} AND start_at >= ${startAt} AND start_at < ${endAt}`);
}
