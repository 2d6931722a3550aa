import { ERROR_CATALOGUE } from './catalogue.js';

/** A refusal that the caller sees. `details` are added to the response body, such as `fieldErrors`. */
export class ApiError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    if (!(code in ERROR_CATALOGUE)) throw new Error(`Error code "${code}" is not in ERROR_CATALOGUE`);
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_CATALOGUE[code].status;
    this.details = details;
  }
}

/** Also the answer for a record outside the caller's scope. */
export class NotFoundError extends ApiError {
  constructor(recordType, recordId) {
    super('not_found', `No ${recordType} with id ${recordId}`);
  }
}

/** A 422 for one field whose value is well formed but unacceptable. The apps translate `fieldErrorCode`. */
export class InvalidFieldError extends ApiError {
  constructor(fieldName, fieldErrorCode, message) {
    super('invalid_values', `${fieldName}: ${message}`, { fieldErrors: { [fieldName]: fieldErrorCode } });
  }
}
