import { ApiError, InvalidFieldError } from '../errors/ApiError.js';
import { insertSeries, lockFollowingOccurrences, shortenSeries } from '../models/reservationSeries.js';
import { getLocalDate } from '../rules/calendar.js';
import {
  assertValidEndDate,
  listOccurrenceDates,
  moveWindowToDate,
  selectSeriesChanges,
} from '../rules/recurrence.js';
import { assertActionAllowed, listAllowedActions } from '../rules/reservationTransitions.js';
import { assertValidWindow } from '../rules/reservationWindow.js';
import { createAssignmentFinder } from './assignment.js';
import { createReservation } from './bookings.js';
import { lockReservationForAction } from './reservationAccess.js';
import { applyCancellation, applyEdit } from './reservations.js';

function getStartDate({ organization }, { startAt }) {
  return getLocalDate(startAt, organization.timeZone);
}

/** `occurrences` are the API's Reservations that the request covered, by start. */
function presentSeriesResult(context, reservation, occurrences) {
  return {
    id: reservation.seriesId,
    ...reservation.series,
    reservation,
    occurrenceCount: occurrences.length,
    assignedCount: occurrences.filter(({ status }) => status === 'assigned').length,
    unassigned: occurrences
      .filter(({ unassignedCause }) => unassignedCause)
      .map((occurrence) => ({
        reservationId: occurrence.id,
        date: getStartDate(context, occurrence),
        cause: occurrence.unassignedCause,
      })),
  };
}

export async function createSeries(context, { weekdays, endDate, ...values }) {
  const firstDate = getStartDate(context, values);
  assertValidEndDate(firstDate, endDate);
  const series = await insertSeries(context, { weekdays, endDate });

  const occurrences = await Promise.all(
    listOccurrenceDates(firstDate, { weekdays, endDate }).map((date) => {
      const window = moveWindowToDate(values, date, context.organization.timeZone);
      return createReservation(context, { ...values, ...window, seriesId: series.id });
    }),
  );
  return presentSeriesResult(context, occurrences[0], occurrences);
}

/** Locks the chosen occurrence, and those from it on that have not started and that the caller may change. */
async function lockOccurrences(context, reservationId, action, version) {
  const chosen = await lockReservationForAction(context, reservationId, action, version);
  if (!chosen.seriesId) throw new ApiError('not_in_series', `Reservation ${reservationId} has no seriesId`);
  // A dispatcher may cancel a running trip, but only on its own.
  assertActionAllowed(chosen, 'edit', context);

  const occurrences = (await lockFollowingOccurrences(context, chosen)).filter((occurrence) =>
    listAllowedActions(occurrence, context.actor).includes(action),
  );
  return { chosen, occurrences };
}

function assertValidSeriesWindow(context, chosen, window) {
  assertValidWindow(window);
  const date = getStartDate(context, chosen);
  if (getStartDate(context, window) === date) return;
  throw new InvalidFieldError('startAt', 'series_date_changed', `Expected a time on ${date}`);
}

/** A refusal names the date of the occurrence that caused it. */
async function editOccurrence(context, occurrence, changes, findAssignment) {
  const date = getStartDate(context, occurrence);
  const window = changes.startAt && moveWindowToDate(changes, date, context.organization.timeZone);
  try {
    return await applyEdit(context, occurrence, { ...changes, ...window }, findAssignment);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new ApiError(error.code, `On ${date}: ${error.message}`, {
      ...error.details,
      occurrenceDate: date,
    });
  }
}

export async function editFollowingOccurrences(context, reservationId, { version, ...values }) {
  const { chosen, occurrences } = await lockOccurrences(context, reservationId, 'edit', version);
  const changes = selectSeriesChanges(chosen, values);
  if (changes.startAt) assertValidSeriesWindow(context, chosen, changes);

  // When long trips move later, each would overlap the next one's old window unless that one moves first.
  const editOrder = changes.startAt > chosen.startAt ? occurrences.toReversed() : occurrences;
  const findAssignment = createAssignmentFinder(context);
  const editedById = new Map();
  for (const occurrence of editOrder) {
    editedById.set(occurrence.id, await editOccurrence(context, occurrence, changes, findAssignment));
  }
  const editedOccurrences = occurrences.map(({ id }) => editedById.get(id));
  return presentSeriesResult(context, editedById.get(chosen.id), editedOccurrences);
}

export async function cancelFollowingOccurrences(context, reservationId, { version, reason }) {
  const { chosen, occurrences } = await lockOccurrences(context, reservationId, 'cancel', version);
  const cancelledOccurrences = [];
  for (const occurrence of occurrences) {
    cancelledOccurrences.push(await applyCancellation(context, occurrence, reason));
  }
  const series = await shortenSeries(context, chosen.seriesId);
  const reservation = cancelledOccurrences.find(({ id }) => id === chosen.id);
  return presentSeriesResult(context, { ...reservation, series }, cancelledOccurrences);
}
