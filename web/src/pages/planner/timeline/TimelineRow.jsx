import { Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Ban, CalendarOff, Wrench } from 'lucide-react';
import { memo } from 'react';
import { StatusDot } from '../../../components/map/StatusDot';
import blockClasses from './blocks.module.css';
import classes from './Timeline.module.css';
import { getSpanStyle } from './timeScale';
import { TripBlock } from './TripBlock';

const BAND_ICONS = {
  maintenance: Wrench,
  service_day: Wrench,
  absent: CalendarOff,
  retired: Ban,
  inactive: Ban,
};

function UnavailableBand({ reason }) {
  const { t } = useLocale();
  const Icon = BAND_ICONS[reason];

  return (
    <div className={blockClasses.band}>
      <span>
        <Icon size={14} aria-hidden />
        {t(`planner.bands.${reason}`)}
      </span>
    </div>
  );
}

/** Where and when the trip that is being moved would land. */
function DropMarker({ day, draft: { trip, shiftMs } }) {
  const { formatTime } = useLocale();
  const startMs = Date.parse(trip.startAt) + shiftMs;

  return (
    <div
      className={blockClasses.dropMarker}
      style={getSpanStyle(day, startMs, Date.parse(trip.endAt) + shiftMs)}
    >
      {formatTime(startMs)}
    </div>
  );
}

function RowLabel({ row }) {
  const { t } = useLocale();
  const tripCount = row.blocks.filter(({ variant }) => variant !== 'proposed').length;
  const tooltip =
    row.status && `${t(`status.${row.status}`)} · ${t('fleet.seatCount', { count: row.seats })}`;

  return (
    <div className={classes.label} title={tooltip ?? row.title} data-row-label>
      {row.status && <StatusDot status={row.status} />}
      <div>
        <Text fw={600} truncate>
          {row.title}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {row.detail ?? t('planner.tripCount', { count: tripCount })}
        </Text>
      </div>
    </div>
  );
}

/** `draft` is given only to the row that it targets. */
export const TimelineRow = memo(function TimelineRow({ row, day, view, top, draft }) {
  return (
    <div
      role="group"
      aria-label={row.title}
      className={classes.row}
      data-row-id={row.id}
      data-targeted={Boolean(draft) || undefined}
      style={{ top }}
    >
      <RowLabel row={row} />
      <div className={classes.lane}>
        {row.unavailableReason && <UnavailableBand reason={row.unavailableReason} />}
        {row.blocks.map((block) => (
          <TripBlock key={block.trip.id} day={day} block={block} view={view} />
        ))}
        {draft && <DropMarker day={day} draft={draft} />}
      </div>
    </div>
  );
});
