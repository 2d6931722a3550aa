/** @import { MoveReservation, Reservation, Schedule } from './generated/schema' */
import { postReservationAction } from './reservations';

/** @returns {Promise<Schedule>} */
export function getSchedule(client, date) {
  return client.get('/schedule', { params: { date } });
}

/**
 * @param {MoveReservation} values
 * @returns {Promise<Reservation>}
 */
export function moveReservation(client, reservationId, values) {
  return postReservationAction(client, reservationId, 'move', values);
}
