import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** An HTTP server on loopback that records its requests. Assign `respond` to change its answer. */
export async function listenAsReceiver() {
  const receiver = { requests: [], connectionCount: 0, respond: (response) => response.writeHead(204).end() };
  const server = createServer(async (request, response) => {
    receiver.requests.push({ headers: request.headers, body: await text(request) });
    receiver.respond(response);
  });
  server.on('connection', () => (receiver.connectionCount += 1));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address();
  return Object.assign(receiver, {
    port,
    url: `http://127.0.0.1:${port}/events`,
    setStatus(status, headers) {
      receiver.respond = (response) => response.writeHead(status, headers).end();
    },
    listPayloads: () => receiver.requests.map(({ body }) => JSON.parse(body)),
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}
