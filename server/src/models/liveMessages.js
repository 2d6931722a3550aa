import sql from 'sql-template-tag';

export const LIVE_CHANNEL = 'live_updates';

/**
 * Sends each message to every server process, when the transaction of `db` commits. Its JSON stays under 8,000 bytes.
 *
 * @param {({ kind: 'record', orgId, type, recordId, states: object[] }
 *   | { kind: 'positions', orgId, reservationIds: string[] }
 *   | { kind: 'accessCheck' | 'bulkChange', orgId })[]} messages
 */
export async function sendLiveMessages(db, messages) {
  const payloads = messages.map((message) => JSON.stringify(message));
  await db.executeStatement(
    sql`SELECT pg_notify(${LIVE_CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload`,
    { prepare: true },
  );
}
