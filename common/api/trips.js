/** @import { CompleteTrip, Reservation, StartTrip } from './generated/schema' */
import { withIdempotencyKey } from './client';

/**
 * @param {StartTrip} values
 * @returns {Promise<Reservation>}
 */
export function startTrip(client, reservationId, values, idempotencyKey) {
  return client.post(`/reservations/${reservationId}/start`, values, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {CompleteTrip} values
 * @returns {Promise<Reservation>}
 */
export function completeTrip(client, reservationId, values, idempotencyKey) {
  return client.post(`/reservations/${reservationId}/complete`, values, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {boolean} positionShared
 * @returns {Promise<Reservation>}
 */
export function setPositionSharing(client, reservationId, positionShared) {
  return client.put(`/reservations/${reservationId}/position-sharing`, { positionShared });
}
