import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDashboard } from '@redlane/common/queries/dashboard';
import { useReservations } from '@redlane/common/queries/reservations';
import { useVehicles } from '@redlane/common/queries/vehicles';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ListToolbar } from '../../components/ListToolbar';
import { SkeletonRowCards } from '../../components/Skeleton';
import { useServerNow } from '../../hooks/useServerNow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useCanOpenScreen } from '../../hooks/useCanOpenScreen';
import { useRefreshWhileVisible } from '../../hooks/useRefreshWhileVisible';
import { ReservationAttentionRow, VehicleAttentionRow } from './AttentionRows';

export function NeedsAttentionScreen({ route }) {
  const { t } = useLocale();
  const now = useServerNow();
  const hasFleet = useCanOpenScreen()('VehicleList');
  const [prefersVehicles, setPrefersVehicles] = useState(route.params?.showsVehicles ?? false);
  const showsVehicles = hasFleet && prefersVehicles;
  const queryOptions = useRefreshWhileVisible();
  const counts = useDashboard(queryOptions).data?.needsAttention;
  const reservationsQuery = useReservations({ needsAttention: true }, queryOptions);
  const vehiclesQuery = useVehicles({ hasWarnings: true }, { ...queryOptions, enabled: hasFleet });
  const query = showsVehicles ? vehiclesQuery : reservationsQuery;

  function renderRow({ item }) {
    return (
      <Card>
        {showsVehicles ? (
          <VehicleAttentionRow vehicle={item} />
        ) : (
          <ReservationAttentionRow reservation={item} now={now} />
        )}
      </Card>
    );
  }

  return (
    <Screen query={query}>
      {hasFleet && (
        <ListToolbar>
          <Chip
            label={t('attention.trips')}
            count={counts?.reservationCount}
            isSelected={!showsVehicles}
            onPress={() => setPrefersVehicles(false)}
          />
          <Chip
            label={t('attention.vehicles')}
            count={counts?.vehicleCount}
            isSelected={showsVehicles}
            onPress={() => setPrefersVehicles(true)}
          />
        </ListToolbar>
      )}
      <PagedList
        query={query}
        skeleton={<SkeletonRowCards />}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            scene={showsVehicles ? 'van' : 'route'}
            icon={Check}
            title={t('attention.allClear')}
            message={t(showsVehicles ? 'attention.allClearVehicles' : 'attention.allClearDetail')}
          />
        }
      />
    </Screen>
  );
}
