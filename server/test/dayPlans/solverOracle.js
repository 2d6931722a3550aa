import { estimateTravel } from '../../src/rules/travel.js';

// The rules and the two baselines, written without the solver's code. A plan maps trip ids to assignments.

function getTravel(day, previous, next) {
  if (previous.destLat === null) return { distanceKm: 0, durationMinutes: 0 };
  const from = { lat: previous.destLat, lng: previous.destLng };
  return estimateTravel(from, { lat: next.pickupLat, lng: next.pickupLng }, day.averageSpeedKmh);
}

function canFollow(day, previous, next) {
  return !next || previous.endAt + getTravel(day, previous, next).durationMinutes * 60_000 <= next.startAt;
}

function findNeighbours(day, plan, trip, field, resource) {
  const trips = day.trips.filter((other) => other === trip || plan.get(other.id)?.[field] === resource.id);
  const index = trips.indexOf(trip);
  return { previous: trips[index - 1] ?? resource.origin, next: trips[index + 1] ?? resource.nextTrip };
}

function hasTime(day, plan, trip, field, resource) {
  const { previous, next } = findNeighbours(day, plan, trip, field, resource);
  return canFollow(day, previous, trip) && canFollow(day, trip, next);
}

function isVehicleValid(day, plan, trip, vehicle) {
  return (
    vehicle.baseStatus === 'available' &&
    vehicle.seats > trip.passengers &&
    ![trip.fromDate, trip.toDate].includes(vehicle.nextServiceDate) &&
    hasTime(day, plan, trip, 'vehicleId', vehicle)
  );
}

function isDriverValid(day, plan, trip, driver) {
  return (
    driver.isActiveDriver &&
    !driver.absences.some(({ fromDate }) => [trip.fromDate, trip.toDate].includes(fromDate)) &&
    [null, driver.id].includes(trip.requiredDriverId) &&
    hasTime(day, plan, trip, 'driverId', driver)
  );
}

function findById(records, id) {
  return records.find((record) => record.id === id);
}

function getApproachKm(day, plan, trip, vehicle) {
  return getTravel(day, findNeighbours(day, plan, trip, 'vehicleId', vehicle).previous, trip).distanceKm;
}

export function isAssignmentValid(day, plan, trip) {
  const { vehicleId, driverId } = plan.get(trip.id);
  return (
    isVehicleValid(day, plan, trip, findById(day.vehicles, vehicleId)) &&
    isDriverValid(day, plan, trip, findById(day.drivers, driverId))
  );
}

export function measurePlan(day, plan) {
  const approachesKm = day.trips
    .filter((trip) => plan.has(trip.id))
    .map((trip) => getApproachKm(day, plan, trip, findById(day.vehicles, plan.get(trip.id).vehicleId)));
  return { assignedCount: plan.size, emptyKm: approachesKm.reduce((sum, km) => sum + km, 0) };
}

/** Adds `trip` to `plan` on the first of `vehicles` that can take it, with the first driver who can. */
export function assignToFirstValid(day, plan, trip, vehicles) {
  const vehicle = vehicles.find((candidate) => isVehicleValid(day, plan, trip, candidate));
  const driver = day.drivers.find((candidate) => isDriverValid(day, plan, trip, candidate));
  if (vehicle && driver) plan.set(trip.id, { vehicleId: vehicle.id, driverId: driver.id });
}

export function planNearestVehicle(day) {
  const plan = new Map(
    day.trips.filter((trip) => trip.isFixed && trip.vehicleId).map((trip) => [trip.id, trip]),
  );
  for (const trip of day.trips.filter(({ isFixed }) => !isFixed)) {
    const getKm = (vehicle) => getApproachKm(day, plan, trip, vehicle);
    assignToFirstValid(
      day,
      plan,
      trip,
      day.vehicles.toSorted((first, second) => getKm(first) - getKm(second)),
    );
  }
  return plan;
}

/** The measure of the best of all plans for a day without fixed trips and with enough drivers. */
export function findOptimum(
  day,
  trips = day.trips,
  lastStops = day.vehicles.map((vehicle) => vehicle.origin),
) {
  if (trips.length === 0) return { assignedCount: 0, emptyKm: 0 };
  const [trip, ...laterTrips] = trips;
  const outcomes = lastStops.flatMap((lastStop, index) => {
    if (!canFollow(day, lastStop, trip)) return [];
    const { assignedCount, emptyKm } = findOptimum(day, laterTrips, lastStops.with(index, trip));
    return { assignedCount: assignedCount + 1, emptyKm: emptyKm + getTravel(day, lastStop, trip).distanceKm };
  });
  return [findOptimum(day, laterTrips, lastStops), ...outcomes].sort(
    (first, second) => second.assignedCount - first.assignedCount || first.emptyKm - second.emptyKm,
  )[0];
}
