import { Group, Text, Title } from '@mantine/core';
import { formatReservationNumber, joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useVirtualizer } from '@tanstack/react-virtual';
import { GripVertical, Sparkles, TriangleAlert } from 'lucide-react';
import { memo, useRef } from 'react';
import { Badge, PlateChip } from '../../components/Badge';
import { RouteStops } from '../../components/RouteStops';
import { useTripHandle } from './moves/useTripHandle';
import classes from './Tray.module.css';

const CARD_STRIDE = 280;
const EDGE_PADDING = 16;

function CardFooter({ trip, proposed }) {
  const { t } = useLocale();

  if (proposed) {
    return (
      <div className={classes.footer} data-tone="accent">
        <Sparkles size={14} aria-hidden />
        <span>{t('planner.proposed')}</span>
        <PlateChip plate={proposed.plate} />
      </div>
    );
  }
  if (!trip.unassignedCause) return <div className={classes.footer}>{t('planner.awaitingAssignment')}</div>;
  return (
    <div className={classes.footer} data-tone="danger" title={t(`unassignedCauses.${trip.unassignedCause}`)}>
      <TriangleAlert size={14} aria-hidden />
      <span>
        {t(trip.unassignedCause.includes('drivers') ? 'assignmentSheet.noDriver' : 'noVehicleFree')}
      </span>
    </div>
  );
}

const TrayCard = memo(function TrayCard({ trip, proposed, left }) {
  const { t, formatTimeRange } = useLocale();
  const handleProps = useTripHandle(trip, `requested ${trip.id}`);

  return (
    <button {...handleProps} className={classes.card} style={{ left }}>
      <div className={classes.body}>
        <GripVertical size={16} className={classes.grip} aria-hidden />
        <Text size="md" fw={600}>
          {formatTimeRange(trip.startAt, trip.endAt)}
        </Text>
        <Text size="xs" c="dimmed" truncate mb={4}>
          {joinDetails(
            formatReservationNumber(trip),
            t(`purposes.${trip.purpose}`),
            t('reservation.passengerCount', { count: trip.passengers }),
          )}
        </Text>
        <RouteStops
          pickup={{ address: trip.pickupAddress }}
          destination={{ address: trip.destAddress }}
          isCompact
        />
      </div>
      <CardFooter trip={trip} proposed={proposed} />
    </button>
  );
});

function TrayCards({ trips, changesById }) {
  const scrollerRef = useRef(null);
  const virtualizer = useVirtualizer({
    horizontal: true,
    count: trips.length,
    getScrollElement: () => scrollerRef.current,
    estimateSize: () => CARD_STRIDE,
    paddingStart: EDGE_PADDING,
    overscan: 2,
  });

  function renderCard({ index, start }) {
    const trip = trips[index];
    return <TrayCard key={trip.id} trip={trip} proposed={changesById.get(trip.id)?.proposed} left={start} />;
  }

  return (
    <div ref={scrollerRef} className={classes.scroller}>
      <div className={classes.cards} style={{ width: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(renderCard)}
      </div>
    </div>
  );
}

/** The unassigned trips. A trip that is dropped here loses its vehicle and driver. */
export function Tray({ trips, changesById, isTargeted, status }) {
  const { t } = useLocale();

  return (
    <section
      aria-label={t('planner.trayTitle')}
      className={classes.tray}
      data-tray
      data-targeted={isTargeted || undefined}
    >
      <Group gap="sm" px="lg" h={46} wrap="nowrap">
        <Title order={2} size="h3" textWrap="nowrap">
          {t('planner.trayTitle')}
        </Title>
        <Badge tone={trips.length > 0 ? 'warning' : 'neutral'}>{trips.length}</Badge>
        {status}
      </Group>
      {trips.length > 0 ? (
        <TrayCards trips={trips} changesById={changesById} />
      ) : (
        <div className={classes.empty}>{t('planner.trayEmpty')}</div>
      )}
    </section>
  );
}
