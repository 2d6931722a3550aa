import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights, radii, spacing } from '@redlane/common/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles, useTheme } from '../../theme/ThemeProvider';

const UNKNOWN_COUNT = '–';

/** A solid tile of Home. `count` is undefined while it is unknown; `total` follows it after a slash. */
export function Tile({ title, count, total, note, isPrimary, isLoading, onPress }) {
  const { formatNumber } = useLocale();
  const styles = useStyles();
  const { colors } = useTheme();
  const countText = count === undefined ? UNKNOWN_COUNT : formatNumber(count);
  const totalText = total === undefined ? '' : ` / ${formatNumber(total)}`;

  return (
    <Touchable
      aria-label={title}
      aria-valuetext={joinDetails(countText + totalText, note)}
      onPress={() => onPress()}
      style={[styles.tile, isPrimary && styles.primaryTile]}
    >
      <Row gap={0}>
        <Text variant="small" weight="semibold" color="onSolid" style={styles.title}>
          {title}
        </Text>
        <ChevronRight size={16} color={colors.onSolid} style={styles.chevron} />
      </Row>
      <Row isSpread gap={spacing.xs} style={styles.figures}>
        {isLoading ? (
          <View style={[styles.skeleton, isPrimary && styles.primaryInset]} />
        ) : (
          <Text variant="display" color="onSolid" isTabular>
            {countText}
            <Text variant="heading" color="onSolidSecondary">
              {totalText}
            </Text>
          </Text>
        )}
        {Boolean(note) && (
          <View style={[styles.note, isPrimary && styles.primaryInset]}>
            <Text variant="caption" weight="medium" color="onSolid" numberOfLines={1}>
              {note}
            </Text>
          </View>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: heights.tile,
    justifyContent: 'space-between',
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.slate,
  },
  primaryTile: { backgroundColor: colors.primary },
  title: { flex: 1 },
  chevron: { marginRight: -spacing.xs },
  figures: { flexWrap: 'wrap' },
  note: {
    minHeight: heights.badge,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.slateRaised,
  },
  skeleton: {
    width: 44,
    height: 24,
    marginVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.slateRaised,
  },
  primaryInset: { backgroundColor: colors.primaryDeep },
}));
