import { describeEvent } from '@redlane/common/format/activity';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useEvents } from '@redlane/common/queries/events';
import { History } from 'lucide-react';
import { StatusBadge } from '../../components/Badge';
import { Panel } from '../../components/Panel';
import { QueryState, SkeletonRows } from '../../components/QueryState';
import { UserAvatar } from '../../components/UserAvatar';
import { PanelLink, PanelMessage, PanelRow } from './PanelParts';

const ROW_COUNT = 4;
// Whoever sees an event of these types may open its record.
const PATHS_BY_RECORD_TYPE = { reservation: '/reservations', vehicle: '/fleet', report: '/reports' };

function ActivityRow({ event }) {
  const locale = useLocale();
  const { t, getDate, formatTime, formatDateTime } = locale;
  const { title, actorText } = describeEvent(locale, event);
  const { recordType, recordId, recordLabel, actorName, createdAt, changes } = event;
  const path = PATHS_BY_RECORD_TYPE[recordType];
  const newStatus = changes.find(({ field }) => field === 'status')?.newValue;
  const time = getDate(createdAt) === getDate() ? formatTime(createdAt) : formatDateTime(createdAt);

  return (
    <PanelRow
      to={path && `${path}/${recordId}`}
      leading={<UserAvatar name={actorName ?? t('appName')} />}
      title={joinDetails(title, recordLabel)}
      detail={joinDetails(actorName ?? actorText, time)}
    >
      {newStatus && <StatusBadge status={newStatus} />}
    </PanelRow>
  );
}

export function ActivityPanel() {
  const { t } = useLocale();
  const eventsQuery = useEvents({ limit: ROW_COUNT });

  function renderEvents(events) {
    if (events.length > 0) return events.map((event) => <ActivityRow key={event.id} event={event} />);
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
