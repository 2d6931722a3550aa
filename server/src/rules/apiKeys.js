import { ApiError } from '../errors/ApiError.js';

/** Tells a key from a session token, to the server and to secret scanners. */
export const API_KEY_PREFIX = 'redlane_';

/** Guards what would let a key's holder keep access after its revocation, and the creator's own account. */
export function assertSessionCaller(actor, actionName) {
  if (!actor.apiKeyId) return;
  throw new ApiError('session_required', `${actionName} needs a session token; received an API key`);
}

/** Whoever sets a user's e-mail address can reset their password. */
export function assertUserEditAllowedForKey(actor, userId, changes) {
  if (changes.email !== undefined) assertSessionCaller(actor, "Changing a user's email");
  if (userId === actor.userId) assertSessionCaller(actor, "Editing the caller's own user");
}
