import { once } from 'node:events';
import http from 'node:http';
import { addCleanup } from './cleanups';

function forwardRequest(request, onResponse) {
  const { method, headers } = request;
  const upstreamRequest = http.request(
    process.env.TEST_SERVER_ORIGIN + request.url,
    { method, headers, agent: false },
    onResponse,
  );
  upstreamRequest.on('error', () => request.destroy());
  request.pipe(upstreamRequest);
}

const BEHAVIORS = {
  forward: (request, response) =>
    forwardRequest(request, (upstreamResponse) => {
      upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers));
    }),
  neverRespond: (request) => request.resume(),
  loseRequest: (request) => request.socket.destroy(),
  loseResponse: (request, response) =>
    forwardRequest(request, (upstreamResponse) => {
      upstreamResponse.resume();
      response.destroy();
    }),
  captivePortal: (_, response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Wi-Fi</h1>'),
  serverError: (_, response, { status }) =>
    response
      .writeHead(status, { 'Content-Type': 'application/json' })
      .end('{"code":"internal_error","message":"Injected"}'),
};

/** The network between one phone and the test server, on loopback. */
export async function startNetworkProxy() {
  const requestLines = [];
  let fault = null;

  const proxy = http.createServer((request, response) => {
    const requestLine = `${request.method} ${request.url}`;
    requestLines.push(requestLine);
    const isFaulty = fault?.count > 0 && fault.pattern.test(requestLine);
    if (isFaulty) fault.count -= 1;
    BEHAVIORS[isFaulty ? fault.behavior : 'forward'](request, response, fault);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => proxy.close().closeAllConnections());

  return {
    apiUrl: `http://127.0.0.1:${proxy.address().port}/api`,
    /** Every request so far, such as "GET /api/me". */
    requestLines,
    /** Applies one of BEHAVIORS to the next `count` requests whose line matches `pattern`. */
    setFault(behavior, { pattern = /./, count = Infinity, status = 500 } = {}) {
      fault = { behavior, pattern, count, status };
    },
    clearFault() {
      fault = null;
    },
    /** Fails the requests in flight. */
    closeConnections: () => proxy.closeAllConnections(),
  };
}
