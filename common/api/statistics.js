/** @import { Statistics } from './generated/schema' */

/** @returns {Promise<Statistics>} */
export function getStatistics(client, query) {
  return client.get('/statistics', { params: query });
}
