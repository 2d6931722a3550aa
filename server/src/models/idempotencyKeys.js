import sql from 'sql-template-tag';

/** Returns false when the key is already stored. Waits for a concurrent transaction that holds the same key. */
export async function claimIdempotencyKey(db, { userId, path, key, requestHash, expiresAt }) {
  const rowCount = await db.executeStatement(
    sql`
      INSERT INTO idempotency_keys (user_id, path, key, request_hash, expires_at)
      VALUES (${userId}, ${path}, ${key}, ${requestHash}, ${expiresAt})
      ON CONFLICT DO NOTHING`,
    { prepare: true },
  );
  return rowCount === 1;
}

export function findIdempotentResponse(db, { userId, path, key }) {
  return db.queryRow(sql`
    SELECT request_hash, response FROM idempotency_keys
    WHERE user_id = ${userId} AND path = ${path} AND key = ${key}`);
}

export async function storeIdempotentResponse(db, { userId, path, key }, response) {
  await db.executeStatement(
    sql`
      UPDATE idempotency_keys SET response = ${JSON.stringify(response)}
      WHERE user_id = ${userId} AND path = ${path} AND key = ${key}`,
    { prepare: true },
  );
}

export async function deleteExpiredIdempotencyKeys(db, now) {
  await db.executeStatement(sql`DELETE FROM idempotency_keys WHERE expires_at < ${now}`);
}
