import sql from 'sql-template-tag';
import { getDueDateBounds } from '../rules/vehicleDueDates.js';
import { buildPage } from './pages.js';
import { buildAssignments, buildInsertValues, buildTextMatch, joinConditions } from './sqlFragments.js';

/** Needs `active_trips`, as joined by VEHICLE_TABLES. */
export const VEHICLE_STATUS = sql`CASE WHEN active_trips.id IS NULL THEN vehicles.base_status ELSE 'in_use' END`;

export const VEHICLE_TABLES = sql`
  vehicles
  LEFT JOIN vehicle_positions ON vehicle_positions.vehicle_id = vehicles.id
  LEFT JOIN reservations AS active_trips
    ON active_trips.vehicle_id = vehicles.id AND active_trips.status = 'in_progress'`;

export const SELECT_VEHICLES = sql`
  SELECT
    vehicles.id, vehicles.org_id, vehicles.plate, vehicles.make, vehicles.model, vehicles.year, vehicles.fuel,
    vehicles.seats, vehicles.mileage_km, vehicles.next_service_date, vehicles.insurance_expiry,
    vehicles.base_status, ${VEHICLE_STATUS} AS status,
    vehicle_positions.lat AS last_lat, vehicle_positions.lng AS last_lng,
    vehicle_positions.recorded_at AS last_seen_at
  FROM ${VEHICLE_TABLES}`;

export function buildVehicleScope({ organization }) {
  return sql`vehicles.org_id = ${organization.id}`;
}

const FIRST_DUE_DATE = sql`least(vehicles.next_service_date, vehicles.insurance_expiry)`;

function buildDueCondition(context) {
  return sql`vehicles.base_status <> 'retired' AND ${FIRST_DUE_DATE} <= ${getDueDateBounds(context).lastDueDate}`;
}

export function buildPlateMatch(searchText) {
  return sql`normalize_plate(${searchText}) <> '' AND strpos(vehicles.plate_key, normalize_plate(${searchText})) > 0`;
}

export function buildVehicleSearchCondition(searchText) {
  return sql`${buildPlateMatch(searchText)} OR ${buildTextMatch(sql`vehicles.make || ' ' || vehicles.model`, searchText)}`;
}

export async function findVehiclePage(context, { q, status, hasWarnings, cursor, limit }) {
  const conditions = joinConditions([
    buildVehicleScope(context),
    q && buildVehicleSearchCondition(q),
    status && sql`${VEHICLE_STATUS} = ${status}`,
    hasWarnings !== undefined && sql`((${buildDueCondition(context)}) IS TRUE) = ${hasWarnings}`,
    cursor && sql`vehicles.plate_key > normalize_plate(${cursor[0]})`,
  ]);
  const rows = await context.db.queryRows(
    sql`${SELECT_VEHICLES} WHERE ${conditions} ORDER BY vehicles.plate_key LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (vehicle) => [vehicle.plate]);
}

/** The vehicles with a due-date warning, soonest first. */
export function findDueVehicles(context, limit) {
  return context.db.queryRows(sql`
    ${SELECT_VEHICLES} WHERE ${buildVehicleScope(context)} AND ${buildDueCondition(context)}
    ORDER BY ${FIRST_DUE_DATE}, vehicles.plate_key LIMIT ${limit}`);
}

/** One row for each status that has vehicles: `{ status, count, dueCount }`. */
export function countVehiclesByStatus(context) {
  return context.db.queryRows(sql`
    SELECT ${VEHICLE_STATUS} AS status, count(*), count(*) FILTER (WHERE ${buildDueCondition(context)}) AS due_count
    FROM ${VEHICLE_TABLES} WHERE ${buildVehicleScope(context)} GROUP BY 1`);
}

export function findVehicle(context, vehicleId) {
  return context.db.queryRow(
    sql`${SELECT_VEHICLES} WHERE ${buildVehicleScope(context)} AND vehicles.id = ${vehicleId}`,
  );
}

/** Returns the new vehicle's id. */
export async function insertVehicle(db, values) {
  const { id } = await db.queryRow(sql`INSERT INTO vehicles ${buildInsertValues(values)} RETURNING id`);
  return id;
}

export async function updateVehicle(db, vehicleId, changes) {
  await db.executeStatement(sql`UPDATE vehicles SET ${buildAssignments(changes)} WHERE id = ${vehicleId}`);
}

export async function setParkedPosition(db, vehicleId, { lat, lng, recordedAt }) {
  await db.executeStatement(sql`
    INSERT INTO vehicle_positions (vehicle_id, lat, lng, recorded_at, source)
    VALUES (${vehicleId}, ${lat}, ${lng}, ${recordedAt}, 'manual')
    ON CONFLICT (vehicle_id) DO UPDATE
    SET lat = excluded.lat, lng = excluded.lng, speed_kmh = NULL, recorded_at = excluded.recorded_at,
      source = excluded.source`);
}
