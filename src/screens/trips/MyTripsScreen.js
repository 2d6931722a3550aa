import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ListToolbar } from '../../components/ListToolbar';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SkeletonTripCards } from '../../components/Skeleton';
import { StorageNotice } from './StorageNotice';
import { TripCard } from './TripCard';
import { useOpenTrips, usePastTrips } from './useMyTrips';

const TABS = ['upcoming', 'history'];

export function MyTripsScreen() {
  const { t, getDate } = useLocale();
  const [tab, setTab] = useState('upcoming');
  const openTrips = useOpenTrips();
  const pastTrips = usePastTrips();
  const isUpcoming = tab === 'upcoming';
  const { query, reservations } = isUpcoming ? openTrips : pastTrips;

  // On later days, only the first trip says when it can start.
  function renderTrip({ item, index }) {
    const hasButton = isUpcoming && (index === 0 || getDate(item.earliestStartAt) <= getDate());
    return <TripCard reservation={item} hasButton={hasButton} />;
  }

  return (
    <Screen query={query}>
      <ListToolbar>
        {TABS.map((value) => (
          <Chip
            key={value}
            label={t(`myTrips.${value}.tab`)}
            isSelected={tab === value}
            onPress={() => setTab(value)}
          />
        ))}
      </ListToolbar>
      <PagedList
        key={tab}
        query={query}
        items={reservations}
        renderItem={renderTrip}
        getItemDate={(reservation) => getDate(reservation.startAt)}
        header={<StorageNotice />}
        skeleton={<SkeletonTripCards />}
        emptyState={
          <EmptyState
            scene="route"
            icon={isUpcoming ? Clock : Flag}
            title={t(`myTrips.${tab}.emptyTitle`)}
            message={t(`myTrips.${tab}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
