import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useTripActions } from './useTripActions';

function describeEarliestStart({ t, getDate, formatDay, formatTime }, { earliestStartAt }) {
  const date = getDate(earliestStartAt);
  const time = formatTime(earliestStartAt);
  if (date === getDate()) return t('tripButton.availableAt', { time });
  return t('tripButton.availableOn', { day: formatDay(date), time });
}

/** The driver's buttons for a reservation. It renders nothing when useTripActions has no `tripState`. */
export function TripButton({ reservation }) {
  const locale = useLocale();
  const { t } = locale;
  const { tripState, isBusy, startTrip, endTrip, openTrip } = useTripActions(reservation);

  if (tripState === null) return null;
  if (tripState === 'running') {
    return (
      <Row style={styles.row}>
        <Button
          variant="secondary"
          icon={Flag}
          label={t('activeTrip.end')}
          isBusy={isBusy}
          onPress={endTrip}
          style={styles.button}
        />
        <Button
          variant="success"
          icon={Navigation}
          label={t('tripButton.continue')}
          onPress={openTrip}
          style={styles.button}
        />
      </Row>
    );
  }
  if (tripState === 'startable') {
    const label = t('reservationActions.start');
    return <Button variant="success" icon={Play} label={label} isBusy={isBusy} onPress={startTrip} />;
  }

  const reason =
    tripState === 'early' ? describeEarliestStart(locale, reservation) : t('tripButton.endCurrentFirst');
  return <Button isDisabled icon={Clock} label={reason} />;
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap' }, button: { flexGrow: 1, flexShrink: 1 } });
