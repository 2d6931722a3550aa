import { stat } from 'node:fs/promises';
import path from 'node:path';
import { ConfigurationError, readDatabaseUrl } from '../config.js';
import { createDatabase } from '../database/database.js';
import { applyMigrations } from '../database/migrations.js';
import { createPool } from '../database/pool.js';
import { AddressFileError } from '../geocoder/files/AddressFileError.js';
import { createLogger } from '../logger.js';
import { importAddressFile } from '../services/addressImport.js';

const USAGE = 'Usage: npm run addresses:import --prefix server -- FILE...';
const PROGRESS_STEP_PERCENT = 5;
const STEP_MESSAGES = { streets: 'Indexing streets', houseNumbers: 'Storing house numbers' };

class UsageError extends Error {}

function formatCount(count) {
  return count.toLocaleString('en');
}

function createProgressPrinter() {
  let printedPercent = 0;
  return function printProgress({ step, fraction }) {
    if (step !== 'reading') {
      console.log(`  ${STEP_MESSAGES[step]}`);
    } else if (fraction * 100 >= printedPercent + PROGRESS_STEP_PERCENT) {
      printedPercent = Math.floor(fraction * 100);
      console.log(`  Reading: ${printedPercent}%`);
    }
  };
}

function printSummary({ rowCount, streetCount, changedAddressCount, skippedRows }) {
  console.log(`Rows read: ${formatCount(rowCount)}`);
  console.log(`Streets: ${formatCount(streetCount)}`);
  console.log(`Addresses added or changed: ${formatCount(changedAddressCount)}`);
  for (const { cause, count, firstLineNumber } of skippedRows) {
    console.log(`Rows skipped, ${cause}: ${formatCount(count)} (first on line ${firstLineNumber})`);
  }
}

async function resolveFilePath(fileArgument) {
  // npm runs the script in server/ and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  const fileStatus = await stat(filePath).catch((error) => {
    throw new UsageError(`${error.message}\n${USAGE}`);
  });
  if (!fileStatus.isFile()) throw new UsageError(`${filePath} is not a regular file\n${USAGE}`);
  return filePath;
}

async function importFiles(fileArguments) {
  if (fileArguments.length === 0) throw new UsageError(USAGE);
  const filePaths = await Promise.all(fileArguments.map(resolveFilePath));
  const databaseUrl = readDatabaseUrl(process.env);
  const logger = createLogger('warn');
  await applyMigrations(databaseUrl, logger);

  const pool = createPool(databaseUrl, logger);
  try {
    for (const filePath of filePaths) {
      console.log(`Importing ${filePath}`);
      printSummary(await importAddressFile(createDatabase(pool), filePath, createProgressPrinter()));
    }
  } finally {
    await pool.end();
  }
}

function describeError(error) {
  if (error instanceof AddressFileError) return `${error.message}\nNothing from this file was imported.`;
  return error instanceof UsageError || error instanceof ConfigurationError ? error.message : error;
}

try {
  await importFiles(process.argv.slice(2));
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
