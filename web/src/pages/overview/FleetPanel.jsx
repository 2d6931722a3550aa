import { Skeleton, Stack, Text } from '@mantine/core';
import { listFleetShares } from '@redlane/common/format/vehicles';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CarFront } from 'lucide-react';
import { lazy, Suspense } from 'react';
import { Link } from 'react-router';
import chartClasses from '../../components/chart.module.css';
import { StatusDot } from '../../components/map/StatusDot';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import classes from './OverviewPage.module.css';
import { PanelLink, PanelMessage } from './PanelParts';

const FleetDonut = lazy(async () => ({ default: (await import('./FleetDonut')).FleetDonut }));

function ShareLink({ status, count, percentage }) {
  const { t, formatNumber } = useLocale();

  return (
    <Link to={`/fleet?status=${status}`} className={classes.share}>
      <StatusDot status={status} />
      <Text span flex={1}>
        {t(`status.${status}`)}
      </Text>
      <strong>{formatNumber(count)}</strong>
      <Text span c="dimmed" w={38} ta="right">
        {t('home.fleet.percentage', { value: percentage })}
      </Text>
    </Link>
  );
}

function FleetShares({ fleetCounts }) {
  const { t, formatNumber } = useLocale();
  if (!fleetCounts?.total) {
    return (
      <PanelMessage icon={CarFront} title={t('fleet.empty.title')} message={t('overview.noVehiclesDetail')} />
    );
  }

  return (
    <Stack flex={1} gap={6} px="lg" py="sm">
      <div className={chartClasses.chart}>
        <Suspense>
          <FleetDonut fleetCounts={fleetCounts} />
        </Suspense>
        <div className={classes.donutTotal}>
          <Text fz={fleetCounts.total < 1000 ? 28 : 20} fw={700} lh={1.1}>
            {formatNumber(fleetCounts.total)}
          </Text>
          <Text size="xs" c="dimmed">
            {t('home.fleet.vehicleUnit', { count: fleetCounts.total })}
          </Text>
        </div>
      </div>
      <div>
        {listFleetShares(fleetCounts).map((share) => (
          <ShareLink key={share.status} {...share} />
        ))}
      </div>
    </Stack>
  );
}

export function FleetPanel({ query }) {
  const { t } = useLocale();

  return (
    <Panel title={t('home.fleet.title')} aside={<PanelLink to="/fleet">{t('sections.fleet')}</PanelLink>}>
      <QueryState query={query} skeleton={<Skeleton flex={1} w="auto" m="lg" />}>
        {({ fleetCounts }) => <FleetShares fleetCounts={fleetCounts} />}
      </QueryState>
    </Panel>
  );
}
