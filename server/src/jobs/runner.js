import { parseCronItems, run } from 'graphile-worker';
import { createContext } from '../context.js';
import { accountJobs } from './accountJobs.js';
import { addressJobs } from './addressJobs.js';
import { dayPlanJobs } from './dayPlanJobs.js';
import { createJobLogger } from './jobLogger.js';
import { notificationJobs } from './notificationJobs.js';
import { positionJobs } from './positionJobs.js';
import { reportJobs } from './reportJobs.js';

/** How many jobs of each lane a process runs at once. A slow SMTP server or receiver fills only its own lane. */
const SLOT_COUNT_BY_LANE = { default: 3, mail: 3, webhooks: 8 };
// One connection listens for new jobs, and one fetches and completes them. Handlers use the requests' pool.
const LANE_POOL_SIZE = 2;

/**
 * A job that throws is retried with exponential backoff. `schedule` is a cron expression in UTC.
 * @type {{
 *   name: string,
 *   lane?: 'default' | 'mail' | 'webhooks',
 *   schedule?: string,
 *   handler: (context: object, payload: object) => Promise<void>,
 * }[]}
 */
const JOBS = [
  ...accountJobs,
  ...positionJobs,
  ...reportJobs,
  ...addressJobs,
  ...dayPlanJobs,
  ...notificationJobs,
];

export function buildTaskList(dependencies, jobs = JOBS) {
  return Object.fromEntries(
    jobs.map(({ name, handler }) => [name, (payload) => handler(createContext(dependencies), payload)]),
  );
}

function startLane(dependencies, lane, jobs) {
  const scheduledJobs = jobs.filter((job) => job.schedule);
  return run({
    connectionString: dependencies.config.databaseUrl,
    maxPoolSize: LANE_POOL_SIZE,
    concurrency: SLOT_COUNT_BY_LANE[lane],
    noHandleSignals: true,
    logger: createJobLogger(dependencies.logger),
    taskList: buildTaskList(dependencies, jobs),
    parsedCronItems: parseCronItems(scheduledJobs.map((job) => ({ task: job.name, match: job.schedule }))),
  });
}

export async function startJobRunner(dependencies) {
  const jobsByLane = Map.groupBy(JOBS, (job) => job.lane ?? 'default');
  const lanes = await Promise.all([...jobsByLane].map(([lane, jobs]) => startLane(dependencies, lane, jobs)));
  return { stop: () => Promise.all(lanes.map((lane) => lane.stop())) };
}
