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
const getPreparedStatement = memoizeText((text) => ({ name: hash('sha1', text), text }));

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
export function createQueryMethods(queryable) {
  function sendQuery(statement, { prepare = false } = {}) {
    const { name, text } = prepare ? getPreparedStatement(statement.text) : statement;
    return queryable.query({ name, text, values: statement.values, rowMode: 'array' });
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
