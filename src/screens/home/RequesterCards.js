import { useNavigation } from '@react-navigation/native';
import { omitSharedLocality } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservations } from '@redlane/common/queries/reservations';
import Repeat from 'lucide-react-native/icons/repeat';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PendingCard } from '../../components/PendingCard';
import { useAccount } from '../../hooks/useAccount';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useRefreshWhileVisible } from '../../hooks/useRefreshWhileVisible';
import { ReservationRowsCard } from '../fleet/ReservationRowsCard';

const MAX_ROW_COUNT = 3;
const RECENT_TRIP_COUNT = 10;

/** `excludedId` is the trip that Home already leads with. */
export function UpcomingTripsCard({ fromDate, excludedId }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const query = useReservations(
    { status: 'open', fromDate, limit: MAX_ROW_COUNT + 1 },
    useRefreshWhileVisible(),
  );
  if (!query.data) return <PendingCard query={query} />;

  const reservations = query.data.filter(({ id }) => id !== excludedId).slice(0, MAX_ROW_COUNT);
  if (excludedId && reservations.length === 0) return null;

  return (
    <ReservationRowsCard
      title={t('home.upcoming.title')}
      reservations={reservations}
      emptyTitle={t('home.upcoming.none')}
      emptyDetail={t('home.upcoming.noneDetail')}
      onOpenList={() => navigation.navigate('ReservationList')}
    />
  );
}

function selectDistinctRoutes(reservations) {
  const hasSameRoute = (first, second) =>
    first.pickupAddress === second.pickupAddress && first.destAddress === second.destAddress;
  return reservations.filter(
    (reservation, index) => reservations.findIndex((other) => hasSameRoute(reservation, other)) === index,
  );
}

function BookAgainRow({ reservation }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [pickupAddress, destAddress] = omitSharedLocality([
    reservation.pickupAddress,
    reservation.destAddress,
  ]);

  return (
    <ListRow
      leading={<IconTile icon={Repeat} />}
      title={destAddress}
      subtitle={t('home.bookAgain.from', { address: pickupAddress })}
      onPress={() => navigation.navigate('ReservationForm', { template: reservation })}
    />
  );
}

/** The routes of the user's latest completed trips. Nothing without any. */
export function BookAgainCard() {
  const { t } = useLocale();
  const { user } = useAccount();
  const { data: recentTrips = [] } = useReservations(
    { requesterId: user.id, status: 'completed', order: 'desc', limit: RECENT_TRIP_COUNT },
    { subscribed: useIsScreenVisible() },
  );
  if (recentTrips.length === 0) return null;

  return (
    <Card>
      <CardHeader title={t('home.bookAgain.title')} />
      {selectDistinctRoutes(recentTrips)
        .slice(0, MAX_ROW_COUNT)
        .map((reservation) => (
          <BookAgainRow key={reservation.id} reservation={reservation} />
        ))}
    </Card>
  );
}
