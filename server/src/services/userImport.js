import { countAffectedTrips } from '../models/affectedTrips.js';
import { deleteUserPasswordCodes } from '../models/passwordCodes.js';
import { deleteUserSessions } from '../models/sessions.js';
import {
  findForeignAccounts,
  findImportClients,
  findImportProfiles,
  findUsersByEmails,
  insertUsers,
  lockUsersByEmails,
  updateUsers,
} from '../models/userImports.js';
import { deleteUsersWithoutOrganization, hasActiveUserWithPrivileges } from '../models/users.js';
import { getRowAction, groupRowsByAction, matchRows, summarizeRows } from '../rules/importPlan.js';
import { PRIVILEGES } from '../rules/privileges.js';
import { isCodeRevokingChange } from '../rules/userChanges.js';
import { lacksInvite, listInvitableRows } from '../rules/userImportInvites.js';
import { createNameLookup, keepLastAdministrator, planUserRow } from '../rules/userImportPlan.js';
import { queueBulkInviteMails } from './accountMail.js';
import { assertAdministratorRemains } from './administrators.js';
import { recordEvents } from './events.js';

const listRecordIds = (rows) => rows.map(({ record }) => record.id);

async function findUsersByKey(context, emails) {
  return new Map((await findUsersByEmails(context, emails)).map((user) => [user.email, user]));
}

async function findTakenEmails(context, emails) {
  const accounts = await findForeignAccounts(context, emails);
  // As with a single invite, an account without an organization gives way when sign-up is closed.
  return new Set(
    accounts.filter(({ orgId }) => orgId || context.config.allowSignUp).map(({ email }) => email),
  );
}

async function planRows(context, file, { emails, profiles, clients }) {
  const { db, actor, organization } = context;
  const references = {
    actor,
    findProfile: createNameLookup(profiles),
    findClient: createNameLookup(clients),
    takenEmails: await findTakenEmails(context, emails),
  };
  const rows = matchRows(file, emails, await findUsersByKey(context, emails)).map((row) =>
    planUserRow(row, references),
  );

  const exceptUserIds = listRecordIds(groupRowsByAction(rows).update);
  const hasOtherAdministrator = await hasActiveUserWithPrivileges(db, organization.id, PRIVILEGES, {
    exceptUserIds,
  });
  return hasOtherAdministrator ? rows : keepLastAdministrator(rows);
}

function listRowEvents(row, user, isInvited) {
  const { record } = row;
  if (!record) return [{ type: isInvited ? 'user.invited' : 'user.created', newValues: user }];
  return [
    getRowAction(row) === 'update' && { type: 'user.updated', previousValues: record, newValues: user },
    isInvited && record.isInviteDeferred && { type: 'user.invited', previousValues: user, newValues: user },
  ].filter(Boolean);
}

async function writeRows(context, rows, invitedRows) {
  const { db, config } = context;
  const getValues = (row) => ({
    ...row.changes,
    id: row.record?.id,
    isInviteDeferred: lacksInvite(row) && !invitedRows.has(row),
  });
  const newUsers = rows.filter(({ record }) => !record).map(getValues);
  if (!config.allowSignUp)
    await deleteUsersWithoutOrganization(
      db,
      newUsers.map(({ email }) => email),
    );
  await insertUsers(context, newUsers);
  await updateUsers(db, rows.filter(({ record }) => record).map(getValues));
  await assertAdministratorRemains(context);
}

/** Returns the count of assigned trips that the updated users can no longer drive. */
async function saveUsers(context, rows, invitedRows) {
  const { db } = context;
  const savedRows = rows.filter(
    (row) => ['create', 'update'].includes(getRowAction(row)) || invitedRows.has(row),
  );
  await writeRows(context, savedRows, invitedRows);

  const usersByKey = await findUsersByKey(
    context,
    savedRows.map(({ key }) => key),
  );
  const getUser = ({ key }) => usersByKey.get(key);
  const { update } = groupRowsByAction(rows);
  const reactivatedRows = update.filter((row) => getUser(row).isActive && !row.record.isActive);
  await deleteUserSessions(db, listRecordIds(reactivatedRows));
  await deleteUserPasswordCodes(
    db,
    listRecordIds(update.filter((row) => isCodeRevokingChange(row.record, getUser(row)))),
  );
  await queueBulkInviteMails(
    context,
    [...invitedRows].map((row) => getUser(row).id),
  );
  recordEvents(
    context,
    savedRows.flatMap((row) => listRowEvents(row, getUser(row), invitedRows.has(row))),
  );
  return countAffectedTrips(context, 'driver_unavailable', listRecordIds(update));
}

function createPreviewReader(profilesAndClients) {
  const namesById = new Map(profilesAndClients.map(({ id, name }) => [id, name]));
  return function getPreviewValues({
    email,
    displayName,
    phone = null,
    profileId,
    clientId,
    isDriver,
    active,
  }) {
    const client = namesById.get(clientId) ?? null;
    return { email, displayName, phone, profile: namesById.get(profileId), client, isDriver, active };
  };
}

/** Unless `dryRun` is set, call it under the schedule lock. */
export async function importUserRows(context, file, { dryRun, sendInvites }) {
  const emails = file.rows.map(({ values }) => values.email ?? null);
  if (!dryRun) await lockUsersByEmails(context, emails);
  const profiles = await findImportProfiles(context);
  const clients = await findImportClients(context);
  const rows = await planRows(context, file, { emails, profiles, clients });

  const invitableRows = listInvitableRows(context.actor, rows);
  const invitedRows = new Set(sendInvites ? invitableRows : []);
  const affectedTripCount = dryRun ? null : await saveUsers(context, rows, invitedRows);
  return {
    ...summarizeRows(file, rows, createPreviewReader([...profiles, ...clients])),
    affectedTripCount,
    invitedCount: invitedRows.size,
    uninvitedCount: invitableRows.length - invitedRows.size,
  };
}
