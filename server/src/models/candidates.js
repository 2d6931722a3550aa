import sql from 'sql-template-tag';
import { getOverrunEndAt } from '../rules/occupancy.js';
import { buildOverlapCondition } from './reservationWindows.js';
import { joinConditions } from './sqlFragments.js';

/** The organization's reservations that hold a vehicle and a driver, except `reservationId`. */
export function buildOtherBookingsCondition({ organization }, reservationId = null) {
  return sql`
    reservations.org_id = ${organization.id} AND reservations.id IS DISTINCT FROM ${reservationId}
    AND reservations.status NOT IN ('requested', 'cancelled')`;
}

/** Every vehicle with what ranks it, by plate; only `vehicleId` when it is given. */
export function findVehicleCandidates({ db, organization }, vehicleId) {
  const conditions = joinConditions([
    sql`vehicles.org_id = ${organization.id}`,
    vehicleId && sql`vehicles.id = ${vehicleId}`,
  ]);
  return db.queryRows(
    sql`
      SELECT id, seats, mileage_km, base_status, next_service_date, lat, lng
      FROM vehicles LEFT JOIN vehicle_positions ON vehicle_positions.vehicle_id = vehicles.id
      WHERE ${conditions}
      ORDER BY plate_key COLLATE "C"`,
    { prepare: true },
  );
}

/** Every active driver, by name; only the user `driverId` when it is given. */
export function findDriverCandidates({ db, organization }, driverId) {
  const isActiveDriver = sql`active AND is_driver`;
  return db.queryRows(
    sql`
      SELECT id, ${isActiveDriver} AS is_active_driver FROM users
      WHERE org_id = ${organization.id} AND ${driverId ? sql`id = ${driverId}` : isActiveDriver}
      ORDER BY display_name COLLATE "C", id`,
    { prepare: true },
  );
}

/**
 * Leaves out `reservationId`. Given both `vehicleId` and `driverId`, it keeps only the trips of either.
 *
 * @typedef {{ reservationId?: string, vehicleId?: string, driverId?: string }} TripFilters
 */

function buildTripCondition(context, { reservationId, vehicleId, driverId }) {
  return joinConditions([
    buildOtherBookingsCondition(context, reservationId),
    vehicleId && driverId && sql`vehicle_id = ${vehicleId} OR driver_id = ${driverId}`,
  ]);
}

/**
 * The trips that are planned during `period` or overrun into it.
 *
 * @returns {Promise<import('../rules/occupancy.js').BookedTrip[]>}
 */
export function findBookedTrips(context, period, tripFilters) {
  const { db, now } = context;
  const select = sql`
    SELECT
      vehicle_id, driver_id, status,
      round(date_part('epoch', start_at) * 1000) AS start_ms, round(date_part('epoch', end_at) * 1000) AS end_ms
    FROM reservations WHERE ${buildTripCondition(context, tripFilters)}`;
  return db.queryRows(
    sql`
      ${select} AND ${buildOverlapCondition(period)}
      UNION ALL
      ${select} AND status = 'in_progress' AND end_at < ${now} AND end_at <= ${period.startAt}
        AND ${period.startAt < getOverrunEndAt(now)}`,
    { prepare: true },
  );
}

/** A map from driver id to the planned minutes of their trips within `day`. */
export async function findBookedMinutes(context, day, tripFilters) {
  const rows = await context.db.queryRows(
    sql`
      SELECT
        driver_id,
        date_part('epoch', sum(least(end_at, ${day.endAt}) - greatest(start_at, ${day.startAt}))) / 60 AS minutes
      FROM reservations WHERE ${buildTripCondition(context, tripFilters)} AND ${buildOverlapCondition(day)}
      GROUP BY driver_id`,
    { prepare: true },
  );
  return new Map(rows.map(({ driverId, minutes }) => [driverId, minutes]));
}

export function findAbsencesBetween({ db, organization }, { fromDate, toDate }) {
  return db.queryRows(
    sql`
      SELECT driver_id, from_date, to_date FROM absences
      WHERE org_id = ${organization.id} AND to_date >= ${fromDate} AND from_date <= ${toDate}`,
    { prepare: true },
  );
}
