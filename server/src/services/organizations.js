import { ApiError, NotFoundError } from '../errors/ApiError.js';
import { hasActiveClient } from '../models/clients.js';
import { acquireTransactionLock } from '../models/locks.js';
import { findOrganization, insertOrganization, updateOrganization } from '../models/organizations.js';
import { insertProfile } from '../models/profiles.js';
import { findUser, updateUser } from '../models/users.js';
import { DEFAULT_PROFILES } from '../rules/defaultProfiles.js';
import { assertSignUpOpen } from './auth.js';
import { recordEvent, recordUpdateEvent } from './events.js';
import { resolveTimeZone } from './timeZones.js';

async function createDefaultProfiles(db, orgId, language) {
  const profiles = [];
  for (const { names, ...values } of DEFAULT_PROFILES) {
    profiles.push(await insertProfile(db, { ...values, orgId, name: names[language], isDefault: true }));
  }
  return profiles;
}

export async function createOrganization(context, values) {
  const { db, actor, now } = context;
  const timeZone = await resolveTimeZone(context, values.timeZone);
  await acquireTransactionLock(db, 'organization-setup');
  await assertSignUpOpen(context);
  const founder = await findUser(db, actor.userId);
  if (founder.orgId) {
    throw new ApiError('organization_exists', `The caller already belongs to organization ${founder.orgId}`);
  }

  const organization = await insertOrganization(db, { ...values, timeZone, createdAt: now });
  const profiles = await createDefaultProfiles(db, organization.id, founder.language);
  const administratorProfile = profiles.find((profile) => profile.isAdministrator);
  await updateUser(db, founder.id, { orgId: organization.id, profileId: administratorProfile.id });
  recordEvent({ ...context, organization }, 'organization.created', { newValues: organization });
  return organization;
}

export async function editOrganization(context, organizationId, changes) {
  const { db } = context;
  if (organizationId !== context.organization.id) throw new NotFoundError('organization', organizationId);
  if (changes.mode === 'internal' && (await hasActiveClient(db, organizationId))) {
    throw new ApiError('active_clients_exist', 'mode cannot be "internal" while a client is active', {
      fieldErrors: { mode: 'active_clients_exist' },
    });
  }

  const organization = await findOrganization(db, organizationId);
  const timeZone = changes.timeZone && (await resolveTimeZone(context, changes.timeZone));
  const updatedOrganization = await updateOrganization(db, organizationId, { ...changes, timeZone });
  recordUpdateEvent(context, 'organization', organization, updatedOrganization);
  return updatedOrganization;
}
