import { ApiError } from '../errors/ApiError.js';

/** Tells a key from a session token, to the server and to secret scanners. */
export const API_KEY_PREFIX = 'redlane_';

/** Guards the keys themselves and their creator's account, so that revoking a key ends its use of that account. */
export function assertSessionCaller(actor, actionName) {
  if (!actor.apiKeyId) return;
  throw new ApiError('session_required', `${actionName} needs a session token; received an API key`);
}

export function assertNotKeyCreator(actor, userId) {
  if (userId === actor.userId) assertSessionCaller(actor, "Editing the caller's own user");
}
