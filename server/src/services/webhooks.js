import { ApiError, NotFoundError } from '../errors/ApiError.js';
import { enqueueJob } from '../models/jobs.js';
import {
  findDelivery,
  findDeliveryPage,
  insertTestDelivery,
  requeueDelivery,
} from '../models/webhookDeliveries.js';
import {
  countWebhooks,
  deleteWebhook,
  findWebhook,
  findWebhookPage,
  insertWebhook,
  refreshSubscribedEventTypes,
  updateWebhook,
} from '../models/webhooks.js';
import { buildWebhookPayload, generateWebhookSecret, TEST_EVENT_TYPE } from '../rules/webhooks.js';
import { LIMITS } from '../schemas/limits.js';
import { recordEvent, recordUpdateEvent } from './events.js';

function presentDelivery(delivery) {
  const { id, status, createdAt, attemptCount, attempts, nextAttemptAt } = delivery;
  const payload = buildWebhookPayload(delivery);
  return { id, status, payload, createdAt, attemptCount, attempts, nextAttemptAt };
}

function enqueueBatchJob({ db }, webhookId) {
  return enqueueJob(db, 'sendWebhookBatch', { webhookId });
}

async function assertBelowLimit(context) {
  if ((await countWebhooks(context)) < LIMITS.maxWebhooks) return;
  throw new ApiError('too_many_webhooks', `An organization has at most ${LIMITS.maxWebhooks} webhooks`);
}

async function assertWebhookActive(context, webhookId) {
  const { active } = await getWebhook(context, webhookId);
  if (!active) throw new ApiError('webhook_paused', `Expected webhook ${webhookId} to be active`);
}

export function listWebhooks(context, query) {
  return findWebhookPage(context, query);
}

export async function getWebhook(context, webhookId) {
  const webhook = await findWebhook(context, webhookId);
  if (!webhook) throw new NotFoundError('webhook', webhookId);
  return webhook;
}

/** No later result holds the secret. */
export async function createWebhook(context, values) {
  const { db, organization, now } = context;
  await assertBelowLimit(context);

  const secret = generateWebhookSecret();
  const webhook = await insertWebhook(db, { ...values, secret, orgId: organization.id, createdAt: now });
  await refreshSubscribedEventTypes(context);
  recordEvent(context, 'webhook.created', { newValues: webhook });
  return { ...webhook, secret };
}

export async function editWebhook(context, webhookId, changes) {
  const webhook = await getWebhook(context, webhookId);

  const updatedWebhook = await updateWebhook(context.db, webhookId, changes);
  await refreshSubscribedEventTypes(context);
  if (updatedWebhook.active && !webhook.active) await enqueueBatchJob(context, webhookId);
  recordUpdateEvent(context, 'webhook', webhook, updatedWebhook);
  return updatedWebhook;
}

export async function removeWebhook(context, webhookId) {
  const webhook = await getWebhook(context, webhookId);

  await deleteWebhook(context.db, webhookId);
  await refreshSubscribedEventTypes(context);
  recordEvent(context, 'webhook.deleted', { previousValues: webhook });
}

export async function listDeliveries(context, webhookId, query) {
  await getWebhook(context, webhookId);
  const page = await findDeliveryPage(context.db, webhookId, query);
  return { ...page, items: page.items.map(presentDelivery) };
}

export async function getDelivery(context, webhookId, deliveryId) {
  await getWebhook(context, webhookId);
  const delivery = await findDelivery(context.db, webhookId, deliveryId);
  if (!delivery) throw new NotFoundError('delivery', deliveryId);
  return presentDelivery(delivery);
}

export async function queueTestDelivery(context, webhookId) {
  const { db, now } = context;
  await assertWebhookActive(context, webhookId);

  const delivery = await insertTestDelivery(db, webhookId, { eventType: TEST_EVENT_TYPE, now });
  await enqueueBatchJob(context, webhookId);
  return presentDelivery(delivery);
}

export async function resendDelivery(context, webhookId, deliveryId) {
  await assertWebhookActive(context, webhookId);

  const delivery = await requeueDelivery(context.db, webhookId, deliveryId, context.now);
  if (!delivery) throw new NotFoundError('delivery', deliveryId);
  await enqueueBatchJob(context, webhookId);
  return presentDelivery(delivery);
}
