import { InvalidFieldError } from '../errors/ApiError.js';

const CODE_REVOKING_FIELDS = ['email', 'profileId', 'clientId', 'active'];

export function assertClientActive(client) {
  if (client.active) return;
  throw new InvalidFieldError('clientId', 'client_deactivated', `Client ${client.id} is deactivated`);
}

export function assertNotClientDriver({ clientId, isDriver }) {
  if (!clientId || !isDriver) return;
  throw new InvalidFieldError('isDriver', 'client_user_cannot_drive', 'Expected false when clientId is set');
}

/** The values that a new user takes unless the request states them. */
export function getNewUserDefaults(actor, profile, clientId) {
  return { isDriver: profile.marksDriver && !clientId, language: actor.language };
}

export function isCodeRevokingChange(user, updatedUser) {
  return CODE_REVOKING_FIELDS.some((field) => user[field] !== updatedUser[field]);
}
