import { max as getLatestDate } from 'date-fns/max';
import {
  findDriverDetails,
  findMatchingCandidateIds,
  findVehicleDetails,
} from '../models/candidateDetails.js';
import { selectAssignment } from '../rules/assignment.js';
import { listScheduleWarnings } from '../rules/candidateWarnings.js';
import { assertActionAllowed } from '../rules/reservationTransitions.js';
import { getDueDateBounds, listDueDateWarnings } from '../rules/vehicleDueDates.js';
import { findRankedCandidates } from './assignment.js';
import { findVisibleReservation } from './reservationAccess.js';

function presentAvailability({ organization }, reservation, candidate) {
  const { id, unavailableReason, bookedUntil, nextTrip } = candidate;
  return {
    id,
    unavailableReason,
    bookedUntil,
    freeUntil: nextTrip && !unavailableReason ? new Date(nextTrip.startAt) : null,
    warnings: listScheduleWarnings(candidate, reservation, organization.averageSpeedKmh),
  };
}

/** Returns `candidates` in their order, each merged with its row of `findDetails`. */
async function addDetails(context, reservation, candidates, findDetails) {
  const candidateIds = candidates.map((candidate) => candidate.id);
  const details = await findDetails(context, reservation, candidateIds);
  const detailsById = new Map(details.map((row) => [row.id, row]));
  return candidates.map((candidate) => ({ ...candidate, ...detailsById.get(candidate.id) }));
}

async function presentVehicleCandidates(context, reservation, candidates) {
  const dueDateBounds = getDueDateBounds(context, getLatestDate([context.now, reservation.startAt]));
  const vehicles = await addDetails(context, reservation, candidates, findVehicleDetails);
  return vehicles.map((vehicle) => {
    const { plate, make, model, seats, fuel, mileageKm, nextServiceDate, insuranceExpiry, distanceKm } =
      vehicle;
    const availability = presentAvailability(context, reservation, vehicle);
    const warnings = [...availability.warnings, ...listDueDateWarnings(vehicle, dueDateBounds)];
    return {
      ...availability,
      warnings,
      plate,
      make,
      model,
      seats,
      fuel,
      mileageKm,
      nextServiceDate,
      insuranceExpiry,
      distanceKm,
    };
  });
}

async function presentDriverCandidates(context, reservation, candidates) {
  const drivers = await addDetails(context, reservation, candidates, findDriverDetails);
  return drivers.map((driver) => {
    const { displayName, bookedMinutes, absentUntil, hasJoined } = driver;
    const availability = presentAvailability(context, reservation, driver);
    const warnings = hasJoined ? availability.warnings : [...availability.warnings, 'not_joined'];
    return { ...availability, warnings, displayName, bookedMinutes, absentUntil };
  });
}

/** Up to `limit` available and `limit` unavailable candidates among `matchingIds`, and how many there are. */
function selectListedCandidates(rankedCandidates, matchingIds, limit) {
  const matches = rankedCandidates.filter((candidate) => matchingIds?.has(candidate.id) ?? true);
  const available = matches.filter((candidate) => !candidate.unavailableReason);
  const unavailable = matches.filter((candidate) => candidate.unavailableReason);
  return {
    candidates: [...available.slice(0, limit), ...unavailable.slice(0, limit)],
    counts: { available: available.length, unavailable: unavailable.length },
  };
}

export async function listCandidates(context, reservationId, { q, limit }) {
  const reservation = await findVisibleReservation(context, reservationId);
  assertActionAllowed(reservation, 'assign', context);

  const [{ vehicles: rankedVehicles, drivers: rankedDrivers }, matchingIds] = await Promise.all([
    findRankedCandidates(context, reservation),
    q ? findMatchingCandidateIds(context, q) : null,
  ]);
  const { unassignedCause } = selectAssignment({ vehicles: rankedVehicles, drivers: rankedDrivers });
  const listedVehicles = selectListedCandidates(rankedVehicles, matchingIds, limit);
  const listedDrivers = selectListedCandidates(rankedDrivers, matchingIds, limit);

  // The suggestion is the best of each ranking, whatever the search lists.
  const [[bestVehicle, ...vehicles], [bestDriver, ...drivers]] = await Promise.all([
    presentVehicleCandidates(context, reservation, [
      ...rankedVehicles.slice(0, 1),
      ...listedVehicles.candidates,
    ]),
    presentDriverCandidates(context, reservation, [
      ...rankedDrivers.slice(0, 1),
      ...listedDrivers.candidates,
    ]),
  ]);
  return {
    suggestion: unassignedCause ? null : { vehicle: bestVehicle, driver: bestDriver },
    unassignedCause,
    vehicles,
    vehicleCounts: listedVehicles.counts,
    drivers,
    driverCounts: listedDrivers.counts,
  };
}
