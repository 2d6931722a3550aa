import { insertEventDeliveries } from '../models/webhookDeliveries.js';
import { MAX_ATTEMPT_COUNT, WEBHOOK_EVENT_TYPES } from '../rules/webhooks.js';

/** An event consumer. Only a context that comes from authentication knows which types have a subscriber. */
export async function queueWebhookDeliveries({ db, now, organization }, events) {
  const candidateTypes = organization?.webhookEventTypes ?? WEBHOOK_EVENT_TYPES;
  const candidateEvents = events.filter((event) => candidateTypes.includes(event.type));
  if (candidateEvents.length === 0) return;

  const [{ orgId }] = candidateEvents;
  await insertEventDeliveries(db, candidateEvents, { orgId, now, maxAttemptCount: MAX_ATTEMPT_COUNT });
}
