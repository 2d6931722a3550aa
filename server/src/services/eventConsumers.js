import { revokeKeysOfDeactivatedCreators } from './apiKeys.js';
import { announceAccessChanges } from './liveAccess.js';
import { notifyOfEvents } from './notifications.js';
import { revokeLinksOfFormerRequesters } from './trackingLinks.js';
import { queueWebhookDeliveries } from './webhookEvents.js';

/**
 * Each is called once per write transaction that recorded events, before the commit, so a series or an import is one call.
 * An event that a consumer records reaches only the consumers after it.
 * An event holds the whole record before and after. `context.organization` is null while an account is being set up.
 *
 * @type {((context: object, events: { orgId, type, recordType, recordId, previousValues, newValues }[]) => Promise<void>)[]}
 */
const EVENT_CONSUMERS = [
  revokeKeysOfDeactivatedCreators,
  announceAccessChanges,
  notifyOfEvents,
  revokeLinksOfFormerRequesters,
  queueWebhookDeliveries,
];

export async function runEventConsumers(context, events) {
  for (const consumeEvents of EVENT_CONSUMERS) await consumeEvents(context, events);
}
