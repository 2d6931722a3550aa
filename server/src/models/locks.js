import sql from 'sql-template-tag';

/** Waits for the named lock across all server processes and holds it until the transaction ends. */
export async function acquireTransactionLock(db, lockName) {
  await db.executeStatement(sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`, {
    prepare: true,
  });
}
