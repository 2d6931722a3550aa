import { promisify } from 'node:util';
import express from 'express';
import { createContext } from '../context.js';
import { authorizeRequest } from '../middleware/authorization.js';
import { createRateLimiter } from '../middleware/rateLimit.js';
import { parseRequestInput } from '../middleware/validation.js';
import { LIMITS } from '../schemas/limits.js';
import { runIdempotently } from '../services/idempotency.js';
import { runSharedScheduleTransaction } from '../services/sharedTransactions.js';
import { runScheduleTransaction, runWriteTransaction } from '../services/transactions.js';
import { startEventStream } from './eventStream.js';
import { sendFile } from './fileResponse.js';
import { sendJson } from './jsonResponse.js';

const TRANSACTION_RUNNERS = {
  none: (context, callback) => callback(context),
  write: runWriteTransaction,
  schedule: runScheduleTransaction,
  sharedSchedule: runSharedScheduleTransaction,
};

// The route decides how a body is read, so a missing or wrong Content-Type never empties it silently.
function createBodyReader({ body, fileBody }) {
  if (fileBody) return promisify(express.raw({ type: () => true, limit: fileBody.maxBytes }));
  if (body) return promisify(express.json({ type: () => true, limit: LIMITS.maxJsonBodyBytes }));
  return null;
}

function callHandler(context, route, request, input) {
  const runTransaction = (callback) => TRANSACTION_RUNNERS[route.transaction](context, callback);
  const handleInput = (transactionContext) => route.handler(transactionContext, input);
  const key = input.headers?.['idempotency-key'];
  if (!key) return runTransaction(handleInput);

  const idempotentRequest = { key, path: request.path, body: input.body, retention: route.idempotencyKeys };
  return runIdempotently(context, idempotentRequest, runTransaction, handleInput);
}

async function sendResult(response, route, result, logger) {
  response.status(route.status).set('Cache-Control', 'no-store');
  if (route.fileResponse) await sendFile(response, result, logger);
  else if (route.response) sendJson(response, result);
  else response.end();
}

function createRequestHandler(route, createRequestContext, runRateLimited) {
  const readBody = createBodyReader(route);

  return async function handleRequest(request, response) {
    // Authorization comes first, so that an anonymous caller cannot make the server buffer an upload.
    const context = await authorizeRequest(createRequestContext(), route, request);
    await readBody?.(request, response);
    const input = parseRequestInput(route, request);
    const runHandler = () => callHandler(context, route, request, input);
    const result = await (route.rateLimit
      ? runRateLimited({ route, context, input, ipAddress: request.ip }, runHandler)
      : runHandler());
    await sendResult(response, route, result, context.logger);
  };
}

function createStreamHandler(route, createRequestContext) {
  return async function handleStreamRequest(request, response) {
    const context = await authorizeRequest(createRequestContext(), route, request);
    const startStream = () => startEventStream(request, response);
    await route.handler(context, { ...parseRequestInput(route, request), startStream });
  };
}

export function createApiRouter(routes, dependencies) {
  const router = express.Router();
  // Requests share one `db`, so that their statements can share a batch.
  const sharedContext = createContext(dependencies);
  const createRequestContext = () => ({ ...sharedContext, now: dependencies.clock.now() });
  const runRateLimited = createRateLimiter(dependencies.pool);
  for (const route of routes) {
    const createHandler = route.streamResponse ? createStreamHandler : createRequestHandler;
    router[route.method](route.path, createHandler(route, createRequestContext, runRateLimited));
  }
  return router;
}
