import { Group, Skeleton, Text } from '@mantine/core';
import {
  describeTimelineEntry,
  describeUpcomingStep,
  formatTimelineTime,
} from '@redlane/common/format/timeline';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useTimeline } from '@redlane/common/queries/reservations';
import { STATUS_TONES } from '@redlane/common/theme';
import { QueryState } from '../../../components/QueryState';
import { DotStep } from '../../../components/RouteStops';
import { ShowMoreButton } from '../../../components/ShowMoreButton';

function TimelineStep({ step: { title, detail, note, occurredAt }, ...dotProps }) {
  const locale = useLocale();

  return (
    <DotStep {...dotProps}>
      <Group gap="sm" align="flex-start" wrap="nowrap">
        <Text c="dimmed" flex={1}>
          <Text span fw={600} c="var(--color-text)">
            {title}
          </Text>{' '}
          {detail}
        </Text>
        <Text c="dimmed" flex="none">
          {formatTimelineTime(locale, occurredAt)}
        </Text>
      </Group>
      {note && <Text c="var(--color-text-secondary)">{note}</Text>}
    </DotStep>
  );
}

/** The reservation's events, and its next step. */
export function Timeline({ reservation }) {
  const locale = useLocale();
  const timelineQuery = useTimeline(reservation.id);
  const upcomingStep = describeUpcomingStep(locale, reservation);
  const latestColor = `var(--tone-${STATUS_TONES[reservation.status]}-text)`;

  function renderEntries(entries) {
    return (
      <div role="group" aria-label={locale.t('reservationPanel.timeline')}>
        {entries.map((entry) => (
          <TimelineStep
            key={entry.id}
            step={describeTimelineEntry(locale, entry)}
            color={entry === entries.at(-1) ? latestColor : 'var(--color-text-secondary)'}
          />
        ))}
        {upcomingStep && <TimelineStep step={upcomingStep} color="var(--color-text-tertiary)" isHollow />}
      </div>
    );
  }

  return (
    <>
      <QueryState query={timelineQuery} skeleton={<Skeleton h={72} />}>
        {renderEntries}
      </QueryState>
      <ShowMoreButton query={timelineQuery} />
    </>
  );
}
