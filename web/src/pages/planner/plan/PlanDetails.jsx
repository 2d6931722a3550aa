import { Group, Text, UnstyledButton } from '@mantine/core';
import { formatReservationNumber } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useVirtualizer } from '@tanstack/react-virtual';
import { CircleCheck } from 'lucide-react';
import { useRef } from 'react';
import { Badge, PlateChip } from '../../../components/Badge';
import { Notice } from '../../../components/Notice';
import classes from './PlanPanel.module.css';
import { ChangeArrow, PlanSummary, roundKilometers } from './PlanSummary';

const ESTIMATED_ITEM_HEIGHT = 92;

function UnservedTrip({ trip }) {
  const { t, formatTime } = useLocale();
  const title = t(trip.wasAssigned ? 'dayPlan.becomesUnassigned' : 'dayPlan.staysUnassigned', {
    number: formatReservationNumber(trip),
    time: formatTime(trip.startAt),
  });

  return (
    <div className={classes.section}>
      <Notice role="note" title={title} message={t(`unservedCauses.${trip.cause}`)} />
    </div>
  );
}

function Change({ change, onSelect }) {
  const { t, formatTime, formatKilometers } = useLocale();
  const { previous, proposed } = change;
  const changeKm = roundKilometers(change.emptyKmChange);
  const renderVehicle = (assignees) =>
    assignees ? (
      <PlateChip plate={assignees.plate} />
    ) : (
      <Badge tone="warning">{t('planner.unassigned')}</Badge>
    );
  const driverNames = new Set([previous?.driverName, proposed?.driverName].filter(Boolean));

  return (
    <UnstyledButton className={`${classes.section} ${classes.change}`} onClick={() => onSelect(change)}>
      <Group gap={4} wrap="nowrap">
        <Text fw={600}>{formatReservationNumber(change)}</Text>
        <Text c="var(--color-text-secondary)">· {formatTime(change.startAt)}</Text>
        <Text
          fw={600}
          ml="auto"
          c={changeKm < 0 ? 'var(--tone-success-text)' : 'var(--color-text-secondary)'}
        >
          {changeKm !== 0 && (changeKm < 0 ? '−' : '+')}
          {formatKilometers(Math.abs(changeKm))}
        </Text>
      </Group>
      <Group gap={6} my={6}>
        {previous?.vehicleId !== proposed?.vehicleId && (
          <>
            {renderVehicle(previous)}
            <ChangeArrow />
          </>
        )}
        {renderVehicle(proposed)}
      </Group>
      <Text size="xs" c="var(--color-text-secondary)" truncate>
        {[...driverNames].join(' → ')}
      </Text>
    </UnstyledButton>
  );
}

function ChangesHeading({ count }) {
  const { t } = useLocale();

  if (count === 0) {
    return (
      <div className={classes.section}>
        <Notice
          role="note"
          tone="success"
          icon={CircleCheck}
          title={t('dayPlan.bestTitle')}
          message={t('dayPlan.bestMessage')}
        />
      </div>
    );
  }
  return (
    <div className={classes.heading}>
      <span>{t('dayPlan.changeCount', { count })}</span>
      <span>{t('dayPlan.emptyDistanceColumn')}</span>
    </div>
  );
}

/** The summary, the unserved trips and the changes, as one virtualized list. */
export function PlanDetails({ dayPlan, onSelectChange }) {
  const { t } = useLocale();
  const scrollerRef = useRef(null);
  const { unservedTrips, changes } = dayPlan;
  const headingIndex = 1 + unservedTrips.length;
  const virtualizer = useVirtualizer({
    count: headingIndex + 1 + changes.length,
    getScrollElement: () => scrollerRef.current,
    estimateSize: () => ESTIMATED_ITEM_HEIGHT,
    overscan: 3,
    useFlushSync: false,
  });

  function renderItem(index) {
    if (index === 0) return <PlanSummary dayPlan={dayPlan} />;
    if (index < headingIndex) return <UnservedTrip trip={unservedTrips[index - 1]} />;
    if (index === headingIndex) return <ChangesHeading count={changes.length} />;
    return <Change change={changes[index - headingIndex - 1]} onSelect={onSelectChange} />;
  }

  return (
    <div
      ref={scrollerRef}
      role="group"
      aria-label={t('dayPlan.preview')}
      tabIndex={0}
      className={classes.scroller}
    >
      <div style={{ position: 'relative', height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ index, start }) => (
          <div
            key={index}
            ref={virtualizer.measureElement}
            data-index={index}
            className={classes.item}
            style={{ top: start }}
          >
            {renderItem(index)}
          </div>
        ))}
      </div>
    </div>
  );
}
