import { describeOccurrences, listWeekdayOptions } from '@redlane/common/format/series';
import { toggleWeekday } from '@redlane/common/forms/recurrence';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights, radii, spacing } from '@redlane/common/theme';
import { useWindowDimensions, View } from 'react-native';
import { DateField } from '../../components/form/DateField';
import { Field } from '../../components/form/Field';
import { SwitchField } from '../../components/form/SwitchField';
import { useFormField } from '../../components/form/useFormField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/ThemeProvider';

const MIN_DAY_WIDTH = 40;

function WeekdaysField() {
  const locale = useLocale();
  const styles = useStyles();
  const flexBasis = MIN_DAY_WIDTH * useWindowDimensions().fontScale;
  const { value: weekdays, setValue, errorMessage, containerRef } = useFormField('weekdays');

  return (
    <Field ref={containerRef} label={locale.t('series.weekdays')} errorMessage={errorMessage}>
      <View style={styles.row}>
        {listWeekdayOptions(locale).map(({ value, label, fullLabel }) => {
          const isChecked = weekdays.includes(value);
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-label={fullLabel}
              aria-checked={isChecked}
              hitSlop={spacing.xs / 2}
              onPress={() => setValue(toggleWeekday(weekdays, value))}
              style={[styles.day, { flexBasis }, isChecked && styles.checkedDay]}
            >
              <Text variant="small" weight="semibold" color={isChecked ? 'card' : 'textSecondary'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

/** `recurrence` comes from useReservationForm. */
export function RepeatFields({ recurrence: { isRepeating, isLocked, occurrences } }) {
  const locale = useLocale();
  const { t } = locale;

  return (
    <>
      <SwitchField
        name="isRepeating"
        label={t('series.repeat')}
        description={t('series.repeatHint')}
        isDisabled={isLocked}
      />
      {isRepeating && (
        <>
          <WeekdaysField />
          <DateField
            name="endDate"
            label={t('series.endDate')}
            hint={occurrences && describeOccurrences(locale, occurrences)}
          />
        </>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The days wrap under large text.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  day: {
    flexGrow: 1,
    minHeight: heights.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  checkedDay: { borderColor: colors.text, backgroundColor: colors.text },
}));
