import { insertReservations } from '../models/reservations.js';
import { buildUnassignedValues } from '../rules/assignment.js';
import { assertStartNotPast, assertValidWindow } from '../rules/reservationWindow.js';
import { assignNewReservations } from '../rules/timetable.js';
import { listAssignmentChanges } from './assignment.js';
import { recordEvents } from './events.js';
import { presentReservation } from './reservationAccess.js';
import { resolveParties } from './reservationParties.js';
import { loadFleet, loadTimetable } from './timetables.js';

/** A map from each of `requests` to its automatic assignment. */
async function findAssignments(context, requests) {
  if (requests.length === 0) return new Map();
  const [fleet, timetable] = await Promise.all([loadFleet(context), loadTimetable(context, requests)]);
  const assignments = assignNewReservations(fleet, timetable, requests);
  return new Map(requests.map((request, index) => [request, assignments[index]]));
}

/** Assigns and inserts a batch of one transaction's bookings, as if they had come one after another. */
async function storeBookings(db, bookings) {
  const { organization, now } = bookings.at(-1).context;
  const context = { db, organization, now };
  const requests = bookings.map(({ request }) => request);
  const automaticRequests = requests.filter(({ assignMode }) => assignMode === 'auto');
  const assignments = await findAssignments(context, automaticRequests);
  return insertReservations(
    context,
    requests.map((request) => ({ ...request, ...assignments.get(request) })),
  );
}

/** Needs the schedule lock. Concurrent calls in one transaction share their reads and their insert. */
export async function createReservation(context, values) {
  assertValidWindow(values);
  assertStartNotPast(values.startAt, context.now);

  const request = { ...values, ...(await resolveParties(context, values)), ...buildUnassignedValues(null) };
  const reservation = await context.db.addToBatch(storeBookings, { context, request });

  const requestedReservation = { ...reservation, ...request };
  recordEvents(context, [
    { type: 'reservation.created', newValues: requestedReservation },
    ...listAssignmentChanges(requestedReservation, reservation),
  ]);
  return presentReservation(context, reservation);
}
