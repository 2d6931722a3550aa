import { parseCronItems, run } from 'graphile-worker';
import { createContext } from '../context.js';
import { accountJobs } from './accountJobs.js';
import { addressJobs } from './addressJobs.js';
import { dayPlanJobs } from './dayPlanJobs.js';
import { createJobLogger } from './jobLogger.js';
import { positionJobs } from './positionJobs.js';
import { reportJobs } from './reportJobs.js';

const CONCURRENT_JOB_COUNT = 3;

/**
 * A job that throws is retried with exponential backoff. `schedule` is a cron expression in UTC.
 * @type {{ name: string, schedule?: string, handler: (context: object, payload: object) => Promise<void> }[]}
 */
const JOBS = [...accountJobs, ...positionJobs, ...reportJobs, ...addressJobs, ...dayPlanJobs];

export function buildTaskList(dependencies) {
  return Object.fromEntries(
    JOBS.map(({ name, handler }) => [name, (payload) => handler(createContext(dependencies), payload)]),
  );
}

export function startJobRunner(dependencies) {
  const scheduledJobs = JOBS.filter((job) => job.schedule);
  return run({
    // The runner has its own pool, so that its LISTEN connection does not count against requests.
    connectionString: dependencies.config.databaseUrl,
    maxPoolSize: CONCURRENT_JOB_COUNT + 1,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: createJobLogger(dependencies.logger),
    taskList: buildTaskList(dependencies),
    parsedCronItems: parseCronItems(scheduledJobs.map((job) => ({ task: job.name, match: job.schedule }))),
  });
}
