import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import X from 'lucide-react-native/icons/x';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { createStyles, useTheme } from '../../theme/ThemeProvider';

/** A chip for each filter, which removes it. An id from the route's params takes its name from `firstMatch`. */
export function ActiveFilters({ listFilters: { filters, filterLabels, applyFilters }, firstMatch }) {
  const { t, formatRelativeDay } = useLocale();
  const styles = useStyles();
  const { colors } = useTheme();
  const activeFilters = Object.entries(filters).filter(([, value]) => value);
  if (activeFilters.length === 0) return null;

  function getFilterLabel(name, value) {
    if (name === 'date') return formatRelativeDay(value);
    if (name === 'seriesId') return t('series.filter');
    const matchLabels = { driverId: firstMatch?.driver?.displayName, vehicleId: firstMatch?.vehicle?.plate };
    return filterLabels[value] ?? matchLabels[name] ?? t(`reservation.fields.${name}`);
  }

  return (
    <Row style={styles.row}>
      {activeFilters.map(([name, value]) => (
        <Chip
          key={name}
          label={getFilterLabel(name, value)}
          accessibilityHint={t('actions.clear')}
          trailing={<X size={14} color={colors.textSecondary} />}
          onPress={() => applyFilters({ ...filters, [name]: null })}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexWrap: 'wrap', paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  chip: { maxWidth: '100%', backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
}));
