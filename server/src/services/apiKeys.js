import { ApiError, NotFoundError } from '../errors/ApiError.js';
import {
  countActiveApiKeys,
  findActiveKeysOfInactiveCreators,
  findApiKey,
  findApiKeyPage,
  insertApiKey,
  markApiKeysRevoked,
} from '../models/apiKeys.js';
import { sendLiveMessages } from '../models/liveMessages.js';
import { lockCredentials } from '../models/users.js';
import { API_KEY_PREFIX } from '../rules/apiKeys.js';
import { generateToken, hashSecret } from '../rules/secrets.js';
import { LIMITS } from '../schemas/limits.js';
import { recordEvent, recordEvents } from './events.js';
import { getAssignableProfile } from './profiles.js';
import { assertAccountActive } from './sessions.js';

const TOKEN_SUFFIX_LENGTH = 4;

async function assertBelowLimit(context) {
  if ((await countActiveApiKeys(context)) < LIMITS.maxApiKeys) return;
  throw new ApiError('too_many_api_keys', `An organization has at most ${LIMITS.maxApiKeys} active API keys`);
}

export function listApiKeys(context, query) {
  return findApiKeyPage(context, query);
}

export async function getApiKey(context, apiKeyId) {
  const apiKey = await findApiKey(context, apiKeyId);
  if (!apiKey) throw new NotFoundError('API key', apiKeyId);
  return apiKey;
}

/** The result holds the only plain copy of the token. */
export async function createApiKey(context, { name, profileId }) {
  const { db, actor, organization, now } = context;
  // A deactivation that committed after this request's authentication has not seen the key.
  assertAccountActive(await lockCredentials(db, actor.userId));
  await getAssignableProfile(context, profileId);
  await assertBelowLimit(context);

  const token = API_KEY_PREFIX + generateToken();
  const apiKeyId = await insertApiKey(db, {
    orgId: organization.id,
    creatorId: actor.userId,
    profileId,
    name,
    tokenHash: hashSecret(token),
    tokenSuffix: token.slice(-TOKEN_SUFFIX_LENGTH),
    createdAt: now,
  });
  const apiKey = await getApiKey(context, apiKeyId);
  recordEvent(context, 'apiKey.created', { newValues: apiKey });
  return { ...apiKey, token };
}

async function revokeApiKeys(context, apiKeys) {
  const { db, organization, now } = context;
  const apiKeyIds = apiKeys.map(({ id }) => id);
  await markApiKeysRevoked(db, apiKeyIds, now);
  recordEvents(
    context,
    apiKeys.map((apiKey) => ({ type: 'apiKey.revoked', previousValues: apiKey, newValues: apiKey })),
  );
  await sendLiveMessages(db, [{ kind: 'accessCheck', orgId: organization.id }]);
}

export async function revokeApiKey(context, apiKeyId) {
  const apiKey = await getApiKey(context, apiKeyId);
  if (apiKey.status === 'active') await revokeApiKeys(context, [apiKey]);
}

function isAccountDeactivation({ recordType, previousValues, newValues }) {
  return ['user', 'client'].includes(recordType) && previousValues?.active && !newValues?.active;
}

/** An event consumer. The keys are revoked, so that reactivating their creator does not restore them. */
export async function revokeKeysOfDeactivatedCreators(context, events) {
  if (!events.some(isAccountDeactivation)) return;
  const apiKeys = await findActiveKeysOfInactiveCreators(context);
  if (apiKeys.length > 0) await revokeApiKeys(context, apiKeys);
}
