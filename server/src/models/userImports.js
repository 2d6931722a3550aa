import sql from 'sql-template-tag';
import { buildUserScope, IS_USER_ACTIVE, USER_COLUMNS, USER_TABLES } from './users.js';

function buildValuesTable(users) {
  return sql`
    json_to_recordset(${JSON.stringify(users)}::json) AS imported (
      id uuid, email text, "displayName" text, phone text, language text, "profileId" uuid, "clientId" uuid,
      "isDriver" boolean, active boolean, "isInviteDeferred" boolean
    )`;
}

/** The lock of `lockCredentials`, for many users. */
export async function lockUsersByEmails(context, emails) {
  await context.db.executeStatement(sql`
    SELECT FROM users WHERE ${buildUserScope(context)} AND email = ANY(${emails}) ORDER BY id FOR NO KEY UPDATE`);
}

export function findUsersByEmails(context, emails) {
  return context.db.queryRows(sql`
    SELECT
      ${USER_COLUMNS}, profiles.privileges AS profile_privileges, ${IS_USER_ACTIVE} AS is_active,
      clients.active IS NOT false AS is_client_active, users.password_hash IS NOT NULL AS has_password
    FROM ${USER_TABLES} WHERE ${buildUserScope(context)} AND users.email = ANY(${emails})`);
}

/** The accounts with these addresses that belong to another organization or to none. */
export function findForeignAccounts({ db, organization }, emails) {
  return db.queryRows(sql`
    SELECT email, org_id FROM users WHERE email = ANY(${emails}) AND org_id IS DISTINCT FROM ${organization.id}`);
}

export function findImportProfiles({ db, organization }) {
  return db.queryRows(
    sql`SELECT id, name, privileges, marks_driver FROM profiles WHERE org_id = ${organization.id}`,
  );
}

export function findImportClients({ db, organization }) {
  return db.queryRows(sql`SELECT id, name, active FROM clients WHERE org_id = ${organization.id}`);
}

export async function insertUsers({ db, organization, now }, users) {
  await db.executeStatement(sql`
    INSERT INTO users (
      org_id, email, display_name, phone, language, profile_id, client_id, is_driver, active, is_invite_deferred,
      created_at
    )
    SELECT
      ${organization.id}, email, "displayName", phone, language, "profileId", "clientId", "isDriver", active,
      "isInviteDeferred", ${now}
    FROM ${buildValuesTable(users)}`);
}

/** Each element has an `id` and the fields to change. */
export async function updateUsers(db, changes) {
  await db.executeStatement(sql`
    UPDATE users SET
      display_name = coalesce("displayName", display_name),
      phone = coalesce(imported.phone, users.phone),
      profile_id = coalesce("profileId", profile_id),
      client_id = coalesce("clientId", client_id),
      is_driver = coalesce("isDriver", is_driver),
      active = coalesce(imported.active, users.active),
      is_invite_deferred = coalesce("isInviteDeferred", is_invite_deferred)
    FROM ${buildValuesTable(changes)} WHERE users.id = imported.id`);
}
