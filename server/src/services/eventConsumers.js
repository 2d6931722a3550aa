import { refuseCreatorChangesByKeys } from '../rules/apiKeys.js';
import { revokeKeysOfDeactivatedCreators } from './apiKeys.js';
import { announceAccessChanges } from './liveAccess.js';
import { notifyOfEvents } from './notifications.js';
import { queueWebhookDeliveries } from './webhookEvents.js';

/**
 * Each is called once per write transaction that recorded events, before the commit, so a series or an import is one call.
 * An event holds the whole record before and after. `context.organization` is null while an account is being set up.
 *
 * @type {((context: object, events: { orgId, type, recordType, recordId, previousValues, newValues }[]) => Promise<void>)[]}
 */
const EVENT_CONSUMERS = [
  refuseCreatorChangesByKeys,
  revokeKeysOfDeactivatedCreators,
  announceAccessChanges,
  notifyOfEvents,
  queueWebhookDeliveries,
];

export async function runEventConsumers(context, events) {
  for (const consumeEvents of EVENT_CONSUMERS) await consumeEvents(context, events);
}
