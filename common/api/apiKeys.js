/** @import { ApiKeyPage, CreateApiKey, CreatedApiKey, operations } from './generated/schema' */

/**
 * @param {operations['listApiKeys']['parameters']['query']} query
 * @returns {Promise<ApiKeyPage>}
 */
export function listApiKeys(client, query) {
  return client.get('/api-keys', { params: query });
}

/**
 * @param {CreateApiKey} values
 * @returns {Promise<CreatedApiKey>}
 */
export function createApiKey(client, values) {
  return client.post('/api-keys', values);
}

export function revokeApiKey(client, apiKeyId) {
  return client.delete(`/api-keys/${apiKeyId}`);
}
