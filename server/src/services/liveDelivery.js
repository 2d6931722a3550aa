import { isDeepStrictEqual } from 'node:util';
import PQueue from 'p-queue';
import { ApiError } from '../errors/ApiError.js';
import { findRecordAccess, findTripPositions, groupSubscribersByScope } from '../models/liveScopes.js';
import { hasPrivilege } from '../rules/privileges.js';
import { listVehiclePositions } from './positions.js';
import { authenticateTokenHash } from './sessions.js';

// A subscriber is `{ actor, organization, stream }`, with the actor as it was when the stream opened.

const CONCURRENT_ACCESS_CHECK_COUNT = 8;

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

/** A few subscribers at a time: their lookups share a statement, and many streams never take the whole pool. */
async function endOutdatedStreams(context, subscribers) {
  const checks = subscribers.map((subscriber) => async () => {
    if (!(await hasSameAccess(context, subscriber))) subscriber.stream.end();
  });
  await new PQueue({ concurrency: CONCURRENT_ACCESS_CHECK_COUNT }).addAll(checks);
}

function broadcastEvent(subscribers, eventName, data) {
  const json = JSON.stringify(data);
  for (const { stream } of subscribers) stream.sendEvent(eventName, json);
}

async function deliverRecords({ db }, messages, subscribers) {
  for (const [recordType, typeMessages] of Map.groupBy(messages, getRecordType)) {
    const groups = groupSubscribersByScope(subscribers, recordType);
    const rows = await findRecordAccess(db, recordType, typeMessages, groups);
    for (const [messageIndex, stateRows] of Map.groupBy(rows, (row) => row.messageIndex)) {
      const { type, recordId } = typeMessages[messageIndex];
      const readerGroups = groups.filter((_, index) => stateRows.some((row) => row.accessByGroup[index]));
      const readers = readerGroups.flatMap((group) => group.subscribers);
      broadcastEvent(readers, 'record.updated', { type, id: recordId });
    }
  }
}

/** Spares each live map the whole fleet's fetch. The scope of reservations decides whether an item names its trip. */
async function deliverVehicles(context, messages, subscribers) {
  const vehicleIds = messages.flatMap(({ mapVehicleId }) => mapVehicleId ?? []);
  if (vehicleIds.length === 0) return;
  const trackers = subscribers.filter(({ actor }) => hasPrivilege(actor, 'fleet.track'));
  for (const { subscribers: readers } of groupSubscribersByScope(trackers, 'reservation')) {
    const [{ actor, organization }] = readers;
    const json = await listVehiclePositions({ ...context, actor, organization }, vehicleIds);
    for (const { stream } of readers) stream.sendEvent('vehicles.updated', json);
  }
}

function listVisiblePositions(rows, groupIndex, canTrackFleet) {
  return rows
    .filter((row) => canTrackFleet || row.accessByGroup[groupIndex])
    .map(({ accessByGroup, ...position }) =>
      accessByGroup[groupIndex] ? position : { ...position, reservationId: null, pickupReachedAt: null },
    );
}

async function deliverPositions({ db }, messages, subscribers) {
  const reservationIds = messages.flatMap((message) => message.reservationIds);
  const groups = groupSubscribersByScope(subscribers, 'reservation');
  const rows = await findTripPositions(db, reservationIds, groups);

  for (const [groupIndex, group] of groups.entries()) {
    const readersByPrivilege = Map.groupBy(group.subscribers, ({ actor }) =>
      hasPrivilege(actor, 'fleet.track'),
    );
    for (const [canTrackFleet, readers] of readersByPrivilege) {
      const items = listVisiblePositions(rows, groupIndex, canTrackFleet);
      if (items.length > 0) broadcastEvent(readers, 'positions.updated', { items });
    }
  }
}

/** Sends one organization's messages to those who may read them. A stream that has lost access ends first. */
export async function deliverMessages(context, messages, subscribers) {
  const messagesByKind = Object.groupBy(messages, (message) => message.kind);
  if (messagesByKind.accessCheck) await endOutdatedStreams(context, subscribers);
  if (messagesByKind.bulkChange) broadcastEvent(subscribers, 'ready', {});
  if (messagesByKind.record) {
    await deliverVehicles(context, messagesByKind.record, subscribers);
    await deliverRecords(context, messagesByKind.record, subscribers);
  }
  if (messagesByKind.positions) await deliverPositions(context, messagesByKind.positions, subscribers);
}
