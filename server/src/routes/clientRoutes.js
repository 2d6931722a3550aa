import { defineRoute } from '../http/defineRoute.js';
import { CLIENT_READ_PRIVILEGES } from '../rules/privileges.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  clientPageSchema,
  clientSchema,
  createClientSchema,
  listClientsQuerySchema,
  updateClientSchema,
} from '../schemas/clients.js';
import { createClient, editClient, getClient, listClients } from '../services/clients.js';

// Writes hold the same lock as a change of mode, so that an internal organization never has an active client.
export const clientRoutes = [
  defineRoute({
    operationId: 'listClients',
    method: 'get',
    path: '/clients',
    summary: 'List clients by name',
    anyPrivilege: CLIENT_READ_PRIVILEGES,
    query: listClientsQuerySchema,
    response: clientPageSchema,
    handler: (context, { query }) => listClients(context, query),
  }),
  defineRoute({
    operationId: 'createClient',
    method: 'post',
    path: '/clients',
    summary: 'Add a client',
    anyPrivilege: ['clients.manage'],
    body: createClientSchema,
    status: 201,
    response: clientSchema,
    transaction: 'schedule',
    handler: (context, { body }) => createClient(context, body),
  }),
  defineRoute({
    operationId: 'getClient',
    method: 'get',
    path: '/clients/:id',
    summary: 'Get a client',
    anyPrivilege: CLIENT_READ_PRIVILEGES,
    params: idParamsSchema,
    response: clientSchema,
    handler: (context, { params }) => getClient(context, params.id),
  }),
  defineRoute({
    operationId: 'updateClient',
    method: 'patch',
    path: '/clients/:id',
    summary: 'Edit, deactivate or reactivate a client',
    anyPrivilege: ['clients.manage'],
    params: idParamsSchema,
    body: updateClientSchema,
    response: clientSchema,
    transaction: 'schedule',
    handler: (context, { params, body }) => editClient(context, params.id, body),
  }),
];
