import sql, { raw } from 'sql-template-tag';
import { getDayBounds } from '../rules/calendar.js';
import { getWindowDates } from '../rules/reservationWindow.js';
import { buildOverlapCondition, getOverrunEndAt } from './reservationWindows.js';
import { joinConditions } from './sqlFragments.js';

/** The organization's other reservations that hold a vehicle and a driver. */
export function buildOtherBookingsCondition({ organization }, reservation) {
  return sql`
    reservations.org_id = ${organization.id} AND reservations.id IS DISTINCT FROM ${reservation.id ?? null}
    AND reservations.status NOT IN ('requested', 'cancelled')`;
}

/** One row for each vehicle or driver (`column`) that another booking occupies during the reservation. */
function buildOccupancySelect(context, reservation, column) {
  const otherBookings = buildOtherBookingsCondition(context, reservation);
  const overrunEndAt = getOverrunEndAt(context.now);
  return sql`
    SELECT
      resource_id,
      max(end_at) FILTER (WHERE status <> 'completed') AS booked_until,
      bool_or(status = 'completed') AS has_finished_early
    FROM (
      SELECT ${column} AS resource_id, status, end_at FROM reservations
      WHERE ${otherBookings} AND ${buildOverlapCondition(reservation)}
      UNION ALL
      SELECT ${column}, status, ${overrunEndAt} FROM reservations
      WHERE ${otherBookings} AND status = 'in_progress' AND end_at < ${context.now}
        AND start_at < ${reservation.endAt} AND ${reservation.startAt < overrunEndAt}
    ) AS bookings
    GROUP BY resource_id`;
}

/** Every vehicle with what ranks it for `reservation`, by plate; only `vehicleId` when it is given. */
export function findVehicleCandidates(context, reservation, vehicleId) {
  const conditions = joinConditions([
    sql`vehicles.org_id = ${context.organization.id}`,
    vehicleId && sql`vehicles.id = ${vehicleId}`,
  ]);
  return context.db.queryRows(
    sql`
    SELECT
      vehicles.id, vehicles.seats, vehicles.mileage_km, vehicles.base_status, vehicles.next_service_date,
      vehicle_positions.lat, vehicle_positions.lng,
      occupancy.booked_until, occupancy.has_finished_early IS TRUE AS has_finished_early
    FROM vehicles
    LEFT JOIN vehicle_positions ON vehicle_positions.vehicle_id = vehicles.id
    LEFT JOIN (${buildOccupancySelect(context, reservation, raw('vehicle_id'))}) AS occupancy
      ON occupancy.resource_id = vehicles.id
    WHERE ${conditions}
    ORDER BY vehicles.plate_key COLLATE "C"`,
    { prepare: true },
  );
}

function buildWorkloadSelect(context, reservation, date) {
  const day = getDayBounds(date, context.organization.timeZone);
  return sql`
    SELECT driver_id, sum(least(end_at, ${day.endAt}) - greatest(start_at, ${day.startAt})) AS booked_time
    FROM reservations
    WHERE ${buildOtherBookingsCondition(context, reservation)} AND ${buildOverlapCondition(day)}
    GROUP BY driver_id`;
}

/** One row for each driver who is booked or absent during `reservation`, or has other trips that day. */
function buildDriverScheduleSelect(context, reservation) {
  const { id: orgId, timeZone } = context.organization;
  const { fromDate, toDate } = getWindowDates(reservation, timeZone);
  return sql`
    SELECT
      id, absent_until, booked_until, has_finished_early IS TRUE AS has_finished_early,
      coalesce(date_part('epoch', booked_time) / 60, 0)::integer AS booked_minutes
    FROM (${buildOccupancySelect(context, reservation, raw('driver_id'))}) AS occupancy (id)
    FULL JOIN (${buildWorkloadSelect(context, reservation, fromDate)}) AS workloads (id) USING (id)
    FULL JOIN (
      SELECT driver_id AS id, max(to_date) AS absent_until FROM absences
      WHERE org_id = ${orgId} AND to_date >= ${fromDate} AND from_date <= ${toDate}
      GROUP BY driver_id
    ) AS absent_drivers USING (id)`;
}

/** Every active driver with what ranks them for `reservation`; only the user `driverId` when it is given. */
export function findDriverCandidates(context, reservation, driverId) {
  const isActiveDriver = sql`users.active AND users.is_driver`;
  return context.db.queryRows(
    sql`
    SELECT
      users.id, ${isActiveDriver} AS is_active_driver, schedules.absent_until,
      schedules.booked_until, schedules.has_finished_early IS TRUE AS has_finished_early,
      coalesce(schedules.booked_minutes, 0) AS booked_minutes
    FROM users
    LEFT JOIN (${buildDriverScheduleSelect(context, reservation)}) AS schedules ON schedules.id = users.id
    WHERE users.org_id = ${context.organization.id} AND ${driverId ? sql`users.id = ${driverId}` : isActiveDriver}
    ORDER BY users.display_name COLLATE "C", users.id`,
    { prepare: true },
  );
}

/** The columns of findVehicleCandidates that depend on the window, for the vehicles that have a booking in it. */
export function findVehicleSchedules(context, reservation) {
  return context.db.queryRows(
    sql`SELECT * FROM (${buildOccupancySelect(context, reservation, raw('vehicle_id'))}) AS occupancy (id)`,
    { prepare: true },
  );
}

/** The columns of findDriverCandidates that depend on the window, for the drivers whose day is not empty. */
export function findDriverSchedules(context, reservation) {
  return context.db.queryRows(buildDriverScheduleSelect(context, reservation), { prepare: true });
}
