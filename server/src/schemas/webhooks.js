import { z } from 'zod';
import {
  DELIVERY_STATUSES,
  normalizeEventTypes,
  TEST_EVENT_TYPE,
  WEBHOOK_EVENT_TYPES,
} from '../rules/webhooks.js';
import {
  createPageQuerySchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from './common.js';
import { LIMITS } from './limits.js';

const eventTypeSchema = z.enum(WEBHOOK_EVENT_TYPES).meta({ id: 'WebhookEventType' });
const deliveryStatusSchema = z.enum(DELIVERY_STATUSES).meta({ id: 'WebhookDeliveryStatus' });

function isReceiverUrl(text) {
  const url = URL.parse(text);
  return /^https?:\/\/\S+$/i.test(text) && url !== null && !url.username && !url.password;
}

const urlSchema = createTextSchema(LIMITS.maxWebhookUrlLength)
  .refine(isReceiverUrl, {
    message: 'Expected an http or https URL without a user name or password',
    params: { code: 'invalid_webhook_url' },
  })
  .meta({ example: 'https://example.com/redlane' });
const eventTypesSchema = z.array(eventTypeSchema).min(1).overwrite(normalizeEventTypes);
const descriptionSchema = createTextSchema(LIMITS.maxNameLength);
const activeSchema = z.boolean().describe('False while paused: new events are skipped and pending ones wait');

export const webhookSchema = z
  .object({
    id: idSchema,
    url: z.string(),
    description: z.string(),
    eventTypes: z.array(eventTypeSchema),
    active: activeSchema,
    createdAt: timestampSchema,
    lastAttemptAt: timestampSchema.nullable(),
    isFailing: z.boolean().describe('Whether every request at lastAttemptAt failed'),
    pendingCount: z.int().describe('The deliveries that wait for an attempt'),
  })
  .meta({ id: 'Webhook' });

export const createdWebhookSchema = webhookSchema
  .extend({ secret: z.string().describe('Verifies the signatures. No later response holds it') })
  .meta({ id: 'CreatedWebhook' });

export const webhookPageSchema = createPageSchema(webhookSchema).meta({ id: 'WebhookPage' });
export const listWebhooksQuerySchema = createPageQuerySchema([timestampInputSchema, idSchema]);

export const createWebhookSchema = z
  .object({ url: urlSchema, eventTypes: eventTypesSchema, description: descriptionSchema.default('') })
  .meta({ id: 'CreateWebhook' });

export const updateWebhookSchema = z
  .object({
    url: urlSchema,
    eventTypes: eventTypesSchema,
    description: descriptionSchema,
    active: activeSchema,
  })
  .partial()
  .meta({ id: 'UpdateWebhook' });

export const webhookPayloadSchema = z
  .object({
    type: z.union([eventTypeSchema, z.literal(TEST_EVENT_TYPE)]),
    timestamp: timestampSchema.describe('When the event occurred'),
    data: z.object({ id: idSchema.describe("The record's id. For a test, the webhook's") }),
  })
  .meta({ id: 'WebhookPayload' });

export const webhookHeadersSchema = z.object({
  'webhook-id': z.string().describe("The delivery's id, the same in every retry and resend"),
  'webhook-timestamp': z.string().describe('The time of this attempt, in seconds since the Unix epoch'),
  'webhook-signature': z.string().describe('`v1,` and the base64 HMAC-SHA256 of `<id>.<timestamp>.<body>`'),
});

const failureSchema = z
  .enum([
    'error_status',
    'redirect',
    'timeout',
    'blocked_address',
    'unknown_host',
    'tls_failed',
    'connection_failed',
  ])
  .meta({ id: 'WebhookFailure' });

const attemptSchema = z
  .object({
    attemptedAt: timestampSchema,
    durationMs: z.int(),
    responseStatus: z.int().nullable(),
    failure: failureSchema.nullable().describe('Null for a success'),
  })
  .meta({ id: 'WebhookAttempt' });

export const deliverySchema = z
  .object({
    id: idSchema.describe('Sent as the webhook-id header'),
    status: deliveryStatusSchema,
    payload: webhookPayloadSchema,
    createdAt: timestampSchema,
    attemptCount: z.int(),
    attempts: z.array(attemptSchema).describe('The last 20, oldest first'),
    nextAttemptAt: timestampSchema.nullable(),
  })
  .meta({ id: 'WebhookDelivery' });

export const deliveryPageSchema = createPageSchema(deliverySchema).meta({ id: 'WebhookDeliveryPage' });
export const deliveryParamsSchema = z.object({ id: idSchema, deliveryId: idSchema });

export const listDeliveriesQuerySchema = createPageQuerySchema([z.int()]).extend({
  status: deliveryStatusSchema.optional(),
});
