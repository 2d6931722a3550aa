import sql from 'sql-template-tag';
import { buildInsertValues } from './sqlFragments.js';
import { IS_USER_ACTIVE } from './users.js';

export async function insertSession(db, session) {
  await db.executeStatement(sql`INSERT INTO sessions ${buildInsertValues(session)}`);
}

/** Reads everything that a request needs to know about its caller in one round trip. */
export function findSession(db, tokenHash) {
  return db.queryRow(
    sql`
      SELECT
        sessions.last_used_at, sessions.user_id, users.client_id, users.is_driver, users.language,
        ${IS_USER_ACTIVE} AS is_active,
        profiles.privileges AS profile_privileges,
        users.org_id, organizations.name AS organization_name, organizations.mode, organizations.time_zone,
        organizations.average_speed_kmh
      FROM sessions
      JOIN users ON users.id = sessions.user_id
      LEFT JOIN profiles ON profiles.id = users.profile_id
      LEFT JOIN organizations ON organizations.id = users.org_id
      LEFT JOIN clients ON clients.id = users.client_id
      WHERE sessions.token_hash = ${tokenHash}`,
    { prepare: true },
  );
}

export async function updateSessionLastUse(db, tokenHash, lastUsedAt) {
  await db.executeStatement(
    sql`UPDATE sessions SET last_used_at = ${lastUsedAt} WHERE token_hash = ${tokenHash}`,
  );
}

export async function deleteSession(db, tokenHash) {
  await db.executeStatement(sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`);
}

export async function deleteUserSessions(db, userId, { exceptTokenHash = null } = {}) {
  await db.executeStatement(
    sql`DELETE FROM sessions WHERE user_id = ${userId} AND token_hash IS DISTINCT FROM ${exceptTokenHash}`,
  );
}

export async function deleteClientSessions(db, clientId) {
  await db.executeStatement(
    sql`DELETE FROM sessions WHERE user_id IN (SELECT id FROM users WHERE client_id = ${clientId})`,
  );
}

export async function deleteSessionsUnusedSince(db, cutoff) {
  await db.executeStatement(sql`DELETE FROM sessions WHERE last_used_at < ${cutoff}`);
}
