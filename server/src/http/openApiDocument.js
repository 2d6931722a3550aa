import { createDocument } from 'zod-openapi';
import { errorSchema } from '../schemas/error.js';
import { LIMITS } from '../schemas/limits.js';
import { webhookHeadersSchema, webhookPayloadSchema } from '../schemas/webhooks.js';
import { API_DESCRIPTION, describeAccess, getTagName, TAGS } from './openApiTexts.js';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

function describeContent(jsonSchema, file) {
  if (file)
    return Object.fromEntries([file.contentType].flat().map((type) => [type, { schema: BINARY_SCHEMA }]));
  if (jsonSchema) return { 'application/json': { schema: jsonSchema } };
  return undefined;
}

function describeSuccessContent({ response, fileResponse, streamResponse }) {
  if (streamResponse) return { 'text/event-stream': { schema: streamResponse } };
  return describeContent(response, fileResponse);
}

function describeParameters({ params, query, headers }) {
  const schemasByLocation = Object.entries({ path: params, query, header: headers });
  return Object.fromEntries(schemasByLocation.filter(([, schema]) => schema));
}

function describeOperation(route) {
  const requestContent = describeContent(route.body, route.fileBody);
  return {
    operationId: route.operationId,
    summary: route.summary,
    description: describeAccess(route),
    tags: [getTagName(route)],
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    'x-access': route.access ?? 'member',
    'x-any-privilege': route.anyPrivilege,
    'x-requires-session': route.requiresSession || undefined,
    requestParams: describeParameters(route),
    requestBody: requestContent && { required: true, content: requestContent },
    responses: {
      [route.status]: {
        description: 'Success',
        content: describeSuccessContent(route),
      },
      default: { description: 'Refusal or failure', content: describeContent(errorSchema) },
    },
  };
}

/** The reference builds its examples from these, and would show -9007199254740991 or random text for a date. */
function removeImpliedKeywords({ jsonSchema }) {
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
  if (jsonSchema.format) delete jsonSchema.pattern;
}

const WEBHOOK_OPERATION = {
  operationId: 'receiveEvent',
  summary: "What Redlane sends to a webhook's URL",
  security: [],
  requestParams: { header: webhookHeadersSchema },
  requestBody: { required: true, content: describeContent(webhookPayloadSchema) },
  responses: {
    '2XX': { description: `Acknowledges the delivery, within ${LIMITS.webhookTimeoutSeconds} seconds` },
    410: { description: 'Pauses the webhook' },
    default: { description: 'The delivery is retried with backoff. A redirect is not followed' },
  },
};

const BEARER_SCHEME = {
  type: 'http',
  scheme: 'bearer',
  description: 'An API key, or the token of a session',
};

export function buildOpenApiDocument(routes) {
  const paths = {};
  for (const route of routes) {
    const openApiPath = route.path.replace(/:(\w+)/g, '{$1}');
    paths[openApiPath] = { ...paths[openApiPath], [route.method]: describeOperation(route) };
  }

  const document = {
    openapi: '3.1.0',
    info: { title: 'Redlane API', version: '1', description: API_DESCRIPTION },
    tags: TAGS.map(({ name, description }) => ({ name, description })),
    servers: [{ url: '/api' }],
    'x-limits': LIMITS,
    components: { securitySchemes: { bearerToken: BEARER_SCHEME } },
    paths,
    webhooks: { event: { post: WEBHOOK_OPERATION } },
  };
  return createDocument(document, { override: removeImpliedKeywords });
}
