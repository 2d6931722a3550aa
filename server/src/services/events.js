import { insertEventsAtCommit } from '../models/events.js';
import { AUDITED_RECORDS, diffAuditedFields, hasAuditedChanges } from '../rules/auditedRecords.js';

function buildEvent({ actor, organization }, { type, previousValues, newValues, isAutomatic }) {
  const [recordType] = type.split('.');
  return {
    orgId: organization.id,
    author: isAutomatic ? null : actor,
    type,
    recordType,
    recordId: (newValues ?? previousValues).id,
    previousValues,
    newValues,
  };
}

function buildStoredEvent({ author, type, recordType, recordId, previousValues, newValues }) {
  return {
    actorId: author?.userId,
    apiKeyId: author?.apiKeyId,
    type,
    recordType,
    recordId,
    recordLabel: AUDITED_RECORDS[recordType].getLabel(newValues ?? previousValues),
    ...diffAuditedFields(recordType, previousValues, newValues),
  };
}

/**
 * Records changes in the write transaction that makes them, which hands them to the event consumers before it commits.
 *
 * @param {{ type: string, previousValues?: object, newValues?: object, isAutomatic?: boolean }[]} changes `type` is the
 *   record type and a past participle, such as `vehicle.updated`. The values are the whole record before and after.
 *   An automatic change names no actor.
 */
export function recordEvents(context, changes) {
  const events = changes.map((change) => buildEvent(context, change));
  insertEventsAtCommit(context, events.map(buildStoredEvent));
  for (const event of events) context.recordedEvents.push(event);
}

export function recordEvent(context, type, { previousValues, newValues }) {
  recordEvents(context, [{ type, previousValues, newValues }]);
}

/** Records `<recordType>.updated`, unless no audited field differs. */
export function recordUpdateEvent(context, recordType, previousValues, newValues) {
  if (!hasAuditedChanges(recordType, previousValues, newValues)) return;
  recordEvent(context, `${recordType}.updated`, { previousValues, newValues });
}
