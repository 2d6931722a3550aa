import { Button } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CarFront, Users } from 'lucide-react';
import { useMemo, useState } from 'react';
import { Link } from 'react-router';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { useAccount } from '../../hooks/useAccount';
import { DragArea } from './moves/DragArea';
import { MoveStatus } from './moves/MoveStatus';
import { useKeyboardMove } from './moves/useKeyboardMove';
import { TripHandleContext } from './moves/useTripHandle';
import { useTripMoves } from './moves/useTripMoves';
import classes from './PlannerPage.module.css';
import { Legend } from './timeline/Legend';
import { Timeline } from './timeline/Timeline';
import { buildTimelineRows, searchTimelineRows, VIEWS } from './timeline/timelineRows';
import { MS_PER_MINUTE } from './timeline/timeScale';
import { Tray } from './Tray';

const MORNING_OFFSET_MS = 8 * 60 * MS_PER_MINUTE;
const EMPTY_STATES_BY_VIEW = {
  vehicles: { icon: CarFront, privilege: 'fleet.manage', path: '/fleet', labelKey: 'fleet.add' },
  drivers: { icon: Users, privilege: 'users.manage', path: '/users', labelKey: 'users.invite' },
};

/** Now on the current day; otherwise the first start of the day, or the morning. */
function getInitialMs(day, trips) {
  const now = Date.now();
  if (now >= day.startMs && now < day.endMs) return now;
  const startTimesMs = trips.map(({ startAt }) => Date.parse(startAt));
  return startTimesMs.find((startMs) => startMs >= day.startMs) ?? day.startMs + MORNING_OFFSET_MS;
}

function NoRowsState({ view, isFiltered, onClearSearch }) {
  const { t } = useLocale();
  const { hasPrivilege } = useAccount();
  const { icon, privilege, path, labelKey } = EMPTY_STATES_BY_VIEW[view];
  if (isFiltered) return <NoMatchState onClearFilters={onClearSearch} />;

  return (
    <EmptyState
      icon={icon}
      title={t(`planner.emptyTitle.${view}`)}
      message={t(`planner.emptyMessage.${view}`)}
    >
      {hasPrivilege(privilege) && (
        <Button component={Link} to={path} variant="default">
          {t(labelKey)}
        </Button>
      )}
    </EmptyState>
  );
}

/** Stays the same while a draft changes, so that a drag does not render every trip again. */
function useHandleContext({ onOpenTrip, keyboardMove, isLocked, openTripId, movingTripId }) {
  const openTrip = useCallbackRef(onOpenTrip);
  const startMove = useCallbackRef(keyboardMove.startMove);
  const { focusedTripId } = keyboardMove;
  return useMemo(
    () => ({ openTrip, startMove, isLocked, openTripId, movingTripId, focusedTripId }),
    [openTrip, startMove, isLocked, openTripId, movingTripId, focusedTripId],
  );
}

/** The timeline and the tray of one day. Nothing moves while a day plan's changes (`changesById`) are shown. */
export function PlannerBoard({
  schedule,
  view,
  searchText,
  onClearSearch,
  changesById,
  openTripId,
  onOpenTrip,
  scrollTarget,
  scrollTo,
}) {
  const { t } = useLocale();
  const { startAt, endAt } = schedule;
  const { idField } = VIEWS[view];
  const day = useMemo(() => ({ startMs: Date.parse(startAt), endMs: Date.parse(endAt) }), [startAt, endAt]);
  const [initialMs] = useState(() => getInitialMs(day, schedule.trips));
  const [draft, setDraft] = useState(null);
  const { trips, submitMove } = useTripMoves(schedule.trips, idField);
  const allRows = useMemo(
    () => buildTimelineRows(schedule, trips, view, changesById),
    [schedule, trips, view, changesById],
  );
  const rows = useMemo(() => searchTimelineRows(allRows, searchText), [allRows, searchText]);
  const unassignedTrips = useMemo(() => trips.filter(({ status }) => status === 'requested'), [trips]);
  const isLocked = changesById.size > 0;
  const keyboardMove = useKeyboardMove({ draft, setDraft, rows, day, idField, submitMove, scrollTo });
  const handleContext = useHandleContext({
    onOpenTrip,
    keyboardMove,
    isLocked,
    openTripId,
    movingTripId: draft?.trip.id,
  });
  const hint = t(isLocked ? 'planner.lockedHint' : `planner.dragHint.${view}`);

  return (
    <TripHandleContext value={handleContext}>
      <DragArea draft={draft} setDraft={setDraft} submitMove={submitMove}>
        <Panel className={classes.timelinePanel}>
          {rows.length > 0 ? (
            <Timeline
              rows={rows}
              day={day}
              view={view}
              draft={draft}
              initialMs={initialMs}
              scrollTarget={scrollTarget}
            />
          ) : (
            <NoRowsState view={view} isFiltered={allRows.length > 0} onClearSearch={onClearSearch} />
          )}
          {rows.length > 0 && <Legend hasPlan={isLocked} />}
        </Panel>
        <Tray
          trips={unassignedTrips}
          changesById={changesById}
          isTargeted={draft?.rowId === null && draft.trip.status === 'assigned'}
          status={<MoveStatus draft={draft} rows={rows} hint={hint} />}
        />
      </DragArea>
    </TripHandleContext>
  );
}
