import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  pingBatchResultSchema,
  pingBatchSchema,
  trackSchema,
  vehiclePositionListSchema,
} from '../schemas/positions.js';
import { listVehiclePositions, storePings } from '../services/positions.js';
import { getTrack } from '../services/tracks.js';

export const positionRoutes = [
  defineRoute({
    operationId: 'storePings',
    method: 'post',
    path: '/positions',
    summary: "Store pings of the caller's trips",
    access: 'member',
    body: pingBatchSchema,
    response: pingBatchResultSchema,
    // A batch is one statement, which saves the round trips of BEGIN and COMMIT.
    transaction: 'none',
    handler: (context, { body }) => storePings(context, body.pings),
  }),
  defineRoute({
    operationId: 'listVehiclePositions',
    method: 'get',
    path: '/vehicles/positions',
    summary: 'List every vehicle with its last position',
    anyPrivilege: ['fleet.track'],
    response: vehiclePositionListSchema,
    handler: (context) => listVehiclePositions(context),
  }),
  defineRoute({
    operationId: 'getTrack',
    method: 'get',
    path: '/reservations/:id/track',
    summary: "Get a trip's track and distance",
    access: 'member',
    params: idParamsSchema,
    response: trackSchema,
    handler: (context, { params }) => getTrack(context, params.id),
  }),
];
