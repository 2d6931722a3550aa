import { LIMITS } from '../schemas/limits.js';

/** The introduction of the API reference, in Markdown. */
export const API_DESCRIPTION = `
Book trips, assign vehicles and drivers, follow them and read field reports. Bodies are JSON, and times are ISO 8601
with an offset. A calendar date is a day in the organization's time zone.

### Authentication

Send \`Authorization: Bearer <token>\`. A program uses an API key from the console's **Integrations** page. The key acts
as its creator, with the privileges that its profile and its creator both hold. To try a call here, choose **Authorize**
and paste the key: the call changes real data.

### Errors

A refusal is \`{ code, message, fieldErrors? }\`. Test \`code\`; \`message\` is for developers and may change.

| Status | Meaning |
| --- | --- |
| 400 | The request cannot be read |
| 401 | The token is missing, expired or revoked |
| 403 | The caller lacks a privilege, or the operation refuses API keys |
| 404 | The record does not exist, or the caller may not read it |
| 409 | The record's state or \`version\` conflicts with the request |
| 413, 429 | The request exceeds a limit, which \`message\` names |
| 422 | A value is invalid: \`fieldErrors\` has a code for each field |

### Paging

A list is \`{ items, nextCursor }\`. Pass \`nextCursor\` as \`cursor\` until it is null. \`limit\` is
${LIMITS.defaultPageSize} by default and ${LIMITS.maxPageSize} at most.

### Idempotency

An operation that lists the \`idempotency-key\` header is safe to repeat after a lost response. A repeat with the same key
and body returns the first result, and the same key with another body gets 422.

### Webhooks

A webhook receives a signed \`POST\` with \`{ type, timestamp, data: { id } }\` for each event that it subscribes to. Verify
it with a Standard Webhooks library, answer 2xx within ${LIMITS.webhookTimeoutSeconds} seconds, then read the record by its
id. Deliveries can repeat and arrive out of order: \`webhook-id\` identifies a repeat.
`.trim();

/** The reference's groups, in order. `segments` are the first segments of their paths. */
export const TAGS = [
  {
    name: 'Reservations',
    description: 'Book, assign, follow and complete trips, once or as a series',
    segments: ['reservations', 'reservation-series', 'travel-estimate', 'tracking'],
  },
  {
    name: 'Planning',
    description: "The day's schedule, optimized day plans and drivers' absences",
    segments: ['schedule', 'day-plans', 'absences'],
  },
  { name: 'Vehicles', description: 'The fleet and its positions', segments: ['vehicles', 'positions'] },
  { name: 'Reports', description: 'Field reports and their photos', segments: ['reports'] },
  {
    name: 'Addresses',
    description: 'Address search, saved addresses and the basemap',
    segments: ['geocode', 'saved-addresses', 'basemap'],
  },
  {
    name: 'Organization',
    description: 'Settings, users, profiles and clients',
    segments: ['orgs', 'users', 'people', 'profiles', 'clients'],
  },
  {
    name: 'Activity',
    description: 'The activity log, figures and live updates',
    segments: ['events', 'dashboard', 'statistics', 'stream'],
  },
  {
    name: 'Spreadsheets',
    description: 'Imports and exports in CSV and XLSX',
    segments: ['imports', 'exports'],
  },
  { name: 'Integrations', description: 'API keys and webhooks', segments: ['api-keys', 'webhooks'] },
  {
    name: 'Account',
    description: "Sign-in, passwords and the caller's own account",
    segments: ['auth', 'me', 'notifications'],
  },
  { name: 'Status', description: 'Whether the server can answer', segments: ['health'] },
];

export function getTagName({ path }) {
  const [, firstSegment] = path.split('/');
  return TAGS.find(({ segments }) => segments.includes(firstSegment))?.name ?? firstSegment;
}

const ACCESS_DESCRIPTIONS = {
  public: 'Needs no token.',
  account: 'Open to any signed-in user.',
  member: 'Open to any user of an organization.',
};

export function describeAccess({ access, anyPrivilege, requiresSession }) {
  const privilegeNames = anyPrivilege?.map((privilege) => `\`${privilege}\``).join(' or ');
  const description = ACCESS_DESCRIPTIONS[access] ?? `Needs the privilege ${privilegeNames}.`;
  return requiresSession ? `${description} Refuses API keys.` : description;
}
