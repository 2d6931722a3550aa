/** @import { Dashboard } from './generated/schema' */

/** @returns {Promise<Dashboard>} */
export function getDashboard(client) {
  return client.get('/dashboard');
}
