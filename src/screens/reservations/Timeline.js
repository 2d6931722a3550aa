import {
  describeTimelineEntry,
  describeUpcomingStep,
  formatTimelineTime,
} from '@redlane/common/format/timeline';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { STATUS_TONES, spacing } from '@redlane/common/theme';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardSection } from '../../components/Card';
import { DotRail } from '../../components/DotRail';
import { QueryErrorNotice } from '../../components/QueryError';
import { Row } from '../../components/Row';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';

function TimelineStep({ step: { title, detail, note, occurredAt }, ...railProps }) {
  const locale = useLocale();

  return (
    <DotRail gap={spacing.sm} {...railProps}>
      <View accessible>
        <Row style={styles.line}>
          <Text weight="semibold" style={styles.title}>
            {title}
            <Text color="textTertiary">{` ${detail}`}</Text>
          </Text>
          <Text variant="small" color="textTertiary" isTabular style={styles.time}>
            {formatTimelineTime(locale, occurredAt)}
          </Text>
        </Row>
        {note !== '' && (
          <Text variant="small" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
    </DotRail>
  );
}

function TimelinePlaceholder({ query }) {
  const { t } = useLocale();
  if (!query.error)
    return ['72%', '56%', '64%'].map((width) => <SkeletonBlock key={width} width={width} height={16} />);
  if (query.error.code !== 'network_error') return <QueryErrorNotice query={query} />;
  return (
    <Text variant="small" color="textTertiary">
      {t('timeline.notCached')}
    </Text>
  );
}

/** A card's section with the reservation's events and its next step. `query` comes from useTimeline. */
export function Timeline({ reservation, query }) {
  const locale = useLocale();
  const { colors, tones } = useTheme();
  const { data: entries, hasNextPage } = query;
  const upcomingStep = describeUpcomingStep(locale, reservation);

  function renderEntry(entry, index) {
    const isLatest = index === entries.length - 1;
    return (
      <TimelineStep
        key={entry.id}
        step={describeTimelineEntry(locale, entry)}
        color={isLatest ? tones[STATUS_TONES[reservation.status]].text : colors.textSecondary}
        isLast={isLatest && !upcomingStep}
      />
    );
  }

  return (
    <CardSection>
      {entries ? (
        <View>
          {entries.map(renderEntry)}
          {upcomingStep && <TimelineStep step={upcomingStep} color={colors.textTertiary} isHollow isLast />}
        </View>
      ) : (
        <TimelinePlaceholder query={query} />
      )}
      {hasNextPage && (
        <Button
          variant="link"
          label={locale.t('timeline.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </CardSection>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'baseline' },
  title: { flex: 1 },
  time: { maxWidth: '45%', textAlign: 'right' },
});
