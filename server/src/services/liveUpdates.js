import { ApiError } from '../errors/ApiError.js';
import { startLiveHub } from './liveHub.js';
import { createLivePublisher } from './livePublisher.js';

/** This process's side of GET /stream. It starts to listen with its first stream, and again after a failure. */
export function createLiveUpdates(dependencies) {
  let hubPromise = null;
  let areStreamsClosed = false;

  function discardHub() {
    hubPromise = null;
  }

  function rejectStream(error) {
    discardHub();
    dependencies.logger.warn({ err: error }, 'Opening the LISTEN connection failed');
    throw new ApiError('database_unavailable', 'The LISTEN connection cannot be opened');
  }

  async function subscribeCaller({ actor, organization }, startStream) {
    if (areStreamsClosed) throw new ApiError('database_unavailable', 'The server is shutting down');
    hubPromise ??= startLiveHub(dependencies, discardHub).catch(rejectStream);
    const hub = await hubPromise;
    hub.addSubscriber({ actor, organization, stream: await startStream() });
  }

  /** An open stream would keep the HTTP server from closing. */
  async function closeStreams() {
    areStreamsClosed = true;
    const [{ value: hub }] = await Promise.allSettled([hubPromise]);
    await hub?.stop();
  }

  return { ...createLivePublisher(dependencies), subscribeCaller, closeStreams };
}
