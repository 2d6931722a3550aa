import { buffer, json } from 'node:stream/consumers';
import supertest from 'supertest';
import { assertMatchesContract } from './contract.js';

/** An event stream has no end, so its text is its first chunk. */
function parseFirstChunk(response, callback) {
  response.once('data', (chunk) => {
    response.text = String(chunk);
    callback(null, response.statusCode === 200 ? {} : JSON.parse(response.text));
    response.destroy();
  });
}

/** superagent reads only the file types that it knows into a Buffer. */
function parseWorkbook(response, callback) {
  const parseBody = response.statusCode === 200 ? buffer : json;
  parseBody(response).then((body) => callback(null, body), callback);
}

/** Calls the API as the holder of `token` and checks every response. `target` is an Express app or an origin. */
export function createApiClient(target, token) {
  async function sendRequest(method, url, body, headers = {}) {
    const request = supertest(target)[method](`/api${url}`);
    if (token) request.auth(token, { type: 'bearer' });
    if (url === '/stream') request.buffer().parse(parseFirstChunk);
    if (url.includes('format=xlsx')) request.buffer().parse(parseWorkbook);

    const response = await request.set(headers).send(body);
    assertMatchesContract(method, url, response);
    return response;
  }

  return {
    token,
    get: (url, query) => sendRequest('get', query ? `${url}?${new URLSearchParams(query)}` : url),
    post: (url, body, headers) => sendRequest('post', url, body, headers),
    put: (url, body, headers) => sendRequest('put', url, body, headers),
    patch: (url, body, headers) => sendRequest('patch', url, body, headers),
    delete: (url) => sendRequest('delete', url),
  };
}

/** For a test's preparation: returns the body, or throws with the server's message. */
export async function requireSuccess(responsePromise) {
  const response = await responsePromise;
  if (!response.ok) throw new Error(`Expected a success, received ${response.status} ${response.text}`);
  return response.body;
}
