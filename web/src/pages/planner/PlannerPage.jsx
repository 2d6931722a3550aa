import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useSchedule } from '@redlane/common/queries/schedule';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { ReservationPanel } from '../reservations/panel/ReservationPanel';
import { PlanPanel } from './plan/PlanPanel';
import { useDayOptimizer } from './plan/useDayOptimizer';
import { PlannerBoard } from './PlannerBoard';
import classes from './PlannerPage.module.css';
import { PlannerToolbar } from './PlannerToolbar';
import { VIEWS } from './timeline/timelineRows';

const dateSchema = z.iso.date().regex(/^2[01]/);

/** The date, the view and the search in the URL. An invalid value counts as absent. */
function usePlannerParams() {
  const { getDate } = useLocale();
  const { filters, setFilters } = useUrlFilters({ date: null, view: 'vehicles', q: '' });
  return {
    date: dateSchema.safeParse(filters.date).data ?? getDate(),
    view: Object.hasOwn(VIEWS, filters.view) ? filters.view : 'vehicles',
    searchText: filters.q,
    setFilters,
  };
}

export function PlannerPage() {
  const navigate = useNavigate();
  const { date, view, searchText, setFilters } = usePlannerParams();
  const { recordId, getRecordUrl, closeRecord } = useOpenRecord('/planner');
  const scheduleQuery = useSchedule(date);
  const optimizer = useDayOptimizer(date);
  const [scrollTarget, setScrollTarget] = useState(null);

  function changeParams(changes) {
    setScrollTarget(null);
    setFilters(changes);
  }

  function scrollToChange({ proposed, previous, startAt }) {
    setScrollTarget({ rowId: (proposed ?? previous)[VIEWS[view].idField], startMs: Date.parse(startAt) });
  }

  function startOptimization() {
    if (recordId) closeRecord();
    optimizer.optimizeDay();
  }

  const renderBoard = (schedule) => (
    <PlannerBoard
      key={date}
      schedule={schedule}
      view={view}
      searchText={searchText}
      onClearSearch={() => setFilters({ q: '' })}
      changesById={optimizer.changesById}
      openTripId={recordId}
      onOpenTrip={(trip) => navigate(getRecordUrl(trip))}
      scrollTarget={scrollTarget}
      scrollTo={setScrollTarget}
    />
  );
  const content = <QueryState query={scheduleQuery}>{renderBoard}</QueryState>;

  return (
    <Page
      detail={recordId && <ReservationPanel key={recordId} reservationId={recordId} onClose={closeRecord} />}
    >
      <div className={classes.columns}>
        <div className={classes.main}>
          <PlannerToolbar
            date={date}
            view={view}
            searchText={searchText}
            onChange={changeParams}
            isOptimizing={optimizer.status === 'pending'}
            onOptimize={startOptimization}
          />
          {scheduleQuery.data ? content : <Panel className={classes.timelinePanel}>{content}</Panel>}
        </div>
        {optimizer.status && !recordId && <PlanPanel optimizer={optimizer} onSelectChange={scrollToChange} />}
      </div>
    </Page>
  );
}
