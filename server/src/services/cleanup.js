import { deleteExpiredIdempotencyKeys } from '../models/idempotencyKeys.js';
import { deleteExpiredPasswordCodes } from '../models/passwordCodes.js';
import { deleteExpiredRateLimits } from '../models/rateLimits.js';
import { deleteExpiredSessions } from './sessions.js';
import { deleteExpiredTrackingLinks } from './trackingLinks.js';

export async function deleteExpiredCredentials(context) {
  const { db, now } = context;
  await deleteExpiredSessions(context);
  await deleteExpiredTrackingLinks(context);
  await deleteExpiredPasswordCodes(db, now);
  await deleteExpiredRateLimits(db, now);
  await deleteExpiredIdempotencyKeys(db, now);
}
