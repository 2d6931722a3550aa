import { once } from 'node:events';
import http from 'node:http';
import { addCleanup } from '../../test/support/cleanups';
import { createApiClient } from './client';

async function createClientOfServer(handleRequest, onError) {
  const server = http.createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => server.close().closeAllConnections());
  return createApiClient({
    baseUrl: `http://127.0.0.1:${server.address().port}/api`,
    getToken: () => 'token-1',
    onError,
  });
}

function answerWith(status, body, contentType = 'application/json') {
  return (_, response) => response.writeHead(status, { 'Content-Type': contentType }).end(body);
}

describe('the API client', () => {
  it('sends the token as a bearer header', async () => {
    const client = await createClientOfServer((request, response) =>
      response.end(JSON.stringify(request.headers)),
    );

    expect(await client.get('/me')).toMatchObject({ authorization: 'Bearer token-1' });
  });

  it('gives a call 15 seconds', () => {
    expect(createApiClient({ baseUrl: '/api', getToken: () => null }).defaults.timeout).toBe(15_000);
  });

  it('rejects with `timeout` when the server does not answer', async () => {
    const client = await createClientOfServer(() => {});

    await expect(client.get('/me', { timeout: 1 })).rejects.toMatchObject({
      code: 'timeout',
      isRetryable: true,
    });
  });

  it('does not report a cancelled call as a failure', async () => {
    const abortController = new AbortController();
    const onError = jest.fn();
    const client = await createClientOfServer(() => abortController.abort(), onError);

    await expect(client.get('/geocode', { signal: abortController.signal })).rejects.toThrow('canceled');

    expect(onError).not.toHaveBeenCalled();
  });

  it("rejects with the server's code and field errors", async () => {
    const body = { code: 'invalid_values', message: 'plate: required', fieldErrors: { plate: 'required' } };
    const client = await createClientOfServer(answerWith(422, JSON.stringify(body)));

    await expect(client.post('/vehicles')).rejects.toMatchObject({
      ...body,
      status: 422,
      isRetryable: false,
    });
  });

  it.each([200, 401, 502])('treats HTML with status %d as no answer from the API', async (status) => {
    const client = await createClientOfServer(answerWith(status, '<h1>Wi-Fi</h1>', 'text/html'));

    await expect(client.get('/me')).rejects.toMatchObject({ code: 'unexpected_response', status: null });
  });

  it.each([408, 429, 500])('marks status %d as retryable', async (status) => {
    const client = await createClientOfServer(answerWith(status, '{"code":"any","message":"any"}'));

    await expect(client.get('/me')).rejects.toMatchObject({ isRetryable: true });
  });
});
