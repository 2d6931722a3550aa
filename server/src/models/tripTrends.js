import sql from 'sql-template-tag';
import { buildReservationScope } from './reservations.js';
import { buildOverlapCondition } from './reservationWindows.js';
import { IS_ON_TIME } from './statistics.js';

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
      count(*) FILTER (WHERE ${IS_ON_TIME}) AS on_time_count
    FROM reservations
    WHERE ${buildReservationScope(context)} AND start_at >= ${startAt} AND start_at < ${endAt}`);
}
