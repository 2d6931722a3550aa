import { deleteExpiredIdempotencyKeys } from '../models/idempotencyKeys.js';
import { deleteExpiredSessions } from './sessions.js';

export async function deleteExpiredCredentials(context) {
  await deleteExpiredSessions(context);
  await deleteExpiredIdempotencyKeys(context.db, context.now);
}
