import sql from 'sql-template-tag';
import { buildReservationScope } from './reservations.js';
import { buildVehicleScope, VEHICLE_STATUS, VEHICLE_TABLES } from './vehicles.js';

/**
 * Every vehicle of the organization, by plate, with its trip in progress.
 * `lastSeenAt` is ISO text: parsing and serializing a Date for each row would cost a third of the request.
 */
export function findVehiclePositions(context) {
  return context.db.queryRows(sql`
    SELECT
      vehicles.id, vehicles.plate, vehicles.make, vehicles.model, ${VEHICLE_STATUS} AS status,
      vehicle_positions.lat AS last_lat, vehicle_positions.lng AS last_lng,
      to_char(vehicle_positions.recorded_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS last_seen_at,
      (SELECT id FROM (SELECT active_trips.*) AS reservations WHERE ${buildReservationScope(context)})
        AS reservation_id,
      drivers.display_name AS driver_name, active_trips.position_shared,
      trip_positions.speed_kmh, trip_positions.heading_degrees
    FROM ${VEHICLE_TABLES}
    LEFT JOIN users AS drivers ON drivers.id = active_trips.driver_id
    LEFT JOIN trip_positions ON trip_positions.reservation_id = active_trips.id
    WHERE ${buildVehicleScope(context)}
    ORDER BY vehicles.plate_key`);
}
