import PQueue from 'p-queue';
import { createDatabase } from '../database/database.js';
import { sendLiveMessages } from '../models/liveMessages.js';
import { pickScopeFields } from '../models/liveScopes.js';
import { LIMITS } from '../schemas/limits.js';

const COALESCING_DELAY_MS = 100;
// An id takes 39 bytes of a notification's 8,000.
const MAX_IDS_PER_MESSAGE = 150;

function buildPositionMessages(orgId, reservationIds) {
  return Array.from({ length: Math.ceil(reservationIds.length / MAX_IDS_PER_MESSAGE) }, (_, index) => ({
    kind: 'positions',
    orgId,
    reservationIds: reservationIds.slice(index * MAX_IDS_PER_MESSAGE, (index + 1) * MAX_IDS_PER_MESSAGE),
  }));
}

/** The vehicle whose item of GET /vehicles/positions may have changed: the record itself, or that of a running trip. */
function getMapVehicleId(recordType, recordId, states) {
  if (recordType === 'vehicle') return recordId;
  return states.find(({ status }) => status === 'in_progress')?.vehicleId;
}

function buildRecordMessage({ orgId, type, recordType, recordId, previousValues, newValues }) {
  const states = [previousValues, newValues].filter(Boolean);
  const mapVehicleId = getMapVehicleId(recordType, recordId, states);
  return { kind: 'record', orgId, type, recordId, states: states.map(pickScopeFields), mapVehicleId };
}

/** One event for each row of a large import would overflow every stream, so its readers fetch everything again. */
function buildTransactionMessages(events) {
  if (events.length > LIMITS.maxStreamedChanges) return [{ kind: 'bulkChange', orgId: events[0].orgId }];
  return events.map(buildRecordMessage);
}

/**
 * Announces changed records and moved trips, together and after their commit. PostgreSQL commits the transactions
 * that hold a NOTIFY one at a time, which would halve the throughput of every write.
 */
export function createLivePublisher({ pool, logger }) {
  const db = createDatabase(pool);
  const pendingRecordMessages = [];
  const movedTripIdsByOrgId = new Map();
  // One batch at a time keeps their order, and takes one connection at most.
  const sendQueue = new PQueue({ concurrency: 1 });
  let timer = null;

  /** Never rejects: the changes are stored, and a console reads them with its next fetch. */
  async function sendPendingMessages() {
    const messages = [
      ...pendingRecordMessages.splice(0),
      ...[...movedTripIdsByOrgId].flatMap(([orgId, ids]) => buildPositionMessages(orgId, [...ids])),
    ];
    movedTripIdsByOrgId.clear();
    if (messages.length === 0) return;
    await sendLiveMessages(db, messages).catch((error) =>
      logger.warn({ err: error }, 'Announcing live updates failed'),
    );
  }

  function flushMessages() {
    clearTimeout(timer);
    timer = null;
    return sendQueue.add(sendPendingMessages);
  }

  function scheduleFlush() {
    timer ??= setTimeout(flushMessages, COALESCING_DELAY_MS);
  }

  function publishEvents(events) {
    pendingRecordMessages.push(...buildTransactionMessages(events));
    scheduleFlush();
  }

  function publishPositions(orgId, reservationIds) {
    const movedTripIds = movedTripIdsByOrgId.get(orgId) ?? new Set();
    for (const reservationId of reservationIds) movedTripIds.add(reservationId);
    movedTripIdsByOrgId.set(orgId, movedTripIds);
    scheduleFlush();
  }

  return { publishEvents, publishPositions, flushMessages };
}
