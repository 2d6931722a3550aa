import { once } from 'node:events';
import net from 'node:net';
import { onTestFinished } from 'vitest';

/**
 * Forwards a loopback port to the server of `targetUrl` for the current test. `url` is `targetUrl` through the proxy.
 * `setMode` takes 'forward', 'cut' (close every connection, and each new one) or 'stall' (accept, and pass no data).
 */
export async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let mode = 'forward';
  let connectionCount = 0;
  let pendingDrop = null;

  function forwardData(source, destination, shouldForward) {
    sockets.add(source);
    source.on('data', (chunk) => {
      if (shouldForward(chunk)) destination.write(chunk);
      else source.destroy();
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    if (mode === 'stall') source.pause();
  }

  function acceptConnection(clientSocket) {
    connectionCount += 1;
    if (mode === 'cut') {
      clientSocket.destroy();
      return;
    }
    const targetSocket = net.connect({ host: hostname, port: port || 5432, noDelay: true });
    let lastRequest = '';
    forwardData(clientSocket, targetSocket, (request) => {
      lastRequest = request;
      return true;
    });
    forwardData(targetSocket, clientSocket, (reply) => !takePendingDrop(lastRequest, reply));
  }

  function takePendingDrop(request, reply) {
    if (!pendingDrop || !request.includes(pendingDrop.requestText) || !reply.includes(pendingDrop.replyText))
      return false;
    pendingDrop.resolve();
    pendingDrop = null;
    return true;
  }

  /** Closes a connection in place of the next reply that matches both texts, and then resolves. */
  function dropNextReply({ requestText = '', replyText = '' }) {
    return new Promise((resolve) => {
      pendingDrop = { requestText, replyText, resolve };
    });
  }

  function setMode(nextMode) {
    mode = nextMode;
    for (const socket of sockets) {
      if (mode === 'cut') socket.destroy();
      else if (mode === 'stall') socket.pause();
      else socket.resume();
    }
  }

  const server = net.createServer({ noDelay: true }, acceptConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    setMode('cut');
    return once(server.close(), 'close');
  });

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    setMode,
    countConnections: () => connectionCount,
    dropNextReply,
  };
}
