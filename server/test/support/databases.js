import { randomBytes } from 'node:crypto';
import pg from 'pg';

const POSTGRES_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/redlane';

function getDatabaseUrl(databaseName) {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceStatement(statement) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a database on the server that DATABASE_URL names: empty, or a copy of `templateName`. */
export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `redlane_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
