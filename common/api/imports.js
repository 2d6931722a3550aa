/** @import { ImportColumns, ImportResult, UserImportResult } from './generated/schema' */
import { FILE_TRANSFER_TIMEOUT_MS } from './client';
import { downloadBlob } from './files';

function uploadFile(client, path, { content, query, onUploadProgress }) {
  return client.post(path, content, {
    params: query,
    headers: { 'Content-Type': 'application/octet-stream' },
    onUploadProgress,
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
}

/**
 * @param {'vehicles' | 'users'} resource
 * @param {{ content: ArrayBuffer, query: object, onUploadProgress?: Function }} upload
 * @returns {Promise<ImportColumns>}
 */
export function inspectImportFile(client, resource, upload) {
  return uploadFile(client, `/imports/${resource}/columns`, upload);
}

/** @returns {Promise<ImportResult | UserImportResult>} */
export function importFile(client, resource, upload) {
  return uploadFile(client, `/imports/${resource}`, upload);
}

/** @param {object} transfer As for downloadBlob. */
export function downloadImportTemplate(client, resource, query, transfer) {
  return downloadBlob(client, `/imports/${resource}/template`, query, transfer);
}
