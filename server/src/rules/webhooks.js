import { randomBytes } from 'node:crypto';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { milliseconds } from 'date-fns/milliseconds';
import { EVENT_TYPES } from './eventTypes.js';

const SECRET_BYTE_COUNT = 32;
const MAX_LOGGED_ATTEMPT_COUNT = 20;
const MAX_JITTER_RATIO = 0.1;
// The schedule that the Standard Webhooks specification suggests: about three days in all.
const RETRY_DELAYS_MS = [
  { seconds: 5 },
  { minutes: 5 },
  { minutes: 30 },
  { hours: 2 },
  { hours: 5 },
  { hours: 10 },
  { hours: 14 },
  { hours: 20 },
  { hours: 24 },
].map(milliseconds);

export const MAX_ATTEMPT_COUNT = RETRY_DELAYS_MS.length + 1;
export const TEST_EVENT_TYPE = 'webhook.test';
export const DELIVERY_STATUSES = ['pending', 'succeeded', 'failed'];

/** No webhook exists yet when its organization is created, and integrations do not report on each other. */
export const WEBHOOK_EVENT_TYPES = EVENT_TYPES.filter(
  (type) => !/^(apiKey\.|webhook\.|organization\.created$)/.test(type),
);

/** Drops duplicates and applies the order of WEBHOOK_EVENT_TYPES, so that equal sets are equal arrays. */
export function normalizeEventTypes(eventTypes) {
  return WEBHOOK_EVENT_TYPES.filter((type) => eventTypes.includes(type));
}

export function generateWebhookSecret() {
  return `whsec_${randomBytes(SECRET_BYTE_COUNT).toString('base64')}`;
}

export function buildWebhookPayload({ eventType, createdAt, recordId }) {
  return { type: eventType, timestamp: createdAt.toISOString(), data: { id: recordId } };
}

/**
 * The delivery's state after `attempt`.
 *
 * @param {number} jitterFraction From 0 to 1. It spreads the retries of deliveries that failed together.
 */
export function applyAttempt(delivery, attempt, jitterFraction) {
  const attemptCount = delivery.attemptCount + 1;
  const attempts = [...delivery.attempts, attempt].slice(-MAX_LOGGED_ATTEMPT_COUNT);
  const outcome = { id: delivery.id, attemptCount, attempts, nextAttemptAt: null };
  if (!attempt.failure) return { ...outcome, status: 'succeeded' };
  if (attemptCount >= delivery.maxAttemptCount) return { ...outcome, status: 'failed' };

  const delayMs = RETRY_DELAYS_MS[attemptCount - 1] * (1 + jitterFraction * MAX_JITTER_RATIO);
  return { ...outcome, status: 'pending', nextAttemptAt: addMilliseconds(attempt.attemptedAt, delayMs) };
}
