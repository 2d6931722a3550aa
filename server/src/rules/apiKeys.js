import { ApiError } from '../errors/ApiError.js';

/** Tells a key from a session token, to the server and to secret scanners. */
export const API_KEY_PREFIX = 'redlane_';

/** Guards the keys themselves and their creator's account, so that revoking a key ends its use of that account. */
export function assertSessionCaller(actor, actionName) {
  if (!actor.apiKeyId) return;
  throw new ApiError('session_required', `${actionName} needs a session token; received an API key`);
}

/** An event consumer, so that it covers imports too. */
export function refuseCreatorChangesByKeys({ actor }, events) {
  const isCreatorChanged = events.some(
    ({ recordType, recordId }) => recordType === 'user' && recordId === actor?.userId,
  );
  if (isCreatorChanged) assertSessionCaller(actor, "Editing the caller's own user");
}
