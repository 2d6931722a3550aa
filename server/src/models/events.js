import sql from 'sql-template-tag';

export async function insertEvents(db, { orgId, actorId, apiKeyId, createdAt }, events) {
  await db.executeStatement(
    sql`
      INSERT INTO events (
        org_id, actor_id, api_key_id, created_at,
        type, record_type, record_id, record_label, previous_values, new_values)
      SELECT ${orgId}, ${actorId}, ${apiKeyId}, ${createdAt}, events.*
      FROM json_to_recordset(${JSON.stringify(events)}) AS events (
        type text, "recordType" text, "recordId" uuid, "recordLabel" text, "previousValues" jsonb, "newValues" jsonb)`,
    { prepare: true },
  );
}
