import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../errors/ApiError.js';
import { findRecordAccess, findTripPositions } from '../models/liveScopes.js';
import { hasPrivilege } from '../rules/privileges.js';
import { authenticateTokenHash } from './sessions.js';

// A subscriber is `{ actor, organization, stream }`, with the actor as it was when the stream opened.

const getRecordType = ({ type }) => type.split('.')[0];

async function hasSameAccess(context, { actor }) {
  try {
    const { actor: currentActor } = await authenticateTokenHash(context, actor.tokenHash);
    return (
      currentActor.clientId === actor.clientId && isDeepStrictEqual(currentActor.privileges, actor.privileges)
    );
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

/** One subscriber at a time, so that many streams never take the whole pool. */
async function endOutdatedStreams(context, subscribers) {
  for (const subscriber of subscribers) {
    if (!(await hasSameAccess(context, subscriber))) subscriber.stream.end();
  }
}

async function deliverRecords({ db }, messages, subscribers) {
  for (const [recordType, typeMessages] of Map.groupBy(messages, getRecordType)) {
    const rows = await findRecordAccess(db, recordType, typeMessages, subscribers);
    for (const [messageIndex, stateRows] of Map.groupBy(rows, (row) => row.messageIndex)) {
      const { type, recordId } = typeMessages[messageIndex];
      subscribers
        .filter((_, index) => stateRows.some((row) => row.accessBySubscriber[index]))
        .forEach(({ stream }) => stream.sendEvent('record.updated', { type, id: recordId }));
    }
  }
}

async function deliverPositions({ db }, messages, subscribers) {
  const reservationIds = messages.flatMap((message) => message.reservationIds);
  const rows = await findTripPositions(db, reservationIds, subscribers);

  subscribers.forEach(({ actor, stream }, index) => {
    const canTrackFleet = hasPrivilege(actor, 'fleet.track');
    const items = rows
      .filter((row) => canTrackFleet || row.accessBySubscriber[index])
      .map(({ accessBySubscriber, ...position }) =>
        accessBySubscriber[index] ? position : { ...position, reservationId: null, pickupReachedAt: null },
      );
    if (items.length > 0) stream.sendEvent('positions.updated', { items });
  });
}

/** Sends one organization's messages to those who may read them. A stream that has lost access ends first. */
export async function deliverMessages(context, messages, subscribers) {
  const messagesByKind = Object.groupBy(messages, (message) => message.kind);
  if (messagesByKind.accessCheck) await endOutdatedStreams(context, subscribers);
  if (messagesByKind.record) await deliverRecords(context, messagesByKind.record, subscribers);
  if (messagesByKind.positions) await deliverPositions(context, messagesByKind.positions, subscribers);
}
