import { ApiError, InvalidFieldError } from '../errors/ApiError.js';
import { findReservationsByIds, updateAssignments, updateDayPlan } from '../models/dayPlans.js';
import { buildAssignedValues, buildUnassignedValues } from '../rules/assignment.js';
import { areChangesValid, excludeChanges, listConflictingTripIds } from '../rules/dayPlan/changes.js';
import { convertToUnassignedCause } from '../rules/dayPlan/unservedCauses.js';
import { loadDay } from './dayPlanInputs.js';
import { findVisibleDayPlan, presentDayPlan } from './dayPlans.js';
import { recordEvent } from './events.js';

function assertChangesExist({ changes }, reservationIds) {
  const changedIds = new Set(changes.map((change) => change.reservationId));
  const unknownId = reservationIds.find((reservationId) => !changedIds.has(reservationId));
  if (!unknownId) return;
  const message = `The plan has no change for reservation ${unknownId}`;
  throw new InvalidFieldError('excludedReservationIds', 'unknown_change', message);
}

async function loadUnchangedDay(context, dayPlan) {
  const { day, fingerprint } = await loadDay(context, dayPlan.date);
  if (fingerprint === dayPlan.fingerprint && areChangesValid(day, dayPlan.preview.changes)) return day;
  throw new ApiError('day_plan_stale', `The schedule of ${dayPlan.date} has changed since the plan was made`);
}

function assertNoConflicts(day, changes) {
  const reservationIds = listConflictingTripIds(day, changes);
  if (reservationIds.length === 0) return;
  const message = `Without excludedReservationIds, ${reservationIds.length} reservations break a rule`;
  throw new ApiError('day_plan_selection_conflict', message, { reservationIds });
}

function listUpdates({ changes, unservedTrips }) {
  const causesById = new Map(unservedTrips.map(({ reservationId, cause }) => [reservationId, cause]));
  return changes.map(({ reservationId, proposed }) => ({
    id: reservationId,
    ...(proposed
      ? buildAssignedValues(proposed.vehicleId, proposed.driverId)
      : buildUnassignedValues(convertToUnassignedCause(causesById.get(reservationId)))),
  }));
}

async function storeChanges(context, preview) {
  const reservationIds = preview.changes.map((change) => change.reservationId);
  const previousReservations = await findReservationsByIds(context, reservationIds);
  await updateAssignments(context, listUpdates(preview));
  const updatedReservations = await findReservationsByIds(context, reservationIds);

  for (const [index, newValues] of updatedReservations.entries()) {
    const eventType = newValues.status === 'assigned' ? 'reservation.assigned' : 'reservation.unassigned';
    await recordEvent(context, eventType, { previousValues: previousReservations[index], newValues });
  }
}

/** Needs the schedule lock. A repeat changes nothing and returns the plan as it was applied. */
export async function applyDayPlan(context, dayPlanId, { excludedReservationIds }) {
  const dayPlan = await findVisibleDayPlan(context, dayPlanId);
  if (dayPlan.status === 'applied') return presentDayPlan(context, dayPlan);
  if (dayPlan.status !== 'ready') {
    throw new ApiError('day_plan_not_ready', `Expected day plan ${dayPlanId} to have the status ready`);
  }
  assertChangesExist(dayPlan.preview, excludedReservationIds);

  const day = await loadUnchangedDay(context, dayPlan);
  const preview = excludeChanges(day, dayPlan.preview, new Set(excludedReservationIds));
  assertNoConflicts(day, preview.changes);

  await storeChanges(context, preview);
  await updateDayPlan(context.db, dayPlanId, { status: 'applied', preview });
  return presentDayPlan(context, { ...dayPlan, status: 'applied', preview });
}
