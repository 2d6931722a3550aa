import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Clock from 'lucide-react-native/icons/clock';
import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/play';
import { Button } from '../../components/Button';
import { useTripActions } from './useTripActions';

function describeEarliestStart({ t, getDate, formatDay, formatTime }, { earliestStartAt }) {
  const date = getDate(earliestStartAt);
  const time = formatTime(earliestStartAt);
  if (date === getDate()) return t('tripButton.availableAt', { time });
  return t('tripButton.availableOn', { day: formatDay(date), time });
}

/** The driver's one button for a reservation. It renders nothing when useTripActions has no `tripState`. */
export function TripButton({ reservation, style }) {
  const locale = useLocale();
  const { t } = locale;
  const { tripState, isBusy, startTrip, openTrip } = useTripActions(reservation);

  if (tripState === null) return null;
  if (tripState === 'running') {
    const label = t('tripButton.continue');
    return <Button variant="success" icon={Navigation} label={label} onPress={openTrip} style={style} />;
  }
  if (tripState === 'startable') {
    const label = t('reservationActions.start');
    return (
      <Button variant="success" icon={Play} label={label} isBusy={isBusy} onPress={startTrip} style={style} />
    );
  }

  const reason =
    tripState === 'early' ? describeEarliestStart(locale, reservation) : t('tripButton.endCurrentFirst');
  return <Button isDisabled icon={Clock} label={reason} style={style} />;
}
