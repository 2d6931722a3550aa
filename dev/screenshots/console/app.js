import path from 'node:path';
import { build } from 'vite';
import { DIALOG_SCENES } from './dialogs.js';
import { seedIntegrations } from './integrations.js';
import { PAGE_SCENES } from './pages.js';
import { PANEL_SCENES } from './panels.js';
import { PUBLIC_SCENES } from './publicPages.js';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../../../web');

/** The server serves the production build itself. */
async function startConsole(backend) {
  const receiver = await seedIntegrations(backend.sessions);
  await build({ root: WEB_DIRECTORY, logLevel: 'warn' });
  return { baseUrl: backend.origin, stop: () => receiver.close() };
}

async function storeToken(context, { token }) {
  if (token) await context.addInitScript((value) => localStorage.setItem('redlane.token', value), token);
}

export const CONSOLE_APP = {
  name: 'console',
  scenes: [...PAGE_SCENES, ...PANEL_SCENES, ...DIALOG_SCENES, ...PUBLIC_SCENES],
  start: startConsole,
  prepareContext: storeToken,
};
