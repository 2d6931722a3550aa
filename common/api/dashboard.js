/** @import { Dashboard, TripTrends } from './generated/schema' */

/** @returns {Promise<Dashboard>} */
export function getDashboard(client) {
  return client.get('/dashboard');
}

/** @returns {Promise<TripTrends>} */
export function getTripTrends(client, query) {
  return client.get('/dashboard/trends', { params: query });
}
