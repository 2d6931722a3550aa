import { getDriverUnavailableReason, getVehicleUnavailableReason } from '../assignment.js';

/** A fixed trip is exempt: a dispatcher may have picked a vehicle or driver that finished early. */
function getBlockedReason(resource, trip) {
  return !trip.isFixed && trip.startAt < resource.blockedUntil ? 'booked' : null;
}

/** Why `vehicle` cannot take `trip` whatever else the plan gives it, or null. */
export function getVehicleReason(vehicle, trip) {
  return getVehicleUnavailableReason(vehicle, trip.passengers, trip) ?? getBlockedReason(vehicle, trip);
}

/** Why `driver` cannot take `trip` whatever else the plan gives them, or null. */
export function getDriverReason(driver, trip) {
  const absence = driver.absences.find(
    ({ fromDate, toDate }) => fromDate <= trip.toDate && toDate >= trip.fromDate,
  );
  const availability = { isActiveDriver: driver.isActiveDriver, absentUntil: absence?.toDate };
  return getDriverUnavailableReason(availability) ?? getBlockedReason(driver, trip);
}

export function isVehicleEligible(vehicle, trip) {
  return !getVehicleReason(vehicle, trip);
}

export function isDriverEligible(driver, trip) {
  return (trip.requiredDriverId ?? driver.id) === driver.id && !getDriverReason(driver, trip);
}
