import {
  describeDriverSchedule,
  describeUnavailableReason,
  describeWarning,
} from '@redlane/common/format/assignment';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCandidates } from '@redlane/common/queries/assignment';
import { heights, spacing } from '@redlane/common/theme';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { PickerSheet } from '../../components/PickerSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSearchText } from '../../hooks/useSearchText';
import { createStyles } from '../../theme/ThemeProvider';
import { CandidateWarnings } from './CandidateWarnings';

/** A driver as an option of a PickerSheet or an OptionCard: their day and warnings, or why they are unavailable. */
export function buildDriverOption(locale, driver, reservation) {
  const isDisabled = driver.unavailableReason !== null;
  const warnings = driver.warnings.map((warning) => describeWarning(locale, driver, warning));
  const description = isDisabled
    ? describeUnavailableReason(locale, 'driver', driver, reservation)
    : joinDetails(...warnings, describeDriverSchedule(locale, driver, reservation));
  return { value: driver.id, label: driver.displayName, description, isDisabled, driver };
}

export function DriverPicker({ reservation, selectedDriver, onSelect, onClose }) {
  const locale = useLocale();
  const search = useSearchText();
  const query = useCandidates(reservation.id, { q: search.q });

  return (
    <PickerSheet
      title={locale.t('assignmentSheet.drivers')}
      options={(query.data?.drivers ?? []).map((driver) => buildDriverOption(locale, driver, reservation))}
      selectedValue={selectedDriver?.id}
      query={query}
      search={search}
      onSelect={(option) => onSelect(option.driver)}
      onClose={onClose}
    />
  );
}

/** The selected driver, inside the selected vehicle's card. `driver` is undefined when none is free. */
export function SelectedDriver({ reservation, driver, onChange }) {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const name = driver?.displayName ?? t('assignmentSheet.noDriver');

  return (
    <>
      <Touchable
        aria-label={t('assignmentSheet.changeDriver')}
        aria-valuetext={name}
        onPress={() => onChange()}
        style={styles.row}
      >
        {driver && <Avatar name={name} size={24} variant="solid" />}
        <View style={styles.texts}>
          <Text weight="semibold">{name}</Text>
          {driver && (
            <Text variant="caption" color="textSecondary">
              {describeDriverSchedule(locale, driver, reservation)}
            </Text>
          )}
        </View>
        <Text variant="small" weight="semibold" color="primaryText">
          {t(driver ? 'assignmentSheet.change' : 'assignmentSheet.showAll')}
        </Text>
      </Touchable>
      {driver && <CandidateWarnings candidate={driver} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: heights.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1 },
}));
