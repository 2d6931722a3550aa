import { DndContext, DragOverlay, PointerSensor, useSensor, useSensors } from '@dnd-kit/core';
import { formatReservationNumber } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useRef } from 'react';
import classes from '../PlannerPage.module.css';
import { getPointerShiftMs } from './moveDraft';

const SENSOR_OPTIONS = { activationConstraint: { distance: 4 } };
const AUTO_SCROLL_OPTIONS = {
  threshold: { x: 0.05, y: 0.08 },
  layoutShiftCompensation: false,
  canScroll: (element) => element.hasAttribute('data-timeline'),
};
// The tray's status line announces every move, by pointer or keyboard.
const SILENT_ANNOUNCEMENTS = { onDragStart() {}, onDragOver() {}, onDragEnd() {}, onDragCancel() {} };

/** The `rowId` of the row or tray that holds `element`. Over a row's hours, `x` is `clientX` within that row. */
function getDropLocation(element, clientX) {
  const rowElement = element?.closest('[data-row-id]');
  if (!rowElement) return { rowId: element?.closest('[data-tray]') ? null : undefined };
  const x = element.closest('[data-row-label]')
    ? undefined
    : clientX - rowElement.getBoundingClientRect().left;
  return { rowId: rowElement.dataset.rowId, x };
}

/** Hit-tests the pointer, because the rectangles of rows that are scrolled out of view overlap the axis and the tray. */
function detectCollisions({ pointerCoordinates: { x, y } }) {
  const location = getDropLocation(document.elementFromPoint(x, y), x);
  return [{ id: location.rowId ? 'timeline' : 'outside', data: location }];
}

/** Turns pointer drags into a MoveDraft. A trip from the tray, or over a row's label, keeps its time. */
export function DragArea({ draft, setDraft, submitMove, children }) {
  const { t } = useLocale();
  const sensors = useSensors(useSensor(PointerSensor, SENSOR_OPTIONS));
  const originRef = useRef(null);

  function handleDragStart({ active, activatorEvent }) {
    const { trip } = active.data.current;
    originRef.current = { trip, ...getDropLocation(activatorEvent.target, activatorEvent.clientX) };
    setDraft({ trip, rowId: originRef.current.rowId, shiftMs: 0 });
  }

  function buildDraft({ collisions }) {
    const origin = originRef.current;
    const { rowId, x } = collisions?.[0].data ?? origin;
    const shiftMs = x && origin.x ? getPointerShiftMs(x - origin.x, rowId !== origin.rowId) : 0;
    return { trip: origin.trip, rowId, shiftMs };
  }

  function handleDragMove(event) {
    const newDraft = buildDraft(event);
    if (draft && (newDraft.rowId !== draft.rowId || newDraft.shiftMs !== draft.shiftMs)) setDraft(newDraft);
  }

  function handleDragEnd(event) {
    setDraft(null);
    submitMove(buildDraft(event));
  }

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={detectCollisions}
      autoScroll={AUTO_SCROLL_OPTIONS}
      accessibility={{
        announcements: SILENT_ANNOUNCEMENTS,
        screenReaderInstructions: { draggable: t('planner.keyboardInstructions') },
      }}
      onDragStart={handleDragStart}
      onDragMove={handleDragMove}
      onDragEnd={handleDragEnd}
      onDragCancel={() => setDraft(null)}
    >
      {children}
      <DragOverlay dropAnimation={null} className={classes.dragOverlay}>
        {draft && <span>{formatReservationNumber(draft.trip)}</span>}
      </DragOverlay>
    </DndContext>
  );
}
