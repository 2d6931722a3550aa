import { defineRoute } from '../http/defineRoute.js';
import {
  apiKeyPageSchema,
  apiKeySchema,
  createApiKeySchema,
  createdApiKeySchema,
  listApiKeysQuerySchema,
} from '../schemas/apiKeys.js';
import { idParamsSchema } from '../schemas/common.js';
import { createApiKey, getApiKey, listApiKeys, revokeApiKey } from '../services/apiKeys.js';

// Writes hold the same lock as changes to users and profiles, so that each sees the other's result.
export const apiKeyRoutes = [
  defineRoute({
    operationId: 'listApiKeys',
    method: 'get',
    path: '/api-keys',
    summary: 'List API keys by name',
    anyPrivilege: ['organization.manage'],
    query: listApiKeysQuerySchema,
    response: apiKeyPageSchema,
    handler: (context, { query }) => listApiKeys(context, query),
  }),
  defineRoute({
    operationId: 'createApiKey',
    method: 'post',
    path: '/api-keys',
    summary: 'Create an API key that acts as the caller, within a profile',
    anyPrivilege: ['organization.manage'],
    requiresSession: true,
    body: createApiKeySchema,
    status: 201,
    response: createdApiKeySchema,
    transaction: 'schedule',
    handler: (context, { body }) => createApiKey(context, body),
  }),
  defineRoute({
    operationId: 'getApiKey',
    method: 'get',
    path: '/api-keys/:id',
    summary: 'Get an API key, without its token',
    anyPrivilege: ['organization.manage'],
    params: idParamsSchema,
    response: apiKeySchema,
    handler: (context, { params }) => getApiKey(context, params.id),
  }),
  defineRoute({
    operationId: 'revokeApiKey',
    method: 'delete',
    path: '/api-keys/:id',
    summary: 'Revoke an API key permanently',
    anyPrivilege: ['organization.manage'],
    requiresSession: true,
    params: idParamsSchema,
    transaction: 'schedule',
    handler: (context, { params }) => revokeApiKey(context, params.id),
  }),
];
