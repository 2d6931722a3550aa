import { isConnectionError } from '../database/connectionErrors.js';
import { ApiError } from '../errors/ApiError.js';
import { ERROR_CATALOGUE } from '../errors/catalogue.js';

const UNAVAILABLE_RETRY_AFTER_SECONDS = 2;

const CODE_BY_CONSTRAINT = new Map(
  Object.entries(ERROR_CATALOGUE)
    .filter(([, entry]) => entry.constraint)
    .map(([code, entry]) => [entry.constraint, code]),
);

function convertToApiError(error) {
  if (error instanceof ApiError) return error;

  const constraintCode = CODE_BY_CONSTRAINT.get(error.constraint);
  if (constraintCode) {
    const { field } = ERROR_CATALOGUE[constraintCode];
    return new ApiError(constraintCode, `${field} conflicts with another record`, {
      fieldErrors: { [field]: constraintCode },
    });
  }
  if (error.type === 'entity.too.large') {
    return new ApiError('payload_too_large', `The request body exceeds ${error.limit} bytes`);
  }
  // Express and its body parsers mark what they cannot read with a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('unreadable_request', `The request cannot be read: ${error.type ?? error.message}`);
  }
  if (isConnectionError(error)) {
    return new ApiError('database_unavailable', 'The connection to PostgreSQL failed', {
      retryAfterSeconds: UNAVAILABLE_RETRY_AFTER_SECONDS,
    });
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function handleUnknownRoute(request) {
  throw new ApiError('not_found', `No route for ${request.method} ${request.path}`);
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);

  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500) response.err = error;
  if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
  response.status(status).json({ code, message, ...details });
}
