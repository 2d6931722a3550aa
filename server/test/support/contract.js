import { Ajv2020 } from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { buildOpenApiDocument } from '../../src/http/openApiDocument.js';
import { routes } from '../../src/routes/index.js';

export const openApiDocument = buildOpenApiDocument(routes);

const ajv = addFormats(new Ajv2020({ strict: false }));
ajv.addSchema(openApiDocument, 'openapi');

function findOpenApiPath(method, requestPath) {
  return Object.keys(openApiDocument.paths).find(
    (openApiPath) =>
      openApiDocument.paths[openApiPath][method] &&
      new RegExp(`^${openApiPath.replace(/\{\w+\}/g, '[^/]+')}$`).test(requestPath),
  );
}

/** Throws when a response has a status, a field or a type that the OpenAPI document does not declare. */
export function assertMatchesContract(method, url, response) {
  const openApiPath = findOpenApiPath(method, url.split('?')[0]);
  if (!openApiPath) return;

  const label = `${method.toUpperCase()} ${openApiPath} ${response.status}`;
  const responseKey = response.status < 400 ? response.status : 'default';
  const declaredResponse = openApiDocument.paths[openApiPath][method].responses[responseKey];
  if (!declaredResponse) throw new Error(`${label} is not a declared response`);
  if (!declaredResponse.content?.['application/json']) return;

  const pathPointer = encodeURIComponent(openApiPath.replaceAll('/', '~1'));
  const validateBody = ajv.getSchema(
    `openapi#/paths/${pathPointer}/${method}/responses/${responseKey}/content/application~1json/schema`,
  );
  if (!validateBody(response.body)) {
    throw new Error(`${label} violates the OpenAPI document: ${JSON.stringify(validateBody.errors)}`);
  }
}
