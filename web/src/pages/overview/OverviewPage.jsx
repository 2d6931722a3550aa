import { useDashboard, useTripTrends } from '@redlane/common/queries/dashboard';
import { Page } from '../../components/Page';
import { useAccount } from '../../hooks/useAccount';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { ActivityPanel } from './ActivityPanel';
import { AttentionPanel } from './AttentionPanel';
import { FirstSteps } from './FirstSteps';
import { FleetPanel } from './FleetPanel';
import { MapPanel } from './MapPanel';
import classes from './OverviewPage.module.css';
import { OverviewTiles } from './OverviewTiles';
import { DAY_COUNTS, TripsPanel } from './TripsPanel';

/** The first two panels share the upper row and the others the lower one, whichever the privileges allow. */
export function OverviewPage() {
  const { hasPrivilege } = useAccount();
  const canReadTrips = hasPrivilege('reservations.viewAll', 'reservations.assign');
  const canReadFleet = hasPrivilege('fleet.manage', 'fleet.track', 'reservations.assign');
  const { filters, setFilters } = useUrlFilters({ days: DAY_COUNTS[0] });
  const dayCount = DAY_COUNTS.includes(filters.days) ? filters.days : DAY_COUNTS[0];
  const dashboardQuery = useDashboard();
  const trendsQuery = useTripTrends(dayCount, { enabled: canReadTrips });
  const dashboard = dashboardQuery.data;

  const panels = [
    <AttentionPanel key="attention" query={dashboardQuery} />,
    hasPrivilege('fleet.track') && <MapPanel key="map" />,
    canReadTrips && (
      <TripsPanel
        key="trips"
        query={trendsQuery}
        dashboard={dashboard}
        dayCount={dayCount}
        onDayCountChange={(days) => setFilters({ days })}
      />
    ),
    canReadFleet && <FleetPanel key="fleet" query={dashboardQuery} />,
    hasPrivilege('activity.view') && <ActivityPanel key="activity" />,
  ].filter(Boolean);

  return (
    <Page>
      <div className={classes.overview}>
        {dashboard?.fleetCounts && hasPrivilege('reservations.assign') && (
          <FirstSteps vehicleCount={dashboard.fleetCounts.total} />
        )}
        <OverviewTiles
          dashboardQuery={dashboardQuery}
          trendsQuery={trendsQuery}
          canReadTrips={canReadTrips}
          canReadFleet={canReadFleet}
        />
        <div className={classes.panels} data-count={panels.length}>
          {panels}
        </div>
      </div>
    </Page>
  );
}
