/** @import { AddressResultList, CreateSavedAddress, SavedAddress, SavedAddressPage, UpdateSavedAddress, operations } from './generated/schema' */

/**
 * @param {operations['searchAddresses']['parameters']['query']} query
 * @param {AbortSignal} [signal]
 * @returns {Promise<AddressResultList>}
 */
export function searchAddresses(client, query, signal) {
  return client.get('/geocode', { params: query, signal });
}

/**
 * @param {operations['listSavedAddresses']['parameters']['query']} query
 * @returns {Promise<SavedAddressPage>}
 */
export function listSavedAddresses(client, query) {
  return client.get('/saved-addresses', { params: query });
}

/**
 * @param {CreateSavedAddress} values
 * @returns {Promise<SavedAddress>}
 */
export function createSavedAddress(client, values) {
  return client.post('/saved-addresses', values);
}

/**
 * @param {UpdateSavedAddress} changes
 * @returns {Promise<SavedAddress>}
 */
export function updateSavedAddress(client, savedAddressId, changes) {
  return client.patch(`/saved-addresses/${savedAddressId}`, changes);
}

export function deleteSavedAddress(client, savedAddressId) {
  return client.delete(`/saved-addresses/${savedAddressId}`);
}
