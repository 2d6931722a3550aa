import { ApiError } from '../errors/ApiError.js';

/** Tells a key from a session token, to the server and to secret scanners. */
export const API_KEY_PREFIX = 'redlane_';

/** Guards what would let a key's holder keep access after its revocation, and the creator's own account. */
export function assertSessionCaller(actor, actionName) {
  if (!actor.apiKeyId) return;
  throw new ApiError('session_required', `${actionName} needs a session token; received an API key`);
}

/** An event consumer, so that it covers imports too. Whoever chooses a user's address can set their password. */
export function refuseAccountChangesByKeys({ actor }, events) {
  if (!actor?.apiKeyId) return;
  for (const { recordType, recordId, previousValues, newValues } of events) {
    if (recordType !== 'user') continue;
    if (previousValues?.email !== newValues.email) assertSessionCaller(actor, "Setting a user's email");
    if (recordId === actor.userId) assertSessionCaller(actor, "Editing the caller's own user");
  }
}
