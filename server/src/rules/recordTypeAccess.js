import {
  CLIENT_READ_PRIVILEGES,
  FLEET_READ_PRIVILEGES,
  hasAnyPrivilege,
  PROFILE_READ_PRIVILEGES,
} from './privileges.js';

/** The types whose changes a privilege reveals, in the activity log and on the stream alike. */
const READ_PRIVILEGES_BY_RECORD_TYPE = {
  user: ['users.manage'],
  profile: PROFILE_READ_PRIVILEGES,
  client: CLIENT_READ_PRIVILEGES,
  apiKey: ['organization.manage'],
  webhook: ['organization.manage'],
  vehicle: FLEET_READ_PRIVILEGES,
};

export function canReadRecordType(actor, recordType) {
  return hasAnyPrivilege(actor, READ_PRIVILEGES_BY_RECORD_TYPE[recordType]);
}
