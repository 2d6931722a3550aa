import { getNoonOfDate } from '@redlane/common/format/calendar';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CalendarDays, CarFront, Route, Timer, Wrench } from 'lucide-react';
import { Tile, TileRow } from '../../components/Tile';
import { useAccount } from '../../hooks/useAccount';

const DAYS_PER_WEEK = 7;

export function countTodayTrips({ todayCounts }) {
  return todayCounts.total - todayCounts.cancelled;
}

/** "+4 vs last Tuesday" */
function describeWeekChange({ t, formatInstant, timeZone }, dashboard, { tripsPerDay }) {
  const lastWeek = tripsPerDay.at(-1 - DAYS_PER_WEEK);
  const difference = countTodayTrips(dashboard) - lastWeek.count;
  const weekday = formatInstant(getNoonOfDate(lastWeek.date, timeZone), 'EEEE');
  if (difference === 0) return t('overview.sameAsLastWeek', { weekday });
  return t('overview.weekChange', {
    weekday,
    change: `${difference > 0 ? '+' : '−'}${Math.abs(difference)}`,
  });
}

function TripTiles({ query, trends }) {
  const locale = useLocale();
  const { t, getDate } = locale;
  const dashboard = query.data;

  return (
    <>
      <Tile
        isPrimary
        query={query}
        to={`/reservations?date=${getDate()}`}
        icon={CalendarDays}
        title={t('home.tiles.today')}
        figure={dashboard && countTodayTrips(dashboard)}
        note={dashboard && trends && describeWeekChange(locale, dashboard, trends)}
      />
      <Tile
        query={query}
        to="/reservations?status=in_progress"
        icon={Route}
        title={t('overview.tripsInProgress')}
        figure={dashboard?.todayCounts.in_progress}
        note={dashboard && t('overview.completedToday', { count: dashboard.todayCounts.completed })}
      />
    </>
  );
}

function OnTimeTile({ query }) {
  const { t } = useLocale();
  const { hasPrivilege } = useAccount();
  const starts = query.data?.starts;
  const percentage =
    starts?.startedCount > 0 ? Math.round((100 * starts.onTimeCount) / starts.startedCount) : null;

  return (
    <Tile
      query={query}
      to={hasPrivilege('activity.view') ? '/statistics?period=last7Days' : '/reservations?status=completed'}
      icon={Timer}
      title={t('overview.onTimeStarts')}
      figure={percentage === null ? null : t('home.fleet.percentage', { value: percentage })}
      note={t('overview.lastDays', { count: DAYS_PER_WEEK })}
    />
  );
}

/** Without the trips' tiles, the other statuses fill the row. */
function FleetTiles({ query, isAlone }) {
  const { t } = useLocale();
  const counts = query.data?.fleetCounts;
  const renderStatusTile = (status, icon) => (
    <Tile
      query={query}
      to={`/fleet?status=${status}`}
      icon={icon}
      title={t(`status.${status}`)}
      figure={counts?.[status]}
    />
  );

  return (
    <>
      <Tile
        isPrimary={isAlone}
        query={query}
        to="/fleet?status=available"
        icon={CarFront}
        title={t('overview.vehiclesAvailable')}
        figure={counts?.available}
        total={counts?.total}
        note={counts?.maintenance > 0 && t('overview.inMaintenance', { count: counts.maintenance })}
      />
      {isAlone && renderStatusTile('in_use', Route)}
      {isAlone && renderStatusTile('maintenance', Wrench)}
    </>
  );
}

export function OverviewTiles({ dashboardQuery, trendsQuery, canReadTrips, canReadFleet }) {
  return (
    <TileRow>
      {canReadTrips && <TripTiles query={dashboardQuery} trends={trendsQuery.data} />}
      {canReadFleet && <FleetTiles query={dashboardQuery} isAlone={!canReadTrips} />}
      {canReadTrips && <OnTimeTile query={trendsQuery} />}
    </TileRow>
  );
}
