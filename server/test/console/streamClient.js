import { once } from 'node:events';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { onTestFinished } from 'vitest';
import { createApp } from '../../src/app.js';
import { streamEventSchema } from '../../src/schemas/stream.js';
import { requireSuccess } from '../support/apiClient.js';

/** Serves a test app on a free port until the test ends. Returns its origin. */
export async function serveTestApp({ dependencies }) {
  // Otherwise the messages of the test's set-up would reach its streams.
  await dependencies.liveUpdates.flushMessages();
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() =>
    Promise.all([dependencies.liveUpdates.closeStreams(), once(httpServer.close(), 'close')]),
  );
  return `http://127.0.0.1:${httpServer.address().port}`;
}

export function requestStream(origin, { token }) {
  return fetch(`${origin}/api/stream`, { headers: { Authorization: `Bearer ${token}` } });
}

/** Resolves once the user's stream is ready. Every event is checked against its schema, also one that is skipped. */
export async function openStream(origin, user, { skippedEventNames = ['vehicles.updated'] } = {}) {
  const response = await requestStream(origin, user);
  const reader = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream())
    .getReader();

  /** The next `{ event, data }`, or null at the end of the stream. */
  async function readEvent() {
    const { done, value } = await reader.read();
    if (done) return null;
    const streamEvent = { event: value.event, data: JSON.parse(value.data) };
    streamEventSchema.parse(streamEvent);
    return skippedEventNames.includes(streamEvent.event) ? readEvent() : streamEvent;
  }

  /** The data of the records' and positions' events before the first one that meets `isLast`, or before the end of the stream. */
  async function readEventsUntil(isLast = () => false) {
    const eventData = [];
    for (let next = await readEvent(); next && !isLast(next); next = await readEvent()) {
      if (next.event !== 'heartbeat' && next.data.type !== 'inbox.updated') eventData.push(next.data);
    }
    return eventData;
  }

  await readEventsUntil(({ event }) => event === 'ready');
  return { headers: response.headers, readEvent, readEventsUntil };
}

/** Every member hears of a change to the organization, so one marks the end of what each stream has been sent. */
async function readSentEvents({ administrator, organization, dependencies }, streams) {
  await dependencies.liveUpdates.flushMessages();
  await requireSuccess(administrator.patch(`/orgs/${organization.id}`, { name: crypto.randomUUID() }));
  return Promise.all(
    streams.map((stream) => stream.readEventsUntil(({ data }) => data.type === 'organization.updated')),
  );
}

/** Opens a stream for each user, runs `makeChange`, and returns what each user was sent. */
export async function captureEvents(fixture, users, makeChange, streamOptions) {
  const origin = await serveTestApp(fixture);
  const streams = await Promise.all(users.map((user) => openStream(origin, user, streamOptions)));
  await makeChange();
  return readSentEvents(fixture, streams);
}
