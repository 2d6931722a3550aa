import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { memo } from 'react';
import classes from './Timeline.module.css';
import { getOffset, LABEL_WIDTH, listHourStarts } from './timeScale';

// An hour's label starts at its line, and the current time's is centred on its own.
const COVERED_PIXELS = { before: 22, after: 66 };

/** Null on another day. */
function useNowOffset(day) {
  const now = useNow();
  return { now, nowOffset: now >= day.startMs && now < day.endMs ? getOffset(day, now) : null };
}

export function NowLine({ day }) {
  const { nowOffset } = useNowOffset(day);
  return nowOffset !== null && <div className={classes.nowLine} style={{ left: LABEL_WIDTH + nowOffset }} />;
}

export const TimeAxis = memo(function TimeAxis({ day, title }) {
  const { formatTime } = useLocale();
  const { now, nowOffset } = useNowOffset(day);

  function isCoveredByNow(hourStartMs) {
    const distance = nowOffset - getOffset(day, hourStartMs);
    return nowOffset !== null && distance > -COVERED_PIXELS.before && distance < COVERED_PIXELS.after;
  }

  return (
    <div className={classes.axis}>
      <div className={classes.label}>{title}</div>
      <div className={classes.hours}>
        {listHourStarts(day).map((hourStartMs) => (
          <span key={hourStartMs} className={classes.hour}>
            {!isCoveredByNow(hourStartMs) && formatTime(hourStartMs)}
          </span>
        ))}
        {nowOffset !== null && (
          <span className={classes.nowLabel} style={{ left: nowOffset }}>
            {formatTime(now)}
          </span>
        )}
      </div>
    </div>
  );
});
