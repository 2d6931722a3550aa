import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ReservationRow } from '../reservations/ReservationRow';

/** A few reservations under a title that opens the full list. */
export function ReservationRowsCard({ title, reservations, emptyTitle, emptyDetail, onOpenList }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openReservation = ({ id }) => navigation.navigate('ReservationDetail', { reservationId: id });

  return (
    <Card>
      <CardHeader title={title} aside={onOpenList && t('home.seeAll')} onPress={onOpenList} />
      {reservations.map((reservation) => (
        <ReservationRow key={reservation.id} reservation={reservation} onPress={openReservation} />
      ))}
      {reservations.length === 0 && (
        <ListRow leading={<IconTile icon={CalendarDays} />} title={emptyTitle} subtitle={emptyDetail} />
      )}
    </Card>
  );
}
