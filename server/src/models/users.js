import sql from 'sql-template-tag';
import { findNamePage } from './namePages.js';
import { buildAssignments, buildInsertValues, buildTextMatch } from './sqlFragments.js';

/** Needs a left join of `clients`. */
export const IS_USER_ACTIVE = sql`(users.active AND coalesce(clients.active, true))`;

const USER_STATUS = sql`
  CASE
    WHEN NOT users.active THEN 'deactivated'
    WHEN users.password_hash IS NULL THEN 'invited'
    ELSE 'active'
  END`;

export const USER_COLUMNS = sql`
  users.id, users.org_id, users.display_name, users.email, users.phone, users.language,
  users.profile_id, profiles.name AS profile_name, users.client_id, clients.name AS client_name,
  users.is_driver, users.active, users.email_notifications, users.is_invite_deferred, users.created_at,
  ${USER_STATUS} AS status`;

export const USER_TABLES = sql`
  users
  LEFT JOIN profiles ON profiles.id = users.profile_id
  LEFT JOIN clients ON clients.id = users.client_id`;

const SELECT_MANAGED_USERS = sql`
  SELECT ${USER_COLUMNS}, profiles.privileges AS profile_privileges FROM ${USER_TABLES}`;

const SELECT_PEOPLE = sql`
  SELECT
    users.id, users.display_name, users.is_driver, users.client_id, clients.name AS client_name,
    ${IS_USER_ACTIVE} AS active
  FROM ${USER_TABLES}`;

const SELECT_CREDENTIALS = sql`
  SELECT users.id AS user_id, users.password_hash, ${IS_USER_ACTIVE} AS is_active FROM ${USER_TABLES}`;

const USER_ORDER = { nameColumn: sql`users.display_name`, idColumn: sql`users.id`, nameField: 'displayName' };

export function buildUserScope({ actor, organization }) {
  const organizationCondition = sql`users.org_id = ${organization.id}`;
  return actor.clientId
    ? sql`${organizationCondition} AND users.client_id = ${actor.clientId}`
    : organizationCondition;
}

export function findUserPage(context, { q, status, profileId, clientId, isDriver, ...page }) {
  const conditions = [
    buildUserScope(context),
    q && buildTextMatch(sql`users.display_name || ' ' || users.email`, q),
    status && sql`${USER_STATUS} = ${status}`,
    profileId && sql`users.profile_id = ${profileId}`,
    clientId && sql`users.client_id = ${clientId}`,
    isDriver !== undefined && sql`users.is_driver = ${isDriver}`,
  ];
  return findNamePage(context.db, { select: SELECT_MANAGED_USERS, ...USER_ORDER }, conditions, page);
}

export function findPersonPage(context, { q, isDriver, active, ...page }) {
  const conditions = [
    buildUserScope(context),
    q && buildTextMatch(sql`users.display_name`, q),
    isDriver !== undefined && sql`users.is_driver = ${isDriver}`,
    active !== undefined && sql`${IS_USER_ACTIVE} = ${active}`,
  ];
  return findNamePage(context.db, { select: SELECT_PEOPLE, ...USER_ORDER }, conditions, page);
}

/** A user in the caller's scope, with `profilePrivileges`. */
export function findManagedUser(context, userId) {
  return context.db.queryRow(
    sql`${SELECT_MANAGED_USERS} WHERE ${buildUserScope(context)} AND users.id = ${userId}`,
  );
}

/** Applies no scope: never pass it an id from a request. */
export function findUser(db, userId) {
  return db.queryRow(sql`SELECT ${USER_COLUMNS} FROM ${USER_TABLES} WHERE users.id = ${userId}`);
}

export function findCredentials(db, email) {
  return db.queryRow(sql`${SELECT_CREDENTIALS} WHERE users.email = ${email}`);
}

/** Every transaction that changes a user's password or codes takes this lock first. */
export async function lockCredentials(db, userId) {
  // A separate statement, because a join that waited for the lock would return the client as it was before.
  await db.executeStatement(sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);
  return db.queryRow(sql`${SELECT_CREDENTIALS} WHERE users.id = ${userId}`);
}

/** True when a user who can sign in, and whom no client caps, holds all of `privileges`. */
export async function hasActiveUserWithPrivileges(db, orgId, privileges, { exceptUserIds = [] } = {}) {
  const user = await db.queryRow(sql`
    SELECT users.id FROM ${USER_TABLES}
    WHERE profiles.org_id = ${orgId} AND profiles.privileges @> ${privileges}
      AND ${USER_STATUS} = 'active' AND users.client_id IS NULL AND users.id <> ALL(${exceptUserIds})
    LIMIT 1`);
  return user !== null;
}

export async function insertUser(db, values) {
  const { id } = await db.queryRow(sql`INSERT INTO users ${buildInsertValues(values)} RETURNING id`);
  return findUser(db, id);
}

export async function updateUser(db, userId, changes) {
  await db.executeStatement(sql`UPDATE users SET ${buildAssignments(changes)} WHERE id = ${userId}`);
  return findUser(db, userId);
}

export async function deleteUsersWithoutOrganization(db, emails) {
  await db.executeStatement(sql`DELETE FROM users WHERE email = ANY(${emails}) AND org_id IS NULL`);
}
