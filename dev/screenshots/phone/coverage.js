import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from '../../environment/SetupError.js';

const NAVIGATION_DIRECTORY = path.join(import.meta.dirname, '../../../src/navigation');
const SCREEN_NAME_PATTERN = /<Stack\.Screen\s+name="(\w+)"/g;

function listRegisteredScreens() {
  return globSync('*.js', { cwd: NAVIGATION_DIRECTORY })
    .map((fileName) => readFileSync(path.join(NAVIGATION_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(SCREEN_NAME_PATTERN)].map(([, name]) => name));
}

export function assertEveryScreenHasScene(scenes) {
  const missingNames = listRegisteredScreens().filter(
    (name) => !scenes.some(({ screen }) => screen === name),
  );
  if (missingNames.length > 0) {
    throw new SetupError(`Expected a scene in dev/screenshots/phone/ for: ${missingNames.join(', ')}.`);
  }
}
