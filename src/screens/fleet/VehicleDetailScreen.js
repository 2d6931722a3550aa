import { useNavigation } from '@react-navigation/native';
import { describeAffectedTrips } from '@redlane/common/format/reassignment';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useAffectedReservations } from '@redlane/common/queries/assignment';
import { useReservations } from '@redlane/common/queries/reservations';
import { useVehicle } from '@redlane/common/queries/vehicles';
import Pencil from 'lucide-react-native/icons/pencil';
import { HeaderButton } from '../../components/HeaderButton';
import { Notice } from '../../components/Notice';
import { PendingCard } from '../../components/PendingCard';
import { QueryErrorNotice } from '../../components/QueryError';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useRefreshWhileVisible } from '../../hooks/useRefreshWhileVisible';
import { ReservationRowsCard } from './ReservationRowsCard';
import { VehicleDueDatesCard, VehicleLocationCard, VehicleSummaryCard } from './VehicleDetailCards';

const MAX_UPCOMING_COUNT = 5;

function AffectedTripsNotice({ vehicleId }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const query = useAffectedReservations({ vehicleId }, useRefreshWhileVisible());
  if (!query.data?.length) return null;

  return (
    <Notice
      tone="danger"
      title={describeAffectedTrips(locale, { vehicleId }, query)}
      actionLabel={locale.t('affectedTrips.review')}
      onAction={() => navigation.navigate('AffectedTrips', { vehicleId })}
    />
  );
}

function UpcomingReservationsCard({ vehicleId }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const query = useReservations(
    { vehicleId, status: 'open', limit: MAX_UPCOMING_COUNT },
    useRefreshWhileVisible(),
  );
  if (!query.data) return <PendingCard query={query} />;

  return (
    <ReservationRowsCard
      title={t('vehicleDetail.upcoming')}
      reservations={query.data}
      emptyTitle={t('vehicleDetail.noUpcoming')}
      emptyDetail={t('vehicleDetail.noUpcomingDetail')}
      onOpenList={() => navigation.navigate('ReservationList', { vehicleId })}
    />
  );
}

export function VehicleDetailScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const { t } = useLocale();
  const { hasPrivilege } = useAccount();
  const vehicleQuery = useVehicle(vehicleId, useRefreshWhileVisible());

  function renderVehicle(vehicle) {
    const editButton = hasPrivilege('fleet.manage') && (
      <HeaderButton
        icon={Pencil}
        label={t('actions.edit')}
        onPress={() => navigation.navigate('VehicleForm', { vehicle })}
      />
    );
    return (
      <ScrollContent>
        <ScreenHeader title={vehicle.plate} right={editButton} />
        <QueryErrorNotice query={vehicleQuery} />
        {hasPrivilege('reservations.assign') && <AffectedTripsNotice vehicleId={vehicleId} />}
        <VehicleSummaryCard vehicle={vehicle} />
        <VehicleLocationCard vehicle={vehicle} />
        <VehicleDueDatesCard vehicle={vehicle} />
        {hasPrivilege('reservations.viewAll', 'reservations.assign') && (
          <UpcomingReservationsCard vehicleId={vehicleId} />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen query={vehicleQuery}>
      <QueryState query={vehicleQuery}>{renderVehicle}</QueryState>
    </Screen>
  );
}
