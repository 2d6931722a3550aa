import { requireServerPackage } from './serverPackages.js';
import { SetupError } from './SetupError.js';

const { Client, escapeIdentifier } = requireServerPackage('pg');

const CONNECTION_TIMEOUT_MS = 5000;
const OBJECT_IN_USE_CODE = '55006';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = encodeURIComponent(databaseName);
  return url.href;
}

export async function connectToDatabase(databaseUrl) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', (error) => console.warn(`PostgreSQL connection failed: ${error.message}`));
  try {
    await client.connect();
    return client;
  } catch (error) {
    const cause = error.message || error.code;
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${cause}). Start it, or set DATABASE_URL.`,
    );
  }
}

/** Runs `callback` on the maintenance database, one caller at a time for each `databaseUrl`. */
async function runMaintenance(databaseUrl, callback) {
  const databaseName = getDatabaseName(databaseUrl);
  const client = await connectToDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [databaseName]);
    await callback(client, databaseName);
  } catch (error) {
    if (error.code === OBJECT_IN_USE_CODE) {
      throw new SetupError(
        `${databaseName} is in use. Stop "npm run dev" and other connections to it first.`,
      );
    }
    if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
      throw new SetupError(`The role in DATABASE_URL cannot manage ${databaseName}: ${error.message}.`);
    }
    throw error;
  } finally {
    await client.end();
  }
}

/**
 * Creates the database unless it exists. `fillDatabase` receives the URL of a staging database,
 * which takes the final name only after it resolves: an interrupted seed is never served.
 */
export function ensureDatabase(databaseUrl, fillDatabase) {
  return runMaintenance(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount > 0) return;

    const stagingName = `${databaseName}_staging`;
    const stagingIdentifier = escapeIdentifier(stagingName);
    await client.query(`DROP DATABASE IF EXISTS ${stagingIdentifier} WITH (FORCE)`);
    await client.query(`CREATE DATABASE ${stagingIdentifier} TEMPLATE template0`);
    // The seed commits about 2,000 transactions in sequence, and none needs to wait for the disk.
    await client.query(`ALTER DATABASE ${stagingIdentifier} SET synchronous_commit = off`);
    await fillDatabase(replaceDatabaseName(databaseUrl, stagingName));
    await client.query(`ALTER DATABASE ${stagingIdentifier} RESET synchronous_commit`);
    await client.query(`ALTER DATABASE ${stagingIdentifier} RENAME TO ${escapeIdentifier(databaseName)}`);
  });
}

/** Creates a database named `copyName` from the one at `templateUrl`, and resolves to its URL. */
export async function copyDatabase(templateUrl, copyName) {
  await runMaintenance(templateUrl, (client, templateName) =>
    client.query(`CREATE DATABASE ${escapeIdentifier(copyName)} TEMPLATE ${escapeIdentifier(templateName)}`),
  );
  return replaceDatabaseName(templateUrl, copyName);
}

export function dropDatabase(databaseUrl) {
  return runMaintenance(databaseUrl, (client, databaseName) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)}`),
  );
}
