import sql from 'sql-template-tag';

function buildEventInsert(events) {
  return sql`
    INSERT INTO events (
      org_id, created_at, actor_id, api_key_id, type, record_type, record_id, record_label, previous_values, new_values)
    SELECT * FROM json_to_recordset(${JSON.stringify(events)}) AS events (
      "orgId" uuid, "createdAt" timestamptz, "actorId" uuid, "apiKeyId" uuid, type text,
      "recordType" text, "recordId" uuid, "recordLabel" text, "previousValues" jsonb, "newValues" jsonb)`;
}

export function insertEventsAtCommit({ db, organization, now }, events) {
  const createdAt = now.toISOString();
  const rows = events.map((event) => ({ orgId: organization.id, createdAt, ...event }));
  db.deferInsert(buildEventInsert, rows);
}
