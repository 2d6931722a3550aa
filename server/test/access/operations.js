import { openApiDocument } from '../support/contract.js';

function resolveSchema(schema) {
  return schema.$ref ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** The paths of the UUID fields in a schema, such as `vehicleId` or `pings[].reservationId`. */
function listIdFields(schemaOrReference, path = '') {
  const schema = resolveSchema(schemaOrReference);
  if (schema.format === 'uuid') return [path];
  return [
    ...(schema.anyOf ?? schema.oneOf ?? schema.allOf ?? []).flatMap((variant) => listIdFields(variant, path)),
    ...(schema.items ? listIdFields(schema.items, `${path}[]`) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
      listIdFields(property, path ? `${path}.${name}` : name),
    ),
  ];
}

function describeOperation(path, method, operation) {
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const queryParameters = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
  return {
    operationId: operation.operationId,
    method,
    path,
    declaredAccess: operation['x-any-privilege'] ?? operation['x-access'],
    bodyIdFields: bodySchema ? listIdFields(bodySchema) : [],
    queryIdFields: queryParameters.flatMap(({ name, schema }) => listIdFields(schema, name)),
  };
}

export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => describeOperation(path, method, operation)),
);

/** Sends `{ params, query, body }` to the operation's path. */
export function callOperation(caller, { method, path }, { params, query, body }) {
  const url = path.replace(/\{(\w+)\}/g, (_, name) => params[name]);
  return caller[method](url, method === 'get' ? query : body);
}
