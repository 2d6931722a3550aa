import sql from 'sql-template-tag';
import { buildInsertValues } from './sqlFragments.js';
import { IS_USER_ACTIVE } from './users.js';

// pg parses JSON much faster than an array.
const CALLER_COLUMNS = sql`
  users.id AS user_id, users.client_id, users.is_driver, users.language, ${IS_USER_ACTIVE} AS is_active,
  to_json(profiles.privileges) AS profile_privileges,
  users.org_id, organizations.name AS organization_name, organizations.mode, organizations.time_zone,
  organizations.average_speed_kmh, organizations.webhook_event_types`;

const CALLER_JOINS = sql`
  LEFT JOIN profiles ON profiles.id = users.profile_id
  LEFT JOIN organizations ON organizations.id = users.org_id
  LEFT JOIN clients ON clients.id = users.client_id`;

export async function insertSession(db, session) {
  await db.executeStatement(sql`INSERT INTO sessions ${buildInsertValues(session)}`);
}

// LIMIT makes the lookup of each hash a subquery of its own, whose plan does not depend on the batch's size.
async function findSessions(db, tokenHashes) {
  const hexHashes = JSON.stringify(tokenHashes.map((tokenHash) => tokenHash.toString('hex')));
  const rows = await db.queryRows(
    sql`
      SELECT callers.*
      FROM json_array_elements_text(${hexHashes}) WITH ORDINALITY AS hashes (hex_hash, index)
      LEFT JOIN LATERAL (
        SELECT sessions.last_used_at, ${CALLER_COLUMNS}
        FROM sessions JOIN users ON users.id = sessions.user_id ${CALLER_JOINS}
        WHERE sessions.token_hash = decode(hashes.hex_hash, 'hex') LIMIT 1
      ) AS callers ON true
      ORDER BY hashes.index`,
    { prepare: true },
  );
  return rows.map((row) => (row.userId ? row : null));
}

/** Reads everything that a request needs to know about its caller, in a round trip that concurrent requests share. */
export function findSession(db, tokenHash) {
  return db.addToBatch(findSessions, tokenHash);
}

/** The same for an unrevoked API key, whose creator is the caller. */
export function findApiKeyCaller(db, tokenHash) {
  return db.queryRow(
    sql`
      SELECT
        api_keys.id AS api_key_id, api_keys.last_used_at, key_profiles.privileges AS key_privileges,
        ${CALLER_COLUMNS}
      FROM api_keys
      JOIN profiles AS key_profiles ON key_profiles.id = api_keys.profile_id
      JOIN users ON users.id = api_keys.creator_id ${CALLER_JOINS}
      WHERE api_keys.token_hash = ${tokenHash} AND api_keys.revoked_at IS NULL`,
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

export async function deleteUserSessions(db, userIds, { exceptTokenHash = null } = {}) {
  await db.executeStatement(
    sql`DELETE FROM sessions WHERE user_id = ANY(${userIds}) AND token_hash IS DISTINCT FROM ${exceptTokenHash}`,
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
