import { findEventPage, findRecordNames } from '../models/activity.js';
import { AUDITED_RECORDS } from '../rules/auditedRecords.js';

function isReferenceField(field) {
  return field.endsWith('Id');
}

function listReferencedIds(events) {
  const referencedIds = events
    .flatMap((event) => [...Object.entries(event.previousValues), ...Object.entries(event.newValues)])
    .filter(([field, value]) => isReferenceField(field) && value !== null)
    .map(([, recordId]) => recordId);
  return [...new Set(referencedIds)];
}

function presentEvent({ previousValues, newValues, ...event }, namesById) {
  function getDisplayValue(values, field) {
    return (isReferenceField(field) ? namesById.get(values[field]) : values[field]) ?? null;
  }

  const changes = AUDITED_RECORDS[event.recordType].fields
    .filter((field) => field in previousValues || field in newValues)
    .map((field) => ({
      field,
      previousValue: getDisplayValue(previousValues, field),
      newValue: getDisplayValue(newValues, field),
    }));
  return { ...event, changes };
}

export async function listEvents(context, query) {
  const page = await findEventPage(context, query);
  const namesById = await findRecordNames(context, listReferencedIds(page.items));
  return { ...page, items: page.items.map((event) => presentEvent(event, namesById)) };
}
