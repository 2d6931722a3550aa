import sql from 'sql-template-tag';
import { buildInsertValues } from './sqlFragments.js';
import { TRIP_POSITION_COLUMNS, TRIP_POSITION_JOIN } from './tripPositions.js';

export async function insertTrackingLink(db, values) {
  await db.executeStatement(sql`INSERT INTO tracking_links ${buildInsertValues(values)}`);
}

export function summarizeTrackingLinks(db, reservationId) {
  return db.queryRow(sql`
    SELECT count(*) AS link_count, min(created_at) AS first_created_at
    FROM tracking_links WHERE reservation_id = ${reservationId}`);
}

/** Returns the ids of the reservations that had a link. */
export async function deleteTrackingLinks(db, reservationIds) {
  const rows = await db.queryRows(
    sql`DELETE FROM tracking_links WHERE reservation_id = ANY(${reservationIds}) RETURNING reservation_id`,
  );
  return new Set(rows.map(({ reservationId }) => reservationId));
}

/** An open reservation keeps its expired links, which become valid again when it is rescheduled or started. */
export async function deleteEndedTrackingLinks(db, updatedBefore) {
  await db.executeStatement(sql`
    DELETE FROM tracking_links USING reservations
    WHERE reservations.id = tracking_links.reservation_id
      AND reservations.status IN ('completed', 'cancelled') AND reservations.updated_at < ${updatedBefore}`);
}

/** Every open tracking page polls this statement, which reads each table by its primary key. */
export function findTrackedTrip(db, tokenHash) {
  return db.queryRow(
    sql`
      SELECT
        reservations.status, reservations.start_at, reservations.end_at, reservations.updated_at,
        reservations.pickup_address, reservations.pickup_lat, reservations.pickup_lng,
        reservations.dest_address, reservations.dest_lat, reservations.dest_lng,
        reservations.started_at, reservations.pickup_reached_at, reservations.completed_at,
        reservations.position_shared, organizations.time_zone, organizations.average_speed_kmh,
        (SELECT display_name FROM users WHERE id = reservations.driver_id) AS driver_name,
        (
          SELECT json_build_object('plate', plate, 'make', make, 'model', model)
          FROM vehicles WHERE id = reservations.vehicle_id
        ) AS vehicle,
        ${TRIP_POSITION_COLUMNS}
      FROM tracking_links
      JOIN reservations ON reservations.id = tracking_links.reservation_id
      JOIN organizations ON organizations.id = reservations.org_id
      ${TRIP_POSITION_JOIN}
      WHERE tracking_links.token_hash = ${tokenHash}`,
    { prepare: true },
  );
}
