import sql from 'sql-template-tag';
import { findNamePage } from './namePages.js';
import { buildInsertValues } from './sqlFragments.js';
import { IS_USER_ACTIVE } from './users.js';

const API_KEY_STATUS = sql`CASE WHEN api_keys.revoked_at IS NULL THEN 'active' ELSE 'revoked' END`;

const API_KEY_SOURCE = {
  select: sql`
    SELECT
      api_keys.id, api_keys.name, api_keys.profile_id, profiles.name AS profile_name, api_keys.creator_id,
      users.display_name AS creator_name, api_keys.token_suffix, api_keys.created_at, api_keys.last_used_at,
      api_keys.revoked_at, ${API_KEY_STATUS} AS status
    FROM api_keys
    JOIN users ON users.id = api_keys.creator_id
    LEFT JOIN profiles ON profiles.id = api_keys.profile_id`,
  nameColumn: sql`api_keys.name`,
  idColumn: sql`api_keys.id`,
  nameField: 'name',
};

function buildApiKeyScope({ organization }) {
  return sql`api_keys.org_id = ${organization.id}`;
}

export function findApiKeyPage(context, { status, ...page }) {
  const conditions = [buildApiKeyScope(context), status && sql`${API_KEY_STATUS} = ${status}`];
  return findNamePage(context.db, API_KEY_SOURCE, conditions, page);
}

export function findApiKey(context, apiKeyId) {
  return context.db.queryRow(
    sql`${API_KEY_SOURCE.select} WHERE ${buildApiKeyScope(context)} AND api_keys.id = ${apiKeyId}`,
  );
}

export function findActiveKeysOfInactiveCreators(context) {
  return context.db.queryRows(sql`
    ${API_KEY_SOURCE.select} LEFT JOIN clients ON clients.id = users.client_id
    WHERE ${buildApiKeyScope(context)} AND api_keys.revoked_at IS NULL AND NOT ${IS_USER_ACTIVE}`);
}

export async function countActiveApiKeys(context) {
  const { count } = await context.db.queryRow(
    sql`SELECT count(*) FROM api_keys WHERE ${buildApiKeyScope(context)} AND revoked_at IS NULL`,
  );
  return count;
}

export async function insertApiKey(db, values) {
  const { id } = await db.queryRow(sql`INSERT INTO api_keys ${buildInsertValues(values)} RETURNING id`);
  return id;
}

export async function updateApiKeyLastUse(db, apiKeyId, lastUsedAt) {
  await db.executeStatement(sql`UPDATE api_keys SET last_used_at = ${lastUsedAt} WHERE id = ${apiKeyId}`);
}

export async function markApiKeysRevoked(db, apiKeyIds, revokedAt) {
  await db.executeStatement(sql`UPDATE api_keys SET revoked_at = ${revokedAt} WHERE id = ANY(${apiKeyIds})`);
}
