import { ApiError, InvalidFieldError } from '../errors/ApiError.js';
import { findDriverCandidates, findVehicleCandidates } from '../models/candidates.js';
import { findAffectedReservations } from '../models/reservationLists.js';
import { findManagedUser } from '../models/users.js';
import { findVehicle } from '../models/vehicles.js';
import {
  buildAssignedValues,
  buildUnassignedValues,
  rankDrivers,
  rankVehicles,
  selectAssignment,
} from '../rules/assignment.js';
import { changeReservation, lockReservationForAction, presentReservation } from './reservationAccess.js';

export async function findRankedVehicles(context, reservation, vehicleId) {
  const vehicles = await findVehicleCandidates(context, reservation, vehicleId);
  return rankVehicles(vehicles, reservation, context.organization.timeZone);
}

export async function findRankedDrivers(context, reservation, driverId) {
  return rankDrivers(await findDriverCandidates(context, reservation, driverId), reservation);
}

/** The status, vehicle, driver and cause that automatic assignment gives `reservation`. Stores nothing. */
export async function findAutomaticAssignment(context, reservation) {
  const vehicles = await findRankedVehicles(context, reservation);
  const drivers = await findRankedDrivers(context, reservation);
  return selectAssignment({ vehicles, drivers }, reservation);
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
  const [vehicle] = await findRankedVehicles(context, reservation, reservation.vehicleId);
  assertCandidateAvailable('vehicle', reservation.vehicleId, vehicle);
  const [driver] = await findRankedDrivers(context, reservation, reservation.driverId);
  assertCandidateAvailable('driver', reservation.driverId, driver);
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
  const reassigned = [];
  const unresolved = [];
  for (const reservation of await findAffectedReservations(context, resource)) {
    const assignment = await findAutomaticAssignment(context, reservation);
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
