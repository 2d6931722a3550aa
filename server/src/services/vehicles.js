import { NotFoundError } from '../errors/ApiError.js';
import {
  findVehicle,
  findVehiclePage,
  insertVehicle,
  setParkedPosition,
  updateVehicle,
} from '../models/vehicles.js';
import { hasPrivilege } from '../rules/privileges.js';
import { getDueDateBounds, listDueDateWarnings } from '../rules/vehicleDueDates.js';
import { recordEvent, recordUpdateEvent } from './events.js';

export function presentVehicles(context, vehicles) {
  const hiddenFields = hasPrivilege(context.actor, 'fleet.track') ? {} : { lastLat: null, lastLng: null };
  const dueDateBounds = getDueDateBounds(context);
  return vehicles.map((vehicle) => ({
    ...vehicle,
    ...hiddenFields,
    warnings: listDueDateWarnings(vehicle, dueDateBounds),
  }));
}

async function saveParkedPosition({ db, now }, vehicleId, lat, lng) {
  if (typeof lat === 'number') await setParkedPosition(db, vehicleId, { lat, lng, recordedAt: now });
}

export async function listVehicles(context, query) {
  const page = await findVehiclePage(context, query);
  return { ...page, items: presentVehicles(context, page.items) };
}

export async function getVehicle(context, vehicleId) {
  const vehicle = await findVehicle(context, vehicleId);
  if (!vehicle) throw new NotFoundError('vehicle', vehicleId);
  return presentVehicles(context, [vehicle])[0];
}

export async function createVehicle(context, { status = 'available', lastLat, lastLng, ...values }) {
  const vehicleId = await insertVehicle(context.db, {
    ...values,
    orgId: context.organization.id,
    baseStatus: status,
  });
  await saveParkedPosition(context, vehicleId, lastLat, lastLng);

  const vehicle = await getVehicle(context, vehicleId);
  recordEvent(context, 'vehicle.created', { newValues: vehicle });
  return vehicle;
}

export async function editVehicle(context, vehicleId, { status, lastLat, lastLng, ...changes }) {
  const vehicle = await getVehicle(context, vehicleId);
  await updateVehicle(context.db, vehicleId, { ...changes, baseStatus: status });
  await saveParkedPosition(context, vehicleId, lastLat, lastLng);

  const updatedVehicle = await getVehicle(context, vehicleId);
  recordUpdateEvent(context, 'vehicle', vehicle, updatedVehicle);
  return updatedVehicle;
}
