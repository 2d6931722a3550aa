import { createContext } from '../context.js';
import { deliverMessages } from './liveDelivery.js';

/** One organization's subscribers in this process. Messages keep their order; those that wait go as one batch. */
export function createLiveChannel(dependencies) {
  const subscribers = new Set();
  const pendingMessages = [];
  let isDelivering = false;

  function endStreams() {
    for (const { stream } of subscribers) stream.end();
  }

  async function deliverPendingMessages() {
    isDelivering = true;
    try {
      while (pendingMessages.length > 0 && subscribers.size > 0) {
        await deliverMessages(createContext(dependencies), pendingMessages.splice(0), [...subscribers]);
      }
    } catch (error) {
      // The subscribers have missed these messages. Each reconnects and fetches again.
      dependencies.logger.warn({ err: error }, 'Delivering live updates failed');
      endStreams();
    }
    isDelivering = false;
  }

  function enqueueMessage(message) {
    pendingMessages.push(message);
    if (!isDelivering) deliverPendingMessages();
  }

  function sendHeartbeat() {
    for (const { stream } of subscribers) stream.sendEvent('heartbeat');
    // A session can also end without any message, by expiry.
    enqueueMessage({ kind: 'accessCheck' });
  }

  return { subscribers, enqueueMessage, sendHeartbeat, endStreams };
}
