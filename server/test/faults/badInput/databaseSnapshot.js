const TABLES_QUERY = `
  SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS column_list
  FROM information_schema.columns JOIN pg_tables ON (schemaname, tablename) = (table_schema, table_name)
  WHERE table_schema = 'public' AND is_generated = 'NEVER' GROUP BY table_name`;

/** Foreign keys are checked at the end of a statement, so the order of `statements` does not matter. */
function combineStatements(statements) {
  return `WITH ${statements.map((statement, index) => `step_${index} AS (${statement})`).join(', ')} SELECT`;
}

/** Every insert, update and delete changes its table's row count or the sum of its rows' transaction ids. */
function buildStateQuery(tables) {
  // A refused attempt is counted on purpose.
  const names = [
    ...tables.map(({ name }) => name).filter((name) => name !== 'rate_limits'),
    'graphile_worker._private_jobs',
  ];
  const columns = names.map(
    (name) => `(SELECT (count(*), sum(xmin::text::bigint))::text FROM ${name}) AS "${name}"`,
  );
  return { name: 'read_state', text: `SELECT ${columns.join(', ')}` };
}

/** Copies every table. `readState` differs after any write, and `restoreRows` goes back to the copy. */
export async function createDatabaseSnapshot(pool) {
  const { rows: tables } = await pool.query(TABLES_QUERY);
  const copyStatements = tables.map(
    ({ name, column_list: columns }) => `CREATE TABLE snapshot.${name} AS SELECT ${columns} FROM ${name}`,
  );
  await pool.query(['CREATE SCHEMA snapshot', ...copyStatements].join(';'));
  const stateQuery = buildStateQuery(tables);

  const restoreScript = [
    combineStatements(tables.map(({ name }) => `DELETE FROM ${name}`)),
    combineStatements(
      tables.map(
        ({ name, column_list: columns }) =>
          `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE TABLE snapshot.${name}`,
      ),
    ),
    'DELETE FROM graphile_worker._private_jobs',
  ].join(';');

  return {
    readState: async () => (await pool.query(stateQuery)).rows[0],
    restoreRows: () => pool.query(restoreScript),
  };
}
