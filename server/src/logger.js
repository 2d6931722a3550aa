import pino from 'pino';

/** Keeps an allowlist of fields, because a PostgreSQL error's `detail` repeats the row, hashes included. */
export function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
