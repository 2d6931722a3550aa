import { useNavigation } from '@react-navigation/native';
import { describeLiveVehicle } from '@redlane/common/format/positions';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import CarFront from 'lucide-react-native/icons/car-front';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import { Card, CardSection } from '../../components/Card';
import { CardAction, CardActions } from '../../components/CardActions';
import { useServerNow } from '../../hooks/useServerNow';
import { RouteStops } from '../../components/RouteStops';
import { TripProgress } from '../../components/TripProgress';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useTheme } from '../../theme/ThemeProvider';
import { VehicleSummary } from './VehicleSummary';

function TripStops({ reservation }) {
  const { t, formatTime } = useLocale();
  const { pickupAddress, destAddress, pickupReachedAt } = reservation;
  const aside = pickupReachedAt && t('liveMap.pickedUp', { time: formatTime(pickupReachedAt) });
  return <RouteStops pickup={{ address: pickupAddress, aside }} destination={{ address: destAddress }} />;
}

/** The selected vehicle, with its trip once `reservation` is loaded. */
export function LiveVehicleCard({ vehicle, reservation }) {
  const locale = useLocale();
  const { t } = locale;
  const { shadow } = useTheme();
  const navigation = useNavigation();
  const callPhone = usePhoneCall();
  const now = useServerNow(1000);
  const reservationId = vehicle.trip?.reservationId;
  const driverPhone = reservation?.driver?.phone;

  return (
    <Card style={{ boxShadow: shadow }}>
      <CardSection>
        <VehicleSummary vehicle={vehicle} details={describeLiveVehicle(locale, vehicle, now)} />
        {reservation && <TripProgress reservation={reservation} />}
        {reservation && <TripStops reservation={reservation} />}
      </CardSection>
      <CardActions>
        {Boolean(driverPhone) && (
          <CardAction icon={Phone} label={t('liveMap.call')} onPress={() => callPhone(driverPhone)} />
        )}
        <CardAction
          icon={CarFront}
          label={t('liveMap.vehicle')}
          onPress={() => navigation.push('VehicleDetail', { vehicleId: vehicle.id })}
        />
        {Boolean(reservationId) && (
          <CardAction
            icon={Route}
            label={t('liveMap.trip')}
            onPress={() => navigation.push('ReservationDetail', { reservationId })}
          />
        )}
      </CardActions>
    </Card>
  );
}
