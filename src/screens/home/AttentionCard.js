import { useNavigation } from '@react-navigation/native';
import { selectAttentionRecords } from '@redlane/common/format/attention';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useServerNow } from '../../hooks/useServerNow';
import { useAccount } from '../../hooks/useAccount';
import { useCanOpenScreen } from '../../hooks/useCanOpenScreen';
import { ReservationAttentionRow, VehicleAttentionRow } from './AttentionRows';

const MAX_ROW_COUNT = 3;

/** Only a user who oversees every reservation is told that all is clear. */
export function AttentionCard({ needsAttention }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const now = useServerNow();
  const isOverseer = useAccount().hasPrivilege('reservations.viewAll', 'reservations.assign');
  const canOpenVehicles = useCanOpenScreen()('VehicleDetail');
  // A cached dashboard can outlive the privilege to read the fleet.
  const attention = canOpenVehicles ? needsAttention : { ...needsAttention, vehicles: [], vehicleCount: 0 };
  const { reservations, vehicles } = selectAttentionRecords(attention, MAX_ROW_COUNT);
  const count = attention.reservationCount + attention.vehicleCount;

  if (count === 0) {
    return (
      isOverseer && (
        <Card>
          <ListRow
            leading={<IconTile icon={CircleCheck} tone="success" />}
            title={t('attention.allClear')}
            subtitle={t('attention.allClearDetail')}
          />
        </Card>
      )
    );
  }

  return (
    <Card>
      <CardHeader
        title={t('attention.title')}
        aside={t(count > MAX_ROW_COUNT ? 'home.seeAllCount' : 'home.seeAll', { count })}
        onPress={() =>
          navigation.navigate('NeedsAttention', { showsVehicles: attention.reservationCount === 0 })
        }
      />
      {reservations.map((reservation) => (
        <ReservationAttentionRow key={reservation.id} reservation={reservation} now={now} />
      ))}
      {vehicles.map((vehicle) => (
        <VehicleAttentionRow key={vehicle.id} vehicle={vehicle} />
      ))}
    </Card>
  );
}
