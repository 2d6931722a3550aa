import {
  deleteExpiredJobHeartbeats,
  unlockPoolsWithoutHeartbeat,
  upsertJobHeartbeats,
} from '../models/jobHeartbeats.js';

const HEARTBEAT_TIMEOUT_SECONDS = 30;

export function recordJobHeartbeats({ db }, workerPoolIds) {
  return upsertJobHeartbeats(db, workerPoolIds);
}

/** graphile-worker itself keeps the jobs of a killed process locked for four hours. */
export async function unlockAbandonedJobs({ db, logger }) {
  await deleteExpiredJobHeartbeats(db, HEARTBEAT_TIMEOUT_SECONDS);
  const workerPoolIds = await unlockPoolsWithoutHeartbeat(db, HEARTBEAT_TIMEOUT_SECONDS);
  if (workerPoolIds.length > 0) logger.warn({ workerPoolIds }, 'Unlocked the jobs of stopped workers');
}
