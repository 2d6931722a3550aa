import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { SetupError } from './SetupError.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/redlane';
const DEFAULT_PORT = '4000';
const MAX_BASE_PORT = 65_520;
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tailscale)/i;

/** What `--only` accepts, and the ports of each component as offsets from PORT. */
export const PORT_OFFSETS_BY_COMPONENT = {
  server: { api: 0, services: 1, smtp: 2 },
  bundler: { bundler: 3 },
  preview: { preview: 4 },
  console: { console: 5 },
};
const COMPONENT_NAMES = Object.keys(PORT_OFFSETS_BY_COMPONENT);

function parseOptions(args) {
  try {
    return parseArgs({ args, options: { only: { type: 'string' } } }).values;
  } catch (error) {
    throw new SetupError(`${error.message}. Usage: npm run dev -- --only=${COMPONENT_NAMES}`);
  }
}

function parseComponentNames(args) {
  const names = parseOptions(args).only?.split(',') ?? COMPONENT_NAMES;
  const unknownName = names.find((name) => !COMPONENT_NAMES.includes(name));
  if (unknownName === undefined) return COMPONENT_NAMES.filter((name) => names.includes(name));
  throw new SetupError(`--only accepts ${COMPONENT_NAMES.join(', ')}; received "${unknownName}".`);
}

function parsePorts(portText) {
  const basePort = Number(portText);
  if (!Number.isInteger(basePort) || basePort < 1 || basePort > MAX_BASE_PORT) {
    throw new SetupError(`PORT must be an integer from 1 to ${MAX_BASE_PORT}; received "${portText}".`);
  }
  const offsets = Object.values(PORT_OFFSETS_BY_COMPONENT).flatMap(Object.entries);
  return Object.fromEntries(offsets.map(([name, offset]) => [name, basePort + offset]));
}

function addDatabaseSuffix(databaseUrl, suffix) {
  const url = URL.parse(databaseUrl);
  if (!url?.protocol.startsWith('postgres') || url.pathname.length < 2) {
    throw new SetupError(
      `DATABASE_URL must be a URL that names a database, such as ${DEFAULT_DATABASE_URL}.`,
    );
  }
  url.pathname += suffix;
  return url.href;
}

/** The IPv4 address that a phone on the same network reaches; the loopback address without a network. */
export function findLanAddress(interfacesByName) {
  const [lanInterface] = Object.entries(interfacesByName)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .filter(
      ({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'),
    );
  return lanInterface?.address ?? '127.0.0.1';
}

export function readSettings(environment, args) {
  const ports = parsePorts(environment.PORT || DEFAULT_PORT);
  const lanAddress = environment.LAN_ADDRESS || findLanAddress(networkInterfaces());
  const databaseUrl = environment.DATABASE_URL || DEFAULT_DATABASE_URL;
  return {
    componentNames: parseComponentNames(args),
    databaseUrl: addDatabaseSuffix(databaseUrl, '_dev'),
    screenshotDatabaseUrl: addDatabaseSuffix(databaseUrl, '_screenshots'),
    ports,
    lanAddress,
    urls: {
      server: `http://localhost:${ports.api}`,
      api: `http://localhost:${ports.api}/api`,
      lanApi: `http://${lanAddress}:${ports.api}/api`,
      services: `http://localhost:${ports.services}`,
      expoGo: `exp://${lanAddress}:${ports.bundler}`,
      console: `http://localhost:${ports.console}`,
      preview: `http://localhost:${ports.preview}`,
    },
  };
}
