/** @import { CreateOrganization, Organization, UpdateOrganization } from './generated/schema' */

/**
 * @param {CreateOrganization} values
 * @returns {Promise<Organization>}
 */
export function createOrganization(client, values) {
  return client.post('/orgs', values);
}

/**
 * @param {UpdateOrganization} changes
 * @returns {Promise<Organization>}
 */
export function updateOrganization(client, organizationId, changes) {
  return client.patch(`/orgs/${organizationId}`, changes);
}
