import { defineRoute } from '../http/defineRoute.js';
import { basemapSchema } from '../schemas/basemap.js';

export const basemapRoutes = [
  defineRoute({
    operationId: 'getBasemap',
    method: 'get',
    path: '/basemap',
    summary: "Get the area that the web console's street map covers",
    access: 'public',
    response: basemapSchema,
    handler: ({ config }) => ({ bounds: config.basemap?.bounds ?? null }),
  }),
];
