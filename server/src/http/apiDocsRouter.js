import path from 'node:path';
import express from 'express';
import helmet from 'helmet';
import getSwaggerUiDirectory from 'swagger-ui-dist/absolute-path.js';
import { buildOpenApiDocument } from './openApiDocument.js';

const PAGE_DIRECTORY = path.join(import.meta.dirname, 'apiDocs');
const LIBRARY_DIRECTORY = getSwaggerUiDirectory();
// The package also holds a demo page that loads a document from another host.
const LIBRARY_FILE_NAMES = ['swagger-ui-bundle.js', 'swagger-ui.css'];

const setContentSecurityPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'"],
    // Icons in the style sheet are data URLs, and a photo in a response is shown as a blob.
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

function createFileHandler(directory, fileName) {
  return (request, response) => response.sendFile(fileName, { root: directory });
}

/** Serves the OpenAPI document at /openapi.json and its interactive reference at /docs, without sign-in. */
export function createApiDocsRouter(routes) {
  const router = express.Router();
  let openApiDocument = null;

  router.get('/openapi.json', (request, response) => {
    openApiDocument ??= buildOpenApiDocument(routes);
    response.json(openApiDocument);
  });
  router.use('/docs', setContentSecurityPolicy);
  router.get('/docs', createFileHandler(PAGE_DIRECTORY, 'index.html'));
  for (const fileName of LIBRARY_FILE_NAMES) {
    router.get(`/docs/${fileName}`, createFileHandler(LIBRARY_DIRECTORY, fileName));
  }
  router.use('/docs', express.static(PAGE_DIRECTORY));
  return router;
}
