import { defineRoute } from '../http/defineRoute.js';
import { FLEET_READ_PRIVILEGES } from '../rules/privileges.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  createVehicleSchema,
  listVehiclesQuerySchema,
  updateVehicleSchema,
  vehiclePageSchema,
  vehicleSchema,
} from '../schemas/vehicles.js';
import { createVehicle, editVehicle, getVehicle, listVehicles } from '../services/vehicles.js';

export const vehicleRoutes = [
  defineRoute({
    operationId: 'listVehicles',
    method: 'get',
    path: '/vehicles',
    summary: 'List vehicles by plate',
    anyPrivilege: FLEET_READ_PRIVILEGES,
    query: listVehiclesQuerySchema,
    response: vehiclePageSchema,
    handler: (context, { query }) => listVehicles(context, query),
  }),
  defineRoute({
    operationId: 'createVehicle',
    method: 'post',
    path: '/vehicles',
    summary: 'Add a vehicle',
    anyPrivilege: ['fleet.manage'],
    body: createVehicleSchema,
    status: 201,
    response: vehicleSchema,
    handler: (context, { body }) => createVehicle(context, body),
  }),
  defineRoute({
    operationId: 'getVehicle',
    method: 'get',
    path: '/vehicles/:id',
    summary: 'Get a vehicle',
    anyPrivilege: FLEET_READ_PRIVILEGES,
    params: idParamsSchema,
    response: vehicleSchema,
    handler: (context, { params }) => getVehicle(context, params.id),
  }),
  defineRoute({
    operationId: 'updateVehicle',
    method: 'patch',
    path: '/vehicles/:id',
    summary: 'Edit a vehicle',
    anyPrivilege: ['fleet.manage'],
    params: idParamsSchema,
    body: updateVehicleSchema,
    response: vehicleSchema,
    transaction: 'schedule',
    handler: (context, { params, body }) => editVehicle(context, params.id, body),
  }),
];
