import { Anchor, Group, Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Table2 } from 'lucide-react';
import { lazy, Suspense } from 'react';
import { Link } from 'react-router';
import { PlateChip } from '../../components/Badge';
import chartClasses from '../../components/chart.module.css';
import { Panel } from '../../components/Panel';
import classes from './statistics.module.css';
import { useFigureFormatters } from './useFigureFormatters';

const BucketChart = lazy(async () => ({ default: (await import('./BucketChart')).BucketChart }));

const RANKED_VEHICLE_COUNT = 7;
const TRIP_SERIES = [
  { name: 'tripCount', color: 'var(--chart-bar)' },
  { name: 'openCount', color: 'var(--chart-weekend-bar)' },
];
const DISTANCE_SERIES = [{ name: 'distanceKm', color: 'var(--marker-in-use)' }];
const ON_TIME_SERIES = [{ name: 'onTimeRatio', countName: 'startedCount', color: 'var(--marker-available)' }];
const LOSS_SERIES = [
  { name: 'cancelledCount', color: 'var(--marker-retired)' },
  { name: 'unservedCount', color: 'var(--color-primary)' },
];

function ChartPanel({ title, isEmpty, onShowTable, children }) {
  const { t } = useLocale();
  const tableButton = (
    <Anchor
      component="button"
      className={classes.tableButton}
      c="var(--color-text-secondary)"
      fw={500}
      aria-label={t('statistics.charts.showTableOf', { title })}
      onClick={onShowTable}
    >
      <Table2 size={14} aria-hidden />
      {t('statistics.charts.showTable')}
    </Anchor>
  );

  return (
    <Panel title={title} aside={tableButton}>
      {isEmpty ? (
        <Text m="auto" p="lg" c="dimmed" ta="center">
          {t('statistics.charts.noData')}
        </Text>
      ) : (
        children
      )}
    </Panel>
  );
}

/** Under the chart stands its `caption`, or a legend when it has several series. */
function BucketPanel({ title, statistics, series, caption, onShowTable }) {
  const { t } = useLocale();
  const isEmpty = series.every(({ name, countName = name }) => !statistics.totals[countName]);
  const legend = series.map(({ name, color }) => (
    <span key={name} className={classes.legendItem} style={{ '--series-color': color }}>
      {t(`statistics.figures.${name}`)}
    </span>
  ));

  return (
    <ChartPanel title={title} isEmpty={isEmpty} onShowTable={() => onShowTable('buckets')}>
      <div className={`${chartClasses.chart} ${classes.bucketChart}`}>
        <div className={classes.plot}>
          <Suspense>
            <BucketChart title={title} statistics={statistics} series={series} />
          </Suspense>
        </div>
        <Group justify="center" gap="0 16px" mih={28} px="sm" pb="sm" fz="xs" c="var(--color-text-secondary)">
          {series.length > 1 ? legend : caption}
        </Group>
      </div>
    </ChartPanel>
  );
}

/** The bars are relative to the most used vehicle. */
function UtilizationPanel({ vehicles, onShowTable }) {
  const { t } = useLocale();
  const { formatRatio } = useFigureFormatters();
  const rankedVehicles = vehicles
    .filter(({ utilization }) => utilization > 0)
    .sort((first, second) => second.utilization - first.utilization)
    .slice(0, RANKED_VEHICLE_COUNT);

  return (
    <ChartPanel
      title={t('statistics.charts.utilization')}
      isEmpty={rankedVehicles.length === 0}
      onShowTable={() => onShowTable('vehicles')}
    >
      <div className={classes.ranking}>
        {rankedVehicles.map(({ id, plate, utilization }) => (
          <Link key={id} to={`/fleet/${id}`} className={classes.rankingRow}>
            <span className={classes.plateCell}>
              <PlateChip plate={plate} />
            </span>
            <span
              className={classes.bar}
              style={{ width: `${(100 * utilization) / rankedVehicles[0].utilization}%` }}
            />
            <strong>{formatRatio(utilization)}</strong>
          </Link>
        ))}
      </div>
    </ChartPanel>
  );
}

export function ChartPanels(props) {
  const { t } = useLocale();
  const { bucketUnit, fleet, totals } = props.statistics;

  return (
    <div className={classes.charts} data-has-fleet={Boolean(fleet)}>
      <BucketPanel {...props} title={t(`statistics.charts.trips.${bucketUnit}`)} series={TRIP_SERIES} />
      {fleet && <UtilizationPanel vehicles={fleet.vehicles} onShowTable={props.onShowTable} />}
      <BucketPanel
        {...props}
        title={t('statistics.figures.distanceKm')}
        series={DISTANCE_SERIES}
        caption={
          totals.unmeasuredTripCount > 0 && t('statistics.unmeasured', { count: totals.unmeasuredTripCount })
        }
      />
      <BucketPanel {...props} title={t('statistics.figures.onTimeRatio')} series={ON_TIME_SERIES} />
      <BucketPanel {...props} title={t('statistics.charts.losses')} series={LOSS_SERIES} />
    </div>
  );
}
