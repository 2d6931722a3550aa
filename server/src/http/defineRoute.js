import { idempotencyHeadersSchema } from '../schemas/common.js';

const ACCESS_LEVELS = ['public', 'account', 'member'];

/**
 * One declaration drives Express, validation, the privilege check and openapi.json.
 *
 * @typedef {object} Route
 * @property {string} operationId
 * @property {'get' | 'post' | 'put' | 'patch' | 'delete'} method
 * @property {string} path Relative to /api, in Express syntax.
 * @property {string} summary
 * @property {'public' | 'account' | 'member'} [access] Anyone; any signed-in user; any user of an organization.
 * @property {string[]} [anyPrivilege] In place of `access`: a member who holds one of these.
 * @property {boolean} [requiresSession] Refuses API keys. The default for a write with the access level 'account'.
 * @property {import('zod').ZodObject} [params]
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodType} [body]
 * @property {{ contentType: string, maxBytes: number }} [fileBody] In place of `body`: the handler gets a Buffer.
 * @property {import('zod').ZodType} [response] The handler returns its value, or that value's JSON text. Without
 *   any kind of response, the route answers 204.
 * @property {{ contentType: string | string[] }} [fileResponse] The handler returns `{ content, headers }`, where
 *   `content` is a Buffer or a Readable.
 * @property {import('zod').ZodType} [streamResponse] The schema of its server-sent events. The handler gets
 *   `startStream`, which sends the response's head.
 * @property {number} [status] The status of a success; 200 by default.
 * @property {'none' | 'write' | 'schedule' | 'sharedSchedule'} [transaction] 'none' for GET, else 'write'. 'schedule'
 *   also holds the organization's schedule lock. With 'sharedSchedule', the requests that wait for it share one.
 * @property {'expiring' | 'permanent'} [idempotencyKeys] Accepts Idempotency-Key and keeps the keys this long.
 * @property {{ counts: 'failures' | 'requests', getAccountKey: (context, input) => string }} [rateLimit] Limits
 *   attempts per account and IP address, and per IP address.
 * @property {(context: object, input: { params, query, body }) => Promise<unknown>} handler
 */

/** @param {Route} route */
export function defineRoute(route) {
  const hasAccessLevel = ACCESS_LEVELS.includes(route.access);
  const hasPrivileges = route.anyPrivilege?.length > 0;
  if (hasAccessLevel === hasPrivileges) {
    throw new Error(`Route ${route.operationId} must declare exactly one of access and anyPrivilege`);
  }

  return {
    status: route.response || route.fileResponse || route.streamResponse ? 200 : 204,
    transaction: route.method === 'get' ? 'none' : 'write',
    headers: route.idempotencyKeys ? idempotencyHeadersSchema : undefined,
    requiresSession: route.access === 'account' && route.method !== 'get',
    ...route,
  };
}
