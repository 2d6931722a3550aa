import { fork } from 'node:child_process';
import { createDatabase } from '../database/database.js';
import { findTownLoadProgress } from '../models/addressEntries.js';

const COMMAND_URL = new URL('../commands/loadTowns.js', import.meta.url);
const RETRY_DELAY_MS = 30_000;

/**
 * Loads the bundled towns unless the database has them. A child process does it: it blocks no request and,
 * unlike a worker thread, returns all of its memory. `stop` abandons the current batch, which rolls back.
 */
export async function startTownLoader({ config, logger, pool }) {
  let child;
  let retryTimer;

  function handleClose(exitCode, signal) {
    if (exitCode === 0) {
      logger.info('Loaded the bundled towns');
      return;
    }
    logger.warn({ exitCode, signal, retryDelayMs: RETRY_DELAY_MS }, 'Loading the bundled towns stopped');
    retryTimer = setTimeout(startChild, RETRY_DELAY_MS);
  }

  function startChild() {
    child = fork(COMMAND_URL, { env: { ...process.env, DATABASE_URL: config.databaseUrl }, execArgv: [] });
    child.on('error', (error) => logger.warn({ err: error }, 'The process that loads the towns failed'));
    child.once('close', handleClose);
  }

  function stopLoader() {
    clearTimeout(retryTimer);
    child?.off('close', handleClose).kill();
  }

  const { isComplete } = await findTownLoadProgress(createDatabase(pool));
  if (!isComplete) startChild();
  return { stop: stopLoader };
}
