/** @import { TrackedTrip, TrackingLink, TrackingLinkStatus } from './generated/schema' */

/** @returns {Promise<TrackingLinkStatus>} */
export function getTrackingLinkStatus(client, reservationId) {
  return client.get(`/reservations/${reservationId}/tracking-link`);
}

/** @returns {Promise<TrackingLink>} */
export function createTrackingLink(client, reservationId) {
  return client.post(`/reservations/${reservationId}/tracking-link`);
}

export function revokeTrackingLinks(client, reservationId) {
  return client.delete(`/reservations/${reservationId}/tracking-link`);
}

/** @returns {Promise<TrackedTrip>} */
export function getTrackedTrip(client, token) {
  return client.get(`/tracking/${token}`);
}
