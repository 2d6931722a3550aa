/** @import { CreateProfile, Profile, ProfilePage, UpdateProfile, operations } from './generated/schema' */

/**
 * @param {operations['listProfiles']['parameters']['query']} query
 * @returns {Promise<ProfilePage>}
 */
export function listProfiles(client, query) {
  return client.get('/profiles', { params: query });
}

/** @returns {Promise<Profile>} */
export function getProfile(client, profileId) {
  return client.get(`/profiles/${profileId}`);
}

/**
 * @param {CreateProfile} values
 * @returns {Promise<Profile>}
 */
export function createProfile(client, values) {
  return client.post('/profiles', values);
}

/**
 * @param {UpdateProfile} changes
 * @returns {Promise<Profile>}
 */
export function updateProfile(client, profileId, changes) {
  return client.patch(`/profiles/${profileId}`, changes);
}

export function deleteProfile(client, profileId) {
  return client.delete(`/profiles/${profileId}`);
}
