import { differenceInHours } from 'date-fns/differenceInHours';
import { subHours } from 'date-fns/subHours';
import { ApiError } from '../errors/ApiError.js';
import { sendLiveMessages } from '../models/liveMessages.js';
import {
  deleteSession,
  deleteSessionsUnusedSince,
  findSession,
  insertSession,
  updateSessionLastUse,
} from '../models/sessions.js';
import { getEffectivePrivileges } from '../rules/privileges.js';
import { generateToken, hashSecret } from '../rules/secrets.js';

const MAX_IDLE_HOURS = 90 * 24;
const LAST_USE_PRECISION_HOURS = 1;

/** Deactivation leaves the session rows, so that this refusal can name its cause. Reactivation deletes them. */
export function assertAccountActive({ isActive }) {
  if (!isActive) throw new ApiError('account_deactivated', 'The user or their client is deactivated');
}

/** Returns the bearer token, which is stored only as a hash. */
export async function createSession({ db, now }, userId) {
  const token = generateToken();
  await insertSession(db, { tokenHash: hashSecret(token), userId, lastUsedAt: now });
  return token;
}

export async function endSession({ db, actor, organization }) {
  await deleteSession(db, actor.tokenHash);
  if (organization) await sendLiveMessages(db, [{ kind: 'accessCheck', orgId: organization.id }]);
}

export async function deleteExpiredSessions({ db, now }) {
  await deleteSessionsUnusedSince(db, subHours(now, MAX_IDLE_HOURS));
}

function buildActor({ userId, clientId, isDriver, language, profilePrivileges }, tokenHash) {
  const privileges = getEffectivePrivileges(profilePrivileges ?? [], clientId);
  return { userId, clientId, isDriver, language, privileges, tokenHash };
}

function buildOrganization({ orgId, organizationName, mode, timeZone, averageSpeedKmh }) {
  return orgId && { id: orgId, name: organizationName, mode, timeZone, averageSpeedKmh };
}

/** Reads the caller's privileges and active flags as they are now; nothing is cached between requests. */
export async function authenticateTokenHash({ db, now }, tokenHash) {
  const session = await findSession(db, tokenHash);
  if (!session) throw new ApiError('session_expired', 'The token is unknown or its session has ended');
  assertAccountActive(session);

  const idleHours = differenceInHours(now, session.lastUsedAt);
  if (idleHours >= MAX_IDLE_HOURS) {
    throw new ApiError('session_expired', `The token was unused for more than ${MAX_IDLE_HOURS} hours`);
  }
  if (idleHours >= LAST_USE_PRECISION_HOURS) await updateSessionLastUse(db, tokenHash, now);

  return { actor: buildActor(session, tokenHash), organization: buildOrganization(session) };
}

export function authenticateToken(context, token) {
  return authenticateTokenHash(context, hashSecret(token));
}
