import { hash } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { ApiError } from '../errors/ApiError.js';
import {
  claimIdempotencyKey,
  findIdempotentResponse,
  storeIdempotentResponse,
} from '../models/idempotencyKeys.js';

const KEY_LIFETIME_DAYS = 30;

/**
 * Runs `callback` once per caller, path and key, and answers repeats with its first result.
 * Call it inside the write's transaction: a failure then rolls the key back with everything else.
 */
export async function runIdempotently(context, { key, path, body, retention }, callback) {
  const keyIdentity = { userId: context.actor.userId, path, key };
  const requestHash = hash('sha256', JSON.stringify(body ?? null), 'buffer');
  const expiresAt = retention === 'permanent' ? null : addDays(context.now, KEY_LIFETIME_DAYS);

  const isFirstRequest = await claimIdempotencyKey(context.db, { ...keyIdentity, requestHash, expiresAt });
  if (isFirstRequest) {
    const response = await callback();
    await storeIdempotentResponse(context.db, keyIdentity, response);
    return response;
  }

  const firstRequest = await findIdempotentResponse(context.db, keyIdentity);
  if (!firstRequest.requestHash.equals(requestHash)) {
    throw new ApiError('idempotency_key_reused', `Idempotency-Key "${key}" was used with another body`);
  }
  return firstRequest.response;
}
