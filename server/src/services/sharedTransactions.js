import { isStatementError } from '../database/connectionErrors.js';
import { ApiError } from '../errors/ApiError.js';
import { getScheduleQueue, runScheduleTransaction, runScheduleWrites } from './transactions.js';

const MAX_GROUP_SIZE = 32;

const waitingGroupsByOrganizationId = new Map();

/** Queues a group of writes, which others may join until its turn comes. */
function queueGroup(organizationId, firstWrite) {
  const group = { writes: [firstWrite] };
  waitingGroupsByOrganizationId.set(organizationId, group);
  group.results = getScheduleQueue(organizationId).add(() => {
    if (waitingGroupsByOrganizationId.get(organizationId) === group) {
      waitingGroupsByOrganizationId.delete(organizationId);
    }
    return runScheduleWrites(group.writes);
  });
  return group;
}

function joinGroup(organizationId, write) {
  const group = waitingGroupsByOrganizationId.get(organizationId);
  if (!group || group.writes.length === MAX_GROUP_SIZE) return queueGroup(organizationId, write);
  group.writes.push(write);
  return group;
}

/** After a lost connection the transaction may have committed, and a second run would write everything twice. */
function isRolledBack(error) {
  return error instanceof ApiError || isStatementError(error);
}

/**
 * As runScheduleTransaction, but the writes that wait for the lock together run concurrently in one transaction. If one
 * is refused, each runs again alone. So `callback` must change nothing outside the database, and must read and change
 * the schedule only inside `db.addToBatch`, whose batches run in turn.
 */
export async function runSharedScheduleTransaction(context, callback) {
  const write = { context, callback };
  const { writes, results } = joinGroup(context.organization.id, write);
  try {
    return (await results)[writes.indexOf(write)];
  } catch (error) {
    if (writes.length === 1 || !isRolledBack(error)) throw error;
    return runScheduleTransaction(context, callback);
  }
}
