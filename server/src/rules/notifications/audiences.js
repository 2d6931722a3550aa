import { hasAnyPrivilege, hasPrivilege } from '../privileges.js';
import { REPORT_READ_ALL_PRIVILEGES } from '../reports.js';

/** A user belongs to an audience when they hold its `privilege` and one of its `readPrivileges`. */
export const STAFF_AUDIENCES = {
  dispatchers: { privilege: 'reservations.assign' },
  incidentReaders: { privilege: 'reservations.assign', readPrivileges: REPORT_READ_ALL_PRIVILEGES },
  fleetManagers: { privilege: 'fleet.manage' },
};

/** A trip's driver and requester need no privilege. */
export const PARTICIPANTS = 'participants';

/** @param {{ privileges: string[] }} user With the effective privileges. */
export function listAudiences(user) {
  const staffAudiences = Object.entries(STAFF_AUDIENCES)
    .filter(([, { privilege }]) => hasPrivilege(user, privilege))
    .filter(([, { readPrivileges }]) => !readPrivileges || hasAnyPrivilege(user, readPrivileges))
    .map(([audience]) => audience);
  return [PARTICIPANTS, ...staffAudiences];
}
