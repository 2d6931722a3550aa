import { startListener } from '../database/listener.js';
import { LIVE_CHANNEL } from '../models/liveMessages.js';
import { LIMITS } from '../schemas/limits.js';
import { createLiveChannel } from './liveChannel.js';

/**
 * One LISTEN connection and the streams that it feeds. When the connection is lost, the hub stops and ends them all:
 * a client that reconnects fetches what it missed, so no message needs to be stored.
 */
export async function startLiveHub(dependencies, onStop) {
  const channelsByOrgId = new Map();
  let heartbeatTimer = null;
  const isRunning = () => heartbeatTimer !== null;

  function routePayload(payload) {
    const message = JSON.parse(payload);
    channelsByOrgId.get(message.orgId)?.enqueueMessage(message);
  }

  function handleLostConnection(error) {
    dependencies.logger.warn({ err: error }, 'The LISTEN connection failed');
    stopHub();
  }

  const listener = await startListener({
    databaseUrl: dependencies.config.databaseUrl,
    channel: LIVE_CHANNEL,
    onPayload: routePayload,
    onLost: handleLostConnection,
  });

  heartbeatTimer = setInterval(() => {
    listener.checkConnection();
    channelsByOrgId.forEach((channel) => channel.sendHeartbeat());
  }, LIMITS.streamHeartbeatSeconds * 1000);

  async function stopHub() {
    if (!isRunning()) return;
    clearInterval(heartbeatTimer);
    heartbeatTimer = null;
    channelsByOrgId.forEach((channel) => channel.endStreams());
    onStop();
    await listener.stop();
  }

  function addSubscriber(subscriber) {
    const { organization, stream } = subscriber;
    if (!isRunning()) {
      stream.end();
      return;
    }

    const channel = channelsByOrgId.get(organization.id) ?? createLiveChannel(dependencies);
    channelsByOrgId.set(organization.id, channel);
    channel.subscribers.add(subscriber);
    stream.onClose(() => {
      channel.subscribers.delete(subscriber);
      if (channel.subscribers.size === 0) channelsByOrgId.delete(organization.id);
    });
    // The caller's access may have changed between the request's authorization and now.
    channel.enqueueMessage({ kind: 'accessCheck' });
    stream.sendEvent('ready');
  }

  return { addSubscriber, stop: stopHub };
}
