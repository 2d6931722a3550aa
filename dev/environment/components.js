import { renderUnicodeCompact } from 'uqr';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../organization/users.js';
import { startBackend } from './backend.js';
import { startConsole } from './consoleServer.js';
import { startBundler, startPreview } from './expoProcesses.js';
import { requireServerPackage } from './serverPackages.js';

const closeWithGrace = requireServerPackage('close-with-grace');

const SHUTDOWN_TIMEOUT_MS = 5000;
const LABEL_WIDTH = 16;

/** `start` resolves to a function that stops the component. Its ports are in PORT_OFFSETS_BY_COMPONENT. */
const COMPONENTS = {
  server: { start: startBackend, listUrls: (urls) => ({ API: urls.api, Mailbox: urls.services }) },
  console: { start: startConsole, listUrls: (urls) => ({ 'Web console': urls.console }) },
  bundler: { start: startBundler, listUrls: (urls) => ({ 'Expo Go': urls.expoGo }) },
  preview: { start: startPreview, listUrls: (urls) => ({ 'Phone preview': urls.preview }) },
};

function printTable(title, rows) {
  console.log(`\n${title}`);
  for (const [label, value] of rows) console.log(`  ${label.padEnd(LABEL_WIDTH)}${value}`);
}

function printSummary({ componentNames, urls }) {
  if (componentNames.includes('bundler')) {
    console.log(
      `\nScan with Expo Go, on the same network:\n${renderUnicodeCompact(urls.expoGo, { border: 2 })}`,
    );
  }
  printTable(
    'Redlane is running. Ctrl+C stops it.',
    componentNames.flatMap((name) => Object.entries(COMPONENTS[name].listUrls(urls))),
  );
  printTable(
    `Test logins, with the password ${DEMO_PASSWORD}`,
    Object.values(DEMO_LOGINS).map((user) => [
      user.clientName ? 'Client user' : user.profileName,
      user.email,
    ]),
  );
  console.log();
}

export async function runComponents(settings) {
  const stopFunctions = [];
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await Promise.all(stopFunctions.map((stopComponent) => stopComponent()));
  });

  for (const name of settings.componentNames) stopFunctions.push(await COMPONENTS[name].start(settings));
  printSummary(settings);
}
