import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import helmet from 'helmet';
import { ApiError } from '../errors/ApiError.js';

const NONCE_PLACEHOLDER = 'CSP_NONCE';
const NONCE_BYTE_COUNT = 16;
const TRACKING_PAGE_PATH = '/track';
// Every other path outside /api/ and /assets/ is a page of the console.
const PAGE_PATH_PATTERN = /^\/(?!(api|assets)(\/|$))/;

const setContentSecurityPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'", (_, response) => `'nonce-${response.locals.nonce}'`],
    // Photos need the bearer token, so they are fetched and shown as blobs. Icons in style sheets are data URLs.
    imgSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'"],
    connectSrc: ["'self'"],
    workerSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
});

function createNonce(request, response, next) {
  response.locals.nonce = randomBytes(NONCE_BYTE_COUNT).toString('base64');
  next();
}

async function readPage(filePath) {
  try {
    return await readFile(filePath, 'utf8');
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new ApiError(
      'not_found',
      'The web console is not built: run "npm run build". The API is under /api',
    );
  }
}

function createPageHandlers(filePath) {
  async function sendPage(request, response) {
    const page = await readPage(filePath);
    response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' });
    response.send(page.replaceAll(NONCE_PLACEHOLDER, response.locals.nonce));
  }
  return [createNonce, setContentSecurityPolicy, sendPage];
}

/** Serves the web console and the passenger's tracking page, which `npm run build` writes to `directory`. */
export function createConsoleRouter(directory) {
  const router = express.Router();
  // An asset's name holds the hash of its content.
  router.use('/assets', express.static(path.join(directory, 'assets'), { immutable: true, maxAge: '1y' }));
  router.get(TRACKING_PAGE_PATH, createPageHandlers(path.join(directory, 'track.html')));
  router.get(PAGE_PATH_PATTERN, createPageHandlers(path.join(directory, 'index.html')));
  return router;
}
