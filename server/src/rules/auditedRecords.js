import { isDeepStrictEqual } from 'node:util';
import { formatReservationNumber } from './reservationNumbers.js';

/** For each record type, its label in the activity log and the only fields that an event may store. */
export const AUDITED_RECORDS = {
  organization: {
    getLabel: (organization) => organization.name,
    fields: ['name', 'mode', 'timeZone', 'averageSpeedKmh', 'positionRetentionDays'],
  },
  user: {
    getLabel: (user) => user.displayName,
    fields: ['displayName', 'email', 'phone', 'profileId', 'clientId', 'isDriver', 'active'],
  },
  profile: { getLabel: (profile) => profile.name, fields: ['name', 'privileges'] },
  client: { getLabel: (client) => client.name, fields: ['name', 'contactLabel', 'active'] },
  apiKey: { getLabel: (apiKey) => apiKey.name, fields: ['name', 'profileId'] },
  webhook: {
    getLabel: (webhook) => webhook.description || new URL(webhook.url).host,
    fields: ['url', 'description', 'eventTypes', 'active'],
  },
  vehicle: {
    getLabel: (vehicle) => vehicle.plate,
    fields: [
      'plate',
      'make',
      'model',
      'year',
      'fuel',
      'seats',
      'mileageKm',
      'nextServiceDate',
      'insuranceExpiry',
      'baseStatus',
    ],
  },
  absence: { getLabel: (absence) => absence.driverName, fields: ['driverId', 'fromDate', 'toDate'] },
  reservation: {
    getLabel: (reservation) => formatReservationNumber(reservation.number),
    fields: [
      'status',
      'purpose',
      'clientId',
      'requesterId',
      'pickupAddress',
      'destAddress',
      'startAt',
      'endAt',
      'passengers',
      'notes',
      'assignMode',
      'vehicleId',
      'driverId',
      'cancelReason',
      'startedAt',
      'completedAt',
      'positionShared',
    ],
  },
  report: {
    getLabel: (report) => report.title,
    fields: [
      'title',
      'type',
      'reservationId',
      'startedAt',
      'endedAt',
      'mileageStartKm',
      'mileageEndKm',
      'signatureName',
      'approvedAt',
      'version',
    ],
  },
  savedAddress: {
    getLabel: (savedAddress) => savedAddress.name,
    fields: ['name', 'address', 'lat', 'lng', 'clientId'],
  },
};

/** Returns the audited fields that differ. A created record has no previous state, a deleted one no new state. */
export function diffAuditedFields(recordType, previousRecord, newRecord) {
  const previousValues = {};
  const newValues = {};
  for (const field of AUDITED_RECORDS[recordType].fields) {
    const previousValue = previousRecord?.[field] ?? null;
    const newValue = newRecord?.[field] ?? null;
    if (isDeepStrictEqual(previousValue, newValue)) continue;
    if (previousRecord) previousValues[field] = previousValue;
    if (newRecord) newValues[field] = newValue;
  }
  return { previousValues, newValues };
}

export function hasAuditedChanges(recordType, previousRecord, newRecord) {
  return Object.keys(diffAuditedFields(recordType, previousRecord, newRecord).newValues).length > 0;
}
