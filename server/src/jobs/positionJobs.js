import { deleteExpiredPings } from '../services/positionRetention.js';

export const positionJobs = [
  { name: 'deleteExpiredPings', schedule: '43 2 * * *', handler: deleteExpiredPings },
];
