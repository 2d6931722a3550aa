import sql from 'sql-template-tag';
import { listAlertRules } from './reservationAlerts.js';
import { buildReservationSelect } from './reservations.js';

export function findOrganizationTimeZones(db) {
  return db.queryRows(sql`SELECT id, time_zone FROM organizations`);
}

/** The organization's trips that have missed a start or an end which was planned after `earliestTime`. */
export function findLateTrips(context, earliestTime) {
  const { db, organization } = context;
  const [notStarted] = listAlertRules(context, 'not_started');
  const [overdue] = listAlertRules(context, 'overdue');
  const source = sql`(
    SELECT * FROM reservations
    WHERE org_id = ${organization.id} AND ${notStarted.condition} AND start_at > ${earliestTime}
    UNION ALL
    SELECT * FROM reservations
    WHERE org_id = ${organization.id} AND ${overdue.condition} AND end_at > ${earliestTime})`;
  return db.queryRows(buildReservationSelect(context, source));
}

export function findVehiclesWithDueDates({ db, organization }, fromDate, toDate) {
  return db.queryRows(sql`
    SELECT id, plate, make, model, next_service_date, insurance_expiry FROM vehicles
    WHERE org_id = ${organization.id} AND base_status <> 'retired'
      AND (next_service_date BETWEEN ${fromDate} AND ${toDate} OR insurance_expiry BETWEEN ${fromDate} AND ${toDate})
    ORDER BY plate_key`);
}
