import sql from 'sql-template-tag';

function buildResponseInsert(responses) {
  return sql`
    INSERT INTO idempotency_keys (user_id, path, key, request_hash, expires_at, response)
    SELECT "userId", path, key, decode("requestHash", 'hex'), "expiresAt", response
    FROM json_to_recordset(${JSON.stringify(responses)}) AS responses (
      "userId" uuid, path text, key text, "requestHash" text, "expiresAt" timestamptz, response json)`;
}

/** Fails the transaction when the key is stored. Waits for a concurrent transaction that holds the same key. */
export function insertIdempotentResponseAtCommit(db, idempotentResponse) {
  db.deferInsert(buildResponseInsert, [idempotentResponse]);
}

export function findIdempotentResponse(db, { userId, path, key }) {
  return db.queryRow(sql`
    SELECT encode(request_hash, 'hex') AS request_hash, response FROM idempotency_keys
    WHERE user_id = ${userId} AND path = ${path} AND key = ${key}`);
}

export async function deleteExpiredIdempotencyKeys(db, now) {
  await db.executeStatement(sql`DELETE FROM idempotency_keys WHERE expires_at < ${now}`);
}
