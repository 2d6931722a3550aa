/** @import { Account, ChangePassword, RequestReset, Session, SetPassword, SignIn, SignUp, SignUpStatus, UpdateAccount } from './generated/schema' */

/** @returns {Promise<SignUpStatus>} */
export function getSignUpStatus(client) {
  return client.get('/auth/sign-up');
}

/**
 * @param {SignUp} values
 * @returns {Promise<Session>}
 */
export function signUp(client, values) {
  return client.post('/auth/sign-up', values);
}

/**
 * @param {SignIn} credentials
 * @returns {Promise<Session>}
 */
export function signIn(client, credentials) {
  return client.post('/auth/sign-in', credentials);
}

export function signOut(client) {
  return client.post('/auth/sign-out');
}

/**
 * @param {string} [token] For a session that has not become the current one yet.
 * @returns {Promise<Account>}
 */
export function getAccount(client, token) {
  return client.get('/me', { token });
}

/**
 * @param {UpdateAccount} changes
 * @returns {Promise<Account>}
 */
export function updateAccount(client, changes) {
  return client.patch('/me', changes);
}

/** @param {RequestReset} values */
export function requestPasswordReset(client, values) {
  return client.post('/auth/reset', values);
}

/**
 * @param {SetPassword} values
 * @returns {Promise<Session>}
 */
export function setPassword(client, values) {
  return client.post('/auth/set-password', values);
}

/** @param {ChangePassword} values */
export function changePassword(client, values) {
  return client.post('/auth/change-password', values);
}
