import { hash } from 'node:crypto';
import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 8;

/** The inputs come from the source code, so the cache is bounded. */
function memoizeText(convertText) {
  const results = new Map();
  return function convertOnce(text) {
    if (!results.has(text)) results.set(text, convertText(text));
    return results.get(text);
  };
}

const convertToCamelCase = memoizeText((name) =>
  name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()),
);
const getStatementName = memoizeText((text) => hash('sha1', text));

function convertToRecords({ fields, rows }) {
  const fieldNames = fields.map((field) => convertToCamelCase(field.name));
  // V8 turns an object that gains many fields one by one into a hash table, which is slow to copy and serialize.
  const emptyRecord = { ...Object.fromEntries(fieldNames.map((fieldName) => [fieldName, null])) };
  return rows.map((row) => {
    const record = { ...emptyRecord };
    fieldNames.forEach((fieldName, index) => {
      record[fieldName] = row[index];
    });
    return record;
  });
}

/**
 * Runs `sql` templates on a pool or a connection and returns rows with camelCase keys.
 * `{ prepare: true }` caches the statement's plan: use it on hot paths whose best plan is independent of the values.
 */
function createQueryMethods(queryable) {
  const loadersByBatchFunction = new Map();

  function sendQuery({ text, values }, { prepare = false } = {}) {
    const name = prepare ? getStatementName(text) : undefined;
    return queryable.query({ name, text, values, rowMode: 'array' });
  }

  async function queryRows(statement, options) {
    return convertToRecords(await sendQuery(statement, options));
  }

  async function queryRow(statement, options) {
    const [firstRow] = await queryRows(statement, options);
    return firstRow ?? null;
  }

  /** Returns the count of affected rows. */
  async function executeStatement(statement, options) {
    const { rowCount } = await sendQuery(statement, options);
    return rowCount;
  }

  /**
   * The calls of one turn of the event loop share one `runBatch(db, items)`, which returns a result for each item.
   * So concurrent requests share a round trip and a commit, and a lone request waits for nothing. Nothing is cached.
   */
  function addToBatch(runBatch, item) {
    if (!loadersByBatchFunction.has(runBatch)) {
      const options = { cache: false, batchScheduleFn: setImmediate, maxBatchSize: MAX_BATCH_SIZE };
      loadersByBatchFunction.set(runBatch, new DataLoader((items) => runBatch(db, items), options));
    }
    return loadersByBatchFunction.get(runBatch).load(item);
  }

  const db = { queryRows, queryRow, executeStatement, addToBatch };
  return db;
}

export function createDatabase(pool) {
  async function runTransaction(callback) {
    const connection = await pool.connect();
    try {
      await connection.query('BEGIN');
      const result = await callback(createQueryMethods(connection));
      await connection.query('COMMIT');
      connection.release();
      return result;
    } catch (error) {
      // release(error) destroys a connection that cannot roll back.
      await connection.query('ROLLBACK').then(
        () => connection.release(),
        (rollbackError) => connection.release(rollbackError),
      );
      throw error;
    }
  }

  return { ...createQueryMethods(pool), runTransaction };
}
