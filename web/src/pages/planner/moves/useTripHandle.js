import { useDraggable } from '@dnd-kit/core';
import { createContext, useContext, useEffect } from 'react';

const MOVABLE_STATUSES = ['requested', 'assigned'];

/** `{ openTrip, startMove, isLocked, openTripId, movingTripId, focusedTripId }` */
export const TripHandleContext = createContext(null);

/** The props of a trip's button: a click or Enter opens the reservation, and a drag or Space moves it. */
export function useTripHandle(trip, draggableId) {
  const { openTrip, startMove, isLocked, openTripId, movingTripId, focusedTripId } =
    useContext(TripHandleContext);
  const isMovable = !isLocked && !trip.isSaving && MOVABLE_STATUSES.includes(trip.status);
  const { attributes, listeners, node, setNodeRef } = useDraggable({
    id: draggableId,
    data: { trip },
    disabled: !isMovable,
  });

  // A trip that changes rows is a new element, which takes the focus that the old one lost.
  useEffect(() => {
    if (focusedTripId === trip.id && document.activeElement === document.body) {
      node.current.focus({ preventScroll: true });
    }
  }, [focusedTripId, trip.id, node]);

  function handleKeyDown(event) {
    if (event.key !== ' ' || !isMovable || event.repeat) return;
    event.preventDefault();
    startMove(trip);
  }

  return {
    ...listeners,
    ref: setNodeRef,
    type: 'button',
    'aria-describedby': isMovable ? attributes['aria-describedby'] : undefined,
    'aria-current': openTripId === trip.id,
    'data-movable': isMovable || undefined,
    'data-moving': movingTripId === trip.id || undefined,
    onClick: () => openTrip(trip),
    onKeyDown: handleKeyDown,
    // A browser clicks a button when Space is released.
    onKeyUp: (event) => event.key === ' ' && (isMovable || trip.isSaving) && event.preventDefault(),
  };
}
