import { describePosition } from '@redlane/common/format/positions';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import classes from './MapFrame.module.css';
import { StatusDot } from './StatusDot';

const DOT_STATUSES = { live: 'available', stale: 'maintenance' };

/** `position` is describePosition's. It ticks on its own, so that the map does not render every second. */
export function PositionPill({ position }) {
  const { state, text } = describePosition(useLocale(), position, useNow(1000));

  return (
    <div className={classes.pill}>
      <StatusDot status={DOT_STATUSES[state] ?? 'retired'} />
      {text}
    </div>
  );
}
