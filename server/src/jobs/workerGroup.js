import { EventEmitter, once } from 'node:events';
import { run } from 'graphile-worker';
import { createPool, DATABASE_TIMEOUT_MS } from '../database/pool.js';
import { createJobLogger } from './jobLogger.js';
import { startLoop } from './loop.js';

// One connection listens for new jobs, and one fetches and completes them. Handlers use the requests' pool.
const POOL_OPTIONS = { size: 2, queryTimeoutMs: DATABASE_TIMEOUT_MS };
const RESTART_DELAY_MS = 2000;
const FAILURE_EVENT_NAMES = ['worker:getJob:error', 'pool:fatalError'];
// Unbatched, a job's outcome that cannot be stored is an unhandled rejection, which ends the process.
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** `stop` lets its running jobs finish. */
async function startRunner({ config, logger }, runnerOptions) {
  const pgPool = createPool(config.databaseUrl, logger, POOL_OPTIONS);
  const runner = await run({
    ...runnerOptions,
    pgPool,
    preset: PRESET,
    noHandleSignals: true,
    logger: createJobLogger(logger),
  }).catch(async (error) => {
    await pgPool.end();
    throw error;
  });

  async function stopRunner() {
    // `stop` rejects when the runner has stopped by itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
    await pgPool.end();
  }

  return { stop: stopRunner };
}

/** Resolves to the first error of the runner's own queries, or to null when `signal` aborts. */
function waitForFailure(events, signal) {
  for (const name of FAILURE_EVENT_NAMES) events.on(name, ({ error }) => events.emit('failure', error));
  return once(events, 'failure', { signal }).then(
    ([error]) => error,
    () => null,
  );
}

/**
 * Runs one group's jobs until `stop`, and replaces its graphile-worker runner after a database error: the runner may
 * then hold a lock on a job that it is not running. Its heartbeat ends with its last job, which frees such a lock.
 */
export function startWorkerGroup(dependencies, runnerOptions) {
  const poolIdsByRunningJob = new Map();

  async function runUntilFailure(signal) {
    const events = new EventEmitter();
    events.on('job:start', ({ job, worker }) => poolIdsByRunningJob.set(job, worker.workerPool.id));
    events.on('job:complete', ({ job }) => poolIdsByRunningJob.delete(job));
    const runner = await startRunner(dependencies, { ...runnerOptions, events });

    const error = await waitForFailure(events, signal);
    const stopPromise = runner.stop();
    // The replacement does not wait for the failed runner's jobs.
    if (error) throw error;
    await stopPromise;
  }

  const logFailure = (error) =>
    dependencies.logger.warn({ err: error }, 'A worker group failed and restarts');
  const loop = startLoop((signal) => runUntilFailure(signal).catch(logFailure), RESTART_DELAY_MS);
  return { listBusyPoolIds: () => [...poolIdsByRunningJob.values()], stop: loop.stop };
}
