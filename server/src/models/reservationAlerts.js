import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';
import sql, { join, raw } from 'sql-template-tag';
import { getLocalDate } from '../rules/calendar.js';
import { getOverrunEndAt } from '../rules/occupancy.js';
import { canViewAllReservations, OPEN_STATUSES } from '../rules/reservationTransitions.js';
import { buildEndsAfterCondition, buildOverlapCondition } from './reservationWindows.js';

const ASSIGNMENT_DUE_HOURS = 2;
export const LATE_START_MINUTES = 10;

/**
 * One way in which a row of `reservations` raises an alert.
 *
 * @typedef {object} AlertRule
 * @property {import('sql-template-tag').Sql} condition On the reservation alone.
 * @property {{ table, filter, link }} [source] The row of another table that must also exist: `filter` is a
 *   condition on that row alone, and `link` relates it to an assigned reservation.
 */

function buildDatesOverlapCondition(fromDate, toDate, { timeZone }) {
  return buildOverlapCondition({
    startAt: sql`(${fromDate}::timestamp AT TIME ZONE ${timeZone})`,
    endAt: sql`((${toDate} + 1)::timestamp AT TIME ZONE ${timeZone})`,
  });
}

function buildOverrunSource({ now, organization }, column) {
  return {
    table: sql`reservations AS overruns`,
    filter: sql`overruns.org_id = ${organization.id} AND overruns.status = 'in_progress' AND overruns.end_at < ${now}`,
    link: sql`
      overruns.${column} = reservations.${column}
      AND ${buildOverlapCondition({ startAt: now, endAt: getOverrunEndAt(now) })}`,
  };
}

function listVehicleSources(context, today) {
  const { now, organization } = context;
  const serviceDate = sql`vehicles.next_service_date`;
  // Two days cover the longest trip and any time zone.
  const lastBookedDate = sql`(
    SELECT max(start_at)::date + 2 FROM reservations WHERE org_id = ${organization.id} AND status = 'assigned')`;
  const buildSource = (filter, link) => ({
    table: sql`vehicles`,
    filter: sql`vehicles.org_id = ${organization.id} AND ${filter}`,
    link: sql`vehicles.id = reservations.vehicle_id AND ${link}`,
  });
  return [
    buildSource(sql`vehicles.base_status <> 'available'`, buildEndsAfterCondition(now)),
    buildSource(sql`true`, sql`reservations.passengers >= vehicles.seats`),
    buildSource(
      sql`${serviceDate} BETWEEN ${today} AND ${lastBookedDate}`,
      buildDatesOverlapCondition(serviceDate, serviceDate, organization),
    ),
    buildOverrunSource(context, raw('vehicle_id')),
  ];
}

function listDriverSources(context, today) {
  const { now, organization } = context;
  return [
    {
      table: sql`users`,
      filter: sql`users.org_id = ${organization.id} AND NOT (users.active AND users.is_driver)`,
      link: sql`users.id = reservations.driver_id AND ${buildEndsAfterCondition(now)}`,
    },
    {
      table: sql`absences`,
      filter: sql`absences.org_id = ${organization.id} AND absences.to_date >= ${today}`,
      link: sql`
        absences.driver_id = reservations.driver_id
        AND ${buildDatesOverlapCondition(sql`absences.from_date`, sql`absences.to_date`, organization)}`,
    },
    buildOverrunSource(context, raw('driver_id')),
  ];
}

/** @returns {Record<string, AlertRule[]>} Most urgent alert first. */
function buildRulesByAlert(context) {
  const { now, organization } = context;
  const today = getLocalDate(now, organization.timeZone);
  const buildStartRule = (status, latestStartAt) => ({
    condition: sql`reservations.status = ${status} AND reservations.start_at <= ${latestStartAt}`,
  });
  const buildUpcomingRule = (source) => ({
    condition: sql`reservations.status = 'assigned' AND reservations.end_at > ${now}`,
    source,
  });
  return {
    overdue: [{ condition: sql`reservations.status = 'in_progress' AND reservations.end_at < ${now}` }],
    not_started: [buildStartRule('assigned', subMinutes(now, LATE_START_MINUTES))],
    assignment_due: [buildStartRule('requested', addHours(now, ASSIGNMENT_DUE_HOURS))],
    vehicle_unavailable: listVehicleSources(context, today).map(buildUpcomingRule),
    driver_unavailable: listDriverSources(context, today).map(buildUpcomingRule),
  };
}

function buildRowCondition({ condition, source }) {
  if (!source) return condition;
  // OFFSET 0 spares the planner the alternative of hashing the whole table, which doubles its time.
  return sql`${condition} AND EXISTS (SELECT FROM ${source.table} WHERE ${source.filter} AND ${source.link} OFFSET 0)`;
}

/** The alerts of a row of `reservations`, as an array. */
export function buildAlertsColumn(context) {
  const alertCases = Object.entries(buildRulesByAlert(context)).map(
    ([alert, rules]) => sql`CASE WHEN ${join(rules.map(buildRowCondition), ' OR ')} THEN ${alert}::text END`,
  );
  return sql`array_remove(ARRAY[${join(alertCases)}], NULL)`;
}

/** The rules of `alert`, or of every alert when it is omitted. */
export function listAlertRules(context, alert) {
  const rulesByAlert = buildRulesByAlert(context);
  return alert ? rulesByAlert[alert] : Object.values(rulesByAlert).flat();
}

/** What needs a dispatcher: an alert, or an automatic assignment that found nothing. */
export function listAttentionRules(context) {
  return [...listAlertRules(context), { condition: sql`reservations.unassigned_cause IS NOT NULL` }];
}

/**
 * Goes from each source row to its reservations. OFFSET 0 keeps the planner from reading all assigned ones,
 * and ORDER BY makes it prefer a B-tree index to the slower GiST index of the exclusion constraint.
 */
function buildRuleSelect(scope, { condition, source }, ruleIndex) {
  const columns = sql`reservations.id, reservations.start_at, ${ruleIndex}::integer AS rule_index`;
  if (!source) return sql`SELECT ${columns} FROM reservations WHERE ${condition} AND ${scope}`;
  return sql`
    SELECT ${columns}
    FROM ${source.table}, LATERAL (
      SELECT * FROM reservations WHERE reservations.status = 'assigned' AND ${source.link}
      ORDER BY reservations.start_at OFFSET 0
    ) AS reservations
    WHERE ${source.filter} AND ${condition} AND ${scope}`;
}

function buildSinglePassSelect(scope, rules) {
  const ruleCases = rules.map((rule, index) => sql`WHEN ${buildRowCondition(rule)} THEN ${index}::integer`);
  return sql`
    SELECT * FROM (
      SELECT reservations.id, reservations.start_at, CASE ${join(ruleCases, ' ')} END AS rule_index
      FROM reservations WHERE ${scope} AND reservations.status = ANY(${OPEN_STATUSES}) OFFSET 0
    ) AS open_reservations
    WHERE rule_index IS NOT NULL`;
}

/** Selects `id`, `start_at` and `rule_index`, at least once, of each reservation in `scope` that meets a rule. */
export function buildMatchesSelect({ actor }, scope, rules) {
  // One user's open reservations are fewer than the source rows, and an organization's are many more.
  if (!canViewAllReservations(actor)) return buildSinglePassSelect(scope, rules);
  return join(
    rules.map((rule, index) => buildRuleSelect(scope, rule, index)),
    ' UNION ALL ',
  );
}
