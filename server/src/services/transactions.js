import PQueue from 'p-queue';
import { acquireTransactionLock } from '../models/locks.js';
import { runEventConsumers } from './eventConsumers.js';

const scheduleQueuesByOrganizationId = new Map();

/** The advisory lock orders the writes of all processes. The queue keeps this one's waiters from holding connections. */
export function getScheduleQueue(organizationId) {
  if (!scheduleQueuesByOrganizationId.has(organizationId)) {
    const queue = new PQueue({ concurrency: 1 });
    queue.addEventListener('idle', () => scheduleQueuesByOrganizationId.delete(organizationId));
    scheduleQueuesByOrganizationId.set(organizationId, queue);
  }
  return scheduleQueuesByOrganizationId.get(organizationId);
}

/**
 * Runs `callback` in the transaction `db`. The events that it records go to their consumers before the commit, and to
 * the open streams after it. `streamOnlyEvents` takes what the streams alone need to hear, in the same shape.
 */
async function runWrite(db, { context, callback }) {
  const recordedEvents = [];
  const streamOnlyEvents = [];
  const writeContext = { ...context, db, recordedEvents, streamOnlyEvents };
  const result = await callback(writeContext);
  if (recordedEvents.length > 0) await runEventConsumers(writeContext, recordedEvents);

  const events = [...streamOnlyEvents, ...recordedEvents];
  if (events.length > 0) db.onCommit(() => context.liveUpdates.publishEvents(events));
  return result;
}

export function runWriteTransaction(context, callback) {
  return context.db.runTransaction((db) => runWrite(db, { context, callback }));
}

/** Runs `writes`, which are `{ context, callback }` of one organization, in one transaction under its schedule lock. */
export function runScheduleWrites(writes) {
  const [{ context }] = writes;
  return context.db.runTransaction(async (db) => {
    await acquireTransactionLock(db, `schedule:${context.organization.id}`);
    return Promise.all(writes.map((write) => runWrite(db, write)));
  });
}

/** Runs a write that reads or changes who is free when, one at a time per organization. */
export async function runScheduleTransaction(context, callback) {
  const queue = getScheduleQueue(context.organization.id);
  const [result] = await queue.add(() => runScheduleWrites([{ context, callback }]));
  return result;
}
