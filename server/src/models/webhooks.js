import sql, { join } from 'sql-template-tag';
import { buildPage } from './pages.js';
import { buildAssignments, buildInsertValues, joinConditions } from './sqlFragments.js';

const WEBHOOK_COLUMNS = sql`
  id, url, description, event_types, active, created_at, last_attempt_at, is_failing,
  (
    SELECT count(*) FROM webhook_deliveries WHERE webhook_id = webhooks.id AND status = 'pending'
  ) AS pending_count`;

function buildWebhookScope({ organization }) {
  return sql`webhooks.org_id = ${organization.id}`;
}

export async function findWebhookPage(context, { cursor, limit }) {
  const conditions = [buildWebhookScope(context), cursor && sql`(created_at, id) > (${join(cursor)})`];
  const rows = await context.db.queryRows(sql`
    SELECT ${WEBHOOK_COLUMNS} FROM webhooks WHERE ${joinConditions(conditions)}
    ORDER BY created_at, id LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (webhook) => [webhook.createdAt, webhook.id]);
}

export function findWebhook(context, webhookId) {
  return context.db.queryRow(
    sql`SELECT ${WEBHOOK_COLUMNS} FROM webhooks WHERE ${buildWebhookScope(context)} AND id = ${webhookId}`,
  );
}

export async function countWebhooks(context) {
  const { count } = await context.db.queryRow(
    sql`SELECT count(*) FROM webhooks WHERE ${buildWebhookScope(context)}`,
  );
  return count;
}

export function insertWebhook(db, values) {
  return db.queryRow(sql`INSERT INTO webhooks ${buildInsertValues(values)} RETURNING ${WEBHOOK_COLUMNS}`);
}

export function updateWebhook(db, webhookId, changes) {
  return db.queryRow(
    sql`UPDATE webhooks SET ${buildAssignments(changes)} WHERE id = ${webhookId} RETURNING ${WEBHOOK_COLUMNS}`,
  );
}

export async function deleteWebhook(db, webhookId) {
  await db.executeStatement(sql`DELETE FROM webhooks WHERE id = ${webhookId}`);
}

/** Call it after every change to the organization's webhooks, under its lock. */
export async function refreshSubscribedEventTypes({ db, organization }) {
  await db.executeStatement(sql`
    UPDATE organizations SET webhook_event_types = (
      SELECT array_agg(DISTINCT event_type) FROM webhooks, unnest(event_types) AS event_type
      WHERE org_id = organizations.id AND active)
    WHERE id = ${organization.id}`);
}

/** Returns the webhook with its secret, or null when it is deleted, paused or leased to another job. */
export function acquireWebhookLease(db, webhookId, { now, expiresAt }) {
  return db.queryRow(sql`
    UPDATE webhooks SET lease_expires_at = ${expiresAt}
    WHERE id = ${webhookId} AND active AND (lease_expires_at IS NULL OR lease_expires_at <= ${now})
    RETURNING id, org_id, url, secret`);
}

export async function releaseWebhookLease(db, webhookId, changes) {
  const assignments = buildAssignments({ ...changes, leaseExpiresAt: null });
  await db.executeStatement(sql`UPDATE webhooks SET ${assignments} WHERE id = ${webhookId}`);
}
