import sql from 'sql-template-tag';
import { buildReservationScope } from './reservations.js';
import { joinConditions } from './sqlFragments.js';
import { buildVehicleScope, VEHICLE_STATUS, VEHICLE_TABLES } from './vehicles.js';

function buildTripSelect(context) {
  return sql`
    SELECT
      CASE WHEN ${buildReservationScope(context)} THEN reservations.id END AS "reservationId",
      drivers.display_name AS "driverName", reservations.position_shared AS "positionShared",
      trip_positions.speed_kmh AS "speedKmh", trip_positions.heading_degrees AS "headingDegrees"
    FROM (SELECT active_trips.*) AS reservations`;
}

/**
 * Every vehicle of the organization, or those among `vehicleIds`, by plate and with its trip in progress, as JSON text.
 * Turning 10,000 rows into objects and back would hold up every other request of the process.
 */
export async function findVehiclePositionsJson(context, vehicleIds) {
  const conditions = joinConditions([
    buildVehicleScope(context),
    vehicleIds && sql`vehicles.id = ANY(${vehicleIds})`,
  ]);
  const { json } = await context.db.queryRow(sql`
    SELECT array_to_json(ARRAY(
      SELECT vehicle
      FROM ${VEHICLE_TABLES}
      LEFT JOIN users AS drivers ON drivers.id = active_trips.driver_id
      LEFT JOIN trip_positions ON trip_positions.reservation_id = active_trips.id
      CROSS JOIN LATERAL (${buildTripSelect(context)}) AS trip
      CROSS JOIN LATERAL (
        SELECT
          vehicles.id, vehicles.plate, vehicles.make, vehicles.model, ${VEHICLE_STATUS} AS status,
          vehicle_positions.lat AS "lastLat", vehicle_positions.lng AS "lastLng",
          to_char(vehicle_positions.recorded_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "lastSeenAt",
          CASE WHEN active_trips.id IS NOT NULL THEN trip END AS trip
      ) AS vehicle
      WHERE ${conditions}
      ORDER BY vehicles.plate_key
    ))::text AS json`);
  return json;
}
