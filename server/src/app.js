import path from 'node:path';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createApiDocsRouter } from './http/apiDocsRouter.js';
import { createApiRouter } from './http/apiRouter.js';
import { createBasemapFileHandler } from './http/basemapFile.js';
import { createConsoleRouter } from './http/consoleRouter.js';
import { createCompressor } from './middleware/compression.js';
import { handleError, handleUnknownRoute } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { routes } from './routes/index.js';

const CONSOLE_DIRECTORY = path.join(import.meta.dirname, '../public');
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

// The other headers of helmet concern pages, and would add 500 bytes to the response to each ping.
const DATA_SECURITY_HEADERS = [
  helmet.strictTransportSecurity(),
  helmet.xContentTypeOptions(),
  helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  }),
];

export function createApp(dependencies) {
  const app = express();
  app.set('trust proxy', dependencies.config.trustProxy);
  app.set('etag', false);
  app.disable('x-powered-by');

  app.use(createRequestLogger(dependencies.logger));
  app.use(createCompressor());
  app.use('/api', DATA_SECURITY_HEADERS);
  // Any origin may call the API: it uses bearer tokens and no cookies. Apps read Date to correct their clock.
  app.use('/api', cors({ exposedHeaders: ['Date', 'Retry-After'], maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  app.get('/api/basemap.pmtiles', createBasemapFileHandler(dependencies.config));
  app.use('/api', createApiRouter(routes, dependencies));
  app.use(helmet());
  app.use('/api', createApiDocsRouter(routes));
  app.use(createConsoleRouter(CONSOLE_DIRECTORY));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
