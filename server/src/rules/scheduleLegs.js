import { getLeg } from './legs.js';

function getScheduleLeg(previousTrip, trip, averageSpeedKmh) {
  if (!previousTrip || trip.status !== 'assigned') return null;
  const origin = { ...previousTrip, endAt: previousTrip.occupiedUntil };
  const { emptyKm, travelMinutes, isReachable } = getLeg(origin, trip, averageSpeedKmh);
  return { emptyKm: Math.round(emptyKm * 10) / 10, travelMinutes: Math.ceil(travelMinutes), isReachable };
}

/** Gives each of `trips` its `vehicleLeg` and `driverLeg` in place of its coordinates. Both lists are in start order. */
export function addScheduleLegs(trips, precedingTrips, averageSpeedKmh) {
  const lastTripsByResourceId = new Map();

  function storeLastTrip(trip) {
    if (trip.vehicleId) lastTripsByResourceId.set(trip.vehicleId, trip).set(trip.driverId, trip);
  }

  precedingTrips.forEach(storeLastTrip);
  return trips.map((trip) => {
    const { pickupLat, pickupLng, destLat, destLng, ...publicFields } = trip;
    const vehicleLeg = getScheduleLeg(lastTripsByResourceId.get(trip.vehicleId), trip, averageSpeedKmh);
    const driverLeg = getScheduleLeg(lastTripsByResourceId.get(trip.driverId), trip, averageSpeedKmh);
    storeLastTrip(trip);
    return { ...publicFields, vehicleLeg, driverLeg };
  });
}
