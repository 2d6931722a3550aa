import { checkInstallation } from '../environment/preflight.js';
import { readSettings } from '../environment/settings.js';
import { exitWithError } from '../environment/SetupError.js';

try {
  checkInstallation();
  const settings = readSettings(process.env, []);

  // Imported after the check, because it loads the packages whose absence the check reports.
  const { captureScreenshots } = await import('./runner.js');
  const failureCount = await captureScreenshots(settings, process.argv.slice(2));
  process.exit(failureCount > 0 ? 1 : 0);
} catch (error) {
  exitWithError(error);
}
