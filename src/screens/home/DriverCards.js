import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Route from 'lucide-react-native/icons/route';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useCanOpenScreen } from '../../hooks/useCanOpenScreen';
import { ReservationRowsCard } from '../fleet/ReservationRowsCard';
import { NextTripCard } from '../trips/NextTripCard';

const MAX_LATER_TRIP_COUNT = 3;

/** `isKnown` is false until the server has answered once: "No trip planned" would be a guess. */
export function DriverLeadCard({ nextTrip, isKnown }) {
  const { t } = useLocale();
  if (nextTrip) return <NextTripCard reservation={nextTrip} />;
  if (!isKnown) return null;

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Route} />}
        title={t('home.driver.noTrip')}
        subtitle={t('home.driver.noTripDetail')}
      />
    </Card>
  );
}

export function LaterTripsCard({ reservations }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();

  return (
    <ReservationRowsCard
      title={t('home.driver.later')}
      reservations={reservations.slice(0, MAX_LATER_TRIP_COUNT)}
      onOpenList={canOpenScreen('MyTrips') ? () => navigation.navigate('MyTrips') : undefined}
    />
  );
}
