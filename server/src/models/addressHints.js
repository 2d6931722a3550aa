import sql from 'sql-template-tag';
import { joinConditions } from './sqlFragments.js';

const RECENT_RESERVATION_COUNT = 50;
const SAMPLED_VEHICLE_COUNT = 100;

/** The distinct addresses of the reservations that the caller requested last, newest first. */
export function findRecentAddresses({ db, actor }) {
  const conditions = joinConditions([
    sql`requester_id = ${actor.userId}`,
    actor.clientId && sql`client_id = ${actor.clientId}`,
  ]);
  return db.queryRows(
    sql`
      SELECT address, lat, lng
      FROM (
        SELECT DISTINCT ON (stops.address) stops.*, recent.number
        FROM (
          SELECT * FROM reservations WHERE ${conditions}
          ORDER BY created_at DESC LIMIT ${RECENT_RESERVATION_COUNT}
        ) AS recent,
        LATERAL (VALUES (1, pickup_address, pickup_lat, pickup_lng), (2, dest_address, dest_lat, dest_lng))
          AS stops (stop_number, address, lat, lng)
        ORDER BY stops.address, recent.number DESC
      ) AS addresses
      ORDER BY number DESC, stop_number`,
    { prepare: true },
  );
}

/** The median position of the vehicles, which one far trip does not move. Null when none has a position. */
export function findFleetCenter({ db, organization }) {
  return db.queryRow(
    sql`
      SELECT
        percentile_disc(0.5) WITHIN GROUP (ORDER BY lat) AS lat,
        percentile_disc(0.5) WITHIN GROUP (ORDER BY lng) AS lng
      FROM (
        SELECT lat, lng FROM vehicles JOIN vehicle_positions ON vehicle_id = vehicles.id
        WHERE org_id = ${organization.id} AND base_status <> 'retired'
        ORDER BY vehicles.id LIMIT ${SAMPLED_VEHICLE_COUNT}
      ) AS positions
      HAVING count(*) > 0`,
    { prepare: true },
  );
}
