import { useDroppable } from '@dnd-kit/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useVirtualizer } from '@tanstack/react-virtual';
import { useEffect, useEffectEvent, useRef } from 'react';
import { NowLine, TimeAxis } from './TimeAxis';
import classes from './Timeline.module.css';
import { TimelineRow } from './TimelineRow';
import { AXIS_HEIGHT, getOffset, HOUR_WIDTH, LABEL_WIDTH, ROW_HEIGHT } from './timeScale';

const OVERSCAN_ROW_COUNT = 4;
const SIZE_VARIABLES = {
  '--hour-width': `${HOUR_WIDTH}px`,
  '--row-height': `${ROW_HEIGHT}px`,
  '--axis-height': `${AXIS_HEIGHT}px`,
  '--label-width': `${LABEL_WIDTH}px`,
};

/** Scrolls the least that shows `scrollTarget`, `{ rowId, startMs }`, whenever there is a new one. */
function useScrollTarget(virtualizer, scrollerRef, { rows, day, scrollTarget }) {
  const scrollToTarget = useEffectEvent(({ rowId, startMs }) => {
    const scroller = scrollerRef.current;
    const rowIndex = rows.findIndex(({ id }) => id === rowId);
    if (rowIndex >= 0) virtualizer.scrollToIndex(rowIndex);

    const maxLeft = getOffset(day, startMs) - HOUR_WIDTH;
    const minLeft = getOffset(day, startMs) + HOUR_WIDTH + LABEL_WIDTH - scroller.clientWidth;
    scroller.scrollLeft = Math.min(Math.max(scroller.scrollLeft, minLeft), maxLeft);
  });

  useEffect(() => {
    if (scrollTarget) scrollToTarget(scrollTarget);
  }, [scrollTarget]);
}

/** Renders only the rows in view. It opens with `initialMs` near the left edge. */
export function Timeline({ rows, day, view, draft, initialMs, scrollTarget }) {
  const { t } = useLocale();
  const scrollerRef = useRef(null);
  const { setNodeRef } = useDroppable({ id: 'timeline' });
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scrollerRef.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: OVERSCAN_ROW_COUNT,
    paddingStart: AXIS_HEIGHT,
    scrollPaddingStart: AXIS_HEIGHT,
  });

  useEffect(() => {
    scrollerRef.current.scrollLeft = Math.floor(getOffset(day, initialMs) / HOUR_WIDTH - 1) * HOUR_WIDTH;
  }, [day, initialMs]);
  useScrollTarget(virtualizer, scrollerRef, { rows, day, scrollTarget });

  function renderRow({ index, start }) {
    const row = rows[index];
    const rowDraft = draft?.rowId === row.id ? draft : undefined;
    return <TimelineRow key={row.id} row={row} day={day} view={view} top={start} draft={rowDraft} />;
  }

  return (
    <div
      ref={scrollerRef}
      role="region"
      aria-label={t('planner.timeline')}
      tabIndex={0}
      className={classes.scroller}
      style={SIZE_VARIABLES}
      data-timeline
    >
      <div
        ref={setNodeRef}
        className={classes.content}
        style={{ width: LABEL_WIDTH + getOffset(day, day.endMs), height: virtualizer.getTotalSize() }}
      >
        <TimeAxis day={day} title={t(`planner.rowCount.${view}`, { count: rows.length })} />
        <NowLine day={day} />
        {virtualizer.getVirtualItems().map(renderRow)}
      </div>
    </div>
  );
}
