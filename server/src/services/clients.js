import { ApiError, NotFoundError } from '../errors/ApiError.js';
import { findClient, findClientPage, insertClient, updateClient } from '../models/clients.js';
import { findOrganization } from '../models/organizations.js';
import { deleteClientSessions } from '../models/sessions.js';
import { recordEvent, recordUpdateEvent } from './events.js';

// The mode in the context was read before the organization's lock was taken.
async function assertB2bMode({ db, organization }) {
  const { mode } = await findOrganization(db, organization.id);
  if (mode !== 'b2b') throw new ApiError('b2b_mode_required', `Expected mode "b2b", found "${mode}"`);
}

export function listClients(context, query) {
  return findClientPage(context, query);
}

export async function getClient(context, clientId) {
  const client = await findClient(context, clientId);
  if (!client) throw new NotFoundError('client', clientId);
  return client;
}

export async function createClient(context, values) {
  await assertB2bMode(context);

  const client = await insertClient(context.db, { ...values, orgId: context.organization.id });
  recordEvent(context, 'client.created', { newValues: client });
  return client;
}

export async function editClient(context, clientId, changes) {
  const client = await getClient(context, clientId);
  await assertB2bMode(context);

  const updatedClient = await updateClient(context.db, clientId, changes);
  if (!client.active && updatedClient.active) await deleteClientSessions(context.db, clientId);
  recordUpdateEvent(context, 'client', client, updatedClient);
  return updatedClient;
}
