/** @import { Client, ClientPage, CreateClient, UpdateClient, operations } from './generated/schema' */

/**
 * @param {operations['listClients']['parameters']['query']} query
 * @returns {Promise<ClientPage>}
 */
export function listClients(client, query) {
  return client.get('/clients', { params: query });
}

/** @returns {Promise<Client>} */
export function getClient(client, clientId) {
  return client.get(`/clients/${clientId}`);
}

/**
 * @param {CreateClient} values
 * @returns {Promise<Client>}
 */
export function createClient(client, values) {
  return client.post('/clients', values);
}

/**
 * @param {UpdateClient} changes
 * @returns {Promise<Client>}
 */
export function updateClient(client, clientId, changes) {
  return client.patch(`/clients/${clientId}`, changes);
}
