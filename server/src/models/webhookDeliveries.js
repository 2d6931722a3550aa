import sql, { join } from 'sql-template-tag';
import { DELIVERY_STATUSES } from '../rules/webhooks.js';
import { buildPage } from './pages.js';
import { joinConditions } from './sqlFragments.js';

const DELIVERY_COLUMNS = sql`
  id, sequence_number, event_type, record_id, created_at, status, attempt_count, max_attempt_count, attempts,
  next_attempt_at`;

/** A due time ahead of the webhook's backlog, for a delivery that a user is waiting for. */
function buildQueueHeadTime(webhookId, now) {
  return sql`(
    SELECT least(${now}, min(next_attempt_at) - interval '1 millisecond') FROM webhook_deliveries
    WHERE webhook_id = ${webhookId})`;
}

/** Newest first. Each status is read from its own index range. */
export async function findDeliveryPage(db, webhookId, { status, cursor, limit }) {
  const filters = joinConditions([
    sql`webhook_id = ${webhookId}`,
    cursor && sql`sequence_number < ${cursor[0]}`,
  ]);
  const pageClauses = sql`ORDER BY sequence_number DESC LIMIT ${limit + 1}`;
  const statusQueries = (status ? [status] : DELIVERY_STATUSES).map(
    (value) =>
      sql`(SELECT ${DELIVERY_COLUMNS} FROM webhook_deliveries WHERE status = ${value} AND ${filters} ${pageClauses})`,
  );
  const rows = await db.queryRows(
    sql`SELECT * FROM (${join(statusQueries, ' UNION ALL ')}) AS deliveries ${pageClauses}`,
  );
  return buildPage(rows, limit, (delivery) => [delivery.sequenceNumber]);
}

export function findDelivery(db, webhookId, deliveryId) {
  return db.queryRow(
    sql`SELECT ${DELIVERY_COLUMNS} FROM webhook_deliveries WHERE id = ${deliveryId} AND webhook_id = ${webhookId}`,
  );
}

/** One statement adds a delivery for each event and subscribed webhook, and one job for each such webhook. */
export async function insertEventDeliveries(db, events, { orgId, now, maxAttemptCount }) {
  const eventTypes = events.map((event) => event.type);
  // The row lock makes this skip a webhook that is being deleted, where the foreign key would fail the write.
  await db.executeStatement(
    sql`
      WITH subscribers AS (
        SELECT id, event_types FROM webhooks
        WHERE org_id = ${orgId} AND active AND event_types && ${[...new Set(eventTypes)]}
        FOR KEY SHARE
      ), deliveries AS (
        INSERT INTO webhook_deliveries (
          webhook_id, event_type, record_id, created_at, next_attempt_at, max_attempt_count)
        SELECT subscribers.id, events.type, events.record_id, ${now}, ${now}, ${maxAttemptCount}
        FROM unnest(${eventTypes}::text[], ${events.map((event) => event.recordId)}::uuid[])
          WITH ORDINALITY AS events (type, record_id, index)
        JOIN subscribers ON events.type = ANY(subscribers.event_types)
        ORDER BY events.index
      )
      SELECT graphile_worker.add_job('sendWebhookBatch', json_build_object('webhookId', id)) FROM subscribers`,
    { prepare: true },
  );
}

export function insertTestDelivery(db, webhookId, { eventType, now }) {
  return db.queryRow(sql`
    INSERT INTO webhook_deliveries (webhook_id, event_type, record_id, created_at, next_attempt_at, max_attempt_count)
    VALUES (${webhookId}, ${eventType}, ${webhookId}, ${now}, ${buildQueueHeadTime(webhookId, now)}, 1)
    RETURNING ${DELIVERY_COLUMNS}`);
}

/** A pending delivery keeps its remaining retries. A finished one gets one more attempt. */
export function requeueDelivery(db, webhookId, deliveryId, now) {
  return db.queryRow(sql`
    UPDATE webhook_deliveries SET
      status = 'pending', next_attempt_at = ${buildQueueHeadTime(webhookId, now)},
      max_attempt_count = CASE WHEN status = 'pending' THEN max_attempt_count ELSE attempt_count + 1 END
    WHERE id = ${deliveryId} AND webhook_id = ${webhookId}
    RETURNING ${DELIVERY_COLUMNS}`);
}

export function findDueDeliveries(db, webhookId, { now, limit }) {
  return db.queryRows(sql`
    SELECT ${DELIVERY_COLUMNS} FROM webhook_deliveries WHERE webhook_id = ${webhookId} AND next_attempt_at <= ${now}
    ORDER BY next_attempt_at, sequence_number LIMIT ${limit}`);
}

export async function updateDeliveryOutcomes(db, outcomes) {
  // The id list lets the planner use the primary key: it expects 100 rows from any record set.
  await db.executeStatement(sql`
    UPDATE webhook_deliveries SET
      status = outcomes.status, attempt_count = outcomes."attemptCount", attempts = outcomes.attempts,
      next_attempt_at = outcomes."nextAttemptAt"
    FROM json_to_recordset(${JSON.stringify(outcomes)}) AS outcomes (
      id uuid, status text, "attemptCount" integer, attempts jsonb, "nextAttemptAt" timestamptz)
    WHERE webhook_deliveries.id = outcomes.id AND webhook_deliveries.id = ANY(${outcomes.map(({ id }) => id)})`);
}

/**
 * Schedules a job for the earliest pending delivery of each active webhook that no job is sending to, or of
 * `webhookId` only. A due job queues behind those of the other webhooks, so a backlog cannot starve them.
 */
export async function scheduleWebhookBatches(db, now, webhookId) {
  const conditions = joinConditions([
    sql`active AND due_at IS NOT NULL`,
    sql`lease_expires_at IS NULL OR lease_expires_at <= ${now}`,
    webhookId && sql`id = ${webhookId}`,
  ]);
  await db.executeStatement(sql`
    SELECT graphile_worker.add_job(
      'sendWebhookBatch', json_build_object('webhookId', id), job_key => 'webhook:' || id,
      run_at => now() + greatest(due_at - ${now}::timestamptz, interval '0'))
    FROM webhooks, LATERAL (
      SELECT min(next_attempt_at) AS due_at FROM webhook_deliveries WHERE webhook_id = webhooks.id) AS queue
    WHERE ${conditions}`);
}

export async function deleteDeliveriesBefore(db, cutoff) {
  await db.executeStatement(sql`DELETE FROM webhook_deliveries WHERE created_at < ${cutoff}`);
}
