import { defineRoute } from '../http/defineRoute.js';
import {
  createSavedAddressSchema,
  listSavedAddressesQuerySchema,
  savedAddressPageSchema,
  savedAddressSchema,
  updateSavedAddressSchema,
} from '../schemas/addresses.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  createSavedAddress,
  editSavedAddress,
  getSavedAddress,
  listSavedAddresses,
  removeSavedAddress,
} from '../services/savedAddresses.js';

export const savedAddressRoutes = [
  defineRoute({
    operationId: 'listSavedAddresses',
    method: 'get',
    path: '/saved-addresses',
    summary: 'List saved addresses by name',
    access: 'member',
    query: listSavedAddressesQuerySchema,
    response: savedAddressPageSchema,
    handler: (context, { query }) => listSavedAddresses(context, query),
  }),
  defineRoute({
    operationId: 'createSavedAddress',
    method: 'post',
    path: '/saved-addresses',
    summary: 'Save an address',
    anyPrivilege: ['reservations.assign'],
    body: createSavedAddressSchema,
    status: 201,
    response: savedAddressSchema,
    handler: (context, { body }) => createSavedAddress(context, body),
  }),
  defineRoute({
    operationId: 'getSavedAddress',
    method: 'get',
    path: '/saved-addresses/:id',
    summary: 'Get a saved address',
    access: 'member',
    params: idParamsSchema,
    response: savedAddressSchema,
    handler: (context, { params }) => getSavedAddress(context, params.id),
  }),
  defineRoute({
    operationId: 'updateSavedAddress',
    method: 'patch',
    path: '/saved-addresses/:id',
    summary: 'Edit a saved address',
    anyPrivilege: ['reservations.assign'],
    params: idParamsSchema,
    body: updateSavedAddressSchema,
    response: savedAddressSchema,
    handler: (context, { params, body }) => editSavedAddress(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteSavedAddress',
    method: 'delete',
    path: '/saved-addresses/:id',
    summary: 'Delete a saved address; reservations keep their copy of it',
    anyPrivilege: ['reservations.assign'],
    params: idParamsSchema,
    handler: (context, { params }) => removeSavedAddress(context, params.id),
  }),
];
