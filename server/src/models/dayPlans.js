import sql from 'sql-template-tag';
import { buildReservationSelect } from './reservations.js';
import { buildAssignments, buildInsertValues } from './sqlFragments.js';

export function insertDayPlan({ db, now, organization }, date) {
  const values = { orgId: organization.id, date, status: 'pending', createdAt: now };
  return db.queryRow(sql`INSERT INTO day_plans ${buildInsertValues(values)} RETURNING id`);
}

export function findDayPlan({ db, organization }, dayPlanId) {
  return db.queryRow(sql`
    SELECT id, date, status, fingerprint, preview, created_at FROM day_plans
    WHERE org_id = ${organization.id} AND id = ${dayPlanId}`);
}

export async function updateDayPlan(db, dayPlanId, changes) {
  await db.executeStatement(sql`UPDATE day_plans SET ${buildAssignments(changes)} WHERE id = ${dayPlanId}`);
}

export async function deleteDayPlansBefore(db, instant) {
  await db.executeStatement(sql`DELETE FROM day_plans WHERE created_at < ${instant}`);
}

export function findReservationsByIds(context, reservationIds) {
  return context.db.queryRows(sql`
    ${buildReservationSelect(context)}
    WHERE reservations.org_id = ${context.organization.id} AND reservations.id = ANY(${reservationIds})
    ORDER BY reservations.start_at, reservations.id`);
}

/**
 * One statement for all: the deferrable overlap constraints are checked at its end, so trips can swap vehicles.
 *
 * @param {{ id, status, vehicleId, driverId, unassignedCause }[]} updates
 */
export async function updateAssignments({ db, now, organization }, updates) {
  await db.executeStatement(sql`
    WITH updated AS (
      UPDATE reservations SET
        status = updates.status, vehicle_id = updates."vehicleId", driver_id = updates."driverId",
        unassigned_cause = updates."unassignedCause", assign_mode = 'auto', updated_at = ${now},
        version = version + 1
      FROM json_to_recordset(${JSON.stringify(updates)})
        AS updates (id uuid, status text, "vehicleId" uuid, "driverId" uuid, "unassignedCause" text)
      WHERE reservations.org_id = ${organization.id} AND reservations.id = updates.id
      RETURNING reservations.id, reservations.driver_id
    )
    INSERT INTO reservation_drivers (reservation_id, driver_id)
    SELECT id, driver_id FROM updated WHERE driver_id IS NOT NULL
    ON CONFLICT DO NOTHING`);
}
