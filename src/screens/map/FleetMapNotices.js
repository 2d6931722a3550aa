import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { getVehiclePoint } from '@redlane/common/map/positions';
import { radii, spacing } from '@redlane/common/theme';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryErrorNotice } from '../../components/QueryError';
import { useIsOffline } from '../../hooks/useRuntime';
import { createStyles, useTheme } from '../../theme/ThemeProvider';

/** Fills the space under the header, and says there what the markers cannot: old data and missing vehicles. */
export function FleetMapNotices({ query, vehicles, onShowList }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const missingCount = vehicles.filter((vehicle) => !getVehiclePoint(vehicle)).length;
  const hasMarkers = missingCount < vehicles.length;

  return (
    <View style={styles.notices}>
      {isOffline && (
        <View style={styles.banner}>
          <OfflineBanner dataUpdatedAt={query.dataUpdatedAt} />
        </View>
      )}
      <QueryErrorNotice query={query} />
      {missingCount > 0 && !hasMarkers && (
        <Card>
          <ListRow
            leading={<IconTile icon={MapPinOff} />}
            title={t('liveMap.noPositionsTitle')}
            subtitle={t('liveMap.noPositionsMessage')}
            onPress={onShowList}
          />
        </Card>
      )}
      {missingCount > 0 && hasMarkers && (
        <Chip
          label={t('liveMap.withoutPosition', { count: missingCount })}
          leading={<MapPinOff size={14} color={colors.textSecondary} />}
          onPress={onShowList}
          style={styles.missing}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notices: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 2,
    pointerEvents: 'box-none',
  },
  banner: { borderRadius: radii.card, overflow: 'hidden' },
  missing: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
