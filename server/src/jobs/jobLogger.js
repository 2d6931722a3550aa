import { Logger } from 'graphile-worker';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

/** Passes graphile-worker's messages to pino without their metadata, which holds job payloads. */
export function createJobLogger(logger) {
  return new Logger(() => (level, message) => logger[PINO_LEVELS[level]](message));
}
