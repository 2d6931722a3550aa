import { connectToDatabase } from '../environment/database.js';

const SCHEMA_STATEMENT = `
  SELECT pg_advisory_xact_lock(hashtextextended('simulator schema', 0));
  CREATE SCHEMA IF NOT EXISTS simulator;
  CREATE TABLE IF NOT EXISTS simulator.trips (
    reservation_id uuid PRIMARY KEY,
    key text NOT NULL UNIQUE,
    kind text NOT NULL,
    version integer NOT NULL
  )`;

/** The record of the reservations that the simulator booked, in a schema of its own in the development database. */
export async function openLedger(databaseUrl) {
  const client = await connectToDatabase(databaseUrl);
  await client.query(SCHEMA_STATEMENT);

  async function queryRows(text, values) {
    return (await client.query(text, values)).rows;
  }

  return {
    /** True for one process at a time, so that copies that share a database run one simulator. */
    async tryAcquireLock() {
      const [row] = await queryRows(
        "SELECT pg_try_advisory_lock(hashtextextended('simulator', 0)) AS acquired",
      );
      return row.acquired;
    },
    findEntries: (reservationIds) =>
      queryRows(
        'SELECT reservation_id AS id, kind, version FROM simulator.trips WHERE reservation_id = ANY($1)',
        [reservationIds],
      ),
    async findBookedKeys(keys) {
      const rows = await queryRows('SELECT key FROM simulator.trips WHERE key = ANY($1)', [keys]);
      return rows.map((row) => row.key);
    },
    insertEntry: ({ id, version }, { key, kind }) =>
      queryRows('INSERT INTO simulator.trips VALUES ($1, $2, $3, $4)', [id, key, kind, version]),
    updateVersion: ({ id, version }) =>
      queryRows('UPDATE simulator.trips SET version = $2 WHERE reservation_id = $1', [id, version]),
    close: () => client.end(),
  };
}
