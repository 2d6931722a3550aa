import { ApiError } from '@redlane/common/api/ApiError';

/** True when repeating the request cannot help. A 401 ends the session, and the request is sent after the next sign-in. */
export function isRefusal(error) {
  return error instanceof ApiError && !error.isRetryable && error.status !== 401;
}
