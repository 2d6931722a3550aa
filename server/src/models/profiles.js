import sql from 'sql-template-tag';
import { buildInsertValues } from './sqlFragments.js';

const PROFILE_COLUMNS = sql`id, org_id, name, privileges, is_default, is_administrator, marks_driver`;

export function insertProfile(db, values) {
  return db.queryRow(sql`INSERT INTO profiles ${buildInsertValues(values)} RETURNING ${PROFILE_COLUMNS}`);
}
