import { ApiError, InvalidFieldError, NotFoundError } from '../errors/ApiError.js';
import { findClient } from '../models/clients.js';
import { acquireTransactionLock } from '../models/locks.js';
import {
  countSavedAddresses,
  deleteSavedAddress,
  findSavedAddress,
  findSavedAddressPage,
  insertSavedAddress,
  updateSavedAddress,
} from '../models/savedAddresses.js';
import { LIMITS } from '../schemas/limits.js';
import { recordEvent, recordUpdateEvent } from './events.js';

/** Orders an organization's writes, so that the limit holds and each event has the true previous values. */
function lockSavedAddresses({ db, organization }) {
  return acquireTransactionLock(db, `saved-addresses:${organization.id}`);
}

async function assertClientExists(context, clientId) {
  if (!clientId || (await findClient(context, clientId))) return;
  throw new InvalidFieldError('clientId', 'unknown_client', `No client with id ${clientId}`);
}

async function assertBelowLimit(context) {
  if ((await countSavedAddresses(context)) < LIMITS.maxSavedAddresses) return;
  throw new ApiError(
    'too_many_saved_addresses',
    `An organization has at most ${LIMITS.maxSavedAddresses} saved addresses`,
  );
}

export function listSavedAddresses(context, query) {
  return findSavedAddressPage(context, query);
}

export async function getSavedAddress(context, savedAddressId) {
  const savedAddress = await findSavedAddress(context, savedAddressId);
  if (!savedAddress) throw new NotFoundError('saved address', savedAddressId);
  return savedAddress;
}

export async function createSavedAddress(context, values) {
  await lockSavedAddresses(context);
  await assertBelowLimit(context);
  await assertClientExists(context, values.clientId);
  const savedAddressId = await insertSavedAddress(context.db, { ...values, orgId: context.organization.id });

  const savedAddress = await getSavedAddress(context, savedAddressId);
  recordEvent(context, 'savedAddress.created', { newValues: savedAddress });
  return savedAddress;
}

export async function editSavedAddress(context, savedAddressId, changes) {
  await lockSavedAddresses(context);
  const previousValues = await getSavedAddress(context, savedAddressId);
  await assertClientExists(context, changes.clientId);
  await updateSavedAddress(context.db, savedAddressId, changes);

  const newValues = await getSavedAddress(context, savedAddressId);
  recordUpdateEvent(context, 'savedAddress', previousValues, newValues);
  return newValues;
}

export async function removeSavedAddress(context, savedAddressId) {
  await lockSavedAddresses(context);
  const savedAddress = await getSavedAddress(context, savedAddressId);
  await deleteSavedAddress(context.db, savedAddressId);
  recordEvent(context, 'savedAddress.deleted', { previousValues: savedAddress });
}
