import sql, { join } from 'sql-template-tag';
import { getDayBounds, getMonthBounds } from '../rules/calendar.js';
import { canViewAllReservations } from '../rules/reservationTransitions.js';
import { buildPage, buildPageLimit, isCommonPageQuery } from './pages.js';
import { buildMatchesSelect, listAlertRules, listAttentionRules } from './reservationAlerts.js';
import { buildReservationScope, buildReservationSelect, listReservationScopeParts } from './reservations.js';
import { findSearchCondition } from './reservationSearch.js';
import { buildEndsAfterCondition, buildOverlapCondition } from './reservationWindows.js';
import { joinConditions } from './sqlFragments.js';

const SORT_ORDERS = {
  asc: { columns: sql`reservations.start_at, reservations.id`, cursorOperator: sql`>` },
  desc: { columns: sql`reservations.start_at DESC, reservations.id DESC`, cursorOperator: sql`<` },
};

function buildMonthCondition(month, timeZone) {
  const { startAt, endAt } = getMonthBounds(month, timeZone);
  return sql`reservations.start_at >= ${startAt} AND reservations.start_at < ${endAt}`;
}

function listColumnConditions(context, filters) {
  const { status, date, fromDate, toDate, clientId, driverId, vehicleId, requesterId, seriesId } = filters;
  const { timeZone } = context.organization;
  return [
    // IN with one value is an equality, which keeps the order of the status index.
    status && sql`reservations.status IN (${join([...new Set(status)])})`,
    date && buildOverlapCondition(getDayBounds(date, timeZone)),
    fromDate && buildEndsAfterCondition(getDayBounds(fromDate, timeZone).startAt),
    toDate && sql`reservations.start_at < ${getDayBounds(toDate, timeZone).endAt}`,
    filters.month && buildMonthCondition(filters.month, timeZone),
    clientId && sql`reservations.client_id = ${clientId}`,
    driverId && sql`reservations.driver_id = ${driverId}`,
    vehicleId && sql`reservations.vehicle_id = ${vehicleId}`,
    requesterId && sql`reservations.requester_id = ${requesterId}`,
    seriesId && sql`reservations.series_id = ${seriesId}`,
  ];
}

function buildAnyMatchCondition(context, scope, rules, isMatchExpected) {
  const matchingIds = sql`SELECT id FROM (${buildMatchesSelect(context, scope, rules)}) AS matches`;
  // With an array the planner fetches the few matches by id, instead of walking the history in start order.
  return isMatchExpected
    ? sql`reservations.id = ANY(ARRAY(${matchingIds}))`
    : sql`reservations.id NOT IN (${matchingIds})`;
}

/** The caller's scope and the list's filters as one condition. */
export async function findFilterCondition(
  context,
  { q, alert, hasAlerts, needsAttention, ...columnFilters },
  callerScope = buildReservationScope(context),
) {
  const scope = joinConditions([callerScope, ...listColumnConditions(context, columnFilters)]);
  return joinConditions([
    scope,
    q && (await findSearchCondition(context, q)),
    alert && buildAnyMatchCondition(context, scope, listAlertRules(context, alert), true),
    hasAlerts !== undefined && buildAnyMatchCondition(context, scope, listAlertRules(context), hasAlerts),
    needsAttention !== undefined &&
      buildAnyMatchCondition(context, scope, listAttentionRules(context), needsAttention),
  ]);
}

/** Merges the rows of disjoint `conditions`. The joins and the alerts are computed only for those within `rowLimit`. */
function buildSortedSelect(
  context,
  { conditions, sortOrder, rowLimit, buildSelect = buildReservationSelect },
) {
  const pageClauses = sql`ORDER BY ${sortOrder.columns} LIMIT ${rowLimit}`;
  const selects = conditions.map(
    (condition) => sql`(SELECT * FROM reservations WHERE ${condition} ${pageClauses})`,
  );
  const source = sql`(SELECT * FROM (${join(selects, ' UNION ALL ')}) AS reservations ${pageClauses})`;
  return sql`${buildSelect(context, source)} ORDER BY ${sortOrder.columns}`;
}

/** `buildSelect` replaces buildReservationSelect, for a caller that needs other columns. */
export async function findReservationPage(context, query, buildSelect) {
  const { db, actor } = context;
  const { order = 'asc', cursor, limit, ...filters } = query;
  const sortOrder = SORT_ORDERS[order];
  const cursorCondition =
    cursor && sql`(reservations.start_at, reservations.id) ${sortOrder.cursorOperator} (${join(cursor)})`;
  const conditions = [];
  for (const scopePart of listReservationScopeParts(context)) {
    conditions.push(
      joinConditions([await findFilterCondition(context, filters, scopePart), cursorCondition]),
    );
  }
  const rows = await db.queryRows(
    buildSortedSelect(context, { conditions, sortOrder, rowLimit: buildPageLimit(limit), buildSelect }),
    { prepare: isCommonPageQuery(query) && canViewAllReservations(actor) && !actor.clientId },
  );
  return buildPage(rows, limit, (reservation) => [reservation.startAt, reservation.id]);
}

/** One row for each status that has matches: `{ status, count }`. */
export async function countReservationsByStatus(context, filters) {
  const condition = await findFilterCondition(context, filters);
  return context.db.queryRows(
    sql`SELECT status, count(*) FROM reservations WHERE ${condition} GROUP BY status`,
  );
}

/** The upcoming trips that the vehicle `vehicleId` or the driver `driverId` can no longer take, earliest first. */
export async function findAffectedReservations(context, { vehicleId, driverId }) {
  const alert = vehicleId ? 'vehicle_unavailable' : 'driver_unavailable';
  const condition = await findFilterCondition(context, { vehicleId, driverId, alert });
  return context.db.queryRows(
    buildSortedSelect(context, { conditions: [condition], sortOrder: SORT_ORDERS.asc, rowLimit: sql`ALL` }),
  );
}
