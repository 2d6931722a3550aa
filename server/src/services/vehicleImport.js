import { countAffectedTrips } from '../models/affectedTrips.js';
import {
  findPlateKeys,
  findVehiclesByPlateKeys,
  insertVehicles,
  updateVehicles,
} from '../models/vehicleImports.js';
import { groupRowsByAction, matchRows, selectChanges, summarizeRows } from '../rules/importPlan.js';
import { recordEvents } from './events.js';
import { presentVehicles } from './vehicles.js';

async function findVehiclesByKey(context, plateKeys) {
  const vehicles = presentVehicles(context, await findVehiclesByPlateKeys(context, plateKeys));
  return new Map(vehicles.map(({ plateKey, ...vehicle }) => [plateKey, vehicle]));
}

function planVehicleRow(row) {
  const { plate, status, ...values } = row.values;
  // An export shows in_use, which only a trip sets.
  const baseStatus = status === 'in_use' ? undefined : status;
  const changes = row.record
    ? selectChanges(row.record, { ...values, baseStatus })
    : { ...values, plate, baseStatus: baseStatus ?? 'available' };
  return { ...row, changes };
}

function getPreviewValues(vehicle) {
  const { plate, make, model, year, fuel, seats, mileageKm, baseStatus: status } = vehicle;
  const { nextServiceDate = null, insuranceExpiry = null } = vehicle;
  return { plate, make, model, year, fuel, seats, mileageKm, nextServiceDate, insuranceExpiry, status };
}

/** Returns the count of assigned trips that the updated vehicles can no longer take. */
async function saveVehicles(context, rows) {
  const { create, update } = groupRowsByAction(rows);
  await insertVehicles(
    context,
    create.map(({ changes }) => changes),
  );
  await updateVehicles(
    context.db,
    update.map(({ record, changes }) => ({ ...changes, id: record.id })),
  );

  const savedRows = [...create, ...update];
  const vehiclesByKey = await findVehiclesByKey(
    context,
    savedRows.map(({ key }) => key),
  );
  recordEvents(
    context,
    savedRows.map(({ key, record }) => ({
      type: record ? 'vehicle.updated' : 'vehicle.created',
      previousValues: record,
      newValues: vehiclesByKey.get(key),
    })),
  );
  return countAffectedTrips(
    context,
    'vehicle_unavailable',
    update.map(({ record }) => record.id),
  );
}

/** Unless `dryRun` is set, call it under the schedule lock. */
export async function importVehicleRows(context, file, { dryRun }) {
  const keys = await findPlateKeys(
    context.db,
    file.rows.map(({ values }) => values.plate ?? null),
  );
  const rows = matchRows(file, keys, await findVehiclesByKey(context, keys)).map(planVehicleRow);

  const affectedTripCount = dryRun ? null : await saveVehicles(context, rows);
  return { ...summarizeRows(file, rows, getPreviewValues), affectedTripCount };
}
