import { addMilliseconds } from 'date-fns/addMilliseconds';
import { ApiError } from '../errors/ApiError.js';
import { updateReservation } from '../models/reservations.js';
import { buildAssignedValues, selectCandidate } from '../rules/assignment.js';
import { assertStartNotPast } from '../rules/reservationWindow.js';
import { assertCandidateAvailable, findRankedCandidates } from './assignment.js';
import { recordEvent } from './events.js';
import { lockReservationForAction, presentReservation } from './reservationAccess.js';

/** The id of the current vehicle or driver if it still fits, else of the best free one. */
function selectFittingResourceId(reservation, resourceType, candidates) {
  const candidate = selectCandidate(candidates, reservation[`${resourceType}Id`], 'manual');
  if (candidate) return candidate.id;
  const message = `No ${resourceType} is free at startAt ${reservation.startAt.toISOString()}`;
  throw new ApiError(`no_free_${resourceType}`, message);
}

/** The named vehicle and driver are checked first, so that a refusal is about what the caller chose. */
async function findAssignment(context, reservation, { vehicleId, driverId }) {
  const { vehicles, drivers } = await findRankedCandidates(context, reservation, { vehicleId, driverId });
  if (vehicleId) assertCandidateAvailable('vehicle', vehicleId, vehicles[0]);
  if (driverId) assertCandidateAvailable('driver', driverId, drivers[0]);
  return buildAssignedValues(
    vehicleId ?? selectFittingResourceId(reservation, 'vehicle', vehicles),
    driverId ?? selectFittingResourceId(reservation, 'driver', drivers),
  );
}

export async function moveReservation(context, reservationId, { version, startAt, ...resourceIds }) {
  const reservation = await lockReservationForAction(context, reservationId, 'assign', version);
  const shiftMs = startAt ? startAt - reservation.startAt : 0;
  if (shiftMs !== 0) assertStartNotPast(startAt, context.now);

  const changes = {
    startAt: addMilliseconds(reservation.startAt, shiftMs),
    endAt: addMilliseconds(reservation.endAt, shiftMs),
    assignMode: 'manual',
  };
  const shifted = { ...reservation, ...changes };
  const assignment = await findAssignment(context, shifted, resourceIds);
  const moved = await updateReservation(context, reservation, { ...changes, ...assignment });

  if (shiftMs !== 0) {
    recordEvent(context, 'reservation.updated', { previousValues: reservation, newValues: shifted });
  }
  const isReassigned = moved.vehicleId !== reservation.vehicleId || moved.driverId !== reservation.driverId;
  if (isReassigned || shiftMs === 0) {
    const previousValues = shiftMs === 0 ? reservation : shifted;
    recordEvent(context, 'reservation.assigned', { previousValues, newValues: moved });
  }
  return presentReservation(context, moved);
}
