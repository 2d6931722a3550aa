import { deleteExpiredCredentials } from '../services/cleanup.js';

export const accountJobs = [
  { name: 'deleteExpiredCredentials', schedule: '17 3 * * *', handler: deleteExpiredCredentials },
];
