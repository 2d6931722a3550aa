import { InvalidFieldError } from '../errors/ApiError.js';
import { findRequester, isActiveClient } from '../models/reservations.js';
import { assertAnyPrivilege } from '../rules/privileges.js';

async function getRequesterClientId(context, requesterId, currentRequesterId) {
  const { actor } = context;
  if (requesterId === actor.userId) return actor.clientId;

  assertAnyPrivilege(actor, ['reservations.assign']);
  const requester = await findRequester(context, requesterId);
  if (!requester?.isActive && requesterId !== currentRequesterId) {
    throw new InvalidFieldError('requesterId', 'unknown_requester', `No active user with id ${requesterId}`);
  }
  return requester.clientId;
}

async function assertClientBookable(context, clientId) {
  if (context.organization.mode === 'b2b' && (await isActiveClient(context, clientId))) return;
  throw new InvalidFieldError('clientId', 'unknown_client', `No active client with id ${clientId}`);
}

/**
 * Whom a reservation is for: `{ requesterId, clientId }`.
 * An edit passes the `current` reservation, whose requester and client stay valid after their deactivation.
 */
export async function resolveParties(context, values, current = {}) {
  const requesterId = values.requesterId ?? current.requesterId ?? context.actor.userId;
  const { clientId = current.clientId ?? null } = values;
  if (requesterId === current.requesterId && clientId === current.clientId) return { requesterId, clientId };

  const requesterClientId = await getRequesterClientId(context, requesterId, current.requesterId);
  if (requesterClientId) return { requesterId, clientId: requesterClientId };

  if (clientId && clientId !== current.clientId) await assertClientBookable(context, clientId);
  return { requesterId, clientId };
}
