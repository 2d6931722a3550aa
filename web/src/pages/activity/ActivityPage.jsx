import { Button, Group, Text } from '@mantine/core';
import { describeEvent } from '@redlane/common/format/activity';
import { formatActorName } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useEvents } from '@redlane/common/queries/events';
import { History } from 'lucide-react';
import { DataTable, StackedCell } from '../../components/DataTable';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { Page, Toolbar } from '../../components/Page';
import { dateFilterSchema, useUrlFilters } from '../../hooks/useUrlFilters';
import { ActivityFilters } from './ActivityFilters';
import { ActorAvatar } from './ActorAvatar';
import { ChangeList } from './ChangeList';
import { useEventRecordUrl } from './useEventRecordUrl';

const DEFAULT_FILTERS = { actorId: null, recordType: null, date: null };

// A date from an edited URL could not be formatted.

function buildColumns(locale) {
  const { t, formatDateTime } = locale;

  return [
    {
      header: t('consoleActivity.event'),
      width: '23%',
      renderCell: (event) => (
        <StackedCell primary={describeEvent(locale, event).title} secondary={event.recordLabel} />
      ),
    },
    {
      header: t('consoleActivity.actorAndTime'),
      width: '26%',
      renderCell: (event) => (
        <Group gap="md" wrap="nowrap">
          <ActorAvatar name={event.actorName} />
          <StackedCell
            primary={
              <Text lineClamp={2} fw={500} style={{ whiteSpace: 'normal' }}>
                {formatActorName(t, event)}
              </Text>
            }
            secondary={formatDateTime(event.createdAt)}
          />
        </Group>
      ),
    },
    {
      header: t('consoleActivity.changes'),
      renderCell: (event) => <ChangeList event={event} lines={describeEvent(locale, event).lines} />,
    },
  ];
}

export function ActivityPage() {
  const locale = useLocale();
  const { t } = locale;
  const { filters: urlFilters, setFilters, isFiltered, clearFilters } = useUrlFilters(DEFAULT_FILTERS);
  const filters = { ...urlFilters, date: dateFilterSchema.parse(urlFilters.date) };
  const eventsQuery = useEvents(filters);
  const getEventRecordUrl = useEventRecordUrl();

  const noActivityState = (
    <EmptyState icon={History} title={t('activity.emptyTitle')} message={t('activity.emptyMessage')} />
  );
  const clearButton = isFiltered && (
    <Button variant="default" onClick={clearFilters}>
      {t('actions.clearFilters')}
    </Button>
  );

  return (
    <Page>
      <Toolbar actions={clearButton}>
        <ActivityFilters filters={filters} onChange={setFilters} />
      </Toolbar>
      <DataTable
        label={t('sections.activity')}
        query={eventsQuery}
        filters={filters}
        columns={buildColumns(locale)}
        getRecordUrl={getEventRecordUrl}
        emptyState={isFiltered ? <NoMatchState onClearFilters={clearFilters} /> : noActivityState}
      />
    </Page>
  );
}
