import sql from 'sql-template-tag';

export async function wasEverDriver(db, reservationId, userId) {
  const rowCount = await db.executeStatement(
    sql`SELECT FROM reservation_drivers WHERE reservation_id = ${reservationId} AND driver_id = ${userId}`,
  );
  return rowCount > 0;
}

export async function hasTripInProgress(db, { vehicleId, driverId }) {
  const rowCount = await db.executeStatement(sql`
    SELECT FROM reservations
    WHERE status = 'in_progress' AND (vehicle_id = ${vehicleId} OR driver_id = ${driverId})`);
  return rowCount > 0;
}
