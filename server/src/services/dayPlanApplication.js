import { ApiError } from '../errors/ApiError.js';
import { findReservationsByIds, updateAssignments, updateDayPlan } from '../models/dayPlans.js';
import { buildAssignedValues, buildUnassignedValues } from '../rules/assignment.js';
import { areChangesValid } from '../rules/dayPlan/changes.js';
import { convertToUnassignedCause } from '../rules/dayPlan/unservedCauses.js';
import { loadDay } from './dayPlanInputs.js';
import { findVisibleDayPlan, presentDayPlan } from './dayPlans.js';
import { recordEvents } from './events.js';

async function assertDayUnchanged(context, dayPlan) {
  const { day, fingerprint } = await loadDay(context, dayPlan.date);
  if (fingerprint === dayPlan.fingerprint && areChangesValid(day, dayPlan.preview.changes)) return;
  throw new ApiError('day_plan_stale', `The schedule of ${dayPlan.date} has changed since the plan was made`);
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

  recordEvents(
    context,
    updatedReservations.map((newValues, index) => ({
      type: newValues.status === 'assigned' ? 'reservation.assigned' : 'reservation.unassigned',
      previousValues: previousReservations[index],
      newValues,
    })),
  );
}

/** Needs the schedule lock. A repeat changes nothing and returns the plan as it was applied. */
export async function applyDayPlan(context, dayPlanId) {
  const dayPlan = await findVisibleDayPlan(context, dayPlanId);
  if (dayPlan.status === 'applied') return presentDayPlan(context, dayPlan);
  if (dayPlan.status !== 'ready') {
    throw new ApiError('day_plan_not_ready', `Expected day plan ${dayPlanId} to have the status ready`);
  }
  await assertDayUnchanged(context, dayPlan);

  await storeChanges(context, dayPlan.preview);
  await updateDayPlan(context.db, dayPlanId, { status: 'applied' });
  return presentDayPlan(context, { ...dayPlan, status: 'applied' });
}
