import { ApiError, NotFoundError } from '../errors/ApiError.js';
import { findReservation, lockReservation } from '../models/reservations.js';
import { getEarliestStartAt, listAllowedActions } from '../rules/reservationTransitions.js';

/** Turns a row of models/reservations.js into the API's Reservation, as the caller sees it. */
export function presentReservation({ actor }, reservation) {
  const { completedBy, ...publicFields } = reservation;
  return {
    ...publicFields,
    earliestStartAt: getEarliestStartAt(reservation),
    allowedActions: listAllowedActions(reservation, actor),
    progress: null,
  };
}

export async function findVisibleReservation(context, reservationId) {
  const reservation = await findReservation(context, reservationId);
  if (!reservation) throw new NotFoundError('reservation', reservationId);
  return reservation;
}

export async function lockVisibleReservation(context, reservationId) {
  const reservation = await lockReservation(context, reservationId);
  if (!reservation) throw new NotFoundError('reservation', reservationId);
  return reservation;
}

export function assertVersionMatches(context, reservation, version) {
  if (reservation.version === version) return;
  throw new ApiError('version_conflict', `Expected version ${reservation.version}, received ${version}`, {
    currentReservation: presentReservation(context, reservation),
  });
}
