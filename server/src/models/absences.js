import sql, { join } from 'sql-template-tag';
import { ABSENCE_WRITE_PRIVILEGES } from '../rules/absences.js';
import { hasAnyPrivilege } from '../rules/privileges.js';
import { buildPage } from './pages.js';
import { joinConditions } from './sqlFragments.js';

const SELECT_ABSENCES = sql`
  SELECT absences.id, absences.driver_id, users.display_name AS driver_name, absences.from_date, absences.to_date
  FROM absences JOIN users ON users.id = absences.driver_id`;

/** Those who manage absences read all of them; anyone else reads their own. */
export function buildAbsenceScope({ actor, organization }) {
  return joinConditions([
    sql`absences.org_id = ${organization.id}`,
    !hasAnyPrivilege(actor, ABSENCE_WRITE_PRIVILEGES) && sql`absences.driver_id = ${actor.userId}`,
  ]);
}

export async function findAbsencePage(context, { driverId, fromDate, toDate, cursor, limit }) {
  const conditions = joinConditions([
    buildAbsenceScope(context),
    driverId && sql`absences.driver_id = ${driverId}`,
    fromDate && sql`absences.to_date >= ${fromDate}`,
    toDate && sql`absences.from_date <= ${toDate}`,
    cursor && sql`(absences.from_date, absences.id) > (${join(cursor)})`,
  ]);
  const rows = await context.db.queryRows(
    sql`${SELECT_ABSENCES} WHERE ${conditions} ORDER BY absences.from_date, absences.id LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (absence) => [absence.fromDate, absence.id]);
}

export function findAbsence(context, absenceId) {
  return context.db.queryRow(
    sql`${SELECT_ABSENCES} WHERE ${buildAbsenceScope(context)} AND absences.id = ${absenceId}`,
  );
}

/** Returns null when `driverId` is no driver of the organization. */
export async function insertAbsence(context, { driverId, fromDate, toDate }) {
  const row = await context.db.queryRow(sql`
    INSERT INTO absences (org_id, driver_id, from_date, to_date)
    SELECT org_id, id, ${fromDate}, ${toDate} FROM users
    WHERE org_id = ${context.organization.id} AND id = ${driverId} AND is_driver
    RETURNING id`);
  return row && findAbsence(context, row.id);
}

export async function deleteAbsence(db, absenceId) {
  await db.executeStatement(sql`DELETE FROM absences WHERE id = ${absenceId}`);
}
