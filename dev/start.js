import { checkInstallation, checkPortsFree } from './environment/preflight.js';
import { readSettings } from './environment/settings.js';
import { exitWithError } from './environment/SetupError.js';

try {
  checkInstallation();
  const settings = readSettings(process.env, process.argv.slice(2));
  await checkPortsFree(settings);

  // Imported after the checks, because it loads the packages whose absence they report.
  const { runComponents } = await import('./environment/components.js');
  await runComponents(settings);
} catch (error) {
  exitWithError(error);
}
