import { NativeSelect, Skeleton } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { ChartColumn } from 'lucide-react';
import { lazy, Suspense, useMemo } from 'react';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import classes from '../../components/chart.module.css';
import { countTodayTrips } from './OverviewTiles';
import { PanelMessage } from './PanelParts';

const TripsChart = lazy(async () => ({ default: (await import('./TripsChart')).TripsChart }));

export const DAY_COUNTS = ['14', '28'];
const PERIOD_STYLES = {
  input: { color: 'var(--color-text-secondary)', fontSize: 'inherit', fontWeight: 500 },
};

/** Today's bar comes from the dashboard, which follows every event. The trends are refreshed once a minute. */
function TripsContent({ tripsPerDay, dashboard }) {
  const { t } = useLocale();
  const today = dashboard?.date;
  const todayCount = dashboard && countTodayTrips(dashboard);
  const days = useMemo(
    () => tripsPerDay.map((day) => (day.date === today ? { ...day, count: todayCount } : day)),
    [tripsPerDay, today, todayCount],
  );

  if (days.every(({ count }) => count === 0)) {
    return (
      <PanelMessage icon={ChartColumn} title={t('overview.noTrips')} message={t('overview.noTripsDetail')} />
    );
  }
  return (
    <div className={classes.chart}>
      <Suspense>
        <TripsChart days={days} />
      </Suspense>
    </div>
  );
}

export function TripsPanel({ query, dashboard, dayCount, onDayCountChange }) {
  const { t } = useLocale();
  const periodSelect = (
    <NativeSelect
      variant="unstyled"
      size="xs"
      mr={-8}
      styles={PERIOD_STYLES}
      aria-label={t('overview.period')}
      data={DAY_COUNTS.map((value) => ({ value, label: t('overview.lastDays', { count: Number(value) }) }))}
      value={dayCount}
      onChange={({ target }) => onDayCountChange(target.value)}
    />
  );

  return (
    <Panel title={t('overview.tripsPerDay')} aside={periodSelect}>
      <QueryState query={query} skeleton={<Skeleton flex={1} w="auto" m="lg" />}>
        {({ tripsPerDay }) => <TripsContent tripsPerDay={tripsPerDay} dashboard={dashboard} />}
      </QueryState>
    </Panel>
  );
}
