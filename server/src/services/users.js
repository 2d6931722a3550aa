import { ApiError, InvalidFieldError, NotFoundError } from '../errors/ApiError.js';
import { findClient } from '../models/clients.js';
import { deleteUserPasswordCodes } from '../models/passwordCodes.js';
import { deleteUserSessions } from '../models/sessions.js';
import {
  deleteUsersWithoutOrganization,
  findManagedUser,
  findPersonPage,
  findUserPage,
  insertUser,
  lockCredentials,
  updateUser,
} from '../models/users.js';
import { assertNotKeyCreator } from '../rules/apiKeys.js';
import { assertEveryPrivilege, hasEveryPrivilege } from '../rules/privileges.js';
import {
  assertClientActive,
  assertNotClientDriver,
  getNewUserDefaults,
  isCodeRevokingChange,
} from '../rules/userChanges.js';
import { queueInviteMail } from './accountMail.js';
import { assertAdministratorRemains } from './administrators.js';
import { recordEvent, recordUpdateEvent } from './events.js';
import { issuePasswordCode } from './passwordCodes.js';
import { getAssignableProfile } from './profiles.js';

function presentUser({ actor }, { profilePrivileges, ...user }) {
  return { ...user, canEdit: hasEveryPrivilege(actor, profilePrivileges) };
}

async function getManagedUser(context, userId) {
  const user = await findManagedUser(context, userId);
  if (!user) throw new NotFoundError('user', userId);
  return user;
}

async function lockEditableUser(context, userId) {
  const { profilePrivileges } = await getManagedUser(context, userId);
  assertNotKeyCreator(context.actor, userId);
  assertEveryPrivilege(context.actor, profilePrivileges);

  const credentials = await lockCredentials(context.db, userId);
  return { user: await getManagedUser(context, userId), credentials };
}

async function assertClientAssignable(context, clientId) {
  const client = await findClient(context, clientId);
  if (!client) throw new InvalidFieldError('clientId', 'not_found', `No client with id ${clientId}`);
  assertClientActive(client);
}

export async function listUsers(context, query) {
  const page = await findUserPage(context, query);
  return { ...page, items: page.items.map((user) => presentUser(context, user)) };
}

export function listPeople(context, query) {
  return findPersonPage(context, query);
}

export async function getUser(context, userId) {
  return presentUser(context, await getManagedUser(context, userId));
}

export async function inviteUser(context, values) {
  const { db, actor, organization, now, config } = context;
  const profile = await getAssignableProfile(context, values.profileId);
  if (values.clientId) await assertClientAssignable(context, values.clientId);
  assertNotClientDriver(values);
  // With sign-up closed, an account that lost the race to set up the organization would block its address for good.
  if (!config.allowSignUp) await deleteUsersWithoutOrganization(db, [values.email]);

  const user = await insertUser(db, {
    ...getNewUserDefaults(actor, profile, values.clientId),
    ...values,
    orgId: organization.id,
    createdAt: now,
  });
  await queueInviteMail(context, user.id);
  recordEvent(context, 'user.invited', { newValues: user });
  return getUser(context, user.id);
}

/** Revokes the earlier codes, mails a new one and returns another for the caller to share. */
export async function renewInvite(context, userId) {
  const { user, credentials } = await lockEditableUser(context, userId);
  if (credentials.passwordHash)
    throw new ApiError('invite_already_accepted', `User ${userId} has a password`);
  if (!credentials.isActive)
    throw new ApiError('user_deactivated', `User ${userId} or their client is deactivated`);

  await deleteUserPasswordCodes(context.db, [userId]);
  await queueInviteMail(context, userId);
  const invitedUser = await updateUser(context.db, userId, { isInviteDeferred: false });
  const eventType = user.isInviteDeferred ? 'user.invited' : 'user.reinvited';
  recordEvent(context, eventType, { previousValues: user, newValues: invitedUser });
  return issuePasswordCode(context, userId, 'invite');
}

export async function editUser(context, userId, changes) {
  const { db } = context;
  const { user, credentials } = await lockEditableUser(context, userId);
  if (changes.profileId) await getAssignableProfile(context, changes.profileId);
  if (changes.clientId && changes.clientId !== user.clientId)
    await assertClientAssignable(context, changes.clientId);
  assertNotClientDriver({ ...user, ...changes });

  const updatedUser = await updateUser(db, userId, changes);
  await assertAdministratorRemains(context);

  const { isActive } = await lockCredentials(db, userId);
  if (isActive && !credentials.isActive) await deleteUserSessions(db, [userId]);
  if (isCodeRevokingChange(user, updatedUser)) {
    await deleteUserPasswordCodes(db, [userId]);
    if (updatedUser.status === 'invited' && !updatedUser.isInviteDeferred)
      await queueInviteMail(context, userId);
  }
  recordUpdateEvent(context, 'user', user, updatedUser);
  return getUser(context, userId);
}
