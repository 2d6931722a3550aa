import { isDeepStrictEqual } from 'node:util';
import { PARTICIPANTS } from './audiences.js';
import { FIELDS_BY_TRIP_CHANGE } from './types.js';

/**
 * One fact about one record, for one user or for every member of an audience.
 *
 * @typedef {object} Notice
 * @property {string} audience
 * @property {string} [userId] Set when the audience is PARTICIPANTS.
 * @property {object} item The API's NotificationItem.
 * @property {'reservation' | 'report' | 'vehicle'} recordType
 * @property {object} record The whole record, in the state that the item shows.
 * @property {string} [key] Names a fact that can be found repeatedly and is announced once.
 */

function buildTripNotice(audience, type, record, changes) {
  const { id, number, startAt, endAt, pickupAddress, destAddress, cancelReason } = record;
  const isAssigned = record.vehicleId !== null;
  const reservation = {
    id,
    number,
    startAt,
    endAt,
    pickupAddress,
    destAddress,
    cancelReason,
    plate: isAssigned ? record.vehicle.plate : null,
    driverName: isAssigned ? record.driver.displayName : null,
  };
  return { audience, recordType: 'reservation', record, item: { type, reservation, changes } };
}

export function buildDispatchNotice(type, reservation) {
  return buildTripNotice('dispatchers', type, reservation);
}

export function buildIncidentNotice(record) {
  const { id, title, authorName } = record;
  const item = { type: 'incident_reported', report: { id, title, authorName } };
  return { audience: 'incidentReaders', recordType: 'report', record, item, key: `incident:${id}` };
}

export function buildDueDateNotice(type, record, dueDate) {
  const { id, plate, make, model } = record;
  const item = { type, vehicle: { id, plate, make, model, dueDate } };
  return { audience: 'fleetManagers', recordType: 'vehicle', record, item };
}

function listTripChanges(previous, current) {
  return Object.keys(FIELDS_BY_TRIP_CHANGE).filter((change) =>
    FIELDS_BY_TRIP_CHANGE[change].some((field) => !isDeepStrictEqual(previous[field], current[field])),
  );
}

function isParticipant(userId, reservation) {
  return userId === reservation?.driverId || userId === reservation?.requesterId;
}

/** What a driver or requester of `current` is told, or null. `previous` is undefined for a new reservation. */
function selectParticipantType(userId, previous, current) {
  const isRequester = userId === current.requesterId;
  const isStatusNew = current.status !== previous?.status;

  if (current.status === 'cancelled') return isStatusNew ? 'trip_cancelled' : null;
  if (current.status === 'in_progress') return isStatusNew && isRequester ? 'trip_started' : null;
  if (current.status === 'completed') return null;
  if (userId === current.driverId && userId !== previous?.driverId) return 'trip_assigned';
  if (current.status === 'assigned' && (isStatusNew || !isParticipant(userId, previous)))
    return 'trip_confirmed';
  if (!previous) return null;
  if (isStatusNew && isParticipant(userId, previous)) return 'trip_unassigned';
  return listTripChanges(previous, current).length > 0 ? 'trip_changed' : null;
}

function buildParticipantNotice(userId, previous, current) {
  // A former participant may no longer read the trip, so they get the state that they knew.
  if (!isParticipant(userId, current)) return buildTripNotice(PARTICIPANTS, 'trip_removed', previous);

  const type = selectParticipantType(userId, previous, current);
  if (!type) return null;
  const changes = type === 'trip_changed' ? listTripChanges(previous, current) : undefined;
  return buildTripNotice(PARTICIPANTS, type, current, changes);
}

function listNoticesOfTrip(previous, current) {
  const userIds = new Set([previous?.driverId, previous?.requesterId, current.driverId, current.requesterId]);
  const notices = [...userIds].filter(Boolean).flatMap((userId) => {
    const notice = buildParticipantNotice(userId, previous, current);
    return notice ? [{ ...notice, userId }] : [];
  });
  const isNewRequest = current.status === 'requested' && previous?.status !== 'requested';
  return isNewRequest ? [...notices, buildDispatchNotice('vehicle_needed', current)] : notices;
}

/** Compares each reservation before and after the whole transaction, so that a step in between is never announced. */
export function listTripNotices(events) {
  const tripEvents = events.filter((event) => event.recordType === 'reservation');
  return [...Map.groupBy(tripEvents, (event) => event.recordId).values()].flatMap((recordEvents) =>
    listNoticesOfTrip(recordEvents[0].previousValues, recordEvents.at(-1).newValues),
  );
}

/** The reports that were written as incidents or edited into one. */
export function listNewIncidents(events) {
  return events
    .filter(({ recordType, newValues }) => recordType === 'report' && newValues?.type === 'incident')
    .filter(({ previousValues }) => previousValues?.type !== 'incident')
    .map(({ newValues }) => newValues);
}
