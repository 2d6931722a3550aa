import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const STALLED_CLIENT_TIMEOUT_MS = 300_000;

async function sendStream(response, content, logger) {
  const { socket } = response;
  response.setTimeout(STALLED_CLIENT_TIMEOUT_MS);
  content.once('error', (error) => {
    if (socket.destroyed) return;
    logger.error({ err: error }, 'File response failed after its head was sent');
    // To an HTTP/1.0 client, such as a reverse proxy, an orderly close would mark the end of a complete file.
    socket.resetAndDestroy();
  });

  // The listener has handled a failure of `content`. Any other rejection means that the client has left.
  await pipeline(content, response).catch((error) => logger.debug({ err: error }, 'File response aborted'));
}

/** `content` is a Buffer, or a Readable that is sent at the client's pace and destroyed when the client leaves. */
export async function sendFile(response, { content, headers }, logger) {
  response.set(headers);
  if (!(content instanceof Readable)) response.send(content);
  else if (response.req.method === 'HEAD' || response.destroyed) response.end();
  else await sendStream(response, content, logger);
}
