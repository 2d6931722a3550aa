import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

/** Logs the route's pattern and never the URL, headers or body, which hold tokens and users' text. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request) => ({ method: request.method }),
      res: (response) => ({ route: response.req.route?.path, status: response.statusCode }),
      err: serializeError,
    },
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
