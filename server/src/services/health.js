import { ApiError } from '../errors/ApiError.js';
import { pingDatabase } from '../models/health.js';

export async function checkHealth({ db, logger }) {
  try {
    await pingDatabase(db);
  } catch (error) {
    logger.warn({ err: error }, 'Health check failed');
    throw new ApiError('database_unavailable', 'PostgreSQL does not answer');
  }
}
