import pg from 'pg';

const TIMEOUT_MS = 10_000;

/**
 * Listens to `channel` on a connection of its own, which a pool would hand to other callers.
 * `onLost` is called, perhaps more than once, when the connection fails: notifications may then be missing.
 */
export async function startListener({ databaseUrl, channel, onPayload, onLost }) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: 'redlane listener',
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  client.on('notification', ({ payload }) => onPayload(payload));
  client.on('error', onLost);

  try {
    await client.connect();
    await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
  } catch (error) {
    await client.end();
    throw error;
  }

  return {
    /** A connection that the network drops silently fails only when it is used. */
    checkConnection: () => client.query('SELECT').catch(onLost),
    stop: () => client.end(),
  };
}
