import sql from 'sql-template-tag';

/** Throws when the key is stored. Waits for a concurrent transaction that holds the same key. */
export async function insertIdempotentResponse(db, { userId, path, key, requestHash, expiresAt, response }) {
  await db.executeStatement(
    sql`
      INSERT INTO idempotency_keys (user_id, path, key, request_hash, expires_at, response)
      VALUES (${userId}, ${path}, ${key}, ${requestHash}, ${expiresAt}, ${JSON.stringify(response)})`,
    { prepare: true },
  );
}

export function findIdempotentResponse(db, { userId, path, key }) {
  return db.queryRow(sql`
    SELECT request_hash, response FROM idempotency_keys
    WHERE user_id = ${userId} AND path = ${path} AND key = ${key}`);
}

export async function deleteExpiredIdempotencyKeys(db, now) {
  await db.executeStatement(sql`DELETE FROM idempotency_keys WHERE expires_at < ${now}`);
}
