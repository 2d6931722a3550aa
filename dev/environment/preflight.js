import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { PORT_OFFSETS_BY_COMPONENT } from './settings.js';
import { SetupError } from './SetupError.js';

const MIN_NODE_MAJOR_VERSION = 24;
const ROOT_URL = new URL('../../', import.meta.url);

function checkServerPackages() {
  const { dependencies, devDependencies } = JSON.parse(
    readFileSync(new URL('server/package.json', ROOT_URL)),
  );
  const missingName = Object.keys({ ...dependencies, ...devDependencies }).find(
    (name) => !existsSync(new URL(`server/node_modules/${name}`, ROOT_URL)),
  );
  if (missingName) {
    throw new SetupError(`The server's packages are missing (${missingName}). Run: npm ci --prefix server`);
  }
}

export function checkInstallation() {
  if (Number.parseInt(process.versions.node, 10) < MIN_NODE_MAJOR_VERSION) {
    throw new SetupError(`Node ${MIN_NODE_MAJOR_VERSION} is required; this is ${process.version}.`);
  }
  if (!existsSync(new URL('node_modules/expo', ROOT_URL))) {
    throw new SetupError("The app's packages are missing. Run: npm ci");
  }
  checkServerPackages();
}

async function checkPortFree(name, port) {
  const probeServer = createServer().listen(port);
  try {
    await once(probeServer, 'listening');
  } catch (error) {
    throw new SetupError(
      `Port ${port} (${name}) is not available: ${error.code}. Free it, or set PORT to another base port.`,
    );
  }
  await once(probeServer.close(), 'close');
}

export async function checkPortsFree({ componentNames, ports }) {
  const portNames = componentNames.flatMap((name) => Object.keys(PORT_OFFSETS_BY_COMPONENT[name]));
  for (const portName of portNames) await checkPortFree(portName, ports[portName]);
}
