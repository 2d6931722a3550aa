import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useEvents } from '@redlane/common/queries/events';
import Logs from 'lucide-react-native/icons/logs';
import { useState } from 'react';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SkeletonRowCards } from '../../components/Skeleton';
import { ActivityFilters, NO_FILTERS } from './ActivityFilters';
import { EventCard } from './EventCard';

/** `route.params.actor`, `{ id, displayName }`, starts it on one person's changes. */
export function ActivityScreen({ route }) {
  const { t, getDate } = useLocale();
  const [filters, setFilters] = useState({ ...NO_FILTERS, actor: route.params?.actor ?? null });
  const { actor, recordType, date } = filters;
  const eventsQuery = useEvents({ actorId: actor?.id ?? null, recordType, date });

  return (
    <Screen query={eventsQuery}>
      <ActivityFilters filters={filters} onChange={setFilters} />
      <PagedList
        query={eventsQuery}
        skeleton={<SkeletonRowCards />}
        getItemDate={(event) => getDate(event.createdAt)}
        renderItem={({ item }) => <EventCard event={item} />}
        emptyState={
          Object.values(filters).some(Boolean) ? (
            <NoMatchState scene="document" onClearFilters={() => setFilters(NO_FILTERS)} />
          ) : (
            <EmptyState
              scene="document"
              icon={Logs}
              title={t('activity.emptyTitle')}
              message={t('activity.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
