import sql, { raw } from 'sql-template-tag';
import { buildOtherBookingsCondition } from './candidates.js';
import { MAX_WINDOW_INTERVAL } from './reservationWindows.js';
import { buildTextMatch } from './sqlFragments.js';
import { buildVehicleScope, buildVehicleSearchCondition } from './vehicles.js';

/** `previous_trip` and `next_trip`, within a day of `reservation`, of the vehicle or driver `resourceId`. */
function buildAdjacentTripColumns(context, reservation, column, resourceId) {
  const { startAt, endAt } = reservation;
  const ownBookings = sql`${column} = ${resourceId} AND ${buildOtherBookingsCondition(context, reservation.id)}`;
  return sql`
    (
      SELECT json_build_object('endAt', coalesce(completed_at, end_at), 'destLat', dest_lat, 'destLng', dest_lng)
      FROM reservations
      WHERE ${ownBookings} AND start_at <= ${startAt} AND start_at >= ${startAt}::timestamptz - ${MAX_WINDOW_INTERVAL}
      ORDER BY start_at DESC LIMIT 1
    ) AS previous_trip,
    (
      SELECT json_build_object('startAt', start_at, 'pickupLat', pickup_lat, 'pickupLng', pickup_lng)
      FROM reservations
      WHERE ${ownBookings} AND start_at >= ${endAt} AND start_at <= ${endAt}::timestamptz + ${MAX_WINDOW_INTERVAL}
      ORDER BY start_at LIMIT 1
    ) AS next_trip`;
}

export function findVehicleDetails(context, reservation, vehicleIds) {
  return context.db.queryRows(sql`
    SELECT id, plate, make, model, seats, fuel, base_status, next_service_date, insurance_expiry,
      ${buildAdjacentTripColumns(context, reservation, raw('vehicle_id'), raw('vehicles.id'))}
    FROM vehicles WHERE id = ANY(${vehicleIds})`);
}

export function findDriverDetails(context, reservation, driverIds) {
  return context.db.queryRows(sql`
    SELECT id, display_name, password_hash IS NOT NULL AS has_joined,
      ${buildAdjacentTripColumns(context, reservation, raw('driver_id'), raw('users.id'))}
    FROM users WHERE id = ANY(${driverIds})`);
}

/** The ids of the vehicles and drivers that `searchText` finds. */
export async function findMatchingCandidateIds(context, searchText) {
  const rows = await context.db.queryRows(sql`
    SELECT id FROM vehicles WHERE ${buildVehicleScope(context)} AND (${buildVehicleSearchCondition(searchText)})
    UNION ALL
    SELECT id FROM users
    WHERE org_id = ${context.organization.id} AND is_driver AND ${buildTextMatch(sql`display_name`, searchText)}`);
  return new Set(rows.map((row) => row.id));
}
