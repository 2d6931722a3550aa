import { defineRoute } from '../http/defineRoute.js';
import { eventPageSchema, listEventsQuerySchema } from '../schemas/events.js';
import { listEvents } from '../services/activity.js';

export const eventRoutes = [
  defineRoute({
    operationId: 'listEvents',
    method: 'get',
    path: '/events',
    summary: 'List the changes to the records that the caller may read, newest first',
    anyPrivilege: ['activity.view'],
    query: listEventsQuerySchema,
    response: eventPageSchema,
    handler: (context, { query }) => listEvents(context, query),
  }),
];
