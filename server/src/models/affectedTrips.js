import sql, { raw } from 'sql-template-tag';
import { buildAlertsColumn } from './reservationAlerts.js';
import { buildReservationScope } from './reservations.js';

const COLUMNS_BY_ALERT = { vehicle_unavailable: raw('vehicle_id'), driver_unavailable: raw('driver_id') };

/** Counts the trips in the caller's scope that one of the vehicles or drivers `resourceIds` can no longer take. */
export async function countAffectedTrips(context, alert, resourceIds) {
  const { count } = await context.db.queryRow(sql`
    SELECT count(*) FROM reservations
    WHERE ${buildReservationScope(context)} AND reservations.status = 'assigned' AND reservations.end_at > ${context.now}
      AND reservations.${COLUMNS_BY_ALERT[alert]} = ANY(${resourceIds}) AND ${alert} = ANY(${buildAlertsColumn(context)})`);
  return count;
}
