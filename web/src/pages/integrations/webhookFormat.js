import { joinDetails } from '@redlane/common/format/names';

const TEST_EVENT_TYPE = 'webhook.test';
// The types that integrations subscribe to most come first; any other follows in the API's order.
const LEADING_RECORD_TYPES = ['reservation', 'user', 'report', 'vehicle'];

export const WEBHOOK_LIST_URL = '/integrations?tab=webhooks';

export function getWebhookUrl({ id }) {
  return `/integrations/${id}`;
}

export function getWebhookName({ description, url }) {
  return description || new URL(url).host;
}

/** `[recordType, eventTypes]` pairs. */
export function groupEventTypes(eventTypes) {
  const typesByRecordType = Object.groupBy(eventTypes, (type) => type.split('.')[0]);
  return [...new Set([...LEADING_RECORD_TYPES, ...Object.keys(typesByRecordType)])]
    .filter((recordType) => recordType in typesByRecordType)
    .map((recordType) => [recordType, typesByRecordType[recordType]]);
}

/** Trip booked */
export function formatEventType(t, type) {
  return t(type === TEST_EVENT_TYPE ? 'deliveries.testEvent' : `activity.events.${type}`);
}

/** "HTTP 200", "Error · HTTP 500" or "No answer". */
export function formatAttemptResult(t, { failure, responseStatus }) {
  return joinDetails(
    failure && t(`deliveries.failures.${failure}.label`),
    responseStatus && t('deliveries.httpStatus', { status: responseStatus }),
  );
}
