import { ApiError } from '../errors/ApiError.js';

export const PRIVILEGES = [
  'reservations.create',
  'reservations.assign',
  'reservations.viewAll',
  'fleet.manage',
  'fleet.track',
  'reports.write',
  'reports.viewAll',
  'reports.review',
  'activity.view',
  'users.manage',
  'profiles.manage',
  'clients.manage',
  'organization.manage',
];

export const FLEET_READ_PRIVILEGES = ['fleet.manage', 'fleet.track', 'reservations.assign'];

const CLIENT_USER_PRIVILEGES = ['reservations.create', 'reservations.viewAll'];

/** A client's user never holds more than CLIENT_USER_PRIVILEGES, whatever the profile. */
export function getEffectivePrivileges(profilePrivileges, clientId) {
  if (!clientId) return profilePrivileges;
  return profilePrivileges.filter((privilege) => CLIENT_USER_PRIVILEGES.includes(privilege));
}

export function hasPrivilege(actor, privilege) {
  return actor.privileges.includes(privilege);
}

export function hasAnyPrivilege(actor, privileges) {
  return privileges.some((privilege) => hasPrivilege(actor, privilege));
}

export function assertAnyPrivilege(actor, privileges) {
  if (hasAnyPrivilege(actor, privileges)) return;
  throw new ApiError('missing_privilege', `Expected one of the privileges ${privileges.join(', ')}`);
}
