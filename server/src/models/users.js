import sql from 'sql-template-tag';
import { buildAssignments, buildInsertValues } from './sqlFragments.js';

const SELECT_USERS = sql`
  SELECT
    users.id, users.org_id, users.display_name, users.email, users.phone, users.language,
    users.profile_id, profiles.name AS profile_name, users.client_id, clients.name AS client_name,
    users.is_driver, users.active, users.created_at,
    CASE
      WHEN NOT users.active THEN 'deactivated'
      WHEN users.password_hash IS NULL THEN 'invited'
      ELSE 'active'
    END AS status
  FROM users
  LEFT JOIN profiles ON profiles.id = users.profile_id
  LEFT JOIN clients ON clients.id = users.client_id`;

export function findUser(db, userId) {
  return db.queryRow(sql`${SELECT_USERS} WHERE users.id = ${userId}`);
}

export function findCredentials(db, email) {
  return db.queryRow(sql`
    SELECT users.id AS user_id, users.password_hash, users.active AND coalesce(clients.active, true) AS is_active
    FROM users
    LEFT JOIN clients ON clients.id = users.client_id
    WHERE users.email = ${email}`);
}

export async function insertUser(db, values) {
  const { id } = await db.queryRow(sql`INSERT INTO users ${buildInsertValues(values)} RETURNING id`);
  return findUser(db, id);
}

export async function updateUser(db, userId, changes) {
  await db.executeStatement(sql`UPDATE users SET ${buildAssignments(changes)} WHERE id = ${userId}`);
  return findUser(db, userId);
}
