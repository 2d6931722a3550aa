import { defineRoute } from '../http/defineRoute.js';
import { dashboardSchema } from '../schemas/dashboard.js';
import { tripTrendsQuerySchema, tripTrendsSchema } from '../schemas/tripTrends.js';
import { getDashboard } from '../services/dashboard.js';
import { getTripTrends } from '../services/tripTrends.js';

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
  defineRoute({
    operationId: 'getTripTrends',
    method: 'get',
    path: '/dashboard/trends',
    summary: "Count recent trips per day and on-time starts, within the caller's scope",
    access: 'member',
    query: tripTrendsQuerySchema,
    response: tripTrendsSchema,
    handler: (context, { query }) => getTripTrends(context, query),
  }),
];
