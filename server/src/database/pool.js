import pg from 'pg';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

const typeParsers = new pg.TypeOverrides();
// By default pg turns a date into local midnight and a bigint into a string.
typeParsers.setTypeParser(pg.types.builtins.DATE, (text) => text);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
    // JIT compilation costs more than the short statements that it would speed up.
    options: '-c jit=off -c timezone=UTC',
  });

  // Without both listeners, a dropped connection ends the process.
  const logConnectionError = (error) => logger.warn({ err: error }, 'PostgreSQL connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
