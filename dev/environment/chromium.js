import { existsSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from './SetupError.js';

export function getChromiumLaunchOptions() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new SetupError('Expected chromium on PATH, or its path in CHROMIUM_PATH');
  // Software WebGL, for the map on a machine without a graphics card.
  return { executablePath, args: ['--enable-unsafe-swiftshader'] };
}
