import { randomUUID } from 'node:crypto';
import { areIntervalsOverlapping } from 'date-fns';
import { AUDITED_RECORDS, diffAuditedFields } from '../../server/src/rules/auditedRecords.js';
import { DEACTIVATED_USER, DEMO_LOGINS, SIMULATED_DRIVERS } from '../organization/users.js';
import { getArrivalTime, getDepartureTime } from '../simulator/driving.js';
import { createRandom } from '../simulator/random.js';
import { findRoute } from '../simulator/routes.js';
import { drawOutcome } from './tripOutcomes.js';

const FIRST_NUMBER = 1001;
const DRIVERS = [DEMO_LOGINS.driver, DEACTIVATED_USER, ...SIMULATED_DRIVERS];

/** A vehicle and a driver that none of `earlierTrips` holds during `fields`. */
function drawAssignment({ vehicleIdsByPlate, getUserId }, { key, fields }, earlierTrips) {
  const random = createRandom(`${key}/assignment`);
  const convertToInterval = ({ startAt, endAt }) => ({ start: startAt, end: endAt });
  const busyIds = earlierTrips
    .filter((trip) => areIntervalsOverlapping(convertToInterval(trip), convertToInterval(fields)))
    .flatMap(({ vehicleId, driverId }) => [vehicleId, driverId]);
  const drawFreeId = (ids) => random.drawItem(ids.filter((id) => !busyIds.includes(id)));
  return {
    vehicleId: drawFreeId([...vehicleIdsByPlate.values()]),
    driverId: drawFreeId(DRIVERS.map(getUserId)),
  };
}

function listDrivingChanges(fields, { createdAt, positionShared }, actorId) {
  const startedAt = getDepartureTime({ ...fields, createdAt });
  const completedAt = getArrivalTime({ ...fields, createdAt });
  const distanceKm = Number(findRoute(fields).lengthKm.toFixed(3));
  // As the retention job leaves a trip whose pings it has deleted.
  const trackValues = { distanceKm, deletedDistanceKm: distanceKm, pingsDeletedBefore: completedAt };
  return [
    {
      action: 'started',
      time: startedAt,
      actorId,
      values: { status: 'in_progress', startedAt, positionShared },
    },
    {
      action: 'completed',
      time: completedAt,
      actorId,
      values: { status: 'completed', completedAt, completedBy: actorId, ...(positionShared && trackValues) },
    },
  ];
}

/** What the API would do to the trip, as `{ action, time, actorId, values }`. */
function listChanges(context, request, earlierTrips) {
  const { getUserId, clientIdsByName } = context;
  const { requester, fields } = request;
  const outcome = drawOutcome(request);
  const { type, createdAt, cancelledAt, reason } = outcome;
  const requesterId = getUserId(requester);
  const clientId = clientIdsByName.get(requester.clientName);
  const assignMode = type === 'unserved' ? 'manual' : 'auto';

  const creation = {
    action: 'created',
    time: createdAt,
    actorId: requesterId,
    values: { ...fields, status: 'requested', requesterId, clientId, assignMode, createdAt },
  };
  const cancellation = {
    action: 'cancelled',
    time: cancelledAt,
    actorId: requesterId,
    values: { status: 'cancelled', cancelReason: reason },
  };
  if (type === 'unserved') return [creation, { ...cancellation, actorId: getUserId(DEMO_LOGINS.dispatcher) }];

  const values = { status: 'assigned', ...drawAssignment(context, request, earlierTrips) };
  const laterChanges =
    type === 'cancelled' ? [cancellation] : listDrivingChanges(fields, outcome, values.driverId);
  return [creation, { action: 'assigned', time: createdAt, actorId: null, values }, ...laterChanges];
}

/** The reservation after its `changes`, and an event for each. */
function applyChanges(initialValues, changes) {
  let trip = null;
  const events = changes.map(({ action, time, actorId, values }, index) => {
    const previousTrip = trip;
    trip = { ...initialValues, ...previousTrip, ...values, updatedAt: time, version: index + 1 };
    return {
      orgId: trip.orgId,
      actorId,
      type: `reservation.${action}`,
      recordType: 'reservation',
      recordId: trip.id,
      recordLabel: AUDITED_RECORDS.reservation.getLabel(trip),
      createdAt: time,
      ...diffAuditedFields('reservation', previousTrip, trip),
    };
  });
  return { trip, events };
}

function insertRows({ databaseClient }, tableName, records) {
  const convertToColumn = (fieldName) => fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  const rows = records.map((record) =>
    Object.fromEntries(Object.entries(record).map(([name, value]) => [convertToColumn(name), value])),
  );
  const columns = [...new Set(rows.flatMap(Object.keys))].join();
  return databaseClient.query(
    `INSERT INTO ${tableName} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${tableName}, $1)`,
    [JSON.stringify(rows)],
  );
}

/** Inserts the organization's first reservations, with their events and without pings. The API would take a minute. */
export async function seedArchivedTrips(context, requests) {
  const { organization } = await context.administrator.get('/me');
  const trips = [];
  const events = [];
  for (const [index, request] of requests.entries()) {
    const initialValues = {
      id: randomUUID(),
      orgId: organization.id,
      number: FIRST_NUMBER + index,
      deletedDistanceKm: 0,
    };
    const result = applyChanges(
      initialValues,
      listChanges(context, request, trips.slice(-DRIVERS.length + 1)),
    );
    trips.push(result.trip);
    events.push(...result.events);
  }
  const tripDrivers = trips
    .filter(({ driverId }) => driverId)
    .map(({ id, driverId }) => ({ reservationId: id, driverId }));

  await insertRows(context, 'reservations', trips);
  await insertRows(context, 'reservation_drivers', tripDrivers);
  await insertRows(context, 'events', events);
}
