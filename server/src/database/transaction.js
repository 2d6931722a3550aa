import sql, { join, raw } from 'sql-template-tag';
import { createBatcher } from './batching.js';
import { createQueryMethods } from './queryMethods.js';

const MAX_BATCH_SIZE = 32;

function buildDeferredInsert(rowListsByBuilder) {
  const inserts = [...rowListsByBuilder].map(
    ([buildInsert, rowLists], index) => sql`${raw(`insert_${index}`)} AS (${buildInsert(rowLists.flat())})`,
  );
  return sql`WITH ${join(inserts)} SELECT`;
}

function createTransaction(connection) {
  const deferredRowListsByBuilder = new Map();
  const commitListeners = [];
  let previousBatch = Promise.resolve();
  let isOpen = true;

  /** When one of several concurrent calls fails, the others must not go on without the transaction. */
  function sendQuery(query) {
    if (!isOpen) throw new Error('The transaction has ended');
    return connection.query(query);
  }

  /** Batches run one after another, so that each reads what the previous one wrote. */
  function dispatchBatch(runBatch, items) {
    previousBatch = previousBatch.then(() => runBatch(db, items));
    return previousBatch;
  }

  /** For rows that the transaction does not read. One statement inserts them all, just before the commit. */
  function deferInsert(buildInsert, rows) {
    if (!deferredRowListsByBuilder.has(buildInsert)) deferredRowListsByBuilder.set(buildInsert, []);
    deferredRowListsByBuilder.get(buildInsert).push(rows);
  }

  const db = {
    ...createQueryMethods({ query: sendQuery }),
    addToBatch: createBatcher(dispatchBatch, MAX_BATCH_SIZE),
    deferInsert,
    onCommit: (listener) => commitListeners.push(listener),
  };

  /** When the deferred insert fails, PostgreSQL turns the COMMIT behind it into a rollback. */
  async function commitTransaction() {
    const insertPromise =
      deferredRowListsByBuilder.size > 0 &&
      db.executeStatement(buildDeferredInsert(deferredRowListsByBuilder), { prepare: true });
    isOpen = false;
    await Promise.all([insertPromise, connection.query('COMMIT')]);
    for (const listener of commitListeners) listener();
  }

  function rollBackTransaction() {
    isOpen = false;
    return connection.query('ROLLBACK');
  }

  return { db, commitTransaction, rollBackTransaction };
}

/** Commits what `callback(db)` writes and returns its result, or rolls it back and throws its error. */
export async function runTransaction(pool, callback) {
  const connection = await pool.connect();
  const { db, commitTransaction, rollBackTransaction } = createTransaction(connection);
  try {
    // The connection is pipelined, so BEGIN and the first statement take one round trip.
    const [, result] = await Promise.all([connection.query('BEGIN'), Promise.try(callback, db)]);
    await commitTransaction();
    connection.release();
    return result;
  } catch (error) {
    // release(error) destroys a connection that cannot roll back.
    await rollBackTransaction().then(
      () => connection.release(),
      (rollbackError) => connection.release(rollbackError),
    );
    throw error;
  }
}
