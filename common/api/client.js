import { create as createAxiosInstance, isCancel } from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

// A captive portal or a proxy answers with HTML, whatever the status. That is no answer from the API.
function createUnexpectedResponseError(response) {
  const contentType = response.headers['content-type'];
  const message = `Expected an API response, received status ${response.status} with ${contentType}`;
  return new ApiError(null, { code: 'unexpected_response', message });
}

function isApiSuccess({ status, config, headers, data }) {
  if (status === 204) return true;
  if (config.responseType) return !headers['content-type']?.includes('text/html');
  return typeof data === 'object';
}

function convertToApiError({ response, code, message }) {
  if (!response) {
    return new ApiError(null, {
      code: TIMEOUT_ERROR_CODES.includes(code) ? 'timeout' : 'network_error',
      message,
    });
  }
  if (typeof response.data?.code !== 'string') return createUnexpectedResponseError(response);
  return new ApiError(response.status, response.data);
}

/**
 * An axios instance whose calls resolve to the response body and reject with an ApiError.
 *
 * @param {object} options
 * @param {string} options.baseUrl Ends in /api.
 * @param {() => string | null} options.getToken
 * @param {(response: import('axios').AxiosResponse) => void} [options.onSuccess] Its `config` has `sentAtMs`.
 * @param {(error: ApiError, token: string | null) => void} [options.onError] Gets the token that the call carried.
 */
export function createApiClient({ baseUrl, getToken, onSuccess, onError }) {
  const client = createAxiosInstance({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  function rejectCall(error, config) {
    onError?.(error, config?.token ?? null);
    return Promise.reject(error);
  }

  // Synchronous, so that a call carries the token of the user who made it even if another signs in next.
  client.interceptors.request.use(
    (config) => {
      config.token ??= getToken();
      config.sentAtMs = Date.now();
      if (config.token) config.headers.Authorization = `Bearer ${config.token}`;
      return config;
    },
    null,
    { synchronous: true },
  );

  client.interceptors.response.use(
    (response) => {
      if (!isApiSuccess(response))
        return rejectCall(createUnexpectedResponseError(response), response.config);
      onSuccess?.(response);
      return response.data;
    },
    // A call that its caller cancelled says nothing about the connection.
    (error) => (isCancel(error) ? Promise.reject(error) : rejectCall(convertToApiError(error), error.config)),
  );

  return client;
}

/** The axios options that make a write safe to repeat. */
export function withIdempotencyKey(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}
