/** @import { CreateOrganization, Organization } from './generated/schema' */

/**
 * @param {CreateOrganization} values
 * @returns {Promise<Organization>}
 */
export function createOrganization(client, values) {
  return client.post('/orgs', values);
}
