import path from 'node:path';
import { build } from 'vite';
import { PAGE_SCENES } from './pages.js';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../../../web');

/** The server serves the production build itself. */
async function buildConsole(backend) {
  await build({ root: WEB_DIRECTORY, logLevel: 'warn' });
  return { baseUrl: backend.origin };
}

async function storeToken(context, { token }) {
  if (token) await context.addInitScript((value) => localStorage.setItem('redlane.token', value), token);
}

export const CONSOLE_APP = {
  name: 'console',
  scenes: PAGE_SCENES,
  start: buildConsole,
  prepareContext: storeToken,
};
