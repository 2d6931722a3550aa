import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTravelEstimate } from '../queries/reservations';

function setEndAfter(setValue, startAt, durationMinutes) {
  const endAt = addMinutes(startAt, durationMinutes).toISOString();
  setValue('endAt', endAt, { shouldDirty: true, shouldValidate: true });
}

/**
 * Keeps a reservation form's end in step. The travel estimate suggests it until the user picks one, and moving the
 * start keeps the duration. Call `handleStartSelect` and `handleEndSelect` when the user picks a time.
 *
 * @param {boolean} hasChosenEnd True when the form starts from a reservation, whose duration someone has chosen.
 */
export function useReservationWindow({ control, setValue, trigger }, hasChosenEnd) {
  const [pickup, destination, startAt, endAt] = useWatch({
    control,
    name: ['pickup', 'destination', 'startAt', 'endAt'],
  });
  const [isEndChosen, setIsEndChosen] = useState(hasChosenEnd);
  const estimate = useTravelEstimate(pickup, destination).data;
  const suggestedMinutes = isEndChosen ? undefined : estimate?.suggestedWindowMinutes;
  // The start is null while it is half typed.
  const lastStartAtRef = useRef(startAt);

  useEffect(() => {
    if (startAt) lastStartAtRef.current = startAt;
  }, [startAt]);

  useEffect(() => {
    if (suggestedMinutes) setEndAfter(setValue, lastStartAtRef.current, suggestedMinutes);
  }, [setValue, suggestedMinutes]);

  function handleStartSelect(newStartAt) {
    if (!newStartAt) return;
    const durationMinutes = differenceInMinutes(endAt, lastStartAtRef.current);
    // Without a positive duration, the user is moving the start to repair the window.
    if (durationMinutes > 0) setEndAfter(setValue, newStartAt, durationMinutes);
    else trigger('endAt');
  }

  return {
    estimate,
    isEndSuggested: Boolean(suggestedMinutes),
    handleStartSelect,
    handleEndSelect: () => setIsEndChosen(true),
  };
}
