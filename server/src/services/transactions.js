import PQueue from 'p-queue';
import { acquireTransactionLock } from '../models/locks.js';

const scheduleQueuesByOrganizationId = new Map();

function getScheduleQueue(organizationId) {
  if (!scheduleQueuesByOrganizationId.has(organizationId)) {
    const queue = new PQueue({ concurrency: 1 });
    queue.addEventListener('idle', () => scheduleQueuesByOrganizationId.delete(organizationId));
    scheduleQueuesByOrganizationId.set(organizationId, queue);
  }
  return scheduleQueuesByOrganizationId.get(organizationId);
}

export function runWriteTransaction(context, callback) {
  return context.db.runTransaction((db) => callback({ ...context, db }));
}

/**
 * Runs a write that reads or changes who is free when, one at a time per organization.
 * The advisory lock orders the processes; the queue keeps this process's waiters from holding connections.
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
