import { useNavigation } from '@react-navigation/native';
import { describeReservationAttention, describeVehicleAttention } from '@redlane/common/format/attention';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import CarFront from 'lucide-react-native/icons/car-front';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import Wrench from 'lucide-react-native/icons/wrench';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

const ICONS = {
  late: Clock,
  vehicle: CarFront,
  driver: UserX,
  warning: TriangleAlert,
  insurance: ShieldAlert,
  service: Wrench,
};

function AttentionRow({ icon, tone, title, detail, onPress }) {
  return (
    <ListRow
      leading={<IconTile icon={ICONS[icon]} tone={tone} />}
      title={title}
      subtitle={detail}
      onPress={onPress}
    />
  );
}

export function ReservationAttentionRow({ reservation, now }) {
  const navigation = useNavigation();

  return (
    <AttentionRow
      {...describeReservationAttention(useLocale(), reservation, now)}
      onPress={() => navigation.navigate('ReservationDetail', { reservationId: reservation.id })}
    />
  );
}

export function VehicleAttentionRow({ vehicle }) {
  const navigation = useNavigation();

  return (
    <AttentionRow
      {...describeVehicleAttention(useLocale(), vehicle)}
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
    />
  );
}
