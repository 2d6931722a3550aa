import { Logger } from 'graphile-worker';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };
// It assumes that handlers use the runner's connections. A worker group has fewer of them than slots on purpose.
const POOL_SIZE_WARNING = 'WARNING: having maxPoolSize';

/** Passes graphile-worker's messages to pino without their metadata, which holds job payloads. */
export function createJobLogger(logger) {
  return new Logger(() => (level, message) => {
    if (!message.startsWith(POOL_SIZE_WARNING)) logger[PINO_LEVELS[level]](message);
  });
}
