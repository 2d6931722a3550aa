import { getFirstName } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { getStops } from '@redlane/common/map/travel';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

/** Navigate and Call, which open the phone's own apps. */
export function TripLinkButtons({ reservation }) {
  const { t } = useLocale();
  const { links } = useDevice();
  const { showWarning } = useToast();
  const callPhone = usePhoneCall();
  const [isChoosingStop, setIsChoosingStop] = useState(false);
  const { pickup, destination } = getStops(reservation);
  const { requester } = reservation;
  const canCall = Boolean(requester.phone) && requester.id !== reservation.driverId;

  async function openDirections({ lat, lng }) {
    setIsChoosingStop(false);
    await links.openDirections({ lat, lng }).catch(() => showWarning(t('activeTrip.noMapsApp')));
  }

  // The pickup is never detected without a position, or when it happens elsewhere, so until then the driver chooses.
  function navigateToNextStop() {
    if (reservation.pickupReachedAt) openDirections(destination);
    else setIsChoosingStop(true);
  }

  return (
    <>
      <Row style={styles.row}>
        <Button
          variant="secondary"
          icon={Navigation}
          label={t('activeTrip.navigate')}
          onPress={navigateToNextStop}
          style={styles.button}
        />
        {canCall && (
          <Button
            variant="secondary"
            icon={Phone}
            label={t('activeTrip.call', { name: getFirstName(requester.displayName) })}
            onPress={() => callPhone(requester.phone)}
            style={styles.button}
          />
        )}
      </Row>
      {isChoosingStop && (
        <Sheet title={t('activeTrip.navigateTitle')} onClose={() => setIsChoosingStop(false)}>
          <ListRow
            leading={<IconTile icon={MapPin} tone="success" />}
            title={t('map.pickup')}
            subtitle={pickup.address}
            onPress={() => openDirections(pickup)}
          />
          <ListRow
            leading={<IconTile icon={Flag} tone="danger" />}
            title={t('map.destination')}
            subtitle={destination.address}
            onPress={() => openDirections(destination)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' }, button: { flexGrow: 1, flexShrink: 1 } });
