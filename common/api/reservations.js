/** @import { CancelReservation, CreateReservation, Reservation, ReservationCounts, ReservationPage, TimelinePage, TravelEstimate, UpdateReservation, operations } from './generated/schema' */
import { withIdempotencyKey } from './client';

/** An action succeeds once on a version, so the version is the key that makes its retry safe. */
export function postReservationAction(client, reservationId, action, body) {
  return client.post(
    `/reservations/${reservationId}/${action}`,
    body,
    withIdempotencyKey(`version-${body.version}`),
  );
}

/**
 * @param {operations['listReservations']['parameters']['query']} query
 * @returns {Promise<ReservationPage>}
 */
export function listReservations(client, query) {
  return client.get('/reservations', { params: query });
}

/**
 * @param {operations['countReservations']['parameters']['query']} query
 * @returns {Promise<ReservationCounts>}
 */
export function countReservations(client, query) {
  return client.get('/reservations/counts', { params: query });
}

/** @returns {Promise<Reservation>} */
export function getReservation(client, reservationId) {
  return client.get(`/reservations/${reservationId}`);
}

/**
 * @param {CreateReservation} values
 * @returns {Promise<Reservation>}
 */
export function createReservation(client, values, idempotencyKey) {
  return client.post('/reservations', values, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {UpdateReservation} changes
 * @returns {Promise<Reservation>}
 */
export function updateReservation(client, reservationId, changes, idempotencyKey) {
  return client.patch(`/reservations/${reservationId}`, changes, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {CancelReservation} values
 * @returns {Promise<Reservation>}
 */
export function cancelReservation(client, reservationId, values) {
  return postReservationAction(client, reservationId, 'cancel', values);
}

/**
 * @param {operations['getTimeline']['parameters']['query']} query
 * @returns {Promise<TimelinePage>}
 */
export function getTimeline(client, reservationId, query) {
  return client.get(`/reservations/${reservationId}/timeline`, { params: query });
}

/**
 * @param {operations['getTravelEstimate']['parameters']['query']} query
 * @returns {Promise<TravelEstimate>}
 */
export function getTravelEstimate(client, query) {
  return client.get('/travel-estimate', { params: query });
}
