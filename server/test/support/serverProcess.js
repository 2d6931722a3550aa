import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { buildEnvironment } from './environment.js';

export const MAIN_FILE = path.join(import.meta.dirname, '../../src/main.js');
// As in the `start` script.
const NODE_ARGUMENTS = ['--max-semi-space-size=16'];

function waitForPort(child) {
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"msg":"Listening"')) resolve(JSON.parse(line).port);
    });
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
}

/** Runs the production entry point on a free loopback port. `stop` resolves to its exit code. */
export async function startServerProcess(environment, { stderr = 'inherit' } = {}) {
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, MAIN_FILE], {
    env: buildEnvironment({ HOST: '127.0.0.1', PORT: '0', ...environment }),
    stdio: ['ignore', 'pipe', stderr],
  });
  const exitPromise = once(child, 'exit');
  const port = await waitForPort(child);

  async function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exitPromise;
    return exitCode;
  }

  return { origin: `http://127.0.0.1:${port}`, pid: child.pid, stop: stopProcess };
}
