import sql from 'sql-template-tag';
import { findNamePage } from './namePages.js';
import { buildAssignments, buildInsertValues, buildTextMatch } from './sqlFragments.js';

const CLIENT_COLUMNS = sql`
  id, org_id, name, contact_label, active,
  (SELECT count(*) FROM users WHERE users.client_id = clients.id AND users.active) AS user_count`;

const CLIENT_SOURCE = {
  select: sql`SELECT ${CLIENT_COLUMNS} FROM clients`,
  nameColumn: sql`name`,
  idColumn: sql`id`,
  nameField: 'name',
};

export function buildClientScope({ actor, organization }) {
  return actor.clientId ? sql`clients.id = ${actor.clientId}` : sql`clients.org_id = ${organization.id}`;
}

export function findClientPage(context, { q, active, ...page }) {
  const conditions = [
    buildClientScope(context),
    q && buildTextMatch(sql`name || ' ' || contact_label`, q),
    active !== undefined && sql`active = ${active}`,
  ];
  return findNamePage(context.db, CLIENT_SOURCE, conditions, page);
}

export function findClient(context, clientId) {
  return context.db.queryRow(
    sql`${CLIENT_SOURCE.select} WHERE ${buildClientScope(context)} AND id = ${clientId}`,
  );
}

export async function hasActiveClient(db, orgId) {
  return (await db.queryRow(sql`SELECT id FROM clients WHERE org_id = ${orgId} AND active LIMIT 1`)) !== null;
}

export function insertClient(db, values) {
  return db.queryRow(sql`INSERT INTO clients ${buildInsertValues(values)} RETURNING ${CLIENT_COLUMNS}`);
}

export function updateClient(db, clientId, changes) {
  return db.queryRow(
    sql`UPDATE clients SET ${buildAssignments(changes)} WHERE id = ${clientId} RETURNING ${CLIENT_COLUMNS}`,
  );
}
