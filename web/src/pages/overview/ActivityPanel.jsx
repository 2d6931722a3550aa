import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useEvents } from '@redlane/common/queries/events';
import { History } from 'lucide-react';
import { Panel } from '../../components/Panel';
import { QueryState, SkeletonRows } from '../../components/QueryState';
import { EventRow } from '../activity/EventRow';
import { PanelLink, PanelMessage } from './PanelParts';

const ROW_COUNT = 4;

export function ActivityPanel() {
  const { t } = useLocale();
  const eventsQuery = useEvents({ limit: ROW_COUNT });

  function renderEvents(events) {
    if (events.length > 0) return events.map((event) => <EventRow key={event.id} event={event} />);
    return <PanelMessage icon={History} title={t('overview.noActivity')} />;
  }

  return (
    <Panel
      title={t('overview.recentActivity')}
      aside={<PanelLink to="/activity">{t('overview.allActivity')}</PanelLink>}
    >
      <QueryState query={eventsQuery} skeleton={<SkeletonRows rowCount={ROW_COUNT - 1} />}>
        {renderEvents}
      </QueryState>
    </Panel>
  );
}
