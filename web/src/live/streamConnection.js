import { LIMITS } from '@redlane/common/api/generated/constants';
import { EventSource } from 'eventsource';

const SILENCE_TIMEOUT_MS = 2.5 * LIMITS.streamHeartbeatSeconds * 1000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;
const EVENT_NAMES = ['ready', 'heartbeat', 'record.updated', 'vehicles.updated', 'positions.updated'];

/** The jitter spreads the consoles' return after a restart of the server. */
function getRetryDelayMs(failureCount) {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/**
 * Keeps GET /stream open and calls `handlers[eventName]` with each event's data. Returns a function that closes it.
 * EventSource alone gives up at the first error status, and never notices a connection that went silent.
 */
export function connectStream({ token, handlers, onDisconnect }) {
  let source;
  let timer;
  let failureCount = 0;

  function scheduleCall(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function handleEvent({ type, data }) {
    failureCount = 0;
    scheduleCall(handleFailure, SILENCE_TIMEOUT_MS);
    handlers[type]?.(JSON.parse(data));
  }

  function handleFailure() {
    source.close();
    scheduleCall(openSource, getRetryDelayMs(failureCount));
    failureCount += 1;
    onDisconnect();
  }

  function openSource() {
    source = new EventSource('/api/stream', {
      fetch: (url, init) =>
        fetch(url, { ...init, headers: { ...init.headers, Authorization: `Bearer ${token}` } }),
    });
    source.addEventListener('error', handleFailure);
    for (const eventName of EVENT_NAMES) source.addEventListener(eventName, handleEvent);
    scheduleCall(handleFailure, SILENCE_TIMEOUT_MS);
  }

  openSource();
  return function closeStream() {
    clearTimeout(timer);
    source.close();
  };
}
