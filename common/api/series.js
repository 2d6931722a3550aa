/** @import { CancelReservation, CreateSeries, SeriesResult, UpdateReservation } from './generated/schema' */
import { withIdempotencyKey } from './client';
import { postReservationAction } from './reservations';

/**
 * @param {CreateSeries} values
 * @returns {Promise<SeriesResult>}
 */
export function createSeries(client, values, idempotencyKey) {
  return client.post('/reservation-series', values, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {UpdateReservation} changes
 * @returns {Promise<SeriesResult>}
 */
export function updateFollowingOccurrences(client, reservationId, changes, idempotencyKey) {
  return client.patch(
    `/reservations/${reservationId}/following`,
    changes,
    withIdempotencyKey(idempotencyKey),
  );
}

/**
 * @param {CancelReservation} values
 * @returns {Promise<SeriesResult>}
 */
export function cancelFollowingOccurrences(client, reservationId, values) {
  return postReservationAction(client, reservationId, 'cancel-following', values);
}
