import { ApiError } from '../errors/ApiError.js';
import { hasActiveUserWithPrivileges } from '../models/users.js';
import { PRIVILEGES } from '../rules/privileges.js';

/**
 * Call it after the change, under the organization's lock. The remaining user must hold every privilege,
 * not only users.manage and profiles.manage: nobody could grant a privilege that nobody holds.
 */
export async function assertAdministratorRemains({ db, organization }) {
  if (await hasActiveUserWithPrivileges(db, organization.id, PRIVILEGES)) return;
  throw new ApiError('last_administrator', 'The change would leave no active user who holds every privilege');
}
