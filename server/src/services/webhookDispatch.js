import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import {
  deleteDeliveriesBefore,
  findDueDeliveries,
  scheduleWebhookBatches,
  updateDeliveryOutcomes,
} from '../models/webhookDeliveries.js';
import { acquireWebhookLease, findWebhook, releaseWebhookLease } from '../models/webhooks.js';
import { applyAttempt } from '../rules/webhooks.js';
import { LIMITS } from '../schemas/limits.js';
import { runScheduleTransaction } from './transactions.js';
import { sendWebhookRequest } from './webhookRequests.js';
import { editWebhook } from './webhooks.js';

const BATCH_SIZE = 10;
// Longer than a request's timeout, and over by the time that another process takes the job of a killed one.
const LEASE_DURATION_SECONDS = 25;
const GONE_STATUS = 410;

async function sendDueDeliveries(context, webhook) {
  const { db, now } = context;
  const deliveries = await findDueDeliveries(db, webhook.id, { now, limit: BATCH_SIZE });
  const timeoutMs = LIMITS.webhookTimeoutSeconds * 1000;
  const attempts = await Promise.all(
    deliveries.map((delivery) => sendWebhookRequest(context, webhook, delivery, timeoutMs)),
  );
  const outcomes = deliveries.map((delivery, index) =>
    applyAttempt(delivery, attempts[index], Math.random()),
  );
  return { attempts, outcomes };
}

async function storeBatchResult({ db, now }, webhookId, { attempts, outcomes }) {
  if (attempts.length === 0) return releaseWebhookLease(db, webhookId);

  const isFailing = attempts.every((attempt) => attempt.failure);
  await db.runTransaction(async (transaction) => {
    // The webhook's row is locked before its deliveries, as in a deletion, so the two cannot deadlock.
    await releaseWebhookLease(transaction, webhookId, { lastAttemptAt: now, isFailing });
    await updateDeliveryOutcomes(transaction, outcomes);
  });
}

/** The Standard Webhooks specification reads 410 Gone as a request to stop sending. */
function pauseGoneWebhook(jobContext, { id, orgId, url }) {
  return runScheduleTransaction({ ...jobContext, organization: { id: orgId } }, async (context) => {
    const currentWebhook = await findWebhook(context, id);
    if (currentWebhook?.url === url) await editWebhook(context, id, { active: false });
  });
}

/**
 * Sends one batch of a webhook's due deliveries, and schedules the next. The lease limits a webhook to one job slot,
 * for one timeout at a time. No database connection is held while a request is open.
 */
export async function sendWebhookBatch(context, { webhookId }) {
  const { db, now } = context;
  const expiresAt = addSeconds(now, LEASE_DURATION_SECONDS);
  const webhook = await acquireWebhookLease(db, webhookId, { now, expiresAt });
  if (!webhook) return;

  const batch = await sendDueDeliveries(context, webhook);
  await storeBatchResult(context, webhookId, batch);
  const isGone = batch.attempts.some((attempt) => attempt.responseStatus === GONE_STATUS);
  if (isGone) await pauseGoneWebhook(context, webhook);
  // After the release has committed, so that it sees the deliveries of every job that found the lease taken.
  await scheduleWebhookBatches(db, now, webhookId);
}

/** Resumes the webhooks whose job ended with its process. */
export function recoverWebhookBatches({ db, now }) {
  return scheduleWebhookBatches(db, now);
}

export function deleteExpiredDeliveries({ db, now }) {
  return deleteDeliveriesBefore(db, subDays(now, LIMITS.webhookLogRetentionDays));
}
