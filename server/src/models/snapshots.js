import sql from 'sql-template-tag';

/** Calls `callback(context)` with a `db` on which every statement sees the same rows. */
export function readFromSnapshot(context, callback) {
  return context.db.runTransaction(async (db) => {
    await db.executeStatement(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`);
    return callback({ ...context, db });
  });
}
