import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subHours } from 'date-fns/subHours';
import { ApiError } from '../errors/ApiError.js';
import { updateApiKeyLastUse } from '../models/apiKeys.js';
import { sendLiveMessages } from '../models/liveMessages.js';
import {
  deleteSession,
  deleteSessionsUnusedSince,
  findApiKeyCaller,
  findSession,
  insertSession,
  updateSessionLastUse,
} from '../models/sessions.js';
import { API_KEY_PREFIX } from '../rules/apiKeys.js';
import { getEffectivePrivileges } from '../rules/privileges.js';
import { generateToken, hashSecret } from '../rules/secrets.js';

const MAX_IDLE_HOURS = 90 * 24;
const LAST_USE_PRECISION_HOURS = 1;
const KEY_LAST_USE_PRECISION_MINUTES = 1;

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

function buildOrganization({ orgId, organizationName, mode, timeZone, averageSpeedKmh, webhookEventTypes }) {
  if (!orgId) return null;
  return {
    id: orgId,
    name: organizationName,
    mode,
    timeZone,
    averageSpeedKmh,
    webhookEventTypes: webhookEventTypes ?? [],
  };
}

/** Reads the caller's privileges and active flags as they are now; nothing is cached between requests. */
async function authenticateSession({ db, now }, tokenHash) {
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

/** A key acts as its creator, with the privileges that its profile and its creator both hold now. */
async function authenticateApiKey({ db, now }, tokenHash) {
  const caller = await findApiKeyCaller(db, tokenHash);
  if (!caller) throw new ApiError('api_key_revoked', 'The API key is unknown or revoked');
  assertAccountActive(caller);

  const { apiKeyId, lastUsedAt, keyPrivileges } = caller;
  if (!lastUsedAt || differenceInMinutes(now, lastUsedAt) >= KEY_LAST_USE_PRECISION_MINUTES) {
    await updateApiKeyLastUse(db, apiKeyId, now);
  }
  const creator = buildActor(caller, tokenHash);
  const privileges = creator.privileges.filter((privilege) => keyPrivileges.includes(privilege));
  return { actor: { ...creator, privileges, apiKeyId }, organization: buildOrganization(caller) };
}

/** Authenticates an open stream's caller again. A hash does not tell a session from a key, so it tries both. */
export async function authenticateTokenHash(context, tokenHash) {
  try {
    return await authenticateSession(context, tokenHash);
  } catch (error) {
    if (error.code !== 'session_expired') throw error;
    return authenticateApiKey(context, tokenHash);
  }
}

export function authenticateToken(context, token) {
  const authenticateCaller = token.startsWith(API_KEY_PREFIX) ? authenticateApiKey : authenticateSession;
  return authenticateCaller(context, hashSecret(token));
}
