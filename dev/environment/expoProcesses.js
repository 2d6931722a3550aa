import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// With these, Expo needs neither the internet nor a terminal, and opens no window.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

const LISTENING_LINE_PATTERN = /Waiting on /;

/** Prints the output with `name` before each line, and resolves when it says that Expo listens. */
function forwardOutput(name, { stdout, stderr }) {
  return new Promise((resolve) => {
    for (const input of [stdout, stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (line.trim()) console.log(`[${name}] ${line}`);
        if (LISTENING_LINE_PATTERN.test(line)) resolve();
      });
    }
  });
}

/** Runs `expo start`. Once it listens or has exited, resolves to a function that stops it. */
async function startExpo(name, args, environment) {
  const childProcess = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitPromise = once(childProcess, 'exit').then(([exitCode]) => {
    if (exitCode) console.error(`[${name}] Exited with code ${exitCode}.`);
  });
  // Also covers an exit that skips the orderly shutdown.
  process.once('exit', () => childProcess.kill());
  await Promise.race([forwardOutput(name, childProcess), exitPromise]);

  return function stopExpo() {
    childProcess.kill();
    return exitPromise;
  };
}

export function startBundler({ ports, urls, lanAddress }) {
  return startExpo('bundler', ['--go', '--port', ports.bundler], {
    REDLANE_API_URL: urls.lanApi,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  });
}

export function startPreview({ ports, urls }) {
  return startExpo('preview', ['dev/preview', '--web', '--port', ports.preview], {
    EXPO_PUBLIC_API_URL: urls.api,
    EXPO_PUBLIC_DEV_SERVICES_URL: urls.services,
    REACT_NATIVE_PACKAGER_HOSTNAME: 'localhost',
  });
}
