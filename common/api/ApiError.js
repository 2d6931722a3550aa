const RETRYABLE_STATUSES = [408, 429];

/** A failed call. `status` is null when no answer came from the API; `code` then says why. */
export class ApiError extends Error {
  /** @param {import('./generated/schema').Error} body */
  constructor(status, { code, message, fieldErrors = {}, ...details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.details = details;
  }

  get isUnreachable() {
    return this.status === null;
  }

  /** A malformed id, as in a mistyped URL, names no record either. */
  get isNotFound() {
    return this.status === 404 || 'id' in this.fieldErrors;
  }

  /** True when the record is gone or the user may no longer read it. A cached copy must then stay hidden. */
  get isAccessDenied() {
    return this.status === 403 || this.isNotFound;
  }

  /** True when the same request may succeed later. */
  get isRetryable() {
    return this.isUnreachable || this.status >= 500 || RETRYABLE_STATUSES.includes(this.status);
  }
}
