/** @import { Language, Photo, PhotoSize, Report, ReportPage, ReportVersionPage, SaveReport, operations } from './generated/schema' */
import { FILE_TRANSFER_TIMEOUT_MS, withIdempotencyKey } from './client';
import { isJsonResponse, parseFileName } from './files';

function getPhotoPath(reportId, photoId) {
  return `/reports/${reportId}/photos/${photoId}`;
}

/**
 * @param {operations['listReports']['parameters']['query']} query
 * @returns {Promise<ReportPage>}
 */
export function listReports(client, query) {
  return client.get('/reports', { params: query });
}

/** @returns {Promise<Report>} */
export function getReport(client, reportId) {
  return client.get(`/reports/${reportId}`);
}

/**
 * @param {operations['listReportVersions']['parameters']['query']} query
 * @returns {Promise<ReportVersionPage>}
 */
export function listReportVersions(client, reportId, query) {
  return client.get(`/reports/${reportId}/versions`, { params: query });
}

/**
 * A `version_conflict` error has the server's copy in `details.currentReport`.
 *
 * @param {SaveReport} values
 * @param {string} [idempotencyKey]
 * @returns {Promise<Report>}
 */
export function saveReport(client, reportId, values, idempotencyKey) {
  return client.put(`/reports/${reportId}`, values, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {number} version The version that the reviewer has read.
 * @returns {Promise<Report>}
 */
export function approveReport(client, reportId, version) {
  return client.post(`/reports/${reportId}/approve`, { version });
}

/**
 * Safe to repeat with the same bytes.
 *
 * @param {Uint8Array | ArrayBuffer} bytes
 * @param {(event: import('axios').AxiosProgressEvent) => void} [options.onUploadProgress]
 * @returns {Promise<Photo>}
 */
export function uploadPhoto(
  client,
  reportId,
  photoId,
  bytes,
  { contentType = 'image/jpeg', onUploadProgress } = {},
) {
  // axios sends the whole buffer behind a view, so the view's range is copied into a buffer of its own.
  return client.put(getPhotoPath(reportId, photoId), new Uint8Array(bytes).buffer, {
    headers: { 'Content-Type': contentType },
    onUploadProgress,
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
}

/**
 * The photo's URL at the client's own base URL. A request to it needs the bearer token.
 *
 * @param {Photo} photo
 * @param {PhotoSize} size
 */
export function getPhotoUrl(client, { reportId, id }, size = 'full') {
  return client.getUri({ url: getPhotoPath(reportId, id), params: { size } });
}

/** A refusal's JSON arrives as bytes too, and the client needs its `code`. */
function parseFileResponse(data, headers) {
  const bytes = new Uint8Array(data);
  if (isJsonResponse(headers)) return JSON.parse(new TextDecoder().decode(bytes));
  return { bytes, fileName: parseFileName(headers) };
}

function downloadFile(client, path, params) {
  return client.get(path, {
    params,
    responseType: 'arraybuffer',
    transformResponse: parseFileResponse,
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
}

/**
 * @param {Photo} photo
 * @param {PhotoSize} size
 * @returns {Promise<Uint8Array>} A JPEG.
 */
export async function downloadPhoto(client, { reportId, id }, size) {
  const { bytes } = await downloadFile(client, getPhotoPath(reportId, id), { size });
  return bytes;
}

/**
 * @param {Language} [language]
 * @returns {Promise<{ bytes: Uint8Array, fileName: string }>}
 */
export async function downloadReportPdf(client, reportId, language) {
  const { bytes, fileName = 'report.pdf' } = await downloadFile(client, `/reports/${reportId}/pdf`, {
    language,
  });
  return { bytes, fileName };
}
