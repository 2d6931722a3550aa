import { ApiError, InvalidFieldError } from '../errors/ApiError.js';
import { findAffectedReservations } from '../models/reservationLists.js';
import { findManagedUser } from '../models/users.js';
import { findVehicle } from '../models/vehicles.js';
import { buildAssignedValues, buildUnassignedValues, selectAssignment } from '../rules/assignment.js';
import { rankFleet } from '../rules/timetable.js';
import { changeReservation, lockReservationForAction, presentReservation } from './reservationAccess.js';
import { loadFleet, loadTimetable } from './timetables.js';

/** The `vehicles` and `drivers` for a stored reservation, best first. A `vehicleId` or `driverId` is ranked alone. */
export async function findRankedCandidates(context, reservation, { vehicleId, driverId } = {}) {
  const [fleet, timetable] = await Promise.all([
    loadFleet(context, { vehicleId, driverId }),
    loadTimetable(context, [reservation], { reservationId: reservation.id, vehicleId, driverId }),
  ]);
  return rankFleet(fleet, timetable, reservation);
}

/**
 * Returns a function that finds the status, vehicle, driver and cause that automatic assignment gives a stored
 * reservation. It stores nothing, and reads the fleet once however many reservations of the transaction it gets.
 */
export function createAssignmentFinder(context) {
  let fleet;
  return async function findAssignment(reservation) {
    fleet ??= await loadFleet(context);
    const timetable = await loadTimetable(context, [reservation], { reservationId: reservation.id });
    return selectAssignment(rankFleet(fleet, timetable, reservation), reservation);
  };
}

/** What automatic assignment changed, as one change for recordEvents or none. */
export function listAssignmentChanges(previousValues, newValues) {
  if (previousValues.vehicleId === newValues.vehicleId && previousValues.driverId === newValues.driverId)
    return [];
  const type = newValues.status === 'assigned' ? 'reservation.assigned' : 'reservation.unassigned';
  return [{ type, previousValues, newValues, isAutomatic: true }];
}

function createUnknownResourceError(resourceType, resourceId) {
  return new InvalidFieldError(
    `${resourceType}Id`,
    `unknown_${resourceType}`,
    `No ${resourceType} with id ${resourceId}`,
  );
}

export function assertCandidateAvailable(resourceType, resourceId, candidate) {
  if (!candidate) throw createUnknownResourceError(resourceType, resourceId);
  const fieldName = `${resourceType}Id`;
  const { unavailableReason } = candidate;
  if (!unavailableReason) return;

  const code = `${resourceType}_${unavailableReason}`;
  throw new ApiError(code, `${fieldName} ${resourceId} is unavailable: ${unavailableReason}`, {
    fieldErrors: { [unavailableReason === 'not_enough_seats' ? 'passengers' : fieldName]: code },
  });
}

/** Throws the reason for which the reservation's vehicle or driver cannot take it. */
export async function assertAssignmentFits(context, reservation) {
  const { vehicleId, driverId } = reservation;
  const { vehicles, drivers } = await findRankedCandidates(context, reservation, { vehicleId, driverId });
  assertCandidateAvailable('vehicle', vehicleId, vehicles[0]);
  assertCandidateAvailable('driver', driverId, drivers[0]);
}

export async function assignReservation(context, reservationId, { version, vehicleId, driverId }) {
  const reservation = await lockReservationForAction(context, reservationId, 'assign', version);
  await assertAssignmentFits(context, { ...reservation, vehicleId, driverId });
  return changeReservation(context, reservation, 'reservation.assigned', {
    ...buildAssignedValues(vehicleId, driverId),
    assignMode: 'manual',
  });
}

export async function unassignReservation(context, reservationId, { version }) {
  const reservation = await lockReservationForAction(context, reservationId, 'unassign', version);
  return changeReservation(context, reservation, 'reservation.unassigned', buildUnassignedValues(null));
}

/** Any user of the organization passes as `driverId`: one who no longer drives can still hold trips. */
async function assertResourceExists(context, { vehicleId, driverId }) {
  if (vehicleId && !(await findVehicle(context, vehicleId)))
    throw createUnknownResourceError('vehicle', vehicleId);
  if (driverId && !(await findManagedUser(context, driverId)))
    throw createUnknownResourceError('driver', driverId);
}

/** Replaces an unavailable vehicle or driver, earliest trip first. A trip that finds nothing stays as it is. */
export async function reassignReservations(context, resource) {
  await assertResourceExists(context, resource);
  const findAssignment = createAssignmentFinder(context);
  const reassigned = [];
  const unresolved = [];
  for (const reservation of await findAffectedReservations(context, resource)) {
    const assignment = await findAssignment(reservation);
    if (assignment.status === 'assigned') {
      reassigned.push(await changeReservation(context, reservation, 'reservation.assigned', assignment));
    } else {
      unresolved.push({
        reservation: presentReservation(context, reservation),
        cause: assignment.unassignedCause,
      });
    }
  }
  return { reassigned, unresolved };
}
