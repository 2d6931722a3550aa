import PQueue from 'p-queue';
import { acquireTransactionLock } from '../models/locks.js';
import { runEventConsumers } from './eventConsumers.js';

// One write runs while the next has begun and waits for the lock, so that no round trip lies between them.
const SCHEDULE_QUEUE_CONCURRENCY = 2;

const scheduleQueuesByOrganizationId = new Map();

function getScheduleQueue(organizationId) {
  if (!scheduleQueuesByOrganizationId.has(organizationId)) {
    const queue = new PQueue({ concurrency: SCHEDULE_QUEUE_CONCURRENCY });
    queue.addEventListener('idle', () => scheduleQueuesByOrganizationId.delete(organizationId));
    scheduleQueuesByOrganizationId.set(organizationId, queue);
  }
  return scheduleQueuesByOrganizationId.get(organizationId);
}

/**
 * The events that `callback` records go to their consumers before the commit, and to the open streams after it.
 * `streamOnlyEvents` takes what the streams alone need to hear, in the same shape.
 */
export async function runWriteTransaction(context, callback) {
  const recordedEvents = [];
  const streamOnlyEvents = [];
  const result = await context.db.runTransaction(async (db) => {
    const transactionContext = { ...context, db, recordedEvents, streamOnlyEvents };
    const callbackResult = await callback(transactionContext);
    if (recordedEvents.length > 0) await runEventConsumers(transactionContext, recordedEvents);
    return callbackResult;
  });
  const events = [...streamOnlyEvents, ...recordedEvents];
  if (events.length > 0) context.liveUpdates.publishEvents(events);
  return result;
}

/**
 * Runs a write that reads or changes who is free when, one at a time per organization.
 * The advisory lock orders the writes; the queue keeps the other waiters of this process from holding connections.
 */
export function runScheduleTransaction(context, callback) {
  const organizationId = context.organization.id;
  return getScheduleQueue(organizationId).add(() =>
    runWriteTransaction(context, async (transactionContext) => {
      await acquireTransactionLock(transactionContext.db, `schedule:${organizationId}`);
      return callback(transactionContext);
    }),
  );
}
