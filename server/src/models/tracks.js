import sql from 'sql-template-tag';
import { buildAssignments } from './sqlFragments.js';

/** Holds back the trip's ping batches until the transaction ends. */
export async function lockTrack(db, reservationId) {
  await db.executeStatement(sql`SELECT FROM reservations WHERE id = ${reservationId} FOR NO KEY UPDATE`);
}

/** The stored pings in `recordedAt` order, and what the reservation keeps of the deleted ones. */
export async function findTrack(db, reservationId) {
  const track = await db.queryRow(sql`
    SELECT status, pings_deleted_before, deleted_distance_km FROM reservations WHERE id = ${reservationId}`);
  const pings = await db.queryRows(sql`
    SELECT lat, lng, speed_kmh, recorded_at FROM position_pings
    WHERE reservation_id = ${reservationId}
    ORDER BY recorded_at`);
  return { ...track, pings };
}

/** Writes values that derive from pings. They are nobody's edit, so `version` and `updated_at` stay. */
export async function updateTrack(db, reservationId, changes) {
  await db.executeStatement(
    sql`UPDATE reservations SET ${buildAssignments(changes)} WHERE id = ${reservationId}`,
  );
}

/** Trips of any organization that hold a ping older than their `cutoff`, in id order from `afterId`. */
export function findTracksPastRetention(db, { now, afterId, limit }) {
  return db.queryRows(sql`
    SELECT reservations.id, retention.cutoff
    FROM trip_positions
    JOIN reservations ON reservations.id = trip_positions.reservation_id
    JOIN organizations ON organizations.id = reservations.org_id
    CROSS JOIN LATERAL (
      SELECT ${now}::timestamptz - make_interval(days => organizations.position_retention_days) AS cutoff
    ) AS retention
    WHERE (${afterId}::uuid IS NULL OR trip_positions.reservation_id > ${afterId})
      AND (SELECT min(recorded_at) FROM position_pings WHERE reservation_id = reservations.id) < retention.cutoff
    ORDER BY trip_positions.reservation_id
    LIMIT ${limit}`);
}

export async function deletePingsBefore(db, reservationId, cutoff) {
  const condition = sql`reservation_id = ${reservationId} AND recorded_at < ${cutoff}`;
  await db.executeStatement(sql`DELETE FROM position_pings WHERE ${condition}`);
  await db.executeStatement(sql`DELETE FROM trip_positions WHERE ${condition}`);
}
