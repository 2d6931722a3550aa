const EARTH_RADIUS_KM = 6371.0088;
// The server's factor, so that the driver and the dispatcher see the same estimate.
const ROAD_DETOUR_FACTOR = 1.3;

const convertToRadians = (degrees) => (degrees * Math.PI) / 180;
const getHaversine = (degrees) => Math.sin(convertToRadians(degrees) / 2) ** 2;

/** The great-circle distance between two `{ lat, lng }` points. */
export function getDistanceKm(from, to) {
  const latitudeScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  const haversine = getHaversine(to.lat - from.lat) + latitudeScale * getHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A reservation's two stops, each `{ address, lat, lng }`. */
export function getStops({ pickupAddress, pickupLat, pickupLng, destAddress, destLat, destLng }) {
  return {
    pickup: { address: pickupAddress, lat: pickupLat, lng: pickupLng },
    destination: { address: destAddress, lat: destLat, lng: destLng },
  };
}

/** A reservation's `progress` from a position that the server may not have yet. `now` is in epoch milliseconds. */
export function estimateProgress(reservation, position, { averageSpeedKmh, now }) {
  const stops = getStops(reservation);
  const nextStop = reservation.pickupReachedAt ? 'destination' : 'pickup';
  const straightKm = getDistanceKm(position, stops[nextStop]);
  const totalKm = getDistanceKm(stops.pickup, stops.destination);
  const remainingKm = straightKm * ROAD_DETOUR_FACTOR;

  return {
    ...position,
    nextStop,
    remainingKm,
    estimatedArrivalAt: new Date(now + (remainingKm / averageSpeedKmh) * 3_600_000).toISOString(),
    fractionDone: nextStop === 'destination' && straightKm < totalKm ? 1 - straightKm / totalKm : 0,
  };
}
