import pg from 'pg';

// SQLSTATE 08: connection exception. 53300: too many connections. 57P: shutdown, crash or start-up.
// 25006: read-only transaction, which a former primary answers after a failover.
const SQLSTATE_PATTERN = /^(08(?!P01)...|53300|57P0.|25006)$/;

const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

// pg and pg-pool give these errors no code.
const DRIVER_MESSAGES = [
  'Client has encountered a connection error and is not queryable',
  'Connection terminated due to connection timeout',
  'Connection terminated unexpectedly',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

/** Whether a query failed because PostgreSQL could not be reached, so that a later attempt may succeed. */
export function isConnectionError({ code, message }) {
  return (
    SQLSTATE_PATTERN.test(code) || SOCKET_ERROR_CODES.includes(code) || DRIVER_MESSAGES.includes(message)
  );
}

/** Whether PostgreSQL refused a statement, such as one that breaks a constraint, over a connection that still works. */
export function isStatementError(error) {
  return error instanceof pg.DatabaseError && !isConnectionError(error);
}
