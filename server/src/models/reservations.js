import sql from 'sql-template-tag';
import { canViewAllReservations } from '../rules/reservationTransitions.js';
import { buildAlertsColumn } from './reservationAlerts.js';
import { buildAssignments, joinConditions } from './sqlFragments.js';
import { TRIP_POSITION_COLUMNS, TRIP_POSITION_JOIN } from './tripPositions.js';

const FIRST_RESERVATION_NUMBER = 1001;

function buildScopeCondition({ actor, organization }, participantCondition) {
  return joinConditions([
    sql`reservations.org_id = ${organization.id}`,
    actor.clientId && sql`reservations.client_id = ${actor.clientId}`,
    !canViewAllReservations(actor) && participantCondition,
  ]);
}

/** The rows of `reservations` that the caller may read. */
export function buildReservationScope(context) {
  const { userId } = context.actor;
  return buildScopeCondition(
    context,
    sql`reservations.requester_id = ${userId} OR reservations.driver_id = ${userId}`,
  );
}

/** The same rows as disjoint conditions without OR, so that an index returns the rows of each in start order. */
export function listReservationScopeParts(context) {
  if (canViewAllReservations(context.actor)) return [buildReservationScope(context)];
  const { userId } = context.actor;
  return [
    sql`reservations.requester_id = ${userId}`,
    sql`reservations.driver_id = ${userId} AND reservations.requester_id <> ${userId}`,
  ].map((participantCondition) => buildScopeCondition(context, participantCondition));
}

function buildContactColumn(userId) {
  return sql`(
    SELECT json_build_object('id', id, 'displayName', display_name, 'phone', phone) FROM users WHERE id = ${userId})`;
}

/** Selects whole reservations from `source`: the table, or a subquery of its rows. */
export function buildReservationSelect(context, source = sql`reservations`) {
  return sql`
    SELECT
      reservations.id, reservations.org_id, reservations.number, reservations.client_id,
      reservations.requester_id, reservations.purpose,
      reservations.pickup_address, reservations.pickup_lat, reservations.pickup_lng,
      reservations.dest_address, reservations.dest_lat, reservations.dest_lng,
      reservations.start_at, reservations.end_at, reservations.passengers, reservations.notes,
      reservations.assign_mode, reservations.vehicle_id, reservations.driver_id, reservations.status,
      reservations.cancel_reason, reservations.unassigned_cause,
      reservations.started_at, reservations.completed_at, reservations.completed_by,
      reservations.position_shared, reservations.pickup_reached_at, reservations.distance_km,
      reservations.created_at, reservations.updated_at, reservations.version, reservations.series_id,
      (
        SELECT json_build_object('weekdays', weekdays, 'endDate', end_date)
        FROM reservation_series WHERE id = reservations.series_id
      ) AS series,
      (SELECT name FROM clients WHERE id = reservations.client_id) AS client_name,
      ${buildContactColumn(sql`reservations.requester_id`)} AS requester,
      ${buildContactColumn(sql`reservations.driver_id`)} AS driver,
      (
        SELECT json_build_object(
          'id', id, 'plate', plate, 'make', make, 'model', model, 'seats', seats, 'mileageKm', mileage_km)
        FROM vehicles WHERE id = reservations.vehicle_id
      ) AS vehicle,
      ${TRIP_POSITION_COLUMNS},
      ${buildAlertsColumn(context)} AS alerts
    FROM ${source} AS reservations
    ${TRIP_POSITION_JOIN}`;
}

function buildOrganizationScope({ organization }) {
  return sql`reservations.org_id = ${organization.id}`;
}

/** `scope` replaces the caller's, for a use case with an access rule of its own. */
export function findReservation(context, reservationId, scope = buildReservationScope(context)) {
  return context.db.queryRow(
    sql`${buildReservationSelect(context)} WHERE reservations.id = ${reservationId} AND ${scope}`,
    { prepare: true },
  );
}

