import { describeVehicleSuggestion } from '@redlane/common/format/assignment';
import { formatVehicleName, joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii, spacing } from '@redlane/common/theme';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { RadioMark } from '../../components/OptionCard';
import { PlateChip } from '../../components/PlateChip';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { CandidateWarnings } from './CandidateWarnings';

function Distance({ distanceKm }) {
  const { t, formatKilometers } = useLocale();
  const styles = useStyles();

  return (
    <View style={styles.distance}>
      {distanceKm !== null && (
        <Text variant="heading" isTabular>
          {formatKilometers(distanceKm)}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {t(distanceKm === null ? 'assignmentSheet.noPosition' : 'assignmentSheet.toPickup')}
      </Text>
    </View>
  );
}

/** An available vehicle. The children go inside its card, below the vehicle. */
export function VehicleOption({ vehicle, isSuggested, isAssigned, isSelected, onPress, children }) {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const { colors } = useTheme();
  const tag = joinDetails(
    isAssigned && t('assignmentSheet.current'),
    isSuggested && describeVehicleSuggestion(locale, vehicle),
  );

  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress(vehicle)}>
        {tag !== '' && (
          <Row gap={6} style={styles.tag}>
            {isSuggested && <Sparkles size={14} color={colors.primaryText} />}
            <Text
              variant="caption"
              weight="semibold"
              color={isSuggested ? 'primaryText' : 'textSecondary'}
              style={styles.grow}
            >
              {tag}
            </Text>
          </Row>
        )}
        <Row gap={spacing.md} style={styles.vehicle}>
          <RadioMark isSelected={isSelected} />
          <View style={styles.grow}>
            <Text weight="semibold">{formatVehicleName(vehicle)}</Text>
            <Row style={styles.details}>
              <PlateChip plate={vehicle.plate} />
              <Text variant="small" color="textSecondary">
                {joinDetails(t('fleet.seatCount', { count: vehicle.seats }), t(`fuel.${vehicle.fuel}`))}
              </Text>
            </Row>
          </View>
          <Distance distanceKm={vehicle.distanceKm} />
        </Row>
        <CandidateWarnings candidate={vehicle} />
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.inputBorder, overflow: 'hidden' },
  selectedCard: {
    margin: -1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  tag: { paddingHorizontal: spacing.md, paddingTop: spacing.md, marginBottom: -spacing.xs },
  vehicle: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  grow: { flex: 1 },
  details: { flexWrap: 'wrap', rowGap: 2, marginTop: 2 },
  distance: { alignItems: 'flex-end' },
}));
