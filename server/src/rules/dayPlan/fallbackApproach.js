import { getLeg } from '../legs.js';

function getMedianApproachKm(origins, trip, averageSpeedKmh) {
  const distancesKm = Float64Array.from(origins, (origin) => getLeg(origin, trip, averageSpeedKmh).emptyKm);
  return distancesKm.sort()[Math.floor(origins.length / 2)];
}

/**
 * Gives each trip `fallbackApproachKm`, the median distance of the located vehicles to its pickup.
 * At 0 km, a vehicle without a position would take trips from every located one and report the distance as saved.
 *
 * @param {import('./day.js').Day} day
 */
export function addFallbackApproaches(day) {
  const origins = day.vehicles.map((vehicle) => vehicle.origin).filter((origin) => origin.destLat !== null);
  if (origins.length === 0 || origins.length === day.vehicles.length) return day;
  const trips = day.trips.map((trip) => ({
    ...trip,
    fallbackApproachKm: getMedianApproachKm(origins, trip, day.averageSpeedKmh),
  }));
  return { ...day, trips };
}
