/** @import { ActivityEventPage, operations } from './generated/schema' */

/**
 * @param {operations['listEvents']['parameters']['query']} query
 * @returns {Promise<ActivityEventPage>}
 */
export function listEvents(client, query) {
  return client.get('/events', { params: query });
}
