import { createBatcher } from './batching.js';
import { createQueryMethods } from './queryMethods.js';
import { runTransaction } from './transaction.js';

// Small, so that PostgreSQL works on one batch while this process reads the requests of the next.
const MAX_BATCH_SIZE = 8;

/** The `db` outside a transaction. Its batches run side by side, each on a connection of `pool`. */
export function createDatabase(pool) {
  const db = {
    ...createQueryMethods(pool),
    addToBatch: createBatcher((runBatch, items) => runBatch(db, items), MAX_BATCH_SIZE),
    runTransaction: (callback) => runTransaction(pool, callback),
  };
  return db;
}
