import { Chip, Group, Input, Stack, Text } from '@mantine/core';
import { describeOccurrences, listWeekdayOptions } from '@redlane/common/format/series';
import { toggleWeekday } from '@redlane/common/forms/recurrence';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { DateField } from '../../../components/form/dateFields';
import { SwitchField, useInputProps } from '../../../components/form/fields';
import classes from './RepeatFields.module.css';

function WeekdaysField() {
  const locale = useLocale();
  const label = locale.t('series.weekdays');
  const { value: weekdays, onChange, error } = useInputProps('weekdays', { label });

  return (
    <Input.Wrapper label={label} labelElement="div" error={error}>
      <Group role="group" aria-label={label} gap={4} wrap="nowrap">
        {listWeekdayOptions(locale).map((option) => (
          <Chip
            key={option.value}
            aria-label={option.fullLabel}
            classNames={{ label: classes.day, iconWrapper: classes.checkIcon }}
            checked={weekdays.includes(option.value)}
            onChange={() => onChange(toggleWeekday(weekdays, option.value))}
          >
            {option.label}
          </Chip>
        ))}
      </Group>
    </Input.Wrapper>
  );
}

/** `recurrence` comes from useReservationForm. */
export function RepeatFields({ recurrence: { isRepeating, isLocked, occurrences } }) {
  const locale = useLocale();
  const { t } = locale;

  return (
    <Stack gap="sm">
      <SwitchField name="isRepeating" label={t('series.repeat')} disabled={isLocked} />
      {isRepeating && (
        <Group gap="md" align="flex-start">
          <WeekdaysField />
          <DateField name="endDate" label={t('series.endDate')} flex={1} miw={150} />
        </Group>
      )}
      {occurrences && (
        <Text role="status" size="xs" c="dimmed">
          {describeOccurrences(locale, occurrences)}
        </Text>
      )}
    </Stack>
  );
}
