import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../theme/ThemeProvider';

export function CurrentPositionRow({ onPoint }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { location, links } = useDevice();
  const positionMutation = useMutation({ mutationFn: () => location.getCurrentPosition() });
  const isDenied = positionMutation.data === null;

  function requestPosition() {
    if (positionMutation.isPending) return;
    // The callback is skipped when the user has left this step meanwhile.
    positionMutation.mutate(undefined, {
      onSuccess: (fix) => fix && onPoint({ lat: fix.lat, lng: fix.lng }),
    });
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={LocateFixed} tone="info" />}
        title={t(positionMutation.isPending ? 'addressPicker.locating' : 'addressPicker.useCurrentPosition')}
        trailing={positionMutation.isPending ? <ActivityIndicator color={colors.textTertiary} /> : undefined}
        onPress={requestPosition}
      />
      {isDenied && (
        <Notice
          message={t('addressPicker.locationDenied')}
          actionLabel={t('addressPicker.openSettings')}
          onAction={links.openSystemSettings}
          style={styles.notice}
        />
      )}
      {positionMutation.isError && (
        <Notice message={t('addressPicker.locationFailed')} style={styles.notice} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs } });
