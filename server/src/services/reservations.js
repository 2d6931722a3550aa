import { insertReservation } from '../models/reservations.js';
import { buildUnassignedValues } from '../rules/assignment.js';
import { assertStartNotPast, assertValidWindow } from '../rules/reservationWindow.js';
import { findAutomaticAssignment } from './assignment.js';
import { recordEvent } from './events.js';
import { findVisibleReservation, presentReservation } from './reservationAccess.js';
import { resolveParties } from './reservationParties.js';

/** Records what automatic assignment changed, as an event without an actor. */
async function recordAutomaticAssignment(context, previousValues, newValues) {
  if (previousValues.vehicleId === newValues.vehicleId && previousValues.driverId === newValues.driverId)
    return;
  const type = newValues.status === 'assigned' ? 'reservation.assigned' : 'reservation.unassigned';
  await recordEvent({ ...context, actor: null }, type, { previousValues, newValues });
}

export async function getReservation(context, reservationId) {
  return presentReservation(context, await findVisibleReservation(context, reservationId));
}

export async function createReservation(context, values) {
  assertValidWindow(values);
  assertStartNotPast(values.startAt, context.now);

  const request = { ...values, ...(await resolveParties(context, values)), ...buildUnassignedValues(null) };
  const assignment = values.assignMode === 'auto' ? await findAutomaticAssignment(context, request) : {};
  const reservation = await insertReservation(context, { ...request, ...assignment });

  const requestedReservation = { ...reservation, ...request };
  await recordEvent(context, 'reservation.created', { newValues: requestedReservation });
  await recordAutomaticAssignment(context, requestedReservation, reservation);
  return presentReservation(context, reservation);
}
