import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';
import sql, { join, raw } from 'sql-template-tag';
import { buildEndsAfterCondition, buildOverlapCondition, getOverrunEndAt } from './reservationWindows.js';

const ASSIGNMENT_DUE_HOURS = 2;
const LATE_START_MINUTES = 10;

function buildDatesOverlapCondition(fromDate, toDate, { timeZone }) {
  return buildOverlapCondition({
    startAt: sql`(${fromDate}::timestamp AT TIME ZONE ${timeZone})`,
    endAt: sql`((${toDate} + 1)::timestamp AT TIME ZONE ${timeZone})`,
  });
}

function buildOverrunCondition(column, now) {
  return sql`
    reservations.start_at < ${getOverrunEndAt(now)} AND EXISTS (
      SELECT FROM reservations AS overruns
      WHERE overruns.${column} = reservations.${column} AND overruns.status = 'in_progress'
        AND overruns.end_at < ${now} AND overruns.start_at < reservations.end_at)`;
}

function listVehicleConditions({ now, organization }) {
  const serviceDate = sql`vehicles.next_service_date`;
  const vehicleConditions = [
    sql`vehicles.base_status <> 'available'`,
    sql`vehicles.seats <= reservations.passengers`,
    buildDatesOverlapCondition(serviceDate, serviceDate, organization),
  ];
  return [
    ...vehicleConditions.map(
      (condition) =>
        sql`EXISTS (SELECT FROM vehicles WHERE vehicles.id = reservations.vehicle_id AND ${condition})`,
    ),
    buildOverrunCondition(raw('vehicle_id'), now),
  ];
}

function listDriverConditions({ now, organization }) {
  return [
    sql`EXISTS (SELECT FROM users WHERE users.id = reservations.driver_id AND NOT (users.active AND users.is_driver))`,
    sql`EXISTS (
      SELECT FROM absences
      WHERE absences.driver_id = reservations.driver_id
        AND ${buildDatesOverlapCondition(sql`absences.from_date`, sql`absences.to_date`, organization)})`,
    buildOverrunCondition(raw('driver_id'), now),
  ];
}

/** For each alert, most urgent first, the conditions on a row of `reservations` of which any one raises it. */
function buildConditionsByAlert(context) {
  const { now } = context;
  const requireAssigned = (condition) => sql`reservations.status = 'assigned' AND ${condition}`;
  const requireUpcoming = (condition) =>
    requireAssigned(sql`${buildEndsAfterCondition(now)} AND ${condition}`);
  return {
    overdue: [sql`reservations.status = 'in_progress' AND reservations.end_at < ${now}`],
    not_started: [requireAssigned(sql`reservations.start_at <= ${subMinutes(now, LATE_START_MINUTES)}`)],
    assignment_due: [
      sql`reservations.status = 'requested' AND reservations.start_at <= ${addHours(now, ASSIGNMENT_DUE_HOURS)}`,
    ],
    vehicle_unavailable: listVehicleConditions(context).map(requireUpcoming),
    driver_unavailable: listDriverConditions(context).map(requireUpcoming),
  };
}

/** The alerts of a row of `reservations`, as an array. */
export function buildAlertsColumn(context) {
  const alertCases = Object.entries(buildConditionsByAlert(context)).map(
    ([alert, conditions]) => sql`CASE WHEN ${join(conditions, ' OR ')} THEN ${alert}::text END`,
  );
  return sql`array_remove(ARRAY[${join(alertCases)}], NULL)`;
}

/** The conditions of which any one raises `alert`, or any alert when it is omitted. */
export function listAlertConditions(context, alert) {
  const conditionsByAlert = buildConditionsByAlert(context);
  return alert ? conditionsByAlert[alert] : Object.values(conditionsByAlert).flat();
}

/** The conditions of which any one needs a dispatcher: an alert, or an automatic assignment that found nothing. */
export function listAttentionConditions(context) {
  return [
    ...listAlertConditions(context),
    sql`reservations.status = 'requested' AND reservations.unassigned_cause IS NOT NULL`,
  ];
}

/**
 * Selects `id`, `start_at` and `condition_index` once for each of `conditions` that a row within `scope` meets.
 * Unlike one OR, separate branches can each start from their few vehicles, drivers or absences.
 */
export function buildMatchesSelect(scope, conditions) {
  const branches = conditions.map(
    (condition, index) => sql`
      SELECT reservations.id, reservations.start_at, ${index}::integer AS condition_index
      FROM reservations WHERE ${scope} AND ${condition}`,
  );
  return join(branches, ' UNION ALL ');
}
