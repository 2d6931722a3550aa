import { useNavigation } from '@react-navigation/native';
import { preventLineBreaks } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { countByStatus } from '@redlane/common/map/clusters';
import { radii, spacing } from '@redlane/common/theme';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { StatusDot } from '../../components/map/MapPill';
import { Text } from '../../components/Text';
import { useNow } from '@redlane/common/hooks/useNow';
import { createStyles, useTheme } from '../../theme/ThemeProvider';

function UpdateAge({ query }) {
  const { t, formatAge } = useLocale();
  const styles = useStyles();
  const { colors } = useTheme();
  const now = useNow(1000);

  return (
    <View style={styles.age}>
      {query.isLoading && <ActivityIndicator aria-label={t('states.loading')} color={colors.textTertiary} />}
      {query.data && (
        <Text
          variant="caption"
          color="textTertiary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.ageText}
        >
          {t('liveMap.updated', { age: preventLineBreaks(formatAge(query.dataUpdatedAt, now)) })}
        </Text>
      )}
    </View>
  );
}

/** The legend. A chip shows only its status, and a second tap shows them all again. */
function StatusChips({ vehicles, selectedStatus, onChange }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { markerColors } = useTheme();

  const chips = Object.entries(countByStatus(vehicles)).map(([status, count]) => {
    if (status === 'retired' && count === 0 && status !== selectedStatus) return null;
    return (
      <Chip
        key={status}
        label={t(`status.${status}`)}
        count={count}
        leading={<StatusDot color={markerColors[status]} />}
        isSelected={status === selectedStatus}
        onPress={() => onChange(status === selectedStatus ? null : status)}
        style={styles.chip}
      />
    );
  });
  return <ChipRow>{chips}</ChipRow>;
}

/** The floating bar and legend, above the map and the list alike. */
export function LiveMapHeader({ query, status, onStatusChange, onShowList, onShowMap }) {
  const { t } = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const vehicles = query.data?.items ?? [];

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={[styles.bar, !onShowList && !onShowMap && styles.barWithoutToggle]}>
        <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={navigation.goBack} />
        <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t('liveMap.title')}
        </Text>
        <UpdateAge query={query} />
        {onShowList && <IconButton icon={List} label={t('liveMap.showList')} onPress={onShowList} />}
        {onShowMap && <IconButton icon={MapIcon} label={t('liveMap.showMap')} onPress={onShowMap} />}
      </View>
      {vehicles.length > 0 && (
        <StatusChips vehicles={vehicles} selectedStatus={status} onChange={onStatusChange} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  header: { gap: 2, pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadow,
  },
  barWithoutToggle: { paddingRight: spacing.lg },
  age: { flex: 1, alignItems: 'flex-end', paddingLeft: spacing.sm },
  ageText: { textAlign: 'right' },
  chip: { paddingHorizontal: 10, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
}));
