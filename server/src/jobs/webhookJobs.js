import {
  deleteExpiredDeliveries,
  recoverWebhookBatches,
  sendWebhookBatch,
} from '../services/webhookDispatch.js';

export const webhookJobs = [
  { name: 'sendWebhookBatch', workerGroup: 'webhooks', handler: sendWebhookBatch },
  { name: 'recoverWebhookBatches', schedule: '* * * * *', handler: recoverWebhookBatches },
  { name: 'deleteExpiredDeliveries', schedule: '47 3 * * *', handler: deleteExpiredDeliveries },
];
