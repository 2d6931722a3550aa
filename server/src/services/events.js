import { insertEvent } from '../models/events.js';
import { AUDITED_RECORDS, diffAuditedFields, hasAuditedChanges } from '../rules/auditedRecords.js';

/**
 * Records a change in the transaction that makes it.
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
}

/** Records `<recordType>.updated`, unless no audited field differs. */
export async function recordUpdateEvent(context, recordType, previousValues, newValues) {
  if (!hasAuditedChanges(recordType, previousValues, newValues)) return;
  await recordEvent(context, `${recordType}.updated`, { previousValues, newValues });
}
