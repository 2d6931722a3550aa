import { PRIVILEGE_VALUES } from '../api/generated/constants';

/** The texts are `privilegeGroups.<key>`, `privileges.<privilege>.label` and `.description`. */
export const PRIVILEGE_GROUPS = [
  { key: 'reservations', privileges: ['reservations.create', 'reservations.assign', 'reservations.viewAll'] },
  { key: 'fleet', privileges: ['fleet.manage', 'fleet.track'] },
  { key: 'reports', privileges: ['reports.write', 'reports.viewAll', 'reports.review'] },
  {
    key: 'administration',
    privileges: ['activity.view', 'users.manage', 'profiles.manage', 'clients.manage', 'organization.manage'],
  },
];

/** Keeps the server's order, so that switching a privilege on and off again leaves a form unchanged. */
export function setPrivilege(privileges, privilege, isGranted) {
  return PRIVILEGE_VALUES.filter((value) => (value === privilege ? isGranted : privileges.includes(value)));
}

export function formatPrivileges(t, privileges) {
  return privileges.map((privilege) => t(`privileges.${privilege}.label`)).join(', ');
}

/** "Book trips, Write reports", or "Every privilege". */
export function summarizePrivileges(t, { privileges }) {
  if (privileges.length === PRIVILEGE_VALUES.length) return t('profiles.everyPrivilege');
  return formatPrivileges(t, privileges) || t('profiles.noPrivilege');
}
