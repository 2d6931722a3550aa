import { NO_OCCUPANCY } from './occupancy.js';
import { getHaversineDistanceKm } from './travel.js';

/** In the order of the assignment sheet: the reason that is most likely to pass comes first. */
export const VEHICLE_UNAVAILABLE_REASONS = [
  'booked',
  'service_day',
  'not_enough_seats',
  'maintenance',
  'retired',
];
export const DRIVER_UNAVAILABLE_REASONS = ['booked', 'absent', 'inactive'];

const CAUSES_BY_VEHICLE_REASON = {
  booked: 'vehicles_booked',
  service_day: 'vehicles_service_day',
  not_enough_seats: 'not_enough_seats',
  maintenance: 'no_vehicles',
  retired: 'no_vehicles',
};
const CAUSES_BY_DRIVER_REASON = {
  booked: 'drivers_booked',
  absent: 'drivers_absent',
  inactive: 'no_drivers',
};

export const UNASSIGNED_CAUSES = [
  ...new Set([...Object.values(CAUSES_BY_VEHICLE_REASON), ...Object.values(CAUSES_BY_DRIVER_REASON)]),
];

export function hasEnoughSeats(vehicle, passengers) {
  return passengers <= vehicle.seats - 1;
}

export function getVehicleUnavailableReason(vehicle, passengers, { fromDate, toDate }) {
  const { baseStatus, nextServiceDate, bookedUntil } = vehicle;
  if (baseStatus !== 'available') return baseStatus;
  if (!hasEnoughSeats(vehicle, passengers)) return 'not_enough_seats';
  if (nextServiceDate && nextServiceDate >= fromDate && nextServiceDate <= toDate) return 'service_day';
  return bookedUntil ? 'booked' : null;
}

export function getDriverUnavailableReason({ isActiveDriver, absentUntil, bookedUntil }) {
  if (!isActiveDriver) return 'inactive';
  if (absentUntil) return 'absent';
  return bookedUntil ? 'booked' : null;
}

/** Free candidates first, then those that finished early, then the unavailable ones by reason. */
function getAvailabilityRank({ unavailableReason, hasFinishedEarly }, reasons) {
  return unavailableReason ? 2 + reasons.indexOf(unavailableReason) : Number(hasFinishedEarly);
}

function compareVehicles(first, second) {
  return (
    getAvailabilityRank(first, VEHICLE_UNAVAILABLE_REASONS) -
      getAvailabilityRank(second, VEHICLE_UNAVAILABLE_REASONS) ||
    (first.distanceKm ?? Number.MAX_VALUE) - (second.distanceKm ?? Number.MAX_VALUE) ||
    first.mileageKm - second.mileageKm
  );
}

function compareDrivers(first, second) {
  return (
    getAvailabilityRank(first, DRIVER_UNAVAILABLE_REASONS) -
      getAvailabilityRank(second, DRIVER_UNAVAILABLE_REASONS) ||
    Number(second.isMissionRequester) - Number(first.isMissionRequester) ||
    first.bookedMinutes - second.bookedMinutes
  );
}

/** Sorts the vehicles as candidates by availability, distance, then mileage. Ties keep their order. */
export function rankVehicles(vehicles, reservation, { windowDates, occupancies }) {
  const pickup = { lat: reservation.pickupLat, lng: reservation.pickupLng };

  function buildCandidate(vehicle) {
    const { id, seats, mileageKm, baseStatus, nextServiceDate } = vehicle;
    const { bookedUntil, hasFinishedEarly } = occupancies.get(id) ?? NO_OCCUPANCY;
    const state = { seats, baseStatus, nextServiceDate, bookedUntil };
    return {
      id,
      mileageKm,
      bookedUntil,
      hasFinishedEarly,
      unavailableReason: getVehicleUnavailableReason(state, reservation.passengers, windowDates),
      distanceKm: vehicle.lat === null ? null : getHaversineDistanceKm(vehicle, pickup),
    };
  }
  return vehicles.map(buildCandidate).sort(compareVehicles);
}

/** Sorts the drivers as candidates by availability, with the requester of a mission first, then by booked minutes. */
export function rankDrivers(drivers, reservation, { occupancies, absenceEndDates, bookedMinutes }) {
  function buildCandidate({ id, isActiveDriver }) {
    const { bookedUntil, hasFinishedEarly } = occupancies.get(id) ?? NO_OCCUPANCY;
    const absentUntil = absenceEndDates.get(id) ?? null;
    return {
      id,
      bookedUntil,
      hasFinishedEarly,
      absentUntil,
      bookedMinutes: Math.round(bookedMinutes.get(id) ?? 0),
      unavailableReason: getDriverUnavailableReason({ isActiveDriver, absentUntil, bookedUntil }),
      isMissionRequester: reservation.purpose === 'mission' && id === reservation.requesterId,
    };
  }
  return drivers.map(buildCandidate).sort(compareDrivers);
}

function isFree(candidate) {
  return !candidate.unavailableReason && !candidate.hasFinishedEarly;
}

export function selectCandidate(rankedCandidates, currentId, assignMode) {
  const current = rankedCandidates.find((candidate) => candidate.id === currentId);
  // A dispatcher who picked a candidate that finished early has accepted it.
  const isCurrentKept = current && (assignMode === 'manual' ? !current.unavailableReason : isFree(current));
  return isCurrentKept ? current : rankedCandidates.find(isFree);
}

/** The best-ranked candidate came closest to fitting, so its reason is the cause. */
function getUnassignedCause([bestCandidate], causesByReason, causeWithoutCandidates) {
  if (!bestCandidate) return causeWithoutCandidates;
  return causesByReason[bestCandidate.unavailableReason ?? 'booked'];
}

export function buildUnassignedValues(unassignedCause) {
  return { status: 'requested', vehicleId: null, driverId: null, unassignedCause };
}

export function buildAssignedValues(vehicleId, driverId) {
  return { status: 'assigned', vehicleId, driverId, unassignedCause: null };
}

/** The outcome of automatic assignment among ranked candidates. A current vehicle or driver that is free stays. */
export function selectAssignment({ vehicles, drivers }, { vehicleId, driverId, assignMode } = {}) {
  const vehicle = selectCandidate(vehicles, vehicleId, assignMode);
  if (!vehicle) {
    return buildUnassignedValues(getUnassignedCause(vehicles, CAUSES_BY_VEHICLE_REASON, 'no_vehicles'));
  }
  const driver = selectCandidate(drivers, driverId, assignMode);
  if (!driver)
    return buildUnassignedValues(getUnassignedCause(drivers, CAUSES_BY_DRIVER_REASON, 'no_drivers'));
  return buildAssignedValues(vehicle.id, driver.id);
}
