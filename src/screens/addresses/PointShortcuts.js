import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../theme/ThemeProvider';

/** The two ways to pick a place that has no address. They stay above the results and the keyboard. */
export function PointShortcuts({ onPoint, onChooseOnMap }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { location, links, map } = useDevice();
  const [locationStatus, setLocationStatus] = useState('idle');

  async function requestPosition() {
    if (locationStatus === 'pending') return;
    setLocationStatus('pending');
    try {
      const fix = await location.getCurrentPosition();
      setLocationStatus(fix ? 'idle' : 'denied');
      if (fix) onPoint({ lat: fix.lat, lng: fix.lng });
    } catch {
      setLocationStatus('failed');
    }
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={t(
            locationStatus === 'pending' ? 'addressPicker.locating' : 'addressPicker.useCurrentPosition',
          )}
          leading={<LocateFixed size={16} color={colors.primaryText} />}
          onPress={requestPosition}
        />
        {map.isAvailable() && (
          <Chip
            label={t('addressPicker.chooseOnMap')}
            leading={<MapIcon size={16} color={colors.primaryText} />}
            onPress={onChooseOnMap}
          />
        )}
      </ChipRow>
      {locationStatus === 'denied' && (
        <Notice
          isAnnounced
          message={t('addressPicker.locationDenied')}
          actionLabel={t('addressPicker.openSettings')}
          onAction={links.openSystemSettings}
          style={styles.notice}
        />
      )}
      {locationStatus === 'failed' && (
        <Notice isAnnounced message={t('addressPicker.locationFailed')} style={styles.notice} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs } });
