import { useWindowEvent } from '@mantine/hooks';
import { useState } from 'react';
import { getDraftAfterKey } from './moveDraft';

const DROP_KEYS = [' ', 'Enter'];
const UNASSIGN_KEYS = ['Delete', 'Backspace'];
// Capturing keeps Escape from also closing the open reservation.
const LISTENER_OPTIONS = { capture: true };

/** Moves a trip by keyboard. It listens on the window, because the trip's row may scroll out of the document. */
export function useKeyboardMove({ draft, setDraft, rows, day, idField, submitMove, scrollTo }) {
  const [focusedTripId, setFocusedTripId] = useState(null);

  function scrollToDraft({ trip, rowId, shiftMs }) {
    scrollTo({ rowId, startMs: Date.parse(trip.startAt) + shiftMs });
  }

  function showDraft(newDraft) {
    setDraft(newDraft);
    scrollToDraft(newDraft);
  }

  function startMove(trip) {
    if (rows.length === 0) return;
    setFocusedTripId(trip.id);
    showDraft({ trip, rowId: trip[idField] ?? rows[0].id, shiftMs: 0, isKeyboard: true });
  }

  async function finishMove(rowId) {
    const { trip } = draft;
    setDraft(null);
    const hasMoved = await submitMove({ ...draft, rowId });
    if (!hasMoved) scrollToDraft({ trip, rowId: trip[idField], shiftMs: 0 });
  }

  function handleKeyDown(event) {
    if (!draft?.isKeyboard) return;
    if (event.key === 'Tab' || event.ctrlKey || event.metaKey) return setDraft(null);
    const newDraft = getDraftAfterKey(draft, event, rows, day);
    if (newDraft) showDraft(newDraft);
    else if (DROP_KEYS.includes(event.key) && !event.repeat) finishMove(draft.rowId);
    else if (UNASSIGN_KEYS.includes(event.key)) finishMove(draft.trip[idField] ? null : undefined);
    else if (event.key === 'Escape') finishMove(undefined);
    else return;
    event.preventDefault();
    event.stopPropagation();
  }

  useWindowEvent('keydown', handleKeyDown, LISTENER_OPTIONS);
  useWindowEvent('pointerdown', () => {
    setFocusedTripId(null);
    if (draft?.isKeyboard) setDraft(null);
  });

  return { startMove, focusedTripId };
}
