import { createDatabase } from '../database/database.js';
import { sendLiveMessages } from '../models/liveMessages.js';

const COALESCING_DELAY_MS = 100;
// An id takes 39 bytes of a notification's 8,000.
const MAX_IDS_PER_MESSAGE = 150;

function buildMessages(orgId, reservationIds) {
  return Array.from({ length: Math.ceil(reservationIds.length / MAX_IDS_PER_MESSAGE) }, (_, index) => ({
    kind: 'positions',
    orgId,
    reservationIds: reservationIds.slice(index * MAX_IDS_PER_MESSAGE, (index + 1) * MAX_IDS_PER_MESSAGE),
  }));
}

/** Announces the trips that moved, together and after their commit: NOTIFY in each ingest would halve its throughput. */
export function createPositionPublisher({ pool, logger }) {
  const db = createDatabase(pool);
  const pendingIdsByOrgId = new Map();
  let timer = null;

  /** Never rejects: the pings are stored, and each trip's next ping announces it again. */
  async function flushPositions() {
    clearTimeout(timer);
    timer = null;
    const messages = [...pendingIdsByOrgId].flatMap(([orgId, ids]) => buildMessages(orgId, [...ids]));
    pendingIdsByOrgId.clear();
    if (messages.length === 0) return;
    await sendLiveMessages(db, messages).catch((error) =>
      logger.warn({ err: error }, 'Announcing positions failed'),
    );
  }

  function publishPositions(orgId, reservationIds) {
    const pendingIds = pendingIdsByOrgId.get(orgId) ?? new Set();
    for (const reservationId of reservationIds) pendingIds.add(reservationId);
    pendingIdsByOrgId.set(orgId, pendingIds);
    timer ??= setTimeout(flushPositions, COALESCING_DELAY_MS);
  }

  return { publishPositions, flushPositions };
}
