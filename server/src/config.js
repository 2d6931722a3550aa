import { z } from 'zod';
import { readBasemap } from './basemap.js';
import { parseAddressRange } from './rules/networkAddresses.js';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().optional(),
  ALLOW_SIGN_UP: z.stringbool().default(false),
  BASEMAP_FILE: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  WEBHOOK_ALLOWED_ADDRESSES: z.string().default(''),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export class ConfigurationError extends Error {}

/** Express reads a number as a count of proxies and a string as a list of their addresses. */
function parseTrustProxy(value) {
  if (value === undefined) return false;
  return /^\d+$/.test(value) ? Number(value) : value;
}

function parseBasemap(file) {
  if (file === undefined) return null;
  try {
    return readBasemap(file);
  } catch (error) {
    throw new ConfigurationError(`Invalid configuration. BASEMAP_FILE: ${error.message}`);
  }
}

function parseAllowedRanges(value) {
  try {
    return (value.match(/[^\s,]+/g) ?? []).map(parseAddressRange);
  } catch {
    throw new ConfigurationError(
      'Invalid configuration. WEBHOOK_ALLOWED_ADDRESSES: expected IP addresses or CIDR ranges, separated by commas',
    );
  }
}

/** Validates the named variables. An empty variable counts as unset; the error never repeats a value. */
function parseEnvironment(schema, environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path: [name], message }) =>
    name in variables ? `${name}: ${message}` : `${name} is required`,
  );
  throw new ConfigurationError(`Invalid configuration. ${problems.join('; ')}`);
}

export function readConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    port: variables.PORT,
    host: variables.HOST,
    allowSignUp: variables.ALLOW_SIGN_UP,
    basemap: parseBasemap(variables.BASEMAP_FILE),
    trustProxy: parseTrustProxy(variables.TRUST_PROXY),
    webhookAllowedRanges: parseAllowedRanges(variables.WEBHOOK_ALLOWED_ADDRESSES),
    logLevel: variables.LOG_LEVEL,
  };
}

/** For commands that need the database only. */
export function readDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
