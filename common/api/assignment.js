/** @import { AssignReservation, Candidates, Reassignment, ReassignReservations, Reservation, ReservationVersion, operations } from './generated/schema' */
import { postReservationAction } from './reservations';

/**
 * @param {operations['listCandidates']['parameters']['query']} query
 * @returns {Promise<Candidates>}
 */
export function listCandidates(client, reservationId, query) {
  return client.get(`/reservations/${reservationId}/candidates`, { params: query });
}

/**
 * @param {AssignReservation} values
 * @returns {Promise<Reservation>}
 */
export function assignReservation(client, reservationId, values) {
  return postReservationAction(client, reservationId, 'assign', values);
}

/**
 * @param {ReservationVersion} values
 * @returns {Promise<Reservation>}
 */
export function unassignReservation(client, reservationId, values) {
  return postReservationAction(client, reservationId, 'unassign', values);
}

/**
 * @param {ReassignReservations} resource
 * @returns {Promise<Reassignment>}
 */
export function reassignReservations(client, resource) {
  return client.post('/reservations/reassign', resource);
}
