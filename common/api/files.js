import { getAdapter } from 'axios';
import { ApiError } from './ApiError';
import { FILE_TRANSFER_TIMEOUT_MS } from './client';

export function isJsonResponse(headers) {
  return Boolean(headers['content-type']?.includes('application/json'));
}

/** The name that a download's Content-Disposition header gives. */
export function parseFileName(headers) {
  return /filename="([\w-]+\.\w+)"/.exec(headers['content-disposition'])?.[1];
}

/** A refusal's JSON arrives as a Blob too. Reading one is asynchronous, which `transformResponse` cannot be. */
async function sendBlobRequest(config) {
  try {
    return await getAdapter('xhr')(config);
  } catch (error) {
    if (error.response && isJsonResponse(error.response.headers)) {
      error.response.data = await error.response.data.text();
    }
    throw error;
  }
}

function parseBlobResponse(data, headers) {
  return typeof data === 'string' ? JSON.parse(data) : { blob: data, fileName: parseFileName(headers) };
}

/**
 * Downloads a file of any size in a browser, which keeps a large Blob on disk. The call times out when nothing has
 * arrived for FILE_TRANSFER_TIMEOUT_MS, however long the whole transfer takes.
 *
 * @param {{ signal: AbortSignal, onProgress: (byteCount: number) => void }} transfer
 * @returns {Promise<{ blob: Blob, fileName: string }>}
 */
export async function downloadBlob(client, path, params, { signal, onProgress }) {
  const timeoutController = new AbortController();
  let timeoutId;

  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => timeoutController.abort(), FILE_TRANSFER_TIMEOUT_MS);
  }

  restartTimeout();
  try {
    return await client.get(path, {
      params,
      adapter: sendBlobRequest,
      responseType: 'blob',
      transformResponse: parseBlobResponse,
      timeout: 0,
      signal: AbortSignal.any([signal, timeoutController.signal]),
      onDownloadProgress({ loaded }) {
        restartTimeout();
        onProgress(loaded);
      },
    });
  } catch (error) {
    if (!timeoutController.signal.aborted) throw error;
    throw new ApiError(null, { code: 'timeout', message: `No data for ${FILE_TRANSFER_TIMEOUT_MS} ms` });
  } finally {
    clearTimeout(timeoutId);
  }
}
