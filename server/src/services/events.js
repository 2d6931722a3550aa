import { insertEvents } from '../models/events.js';
import { AUDITED_RECORDS, diffAuditedFields, hasAuditedChanges } from '../rules/auditedRecords.js';

function buildEvent({ type, previousValues, newValues }) {
  const [recordType] = type.split('.');
  return { type, recordType, recordId: (newValues ?? previousValues).id, previousValues, newValues };
}

function buildStoredEvent({ type, recordType, recordId, previousValues, newValues }) {
  return {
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
 * @param {{ type: string, previousValues?: object, newValues?: object }[]} changes `type` is the record type and a past
 *   participle, such as `vehicle.updated`. The values are the whole record before and after.
 */
export async function recordEvents(context, changes) {
  const { db, actor, organization, now, recordedEvents } = context;
  const events = changes.map(buildEvent);
  const origin = {
    orgId: organization.id,
    actorId: actor?.userId ?? null,
    apiKeyId: actor?.apiKeyId ?? null,
    createdAt: now,
  };
  await insertEvents(db, origin, events.map(buildStoredEvent));
  for (const event of events) recordedEvents.push({ ...event, orgId: origin.orgId });
}

export function recordEvent(context, type, { previousValues, newValues }) {
  return recordEvents(context, [{ type, previousValues, newValues }]);
}

/** Records `<recordType>.updated`, unless no audited field differs. */
export async function recordUpdateEvent(context, recordType, previousValues, newValues) {
  if (!hasAuditedChanges(recordType, previousValues, newValues)) return;
  await recordEvent(context, `${recordType}.updated`, { previousValues, newValues });
}
