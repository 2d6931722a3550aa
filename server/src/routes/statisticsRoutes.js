import { defineRoute } from '../http/defineRoute.js';
import { statisticsQuerySchema, statisticsSchema } from '../schemas/statistics.js';
import { getStatistics } from '../services/statistics.js';

export const statisticsRoutes = [
  defineRoute({
    operationId: 'getStatistics',
    method: 'get',
    path: '/statistics',
    summary: "Get the figures of a period, over the reservations in the caller's scope",
    anyPrivilege: ['activity.view'],
    query: statisticsQuerySchema,
    response: statisticsSchema,
    handler: (context, { query }) => getStatistics(context, query),
  }),
];
