/** @import { CreateUser, Invite, ManagedUser, PersonPage, UpdateUser, UserPage, operations } from './generated/schema' */

/**
 * @param {operations['listUsers']['parameters']['query']} query
 * @returns {Promise<UserPage>}
 */
export function listUsers(client, query) {
  return client.get('/users', { params: query });
}

/** @returns {Promise<ManagedUser>} */
export function getUser(client, userId) {
  return client.get(`/users/${userId}`);
}

/**
 * @param {CreateUser} values
 * @returns {Promise<ManagedUser>}
 */
export function createUser(client, values) {
  return client.post('/users', values);
}

/**
 * @param {UpdateUser} changes
 * @returns {Promise<ManagedUser>}
 */
export function updateUser(client, userId, changes) {
  return client.patch(`/users/${userId}`, changes);
}

/** @returns {Promise<Invite>} */
export function renewInvite(client, userId) {
  return client.post(`/users/${userId}/invite`);
}

/**
 * @param {operations['listPeople']['parameters']['query']} query
 * @returns {Promise<PersonPage>}
 */
export function listPeople(client, query) {
  return client.get('/people', { params: query });
}
