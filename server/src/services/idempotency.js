import { hash } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { ApiError } from '../errors/ApiError.js';
import { findIdempotentResponse, insertIdempotentResponseAtCommit } from '../models/idempotencyKeys.js';

const KEY_LIFETIME_DAYS = 30;

/**
 * Commits `callback` once per caller, path and key, and answers repeats with its first result.
 *
 * The key is inserted with the write's commit, so a first request needs no round trip for it. A repeat runs the
 * write again and is rolled back, by the write's own refusal or by the key's unique index.
 */
export async function runIdempotently(context, { key, path, body, retention }, runTransaction, callback) {
  const { userId, apiKeyId } = context.actor;
  // An API key is a caller of its own: it must not get a response that was stored for its creator or another key.
  const keyIdentity = { userId, path: apiKeyId ? `${path}#${apiKeyId}` : path, key };
  const requestHash = hash('sha256', JSON.stringify(body ?? null));
  const expiresAt = retention === 'permanent' ? null : addDays(context.now, KEY_LIFETIME_DAYS);

  try {
    return await runTransaction(async (transactionContext) => {
      const response = await callback(transactionContext);
      insertIdempotentResponseAtCommit(transactionContext.db, {
        ...keyIdentity,
        requestHash,
        expiresAt,
        response,
      });
      return response;
    });
  } catch (error) {
    const firstRequest = await findIdempotentResponse(context.db, keyIdentity);
    if (!firstRequest) throw error;
    if (firstRequest.requestHash !== requestHash) {
      throw new ApiError('idempotency_key_reused', `Idempotency-Key "${key}" was used with another body`);
    }
    return firstRequest.response;
  }
}
