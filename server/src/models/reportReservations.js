import sql from 'sql-template-tag';
import { buildReservationScope } from './reservations.js';

/** Returns the reservation when `context.actor` may read it or was ever its driver, else null. */
export function findLinkableReservation(context, reservationId) {
  return context.db.queryRow(
    sql`
      SELECT pickup_address, dest_address, clients.name AS client_name
      FROM reservations LEFT JOIN clients ON clients.id = reservations.client_id
      WHERE reservations.id = ${reservationId} AND (
        (${buildReservationScope(context)}) OR EXISTS (
          SELECT FROM reservation_drivers
          WHERE reservation_id = reservations.id AND reservation_drivers.driver_id = ${context.actor.userId}
        )
      )`,
    { prepare: true },
  );
}

export function findReservationVehicle(db, reservationId) {
  return db.queryRow(sql`
    SELECT plate, make, model FROM vehicles
    WHERE id = (SELECT vehicle_id FROM reservations WHERE reservations.id = ${reservationId})`);
}

/** Locks the reservation's vehicle, if it has one, until the transaction ends. */
export function lockReservationVehicle(db, reservationId) {
  return db.queryRow(
    sql`
      SELECT id, plate, mileage_km FROM vehicles
      WHERE id = (SELECT vehicle_id FROM reservations WHERE reservations.id = ${reservationId})
      FOR NO KEY UPDATE`,
    { prepare: true },
  );
}

export function findAuthorAccess(db, authorId) {
  return db.queryRow(sql`
    SELECT users.client_id, profiles.privileges AS profile_privileges
    FROM users JOIN profiles ON profiles.id = users.profile_id
    WHERE users.id = ${authorId}`);
}
