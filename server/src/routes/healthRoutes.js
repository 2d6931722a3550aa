import { defineRoute } from '../http/defineRoute.js';
import { checkHealth } from '../services/health.js';

export const healthRoutes = [
  defineRoute({
    operationId: 'checkHealth',
    method: 'get',
    path: '/health',
    summary: 'Answer 204 when the database answers, else 503',
    access: 'public',
    handler: checkHealth,
  }),
];
