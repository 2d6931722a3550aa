import { InvalidFieldError } from '../errors/ApiError.js';
import {
  findAuthorAccess,
  findLinkableReservation,
  lockReservationVehicle,
} from '../models/reportReservations.js';
import { updateVehicle } from '../models/vehicles.js';
import { getEffectivePrivileges } from '../rules/privileges.js';
import { MAX_MILEAGE_INCREASE_KM } from '../rules/reports.js';
import { recordEvent } from './events.js';

async function assertActorCanLink(context, reservationId) {
  if (await findLinkableReservation(context, reservationId)) return;
  const message = `Expected a reservation that user ${context.actor.userId} may read or was assigned to`;
  throw new InvalidFieldError('reservationId', 'reservation_not_linkable', message);
}

/** A reviewer who links a reservation needs access to it, and so does the report's author. */
export async function assertReservationLinkable(context, reservationId, authorId) {
  if (reservationId === null) return;
  await assertActorCanLink(context, reservationId);
  if (authorId === context.actor.userId) return;

  const { clientId, profilePrivileges } = await findAuthorAccess(context.db, authorId);
  const privileges = getEffectivePrivileges(profilePrivileges, clientId);
  await assertActorCanLink({ ...context, actor: { userId: authorId, clientId, privileges } }, reservationId);
}

export async function raiseVehicleMileage(context, { reservationId, mileageEndKm }) {
  if (reservationId === null || mileageEndKm === null) return;
  const vehicle = await lockReservationVehicle(context.db, reservationId);
  if (!vehicle) return;

  const increaseKm = mileageEndKm - vehicle.mileageKm;
  if (increaseKm <= 0 || increaseKm > MAX_MILEAGE_INCREASE_KM) return;

  await updateVehicle(context.db, vehicle.id, { mileageKm: mileageEndKm });
  recordEvent(context, 'vehicle.updated', {
    previousValues: vehicle,
    newValues: { ...vehicle, mileageKm: mileageEndKm },
  });
}
