import { downloadBlob } from './files';

/**
 * @param {'reservations' | 'vehicles' | 'reports'} resource
 * @param {object} query The list's filters, with `format` and `language`.
 * @param {object} transfer As for downloadBlob.
 */
export function downloadExport(client, resource, query, transfer) {
  return downloadBlob(client, `/exports/${resource}`, query, transfer);
}