/** As findReservation, and holds the row until the transaction ends. */
export async function lockReservation(context, reservationId, scope = buildReservationScope(context)) {
  // A statement of its own: one that waits for a row lock does not read its joined rows again.
  await context.db.executeStatement(
    sql`SELECT FROM reservations WHERE reservations.id = ${reservationId} AND ${scope} FOR NO KEY UPDATE`,
    { prepare: true },
  );
  return findReservation(context, reservationId, scope);
}

async function insertReservationDriver(db, reservationId, driverId) {
  await db.executeStatement(
    sql`
      INSERT INTO reservation_drivers (reservation_id, driver_id) VALUES (${reservationId}, ${driverId})
      ON CONFLICT DO NOTHING`,
    { prepare: true },
  );
}

/** Numbers the new reservations and returns them, both in the order given. The schedule lock keeps the numbers distinct. */
export function insertReservations(context, reservations) {
  const { db, now, organization } = context;
  const rows = reservations.map((reservation, index) => ({ index, ...reservation }));
  const firstNumber = sql`(
    SELECT coalesce(max(number) + 1, ${FIRST_RESERVATION_NUMBER}) FROM reservations WHERE org_id = ${organization.id})`;
  return db.queryRows(
    sql`
      WITH
        new_reservations AS (
          INSERT INTO reservations (
            org_id, created_at, updated_at, number, notes, series_id, client_id, requester_id, purpose,
            pickup_address, pickup_lat, pickup_lng, dest_address, dest_lat, dest_lng, start_at, end_at, passengers,
            assign_mode, status, vehicle_id, driver_id, unassigned_cause)
          SELECT
            ${organization.id}, ${now}, ${now}, ${firstNumber} + index, coalesce(notes, ''),
            "seriesId", "clientId", "requesterId", purpose,
            "pickupAddress", "pickupLat", "pickupLng", "destAddress", "destLat", "destLng", "startAt", "endAt", passengers,
            "assignMode", status, "vehicleId", "driverId", "unassignedCause"
          FROM json_to_recordset(${JSON.stringify(rows)}) AS bookings (
            index integer, notes text, "seriesId" uuid, "clientId" uuid, "requesterId" uuid, purpose text,
            "pickupAddress" text, "pickupLat" float8, "pickupLng" float8,
            "destAddress" text, "destLat" float8, "destLng" float8,
            "startAt" timestamptz, "endAt" timestamptz, passengers integer,
            "assignMode" text, status text, "vehicleId" uuid, "driverId" uuid, "unassignedCause" text)
          RETURNING *
        ),
        new_drivers AS (
          INSERT INTO reservation_drivers (reservation_id, driver_id)
          SELECT id, driver_id FROM new_reservations WHERE driver_id IS NOT NULL
        )
      ${buildReservationSelect(context, sql`new_reservations`)}
      ORDER BY reservations.number`,
    { prepare: true },
  );
}

/** Applies `changes`, raises the version and returns the whole reservation. */
export async function updateReservation(context, { id }, changes) {
  const { db, now } = context;
  const assignments = buildAssignments({ ...changes, updatedAt: now, version: sql`version + 1` });

  await db.executeStatement(sql`UPDATE reservations SET ${assignments} WHERE id = ${id}`);
  if (changes.driverId) await insertReservationDriver(db, id, changes.driverId);
  return findReservation(context, id, buildOrganizationScope(context));
}

/** A user of the organization as a possible requester, or null. */
export function findRequester({ db, organization }, userId) {
  return db.queryRow(sql`
    SELECT users.client_id, users.active AND coalesce(clients.active, true) AS is_active
    FROM users
    LEFT JOIN clients ON clients.id = users.client_id
    WHERE users.org_id = ${organization.id} AND users.id = ${userId}`);
}

export async function isActiveClient({ db, organization }, clientId) {
  const rowCount = await db.executeStatement(
    sql`SELECT FROM clients WHERE org_id = ${organization.id} AND id = ${clientId} AND active`,
  );
  return rowCount > 0;
}
