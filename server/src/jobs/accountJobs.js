import { sendInviteMail, sendResetMail } from '../services/accountMail.js';
import { deleteExpiredCredentials } from '../services/cleanup.js';

export const accountJobs = [
  { name: 'sendInviteMail', workerGroup: 'mail', handler: sendInviteMail },
  { name: 'sendResetMail', workerGroup: 'mail', handler: sendResetMail },
  { name: 'deleteExpiredCredentials', schedule: '17 3 * * *', handler: deleteExpiredCredentials },
];
