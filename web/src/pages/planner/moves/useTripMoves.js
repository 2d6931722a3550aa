import { describeError } from '@redlane/common/format/errors';
import { formatReservationNumber, joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { patchScheduleTrip, useMoveScheduleTrip } from '@redlane/common/queries/schedule';
import { useMemo, useState } from 'react';
import { useToast } from '../../../hooks/useToast';
import { getDraftWindow } from './moveDraft';

const UNASSIGNED_VALUES = { status: 'requested', vehicleId: null, driverId: null };

function useMoveFeedback() {
  const { t, formatTimeRange } = useLocale();
  const { showSuccess, showWarning } = useToast();

  function showMoved(reservation) {
    const { vehicle, driver, startAt, endAt } = reservation;
    showSuccess(
      t(vehicle ? 'planner.tripMoved' : 'planner.tripUnassigned', {
        number: formatReservationNumber(reservation),
      }),
      joinDetails(formatTimeRange(startAt, endAt), vehicle?.plate, driver?.displayName),
    );
  }

  function showRefused(trip, error) {
    const isStartPast = error.fieldErrors?.startAt === 'start_in_past';
    showWarning(
      t('planner.moveRefused', { number: formatReservationNumber(trip) }),
      isStartPast ? t('planner.startInPast') : describeError(t, error),
    );
  }

  return { showMoved, showRefused };
}

/**
 * `submitMove(draft)` sends a drop and resolves to whether the trip has moved.
 * `trips` show each drop from that moment until the server has answered.
 */
export function useTripMoves(scheduleTrips, idField) {
  const moveScheduleTrip = useMoveScheduleTrip();
  const { showMoved, showRefused } = useMoveFeedback();
  const [pendingTrips, setPendingTrips] = useState([]);
  const trips = useMemo(
    () => scheduleTrips.map((trip) => pendingTrips.find(({ id }) => id === trip.id) ?? trip),
    [scheduleTrips, pendingTrips],
  );

  async function submitMove(draft) {
    const { trip, rowId, shiftMs } = draft;
    const isUnchanged = rowId === undefined || (rowId === trip[idField] && shiftMs === 0);
    if (isUnchanged) return false;

    const { startAt, endAt } = getDraftWindow(draft);
    const changes = rowId ? { status: 'assigned', [idField]: rowId, startAt, endAt } : UNASSIGNED_VALUES;
    setPendingTrips((others) => [...others, patchScheduleTrip(trip, { ...changes, isSaving: true })]);
    try {
      showMoved(await moveScheduleTrip(trip, rowId && { [idField]: rowId, startAt }));
      return true;
    } catch (error) {
      showRefused(trip, error);
      return false;
    } finally {
      setPendingTrips((others) => others.filter(({ id }) => id !== trip.id));
    }
  }

  return { trips, submitMove };
}
