import { hash } from 'node:crypto';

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
  return rows.map((row) => {
    const record = {};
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

  return { queryRows, queryRow, executeStatement };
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
