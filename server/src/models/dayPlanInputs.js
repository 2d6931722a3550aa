import sql from 'sql-template-tag';
import { getOverrunEndAt } from '../rules/occupancy.js';
import { buildOverlapCondition, MAX_WINDOW_INTERVAL } from './reservationWindows.js';

// `bounds` are the instants `{ startAt, endAt }` of the planned date.

function buildOpenTripsCondition({ now, organization }, bounds) {
  return sql`
    reservations.org_id = ${organization.id} AND reservations.status IN ('requested', 'assigned')
    AND reservations.start_at >= ${bounds.startAt} AND reservations.start_at < ${bounds.endAt}
    AND reservations.end_at > ${now}`;
}

function buildEpochMs(instant) {
  return sql`round(extract(epoch FROM ${instant}) * 1000)`;
}

/** The trips outside the plan that bound a vehicle's or driver's day. `isOwnTrip` selects its reservations. */
function buildNeighbourColumns({ now }, bounds, isOwnTrip) {
  const destination = sql`'destLat', dest_lat, 'destLng', dest_lng`;
  return sql`
    (
      SELECT json_build_object(${destination}, 'endAt', ${buildEpochMs(sql`end_at`)})
      FROM (
        SELECT dest_lat, dest_lng, CASE WHEN end_at < ${now} THEN ${getOverrunEndAt(now)} ELSE end_at END AS end_at
        FROM reservations WHERE ${isOwnTrip} AND status = 'in_progress'
        UNION ALL (
          SELECT dest_lat, dest_lng, end_at FROM reservations
          WHERE ${isOwnTrip} AND status = 'assigned' AND ${buildOverlapCondition({ startAt: now, endAt: bounds.startAt })}
          ORDER BY start_at DESC LIMIT 1
        )
      ) AS previous_trips
      ORDER BY end_at DESC LIMIT 1
    ) AS previous_trip,
    (
      SELECT json_build_object(
        ${destination}, 'completedAt', ${buildEpochMs(sql`completed_at`)},
        'endAt', ${buildEpochMs(sql`max(end_at) OVER ()`)})
      FROM reservations
      WHERE ${isOwnTrip} AND status = 'completed' AND start_at > ${now}::timestamptz - ${MAX_WINDOW_INTERVAL}
        AND start_at < ${now}::timestamptz + ${MAX_WINDOW_INTERVAL}
      ORDER BY completed_at DESC LIMIT 1
    ) AS completed_trip,
    (
      SELECT json_build_object(
        'pickupLat', pickup_lat, 'pickupLng', pickup_lng, 'startAt', ${buildEpochMs(sql`start_at`)})
      FROM reservations WHERE ${isOwnTrip} AND status = 'assigned' AND start_at >= ${bounds.endAt}
      ORDER BY start_at LIMIT 1
    ) AS next_trip`;
}

export function countDayInputs(context, bounds) {
  return context.db.queryRow(sql`
    SELECT
      (SELECT count(*)::integer FROM reservations WHERE ${buildOpenTripsCondition(context, bounds)}) AS trip_count,
      (
        SELECT count(*)::integer FROM vehicles WHERE org_id = ${context.organization.id} AND base_status <> 'retired'
      ) AS vehicle_count`);
}

/** Changes whenever a reservation that touches the day is created, moved or changed in any way. */
export async function findDayFingerprint({ db, organization }, bounds) {
  const { fingerprint } = await db.queryRow(sql`
    SELECT md5(coalesce(string_agg(id || ':' || version, ',' ORDER BY id), '')) AS fingerprint
    FROM reservations WHERE org_id = ${organization.id} AND ${buildOverlapCondition(bounds)}`);
  return fingerprint;
}

export function findDayTrips(context, bounds) {
  return context.db.queryRows(sql`
    SELECT
      id, number, status, purpose, requester_id, assign_mode, vehicle_id, driver_id, passengers, start_at, end_at,
      pickup_lat, pickup_lng, dest_lat, dest_lng
    FROM reservations WHERE ${buildOpenTripsCondition(context, bounds)}
    ORDER BY start_at, number`);
}

/** The vehicles that are not retired, and those of `assignedIds`. */
export function findDayVehicles(context, bounds, assignedIds) {
  return context.db.queryRows(sql`
    SELECT
      id, plate, seats, base_status, next_service_date,
      (
        SELECT json_build_object('lat', lat, 'lng', lng, 'recordedAt', ${buildEpochMs(sql`recorded_at`)})
        FROM vehicle_positions WHERE vehicle_id = vehicles.id
      ) AS position,
      ${buildNeighbourColumns(context, bounds, sql`vehicle_id = vehicles.id`)}
    FROM vehicles
    WHERE org_id = ${context.organization.id} AND (base_status <> 'retired' OR id = ANY(${assignedIds}))
    ORDER BY mileage_km, plate_key COLLATE "C"`);
}

/** The active drivers, and the users of `assignedIds`. A trip of `date` can reach into the next two dates. */
export function findDayDrivers(context, { date, ...bounds }, assignedIds) {
  return context.db.queryRows(sql`
    SELECT
      id, display_name, active AND is_driver AS is_active_driver,
      (
        SELECT coalesce(json_agg(json_build_object('fromDate', from_date, 'toDate', to_date)), '[]')
        FROM absences
        WHERE driver_id = users.id AND daterange(from_date, to_date, '[]') && daterange(${date}, ${date}::date + 2, '[]')
      ) AS absences,
      ${buildNeighbourColumns(context, bounds, sql`driver_id = users.id`)}
    FROM users
    WHERE org_id = ${context.organization.id} AND (active AND is_driver OR id = ANY(${assignedIds}))
    ORDER BY display_name COLLATE "C", id`);
}
