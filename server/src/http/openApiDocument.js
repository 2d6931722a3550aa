import { createDocument } from 'zod-openapi';
import { errorSchema } from '../schemas/error.js';
import { LIMITS } from '../schemas/limits.js';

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
    tags: [route.path.split('/')[1]],
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    'x-access': route.access ?? 'member',
    'x-any-privilege': route.anyPrivilege,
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

export function buildOpenApiDocument(routes) {
  const paths = {};
  for (const route of routes) {
    const openApiPath = route.path.replace(/:(\w+)/g, '{$1}');
    paths[openApiPath] = { ...paths[openApiPath], [route.method]: describeOperation(route) };
  }

  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Redlane API', version: '1' },
    servers: [{ url: '/api' }],
    'x-limits': LIMITS,
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
