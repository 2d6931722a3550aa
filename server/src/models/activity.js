import sql, { join } from 'sql-template-tag';
import { getDayBounds } from '../rules/calendar.js';
import { hasAnyPrivilege } from '../rules/privileges.js';
import { canReadRecordType } from '../rules/recordTypeAccess.js';
import { REPORT_READ_ALL_PRIVILEGES } from '../rules/reports.js';
import { canViewAllReservations } from '../rules/reservationTransitions.js';
import { buildAbsenceScope } from './absences.js';
import { buildPage } from './pages.js';
import { buildReportScope } from './reports.js';
import { buildReservationScope } from './reservations.js';
import { joinConditions } from './sqlFragments.js';

// An absence can be deleted, so its scope is tested on the values that its event holds.
const EVENT_ABSENCE = sql`
  (SELECT events.org_id, ((events.previous_values || events.new_values) ->> 'driverId')::uuid AS driver_id)
  AS absences`;

/**
 * A caller who reads every record of the type needs no lookup. For any other, the array makes PostgreSQL start from
 * their few records, where it would otherwise scan the whole log for them.
 */
function buildRecordCondition(selectIds, isScopeWide) {
  return isScopeWide || sql`events.record_id = ANY(ARRAY(${selectIds}))`;
}

/**
 * For each record type, whether the caller may read an event's record: a condition, or a boolean for all of them.
 * A client's user never holds activity.view, so no condition needs to limit a type to one client.
 * A record type that is missing here is visible to nobody.
 */
function buildReadConditions(context) {
  const { actor } = context;
  return {
    organization: true,
    savedAddress: true,
    user: canReadRecordType(actor, 'user') || sql`events.record_id = ${actor.userId}`,
    profile: canReadRecordType(actor, 'profile'),
    client: canReadRecordType(actor, 'client'),
    apiKey: canReadRecordType(actor, 'apiKey'),
    webhook: canReadRecordType(actor, 'webhook'),
    vehicle: canReadRecordType(actor, 'vehicle'),
    absence: sql`EXISTS (SELECT FROM ${EVENT_ABSENCE} WHERE ${buildAbsenceScope(context)})`,
    reservation: buildRecordCondition(
      sql`SELECT id FROM reservations WHERE ${buildReservationScope(context)}`,
      canViewAllReservations(actor),
    ),
    report: buildRecordCondition(
      sql`SELECT id FROM reports WHERE ${buildReportScope(context)}`,
      hasAnyPrivilege(actor, REPORT_READ_ALL_PRIVILEGES),
    ),
  };
}

export async function findEventPage(context, { actorId, recordType, date, cursor, limit }) {
  const { db, organization } = context;
  const day = date && getDayBounds(date, organization.timeZone);
  const filters = joinConditions([
    sql`events.org_id = ${organization.id}`,
    actorId && sql`events.actor_id = ${actorId}`,
    day && sql`events.created_at >= ${day.startAt} AND events.created_at < ${day.endAt}`,
    cursor && sql`(events.created_at, events.id) < (${join(cursor)})`,
  ]);
  const pageClauses = sql`ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`;

  // Each type is read from its own index range, so a type that the caller may not read is never scanned.
  const readConditions = buildReadConditions(context);
  const typeQueries = (recordType ? [recordType] : Object.keys(readConditions)).map(
    (type) => sql`(
      SELECT * FROM events WHERE record_type = ${type} AND ${readConditions[type] ?? false} AND ${filters}
      ${pageClauses})`,
  );
  const rows = await db.queryRows(sql`
    SELECT
      id, type, record_type, record_id, record_label, previous_values, new_values, created_at, actor_id,
      (SELECT display_name FROM users WHERE users.id = events.actor_id) AS actor_name,
      (SELECT name FROM api_keys WHERE api_keys.id = events.api_key_id) AS api_key_name
    FROM (${join(typeQueries, ' UNION ALL ')}) AS events ${pageClauses}`);
  return buildPage(rows, limit, (event) => [event.createdAt, event.id]);
}

/** Maps ids of any record type to names. A deleted record keeps the label of its last event. */
export async function findRecordNames({ db, organization }, recordIds) {
  const isReferencedRecord = sql`id = record_ids.record_id AND org_id = ${organization.id}`;
  const rows = await db.queryRows(sql`
    SELECT
      record_id,
      coalesce(
        (SELECT display_name FROM users WHERE ${isReferencedRecord}),
        (SELECT plate FROM vehicles WHERE ${isReferencedRecord}),
        (SELECT name FROM clients WHERE ${isReferencedRecord}),
        (SELECT name FROM profiles WHERE ${isReferencedRecord}),
        (SELECT 'R-' || number FROM reservations WHERE ${isReferencedRecord}),
        (
          SELECT record_label FROM events
          WHERE events.record_id = record_ids.record_id AND org_id = ${organization.id}
          ORDER BY id DESC LIMIT 1
        )
      ) AS name
    FROM unnest(${recordIds}::uuid[]) AS record_ids (record_id)`);
  return new Map(rows.map(({ recordId, name }) => [recordId, name]));
}
