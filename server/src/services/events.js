import { insertEvent } from '../models/events.js';
import { sendLiveMessages } from '../models/liveMessages.js';
import { pickScopeFields } from '../models/liveScopes.js';
import { AUDITED_RECORDS, diffAuditedFields, hasAuditedChanges } from '../rules/auditedRecords.js';

/**
 * Records a change in the transaction that makes it. The open streams hear of it at the commit.
 *
 * @param {string} type The record type and a past participle, such as `vehicle.updated`.
 * @param {{ previousValues?: object, newValues?: object }} states The whole record before and after.
 */
export async function recordEvent(context, type, { previousValues, newValues }) {
  const [recordType] = type.split('.');
  const record = newValues ?? previousValues;

  await insertEvent(context.db, {
    orgId: context.organization.id,
    actorId: context.actor?.userId ?? null,
    type,
    recordType,
    recordId: record.id,
    recordLabel: AUDITED_RECORDS[recordType].getLabel(record),
    ...diffAuditedFields(recordType, previousValues, newValues),
    createdAt: context.now,
  });
  const states = [previousValues, newValues].filter(Boolean).map(pickScopeFields);
  await sendLiveMessages(context.db, [
    { kind: 'record', orgId: context.organization.id, type, recordId: record.id, states },
  ]);
}

/** Records `<recordType>.updated`, unless no audited field differs. */
export async function recordUpdateEvent(context, recordType, previousValues, newValues) {
  if (!hasAuditedChanges(recordType, previousValues, newValues)) return;
  await recordEvent(context, `${recordType}.updated`, { previousValues, newValues });
}
