import sql from 'sql-template-tag';
import { findNamePage } from './namePages.js';
import { buildAssignments, buildInsertValues, buildTextMatch } from './sqlFragments.js';

const PROFILE_COLUMNS = sql`
  id, org_id, name, privileges, is_default, is_administrator, marks_driver,
  (SELECT count(*) FROM users WHERE users.profile_id = profiles.id) AS user_count,
  (SELECT count(*) FROM api_keys WHERE api_keys.profile_id = profiles.id AND revoked_at IS NULL) AS api_key_count`;

const PROFILE_SOURCE = {
  select: sql`SELECT ${PROFILE_COLUMNS} FROM profiles`,
  nameColumn: sql`name`,
  idColumn: sql`id`,
  nameField: 'name',
};

function buildProfileScope({ organization }) {
  return sql`profiles.org_id = ${organization.id}`;
}

export function findProfilePage(context, { q, ...page }) {
  const conditions = [buildProfileScope(context), q && buildTextMatch(sql`name`, q)];
  return findNamePage(context.db, PROFILE_SOURCE, conditions, page);
}

export function findProfile(context, profileId) {
  return context.db.queryRow(
    sql`${PROFILE_SOURCE.select} WHERE ${buildProfileScope(context)} AND id = ${profileId}`,
  );
}

export function insertProfile(db, values) {
  return db.queryRow(sql`INSERT INTO profiles ${buildInsertValues(values)} RETURNING ${PROFILE_COLUMNS}`);
}

export function updateProfile(db, profileId, changes) {
  return db.queryRow(
    sql`UPDATE profiles SET ${buildAssignments(changes)} WHERE id = ${profileId} RETURNING ${PROFILE_COLUMNS}`,
  );
}

export async function deleteProfile(db, profileId) {
  await db.executeStatement(sql`DELETE FROM profiles WHERE id = ${profileId}`);
}
