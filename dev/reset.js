import { checkInstallation } from './environment/preflight.js';
import { readSettings } from './environment/settings.js';
import { exitWithError } from './environment/SetupError.js';

try {
  checkInstallation();
  const { databaseUrl, screenshotDatabaseUrl } = readSettings(process.env, []);

  // Imported after the check, because it loads the packages whose absence the check reports.
  const { dropDatabase, getDatabaseName } = await import('./environment/database.js');
  await dropDatabase(databaseUrl);
  await dropDatabase(screenshotDatabaseUrl);
  console.log(`Dropped ${getDatabaseName(databaseUrl)}. The next "npm run dev" seeds it again.`);
} catch (error) {
  exitWithError(error);
}
