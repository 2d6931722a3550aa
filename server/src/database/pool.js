import { Socket } from 'node:net';
import pg from 'pg';

const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** For the pools of a server process. Without it, a connection that the network drops silently is never replaced. */
export const DATABASE_TIMEOUT_MS = 30_000;

const SESSION_SETTINGS = [
  // JIT compilation costs more than the short statements that it would speed up.
  'jit=off',
  'timezone=UTC',
  'datestyle=ISO',
  // PostgreSQL then releases the locks of a host that has lost power after 30 s, where the default is two hours.
  'tcp_keepalives_idle=10',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=4',
];

const typeParsers = new pg.TypeOverrides();
// By default pg turns a date into local midnight and a bigint into a string.
typeParsers.setTypeParser(pg.types.builtins.DATE, (text) => text);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
// Over twice as fast as pg's parser, and the same for the years that the API accepts.
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));

function createSocket(timeoutMs) {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    const error = new Error(`The connection to PostgreSQL carried no data for ${timeoutMs} ms`);
    socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  });
}

/**
 * `socketTimeoutMs` ends a connection that carries no data, so a pool with a connection that only listens needs
 * `queryTimeoutMs` instead. That one makes pg keep each result until a full garbage collection: 80 MB under many pings.
 */
export function createPool(databaseUrl, logger, options = {}) {
  const { size = DEFAULT_POOL_SIZE, socketTimeoutMs = 0, queryTimeoutMs } = options;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    stream: () => createSocket(socketTimeoutMs),
    query_timeout: queryTimeoutMs,
    // A connection sends each statement at once, without waiting for the result of the previous one.
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: typeParsers,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });

  // Without both listeners, a dropped connection ends the process.
  const logConnectionError = (error) => logger.warn({ err: error }, 'PostgreSQL connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
