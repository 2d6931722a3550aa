import sql from 'sql-template-tag';
import { findFilterCondition, findReservationPage } from './reservationLists.js';

/** Flat and without alerts or positions, which makes a row several times cheaper than the API's. */
function buildExportSelect(context, source) {
  return sql`
    SELECT
      id, 'R-' || number AS reference, status, purpose, start_at, end_at, started_at, completed_at, passengers,
      pickup_address, pickup_lat, pickup_lng, dest_address, dest_lat, dest_lng, distance_km, notes, cancel_reason,
      (SELECT name FROM clients WHERE id = reservations.client_id) AS client_name,
      (SELECT display_name FROM users WHERE id = reservations.requester_id) AS requester_name,
      (SELECT display_name FROM users WHERE id = reservations.driver_id) AS driver_name,
      (SELECT plate FROM vehicles WHERE id = reservations.vehicle_id) AS plate
    FROM ${source} AS reservations`;
}

/** Takes the list's query. */
export function findReservationExportPage(context, query) {
  return findReservationPage(context, query, buildExportSelect);
}

/** Counts the matches of the list's filters, and stops at `limit`. */
export async function countReservationsUpTo(context, filters, limit) {
  const condition = await findFilterCondition(context, filters);
  const { count } = await context.db.queryRow(
    sql`SELECT count(*) FROM (SELECT FROM reservations WHERE ${condition} LIMIT ${limit}) AS matches`,
  );
  return count;
}

export async function sumReservations(context, filters) {
  const condition = await findFilterCondition(context, filters);
  return context.db.queryRow(sql`
    SELECT
      count(*) AS trip_count,
      coalesce(sum(passengers), 0) AS passenger_count,
      sum(distance_km::numeric)::double precision AS distance_km,
      count(*) FILTER (WHERE distance_km IS NULL) AS unknown_distance_count
    FROM reservations WHERE ${condition}`);
}
