import sql from 'sql-template-tag';
import { buildPage } from './pages.js';
import { buildAssignments, buildInsertValues, buildTextMatch, joinConditions } from './sqlFragments.js';

const SELECT_SAVED_ADDRESSES = sql`
  SELECT saved_addresses.*, clients.name AS client_name
  FROM saved_addresses LEFT JOIN clients ON clients.id = saved_addresses.client_id`;

const SORT_KEY = sql`normalize_search_text(saved_addresses.name), saved_addresses.id`;

export function buildSavedAddressScope({ organization, actor }) {
  return joinConditions([
    sql`saved_addresses.org_id = ${organization.id}`,
    actor.clientId && sql`saved_addresses.client_id = ${actor.clientId}`,
  ]);
}

export async function findSavedAddressPage(context, { q, clientId, cursor, limit }) {
  const conditions = joinConditions([
    buildSavedAddressScope(context),
    q && buildTextMatch(sql`saved_addresses.name || ' ' || saved_addresses.address`, q),
    clientId && sql`saved_addresses.client_id = ${clientId}`,
    cursor && sql`(${SORT_KEY}) > (normalize_search_text(${cursor[0]}), ${cursor[1]})`,
  ]);
  const rows = await context.db.queryRows(
    sql`${SELECT_SAVED_ADDRESSES} WHERE ${conditions} ORDER BY ${SORT_KEY} LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (savedAddress) => [savedAddress.name, savedAddress.id]);
}

/** Those that search offers: all in the caller's scope, apart from a deactivated client's. */
export function findOfferedSavedAddresses(context) {
  return context.db.queryRows(
    sql`
      ${SELECT_SAVED_ADDRESSES}
      WHERE ${buildSavedAddressScope(context)} AND clients.active IS NOT false
      ORDER BY ${SORT_KEY}`,
    { prepare: true },
  );
}

export function findSavedAddress(context, savedAddressId) {
  return context.db.queryRow(sql`
    ${SELECT_SAVED_ADDRESSES}
    WHERE ${buildSavedAddressScope(context)} AND saved_addresses.id = ${savedAddressId}`);
}

export async function countSavedAddresses({ db, organization }) {
  const { count } = await db.queryRow(
    sql`SELECT count(*) FROM saved_addresses WHERE org_id = ${organization.id}`,
  );
  return count;
}

/** Returns the new address's id. */
export async function insertSavedAddress(db, values) {
  const { id } = await db.queryRow(
    sql`INSERT INTO saved_addresses ${buildInsertValues(values)} RETURNING id`,
  );
  return id;
}

export async function updateSavedAddress(db, savedAddressId, changes) {
  await db.executeStatement(
    sql`UPDATE saved_addresses SET ${buildAssignments(changes)} WHERE id = ${savedAddressId}`,
  );
}

export async function deleteSavedAddress(db, savedAddressId) {
  await db.executeStatement(sql`DELETE FROM saved_addresses WHERE id = ${savedAddressId}`);
}
