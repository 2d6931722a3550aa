import { createContext } from '../context.js';
import { recordJobHeartbeats, unlockAbandonedJobs } from '../services/jobRecovery.js';
import { startLoop } from './loop.js';

const HEARTBEAT_INTERVAL_MS = 5000;

/** Keeps the jobs that `workerGroups` are running locked, and unlocks those that no process is running. */
export function startHeartbeat(dependencies, workerGroups) {
  let wasConnected = false;

  async function checkJobs() {
    const context = createContext(dependencies);
    const busyPoolIds = workerGroups.flatMap((group) => group.listBusyPoolIds());
    try {
      await recordJobHeartbeats(context, busyPoolIds);
      // After an outage every heartbeat is old: the other processes get one interval to renew theirs.
      if (wasConnected) await unlockAbandonedJobs(context);
      wasConnected = true;
    } catch (error) {
      context.logger.warn({ err: error }, 'Recording the job heartbeat failed');
      wasConnected = false;
    }
  }

  return startLoop(checkJobs, HEARTBEAT_INTERVAL_MS);
}
