import { Button, Skeleton, Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { canChooseClient } from '@redlane/common/queries/reservationFilters';
import { useStatistics } from '@redlane/common/queries/statistics';
import { ChartColumn, Info } from 'lucide-react';
import { useRef } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ClientSelect } from '../../components/form/RecordSelect';
import { Notice } from '../../components/Notice';
import { Page, Toolbar } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { QueryErrorState } from '../../components/QueryError';
import { QueryState } from '../../components/QueryState';
import { useAccount } from '../../hooks/useAccount';
import { ChartPanels } from './ChartPanels';
import { DefinitionsPanel } from './DefinitionsPanel';
import { PeriodFilter } from './PeriodFilter';
import classes from './statistics.module.css';
import { StatisticsTiles } from './StatisticsTiles';
import { TablesPanel } from './TablesPanel';
import { useFigureFormatters } from './useFigureFormatters';
import { useStatisticsFilters } from './useStatisticsFilters';

const CHART_COUNT = 5;

function StatisticsToolbar({ filters, isCompared }) {
  const { t } = useLocale();
  const { formatPeriod } = useFigureFormatters();
  const account = useAccount();

  return (
    <Toolbar>
      <PeriodFilter filters={filters} />
      {canChooseClient(account) && (
        <ClientSelect
          w={184}
          aria-label={t('reservation.fields.clientId')}
          emptyLabel={t('reservationTable.allClients')}
          value={filters.clientId}
          onChange={filters.selectClient}
        />
      )}
      <Text my="auto" px="xs" c="var(--color-text-secondary)">
        <strong>{formatPeriod(filters.period)}</strong>
        {isCompared && `, ${t('statistics.comparedWith', { period: formatPeriod(filters.previousPeriod) })}`}
      </Text>
    </Toolbar>
  );
}

function StatisticsSkeleton({ query }) {
  const { t } = useLocale();

  return (
    <>
      <StatisticsTiles query={query} />
      <div role="progressbar" aria-label={t('states.loading')} className={classes.charts} data-has-fleet>
        {Array.from({ length: CHART_COUNT }, (_, index) => (
          <Panel key={index}>
            <Skeleton flex={1} w="auto" m="lg" />
          </Panel>
        ))}
      </div>
    </>
  );
}

function NoReservations({ filters }) {
  const { t } = useLocale();

  return (
    <Panel className={classes.emptyPanel}>
      <EmptyState
        icon={ChartColumn}
        title={t('statistics.empty.title')}
        message={t('statistics.empty.message')}
      >
        {filters.clientId && (
          <Button variant="default" onClick={() => filters.selectClient(null)}>
            {t('actions.clearFilters')}
          </Button>
        )}
      </EmptyState>
    </Panel>
  );
}

function StatisticsContent({ query, previousStatistics, filters }) {
  const statistics = query.data;
  const tablesRef = useRef(null);

  function showTable(tableName) {
    filters.selectTable(tableName);
    tablesRef.current.focus();
  }

  return (
    <>
      <StatisticsTiles query={query} previousStatistics={previousStatistics} />
      <ChartPanels statistics={statistics} onShowTable={showTable} />
      <div ref={tablesRef} tabIndex={-1} className={classes.tablesTarget}>
        <TablesPanel
          statistics={statistics}
          tableName={filters.tableName}
          onTableChange={filters.selectTable}
        />
      </div>
      <DefinitionsPanel />
    </>
  );
}

export function StatisticsPage() {
  const { t } = useLocale();
  const { hasPrivilege } = useAccount();
  const filters = useStatisticsFilters();
  const { period, previousPeriod, clientId } = filters;
  const query = useStatistics({ ...period, clientId });
  const hasReservations = query.data?.totals.reservationCount > 0;
  // It waits for the period itself, with which it would compete for the database.
  const previousQuery = useStatistics(
    { ...previousPeriod, clientId },
    { enabled: hasReservations && previousPeriod !== null },
  );
  const isCompared = hasReservations && previousQuery.data?.totals.reservationCount > 0;

  return (
    <Page>
      <StatisticsToolbar filters={filters} isCompared={isCompared} />
      <div className={classes.statistics}>
        {!hasPrivilege('reservations.viewAll', 'reservations.assign') && (
          <Notice role="note" tone="info" icon={Info} message={t('statistics.ownScope')} />
        )}
        {query.error && !query.data ? (
          <Panel className={classes.emptyPanel}>
            <QueryErrorState query={query} />
          </Panel>
        ) : (
          <QueryState query={query} skeleton={<StatisticsSkeleton query={query} />}>
            {() =>
              hasReservations ? (
                <StatisticsContent
                  query={query}
                  previousStatistics={isCompared ? previousQuery.data : null}
                  filters={filters}
                />
              ) : (
                <NoReservations filters={filters} />
              )
            }
          </QueryState>
        )}
      </div>
    </Page>
  );
}
