import { ApiError } from '../errors/ApiError.js';
import { acquireTransactionLock } from '../models/locks.js';
import { insertOrganization } from '../models/organizations.js';
import { insertProfile } from '../models/profiles.js';
import { findUser, updateUser } from '../models/users.js';
import { DEFAULT_PROFILES } from '../rules/defaultProfiles.js';
import { assertSignUpOpen } from './auth.js';
import { recordEvent } from './events.js';

async function createDefaultProfiles(db, orgId, language) {
  const profiles = [];
  for (const { names, ...values } of DEFAULT_PROFILES) {
    profiles.push(await insertProfile(db, { ...values, orgId, name: names[language], isDefault: true }));
  }
  return profiles;
}

export async function createOrganization(context, values) {
  const { db, actor, now } = context;
  await acquireTransactionLock(db, 'organization-setup');
  await assertSignUpOpen(context);
  const founder = await findUser(db, actor.userId);
  if (founder.orgId) {
    throw new ApiError('organization_exists', `The caller already belongs to organization ${founder.orgId}`);
  }

  const organization = await insertOrganization(db, { ...values, createdAt: now });
  const profiles = await createDefaultProfiles(db, organization.id, founder.language);
  const administratorProfile = profiles.find((profile) => profile.isAdministrator);
  await updateUser(db, founder.id, { orgId: organization.id, profileId: administratorProfile.id });
  await recordEvent({ ...context, organization }, 'organization.created', { newValues: organization });
  return organization;
}
