import { ApiError } from '../errors/ApiError.js';
import { normalizeLabel } from '../imports/cellText.js';
import { LIMITS } from '../schemas/limits.js';
import { assertNotKeyCreator } from './apiKeys.js';
import { getRowAction, rejectRow, selectChanges } from './importPlan.js';
import { assertEveryPrivilege, hasEveryPrivilege, PRIVILEGES } from './privileges.js';
import { assertClientActive, assertNotClientDriver, getNewUserDefaults } from './userChanges.js';

const FIELDS_BY_REFUSAL = {
  session_required: 'email',
  client_deactivated: 'client',
  client_user_cannot_drive: 'isDriver',
};

/** Finds a profile or client by its name. Accents and punctuation count only when two names differ by them alone. */
export function createNameLookup(records) {
  const recordsByLabel = Map.groupBy(records, ({ name }) => normalizeLabel(name));
  return function findByName(name) {
    const matches = recordsByLabel.get(normalizeLabel(name)) ?? [];
    return matches.length === 1
      ? matches[0]
      : matches.find((match) => match.name.toLowerCase() === name.toLowerCase());
  };
}

/** Beside a column of first names, the name is the last name, unless it already holds the first name. */
function joinNames({ firstName, displayName }) {
  if (!firstName || !displayName) return displayName;
  const name = ` ${displayName.toLowerCase().replaceAll(',', '')} `;
  const paddedFirstName = ` ${firstName.toLowerCase()} `;
  return name !== paddedFirstName && name.includes(paddedFirstName)
    ? displayName
    : `${firstName} ${displayName}`;
}

function buildChanges({ values, record }, { actor, profile, client }) {
  const { email, phone, isDriver, active, language } = values;
  const fields = {
    displayName: joinNames(values),
    phone,
    profileId: profile?.id,
    clientId: client?.id,
    isDriver,
    active,
  };
  // As in the form, the language is set once: after that it is the user's own setting.
  if (record) return selectChanges(record, fields);
  return {
    ...getNewUserDefaults(actor, profile, client?.id),
    active: true,
    ...selectChanges({}, { ...fields, email, language }),
  };
}

function assertChangesAllowed({ record, changes }, { actor, profile, client }) {
  if (record) assertNotKeyCreator(actor, record.id);
  if (record) assertEveryPrivilege(actor, record.profilePrivileges);
  if (changes.profileId) assertEveryPrivilege(actor, profile.privileges);
  if (changes.clientId) assertClientActive(client);
  assertNotClientDriver({ ...record, ...changes });
}

function rejectRefusedRow(row, { code, details }, actor) {
  const [refusal = code] = Object.values(details.fieldErrors ?? {});
  const isUserLocked = row.record && !hasEveryPrivilege(actor, row.record.profilePrivileges);
  return rejectRow(row, FIELDS_BY_REFUSAL[refusal] ?? (isUserLocked ? 'email' : 'profile'), refusal);
}

/** Adds the `changes` of a matched row, or the reason why the user form would refuse them. */
export function planUserRow(row, { actor, findProfile, findClient, takenEmails }) {
  const { values } = row;
  const profile = values.profile && findProfile(values.profile);
  const client = values.client && findClient(values.client);
  let checkedRow = row;
  if (takenEmails.has(values.email)) checkedRow = rejectRow(checkedRow, 'email', 'email_taken');
  if (values.profile && !profile) checkedRow = rejectRow(checkedRow, 'profile', 'unknown_profile');
  if (values.client && !client) checkedRow = rejectRow(checkedRow, 'client', 'unknown_client');
  if (joinNames(values)?.length > LIMITS.maxNameLength) {
    checkedRow = rejectRow(checkedRow, 'displayName', 'too_long', { max: LIMITS.maxNameLength });
  }
  if (checkedRow.errors.length > 0) return checkedRow;

  const plannedRow = { ...row, profile, changes: buildChanges(row, { actor, profile, client }) };
  try {
    if (getRowAction(plannedRow) !== 'keep') assertChangesAllowed(plannedRow, { actor, profile, client });
    return plannedRow;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return rejectRefusedRow(plannedRow, error, actor);
  }
}

function isAdministrator({ hasPassword, active, clientId, profilePrivileges }) {
  return (
    hasPassword && active && !clientId && hasEveryPrivilege({ privileges: profilePrivileges }, PRIVILEGES)
  );
}

function isAdministratorAfter({ record, changes, profile }) {
  return isAdministrator({
    ...record,
    ...changes,
    profilePrivileges: profile?.privileges ?? record.profilePrivileges,
  });
}

/** For an organization whose every administrator has an updated row: rejects those rows if they leave none. */
export function keepLastAdministrator(rows) {
  const updatedRows = rows.filter((row) => getRowAction(row) === 'update');
  if (updatedRows.some(isAdministratorAfter)) return rows;

  const demotingRows = new Set(updatedRows.filter(({ record }) => isAdministrator(record)));
  return rows.map((row) => (demotingRows.has(row) ? rejectRow(row, 'email', 'last_administrator') : row));
}
