const EARTH_RADIUS_KM = 6371.0088;
const ROAD_DETOUR_FACTOR = 1.3;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance between two `{ lat, lng }` points. */
export function getHaversineDistanceKm(from, to) {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm =
    Math.cos(convertToRadians(from.lat)) *
    Math.cos(convertToRadians(to.lat)) *
    Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + longitudeTerm)));
}

/** An estimate without a road network. */
export function estimateTravel(from, to, averageSpeedKmh) {
  const distanceKm = getHaversineDistanceKm(from, to) * ROAD_DETOUR_FACTOR;
  return { distanceKm, durationMinutes: (distanceKm / averageSpeedKmh) * 60 };
}
