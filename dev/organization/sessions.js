import { DEMO_PASSWORD } from './users.js';

const REQUEST_TIMEOUT_MS = 60_000;

class RequestError extends Error {
  constructor(method, path, status, responseText) {
    super(`${method} ${path} answered ${status}: ${responseText}`);
    this.status = status;
  }
}

/** A Buffer is sent as a JPEG file, any other body as JSON. */
async function sendRequest(apiUrl, method, path, { token, body }) {
  const isFile = Buffer.isBuffer(body);
  const response = await fetch(`${apiUrl}${path}`, {
    method,
    headers: {
      'Content-Type': isFile ? 'image/jpeg' : 'application/json',
      'Accept-Encoding': 'identity',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isFile ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const responseText = await response.text();
  if (!response.ok) throw new RequestError(method, path, response.status, responseText);
  return responseText ? JSON.parse(responseText) : null;
}

function createApiClient(send) {
  async function listAll(path, query = {}) {
    const { items, nextCursor } = await send(
      'GET',
      `${path}?${new URLSearchParams({ limit: 200, ...query })}`,
    );
    return nextCursor ? [...items, ...(await listAll(path, { ...query, cursor: nextCursor }))] : items;
  }

  return {
    listAll,
    get: (path) => send('GET', path),
    post: (path, body = {}) => send('POST', path, body),
    put: (path, body) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
  };
}

/** API clients for the demo users, each of which signs in on its first request. */
export function createSessions(apiUrl) {
  const anonymousClient = createApiClient((method, path, body) =>
    sendRequest(apiUrl, method, path, { body }),
  );
  const signInPromisesByEmail = new Map();

  // A refused sign-in stays cached: repeating it would trip the rate limit that the developer's own sign-ins share.
  function signIn(email) {
    if (!signInPromisesByEmail.has(email)) {
      const signInPromise = anonymousClient.post('/auth/sign-in', { email, password: DEMO_PASSWORD });
      signInPromisesByEmail.set(email, signInPromise);
    }
    return signInPromisesByEmail.get(email);
  }

  function getClient({ email }) {
    return createApiClient(async (method, path, body) => {
      const { token } = await signIn(email);
      try {
        return await sendRequest(apiUrl, method, path, { token, body });
      } catch (error) {
        if (error.status === 401) signInPromisesByEmail.delete(email);
        throw error;
      }
    });
  }

  async function getToken({ email }) {
    return (await signIn(email)).token;
  }

  return { anonymousClient, getClient, getToken };
}
