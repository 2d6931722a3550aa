/** @import { Ping, PingBatchResult, Track, VehiclePositionList } from './generated/schema' */

/**
 * @param {Ping[]} pings At most `LIMITS.maxPingsPerRequest`.
 * @returns {Promise<PingBatchResult>}
 */
export function sendPings(client, pings) {
  return client.post('/positions', { pings });
}

/** @returns {Promise<VehiclePositionList>} */
export function listVehiclePositions(client) {
  return client.get('/vehicles/positions');
}

/** @returns {Promise<Track>} */
export function getTrack(client, reservationId) {
  return client.get(`/reservations/${reservationId}/track`);
}
