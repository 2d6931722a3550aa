import sql from 'sql-template-tag';
import { buildAssignments, buildInsertValues } from './sqlFragments.js';

const ORGANIZATION_COLUMNS = sql`id, name, mode, time_zone, average_speed_kmh, position_retention_days, created_at`;

export function insertOrganization(db, values) {
  return db.queryRow(
    sql`INSERT INTO organizations ${buildInsertValues(values)} RETURNING ${ORGANIZATION_COLUMNS}`,
  );
}

export function findOrganization(db, organizationId) {
  return db.queryRow(sql`SELECT ${ORGANIZATION_COLUMNS} FROM organizations WHERE id = ${organizationId}`);
}

export async function hasAnyOrganization(db) {
  return (await db.queryRow(sql`SELECT id FROM organizations LIMIT 1`)) !== null;
}

export function updateOrganization(db, organizationId, changes) {
  return db.queryRow(sql`
    UPDATE organizations SET ${buildAssignments(changes)} WHERE id = ${organizationId}
    RETURNING ${ORGANIZATION_COLUMNS}`);
}
