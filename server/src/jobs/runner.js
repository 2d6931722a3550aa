import { parseCronItems } from 'graphile-worker';
import { createContext } from '../context.js';
import { accountJobs } from './accountJobs.js';
import { addressJobs } from './addressJobs.js';
import { dayPlanJobs } from './dayPlanJobs.js';
import { startHeartbeat } from './heartbeat.js';
import { startLane } from './lane.js';
import { notificationJobs } from './notificationJobs.js';
import { positionJobs } from './positionJobs.js';
import { webhookJobs } from './webhookJobs.js';

/** How many jobs of each lane a process runs at once. A slow SMTP server or receiver fills only its own lane. */
const SLOT_COUNT_BY_LANE = { default: 3, mail: 3, webhooks: 8 };
const BACKFILL_PERIOD_MS = 24 * 60 * 60 * 1000;

/**
 * A job that throws is retried with exponential backoff, and one that is interrupted runs again.
 * `schedule` is a cron expression in UTC.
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

/** Runs that were missed while every process was down are made up for, and their `jobKey` merges them. */
function buildCronItem({ name, schedule }) {
  return { task: name, match: schedule, options: { backfillPeriod: BACKFILL_PERIOD_MS, jobKey: name } };
}

export function startJobRunner(dependencies) {
  const jobsByLane = Map.groupBy(JOBS, (job) => job.lane ?? 'default');
  const lanes = [...jobsByLane].map(([laneName, jobs]) =>
    startLane(dependencies, {
      concurrency: SLOT_COUNT_BY_LANE[laneName],
      taskList: buildTaskList(dependencies, jobs),
      parsedCronItems: parseCronItems(jobs.filter((job) => job.schedule).map(buildCronItem)),
    }),
  );
  const heartbeat = startHeartbeat(dependencies, lanes);

  async function stopRunner() {
    await Promise.all(lanes.map((lane) => lane.stop()));
    await heartbeat.stop();
  }

  return { stop: stopRunner };
}
