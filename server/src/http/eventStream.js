import { finished } from 'node:stream';
import { createSession } from 'better-sse';

const MAX_UNREAD_BYTES = 1_000_000;
const END_TIMEOUT_MS = 1000;

/**
 * Answers with server-sent events. better-sse's headers turn off compression and a proxy's buffering.
 * A client that stops reading is disconnected, because its events would pile up in memory.
 */
export async function startEventStream(request, response) {
  const session = await createSession(request, response, {
    keepAlive: null,
    retry: null,
    serializer: (json) => json,
    // The socket closes with the stream, so that no idle connection delays a shutdown.
    headers: { Connection: 'close' },
  });

  const isOpen = () => !response.writableEnded && !response.destroyed;

  /** Takes JSON text, so that many streams can share one serialization. */
  function sendEvent(eventName, json = '{}') {
    if (response.writableLength > MAX_UNREAD_BYTES) response.destroy();
    if (isOpen() && session.isConnected) session.push(json, eventName);
  }

  function endStream() {
    if (!isOpen()) return;
    response.end();
    setTimeout(() => response.destroy(), END_TIMEOUT_MS).unref();
  }

  return { sendEvent, end: endStream, onClose: (callback) => finished(response, callback) };
}
