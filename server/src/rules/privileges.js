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

export const PROFILE_READ_PRIVILEGES = ['users.manage', 'profiles.manage', 'organization.manage'];

export const CLIENT_READ_PRIVILEGES = [
  'clients.manage',
  'users.manage',
  'reservations.create',
  'reservations.assign',
  'reservations.viewAll',
];

export const PEOPLE_READ_PRIVILEGES = ['reservations.assign', 'reservations.viewAll', 'activity.view'];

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

export function hasEveryPrivilege(actor, privileges) {
  return privileges.every((privilege) => hasPrivilege(actor, privilege));
}

/** A user grants only what they hold, and changes no user or profile that holds more. */
export function assertEveryPrivilege(actor, privileges) {
  const missingPrivileges = privileges.filter((privilege) => !hasPrivilege(actor, privilege));
  if (missingPrivileges.length === 0) return;
  throw new ApiError('privilege_not_held', `The caller lacks the privileges ${missingPrivileges.join(', ')}`);
}

/** Drops duplicates and applies the order of PRIVILEGES, so that equal sets are equal arrays. */
export function normalizePrivileges(privileges) {
  return PRIVILEGES.filter((privilege) => privileges.includes(privilege));
}
