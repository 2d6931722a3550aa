import sql from 'sql-template-tag';

export async function insertEvents({ db, organization, now }, events) {
  await db.executeStatement(
    sql`
      INSERT INTO events (
        org_id, created_at,
        actor_id, api_key_id, type, record_type, record_id, record_label, previous_values, new_values)
      SELECT ${organization.id}, ${now}, events.*
      FROM json_to_recordset(${JSON.stringify(events)}) AS events (
        "actorId" uuid, "apiKeyId" uuid, type text, "recordType" text, "recordId" uuid, "recordLabel" text,
        "previousValues" jsonb, "newValues" jsonb)`,
    { prepare: true },
  );
}
