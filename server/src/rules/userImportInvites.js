import { getRowAction } from './importPlan.js';
import { hasEveryPrivilege } from './privileges.js';
import { isCodeRevokingChange } from './userChanges.js';

/** True when the user has no password and, after the import, no invite either. */
export function lacksInvite({ record, changes }) {
  if (!record) return true;
  return (
    !record.hasPassword &&
    (record.isInviteDeferred || isCodeRevokingChange(record, { ...record, ...changes }))
  );
}

export function listInvitableRows(actor, rows) {
  return rows.filter((row) => {
    if (getRowAction(row) === 'reject' || !lacksInvite(row)) return false;
    const { record, changes } = row;
    const isClientActive = !record || record.isClientActive || Boolean(changes.clientId);
    const isEditable = !record || hasEveryPrivilege(actor, record.profilePrivileges);
    return (changes.active ?? record.active) && isClientActive && isEditable;
  });
}
