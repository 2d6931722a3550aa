import { once } from 'node:events';
import http from 'node:http';
import querystring from 'node:querystring';
import { text as readText } from 'node:stream/consumers';
import { createApp } from '../../../src/app.js';

// Node itself refuses a request whose head exceeds 16 kB.
const MAX_ENCODED_LENGTH = 3000;

function encodeValue(value) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return querystring.escape(text.toWellFormed()).slice(0, MAX_ENCODED_LENGTH);
}

function encodeEntries(values = {}) {
  return Object.entries(values).map(([name, value]) => [name, encodeValue(value)]);
}

function encodeBody(body) {
  return Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body) ?? '');
}

/** Turns `{ caller, params, query, headers, body }` into `{ method, url, headers, content }`. */
export function buildMessage({ method, path, requestBody }, { caller, params, query, headers, body }) {
  const queryText = encodeEntries(query).map((entry) => entry.join('='));
  return {
    method,
    url: `${path.replace(/\{(\w+)\}/g, (_, name) => encodeValue(params?.[name]))}?${queryText.join('&')}`,
    headers: {
      Authorization: `Bearer ${caller.token}`,
      'Content-Type': 'application/json',
      ...Object.fromEntries(encodeEntries(headers)),
    },
    content: encodeBody(requestBody && body),
  };
}

export function describeMessage({ method, url, headers, content }) {
  const parts = [url, JSON.stringify(headers), JSON.stringify(String(content))];
  const shortParts = parts.map((part) => part.replace(/(.{1,12}?)\1{15,}/gu, '$1…').slice(0, 1000));
  return `${method.toUpperCase()} ${shortParts.join(' ')}`;
}

async function readResponse(response) {
  const { statusCode: status, headers } = response;
  const contentType = headers['content-type'] ?? '';
  if (contentType.startsWith('text/event-stream')) {
    response.destroy();
    return { status };
  }
  const text = await readText(response);
  return { status, body: contentType.startsWith('application/json') && text ? JSON.parse(text) : undefined };
}

/** Serves the app on a loopback port. `sendMessage` sends its bytes as they are, which an API client would correct. */
export async function serveMessages(dependencies) {
  // Otherwise X-Forwarded-For is not read.
  const config = { ...dependencies.config, trustProxy: 1 };
  const server = createApp({ ...dependencies, config }).listen(0, '127.0.0.1');
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  const agent = new http.Agent({ keepAlive: true });
  const connection = { host: '127.0.0.1', port: server.address().port, agent };

  async function sendMessage({ method, url, headers, content }) {
    const request = http.request({ ...connection, method, path: `/api${url}`, headers });
    const [response] = await once(request.end(content), 'response');
    return readResponse(response);
  }

  function closeServer() {
    agent.destroy();
    return Promise.all([dependencies.liveUpdates.closeStreams(), once(server.close(), 'close')]);
  }

  return { sendMessage, close: closeServer };
}
