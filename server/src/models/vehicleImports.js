import sql from 'sql-template-tag';
import { buildVehicleScope, SELECT_VEHICLES } from './vehicles.js';

function buildValuesTable(vehicles) {
  return sql`
    json_to_recordset(${JSON.stringify(vehicles)}::json) AS imported (
      id uuid, plate text, make text, model text, year integer, fuel text, seats integer, "mileageKm" integer,
      "nextServiceDate" date, "insuranceExpiry" date, "baseStatus" text
    )`;
}

/** The key of the unique index for each plate, in order. A null plate has a null key. */
export async function findPlateKeys(db, plates) {
  const rows = await db.queryRows(sql`
    SELECT normalize_plate(plate) AS key FROM unnest(${plates}::text[]) WITH ORDINALITY AS plates (plate, position)
    ORDER BY position`);
  return rows.map(({ key }) => key);
}

/** Each vehicle also has its `plateKey`. */
export function findVehiclesByPlateKeys(context, plateKeys) {
  return context.db.queryRows(sql`
    SELECT *, normalize_plate(plate) AS plate_key
    FROM (${SELECT_VEHICLES} WHERE ${buildVehicleScope(context)} AND vehicles.plate_key = ANY(${plateKeys})) AS matches`);
}

export async function insertVehicles({ db, organization }, vehicles) {
  await db.executeStatement(sql`
    INSERT INTO vehicles (
      org_id, plate, make, model, year, fuel, seats, mileage_km, next_service_date, insurance_expiry, base_status
    )
    SELECT
      ${organization.id}, plate, make, model, year, fuel, seats, "mileageKm", "nextServiceDate", "insuranceExpiry",
      "baseStatus"
    FROM ${buildValuesTable(vehicles)}`);
}

/** Each element has an `id` and the fields to change. */
export async function updateVehicles(db, changes) {
  await db.executeStatement(sql`
    UPDATE vehicles SET
      make = coalesce(imported.make, vehicles.make),
      model = coalesce(imported.model, vehicles.model),
      year = coalesce(imported.year, vehicles.year),
      fuel = coalesce(imported.fuel, vehicles.fuel),
      seats = coalesce(imported.seats, vehicles.seats),
      mileage_km = coalesce("mileageKm", mileage_km),
      next_service_date = coalesce("nextServiceDate", next_service_date),
      insurance_expiry = coalesce("insuranceExpiry", insurance_expiry),
      base_status = coalesce("baseStatus", base_status)
    FROM ${buildValuesTable(changes)} WHERE vehicles.id = imported.id`);
}
