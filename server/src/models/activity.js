import sql, { join } from 'sql-template-tag';
import { getDayBounds } from '../rules/calendar.js';
import {
  CLIENT_READ_PRIVILEGES,
  FLEET_READ_PRIVILEGES,
  hasAnyPrivilege,
  hasPrivilege,
  PROFILE_READ_PRIVILEGES,
} from '../rules/privileges.js';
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
 * For each record type, whether the caller may read an event's record: a condition, or a boolean for all of them.
 * A client's user never holds activity.view, so no condition needs to limit a type to one client.
 * The subqueries are scalar because PostgreSQL may answer EXISTS by hashing the whole table.
 */
function buildReadConditions(context) {
  const { actor } = context;
  return {
    organization: true,
    savedAddress: true,
    user: hasPrivilege(actor, 'users.manage') || sql`events.record_id = ${actor.userId}`,
    profile: hasAnyPrivilege(actor, PROFILE_READ_PRIVILEGES),
    client: hasAnyPrivilege(actor, CLIENT_READ_PRIVILEGES),
    vehicle: hasAnyPrivilege(actor, FLEET_READ_PRIVILEGES),
    absence: sql`(SELECT true FROM ${EVENT_ABSENCE} WHERE ${buildAbsenceScope(context)})`,
    reservation: sql`(
      SELECT true FROM reservations WHERE reservations.id = events.record_id AND ${buildReservationScope(context)})`,
    report: sql`(SELECT true FROM reports WHERE reports.id = events.record_id AND ${buildReportScope(context)})`,
  };
}

/** A record type without a read condition is visible to nobody. */
function buildEventScope(context, recordType) {
  const readConditions = buildReadConditions(context);
  // On its own, a type's condition can use an index, or end the query at once when it is false.
  if (recordType) return sql`events.record_type = ${recordType} AND ${readConditions[recordType] ?? false}`;

  const branches = Object.entries(readConditions).map(
    ([type, condition]) => sql`WHEN ${type} THEN ${condition}`,
  );
  return sql`CASE events.record_type ${join(branches, ' ')} ELSE false END`;
}

export async function findEventPage(context, { actorId, recordType, date, cursor, limit }) {
  const { db, organization } = context;
  const day = date && getDayBounds(date, organization.timeZone);
  const conditions = joinConditions([
    sql`events.org_id = ${organization.id}`,
    buildEventScope(context, recordType),
    actorId && sql`events.actor_id = ${actorId}`,
    day && sql`events.created_at >= ${day.startAt} AND events.created_at < ${day.endAt}`,
    cursor && sql`(events.created_at, events.id) < (${join(cursor)})`,
  ]);
  const rows = await db.queryRows(sql`
    SELECT
      id, type, record_type, record_id, record_label, previous_values, new_values, created_at, actor_id,
      (SELECT display_name FROM users WHERE users.id = events.actor_id) AS actor_name
    FROM events WHERE ${conditions}
    ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}`);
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
