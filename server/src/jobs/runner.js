import { parseCronItems } from 'graphile-worker';
import { createContext } from '../context.js';
import { accountJobs } from './accountJobs.js';
import { addressJobs } from './addressJobs.js';
import { dayPlanJobs } from './dayPlanJobs.js';
import { startHeartbeat } from './heartbeat.js';
import { notificationJobs } from './notificationJobs.js';
import { positionJobs } from './positionJobs.js';
import { webhookJobs } from './webhookJobs.js';
import { startWorkerGroup } from './workerGroup.js';

/** How many jobs of each worker group a process runs at once. A slow SMTP server or receiver fills only its group. */
const CONCURRENCY_BY_GROUP = { default: 3, mail: 3, webhooks: 8 };
const BACKFILL_PERIOD_MS = 24 * 60 * 60 * 1000;

/**
 * A job that throws is retried with exponential backoff, and one that is interrupted runs again.
 * `schedule` is a cron expression in UTC.
 * @type {{
 *   name: string,
 *   workerGroup?: 'default' | 'mail' | 'webhooks',
 *   schedule?: string,
 *   handler: (context: object, payload: object) => Promise<void>,
 * }[]}
 */
const JOBS = [
  ...accountJobs,
  ...positionJobs,
  ...addressJobs,
  ...dayPlanJobs,
  ...notificationJobs,
  ...webhookJobs,
];

export function buildTaskList(dependencies, jobs = JOBS) {
  return Object.fromEntries(
    jobs.map(({ name, handler }) => [name, (payload) => handler(createContext(dependencies), payload)]),
  );
}

/** Runs that were missed while every process was down are backfilled, and their `jobKey` merges them. */
function buildCronItem({ name, schedule }) {
  return { task: name, match: schedule, options: { backfillPeriod: BACKFILL_PERIOD_MS, jobKey: name } };
}

export function startJobRunner(dependencies) {
  const jobsByGroup = Map.groupBy(JOBS, (job) => job.workerGroup ?? 'default');
  const workerGroups = [...jobsByGroup].map(([groupName, jobs]) =>
    startWorkerGroup(dependencies, {
      concurrency: CONCURRENCY_BY_GROUP[groupName],
      taskList: buildTaskList(dependencies, jobs),
      parsedCronItems: parseCronItems(jobs.filter((job) => job.schedule).map(buildCronItem)),
    }),
  );
  const heartbeat = startHeartbeat(dependencies, workerGroups);

  async function stopRunner() {
    await Promise.all(workerGroups.map((group) => group.stop()));
    await heartbeat.stop();
  }

  return { stop: stopRunner };
}
