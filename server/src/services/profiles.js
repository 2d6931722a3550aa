import { isDeepStrictEqual } from 'node:util';
import { ApiError, InvalidFieldError, NotFoundError } from '../errors/ApiError.js';
import {
  deleteProfile,
  findProfile,
  findProfilePage,
  insertProfile,
  updateProfile,
} from '../models/profiles.js';
import { assertEveryPrivilege, hasEveryPrivilege, normalizePrivileges } from '../rules/privileges.js';
import { assertAdministratorRemains } from './administrators.js';
import { recordEvent, recordUpdateEvent } from './events.js';

function isProfileInUse({ userCount, apiKeyCount }) {
  return userCount > 0 || apiKeyCount > 0;
}

function presentProfile({ actor }, profile) {
  const canEdit = hasEveryPrivilege(actor, ['profiles.manage', ...profile.privileges]);
  return {
    ...profile,
    canEdit,
    canDelete: canEdit && !profile.isAdministrator && !isProfileInUse(profile),
    canAssign: hasEveryPrivilege(actor, ['users.manage', ...profile.privileges]),
  };
}

function assertNotAdministratorProfile(profile) {
  if (!profile.isAdministrator) return;
  throw new ApiError('administrator_profile_locked', `Profile ${profile.id} must keep every privilege`);
}

export async function listProfiles(context, query) {
  const page = await findProfilePage(context, query);
  return { ...page, items: page.items.map((profile) => presentProfile(context, profile)) };
}

export async function getProfile(context, profileId) {
  const profile = await findProfile(context, profileId);
  if (!profile) throw new NotFoundError('profile', profileId);
  return presentProfile(context, profile);
}

/** The profile that a body's `profileId` names, if the caller may grant it. */
export async function getAssignableProfile(context, profileId) {
  const profile = await findProfile(context, profileId);
  if (!profile) throw new InvalidFieldError('profileId', 'not_found', `No profile with id ${profileId}`);
  assertEveryPrivilege(context.actor, profile.privileges);
  return profile;
}

export async function createProfile(context, values) {
  const privileges = normalizePrivileges(values.privileges);
  assertEveryPrivilege(context.actor, privileges);

  const profile = await insertProfile(context.db, { ...values, privileges, orgId: context.organization.id });
  recordEvent(context, 'profile.created', { newValues: profile });
  return presentProfile(context, profile);
}

export async function editProfile(context, profileId, changes) {
  const profile = await getProfile(context, profileId);
  const privileges = normalizePrivileges(changes.privileges ?? profile.privileges);
  assertEveryPrivilege(context.actor, normalizePrivileges([...profile.privileges, ...privileges]));
  if (!isDeepStrictEqual(privileges, profile.privileges)) assertNotAdministratorProfile(profile);

  const updatedProfile = await updateProfile(context.db, profileId, { ...changes, privileges });
  await assertAdministratorRemains(context);
  recordUpdateEvent(context, 'profile', profile, updatedProfile);
  return presentProfile(context, updatedProfile);
}

export async function removeProfile(context, profileId) {
  const profile = await getProfile(context, profileId);
  assertEveryPrivilege(context.actor, profile.privileges);
  assertNotAdministratorProfile(profile);
  if (isProfileInUse(profile)) {
    const { userCount, apiKeyCount } = profile;
    throw new ApiError(
      'profile_in_use',
      `Profile ${profileId} has ${userCount} users and ${apiKeyCount} API keys`,
    );
  }

  await deleteProfile(context.db, profileId);
  recordEvent(context, 'profile.deleted', { previousValues: profile });
}
