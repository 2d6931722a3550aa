import { defineRoute } from '../http/defineRoute.js';
import { dashboardSchema } from '../schemas/dashboard.js';
import { getDashboard } from '../services/dashboard.js';

export const dashboardRoutes = [
  defineRoute({
    operationId: 'getDashboard',
    method: 'get',
    path: '/dashboard',
    summary: "Get the figures of Home, within the caller's scope",
    access: 'member',
    response: dashboardSchema,
    handler: (context) => getDashboard(context),
  }),
];
