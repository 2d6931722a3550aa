import sql, { join, raw } from 'sql-template-tag';
import { canReadRecordType } from '../rules/recordTypeAccess.js';
import { buildAbsenceScope } from './absences.js';
import { buildClientScope } from './clients.js';
import { buildReportScope } from './reports.js';
import { buildReservationScope } from './reservations.js';
import { buildSavedAddressScope } from './savedAddresses.js';

/** For each record type, the table that its scope names, and that scope: a condition or a boolean. */
const RECORD_SCOPES = {
  organization: { table: 'organizations', buildScope: () => true },
  user: {
    table: 'users',
    buildScope: ({ actor }) => canReadRecordType(actor, 'user') || sql`users.id = ${actor.userId}`,
  },
  profile: { table: 'profiles', buildScope: ({ actor }) => canReadRecordType(actor, 'profile') },
  client: {
    table: 'clients',
    buildScope: (context) => canReadRecordType(context.actor, 'client') && buildClientScope(context),
  },
  apiKey: { table: 'api_keys', buildScope: ({ actor }) => canReadRecordType(actor, 'apiKey') },
  webhook: { table: 'webhooks', buildScope: ({ actor }) => canReadRecordType(actor, 'webhook') },
  vehicle: { table: 'vehicles', buildScope: ({ actor }) => canReadRecordType(actor, 'vehicle') },
  absence: { table: 'absences', buildScope: buildAbsenceScope },
  reservation: { table: 'reservations', buildScope: buildReservationScope },
  report: { table: 'reports', buildScope: buildReportScope },
  // An inbox has its user's id.
  inbox: { table: 'inboxes', buildScope: ({ actor }) => sql`inboxes.id = ${actor.userId}` },
  savedAddress: { table: 'saved_addresses', buildScope: buildSavedAddressScope },
};

/** The fields of a record that the scopes read. */
export function pickScopeFields({ clientId, requesterId, driverId, authorId, reservationId }) {
  return { clientId, requesterId, driverId, authorId, reservationId };
}

/**
 * Returns `{ scope, subscribers }` for each distinct scope, so that the cost of an event does not grow with the count of
 * dispatchers. A record type without a scope is visible to nobody.
 */
export function groupSubscribersByScope(subscribers, recordType) {
  if (!RECORD_SCOPES[recordType]) return [];
  const groupsByKey = new Map();
  for (const subscriber of subscribers) {
    const scope = sql`(${RECORD_SCOPES[recordType].buildScope(subscriber)}) IS TRUE`;
    const key = JSON.stringify([scope.strings, scope.values]);
    if (!groupsByKey.has(key)) groupsByKey.set(key, { scope, subscribers: [] });
    groupsByKey.get(key).subscribers.push(subscriber);
  }
  return [...groupsByKey.values()];
}

/** One statement answers for every group, with one boolean each. */
function buildAccessColumn(groups) {
  return sql`ARRAY[${join(groups.map(({ scope }) => scope))}] AS access_by_group`;
}

/**
 * Tests the scopes on the states that the messages carry, in place of the stored rows: whoever could read a record
 * before it was reassigned or deleted hears of that too. Returns one row for each state.
 */
export function findRecordAccess(db, recordType, messages, groups) {
  if (groups.length === 0) return [];
  const { table } = RECORD_SCOPES[recordType];
  const states = messages.flatMap(({ orgId, recordId, states: recordStates }, messageIndex) =>
    recordStates.map((state) => ({ messageIndex, id: recordId, orgId, ...state })),
  );
  return db.queryRows(sql`
    SELECT message_index, ${buildAccessColumn(groups)}
    FROM (
      SELECT * FROM json_to_recordset(${JSON.stringify(states)}) AS states (
        "messageIndex" integer, id uuid, "orgId" uuid, "clientId" uuid, "requesterId" uuid, "driverId" uuid,
        "authorId" uuid, "reservationId" uuid)
    ) AS ${raw(table)} (message_index, id, org_id, client_id, requester_id, driver_id, author_id, reservation_id)`);
}

/** The last position of each trip, and whether each group may read its reservation. */
export function findTripPositions(db, reservationIds, groups) {
  return db.queryRows(sql`
    SELECT
      reservations.id AS reservation_id, reservations.vehicle_id, reservations.pickup_reached_at,
      trip_positions.lat, trip_positions.lng, trip_positions.speed_kmh, trip_positions.heading_degrees,
      trip_positions.recorded_at, ${buildAccessColumn(groups)}
    FROM reservations JOIN trip_positions ON trip_positions.reservation_id = reservations.id
    WHERE reservations.id = ANY(${reservationIds})`);
}
