import { Button, Divider, Stack, TextInput } from '@mantine/core';
import { getPeriodErrorCode, PRESET_NAMES } from '@redlane/common/format/periods';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { CalendarPopover, OptionButton } from '../../components/CalendarPopover';
import { MAX_DATE, MIN_DATE } from './useStatisticsFilters';

function CustomPeriodForm({ initialPeriod, onSubmit }) {
  const { t } = useLocale();
  const [period, setPeriod] = useState(initialPeriod);
  const [errorCode, setErrorCode] = useState(null);

  function submitPeriod(event) {
    event.preventDefault();
    const newErrorCode = getPeriodErrorCode(period);
    setErrorCode(newErrorCode);
    if (!newErrorCode) onSubmit(period);
  }

  const getInputProps = (name) => ({
    type: 'date',
    required: true,
    withAsterisk: false,
    min: MIN_DATE,
    max: MAX_DATE,
    label: t(`statistics.period.${name}`),
    value: period[name],
    onChange: ({ target }) => setPeriod({ ...period, [name]: target.value }),
  });

  return (
    <Stack
      component="form"
      aria-label={t('statistics.period.custom')}
      gap="sm"
      p="sm"
      onSubmit={submitPeriod}
    >
      <TextInput {...getInputProps('fromDate')} />
      <TextInput {...getInputProps('toDate')} error={errorCode && t(`fieldErrors.${errorCode}`)} />
      <Button type="submit" variant="default" mt="xs">
        {t('statistics.period.apply')}
      </Button>
    </Stack>
  );
}

/** `filters` comes from useStatisticsFilters. */
export function PeriodFilter({ filters: { presetName, period, selectPreset, selectCustomPeriod } }) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`statistics.period.${presetName ?? 'custom'}`);

  function selectAndClose(selectValue, value) {
    selectValue(value);
    setIsOpen(false);
  }

  return (
    <CalendarPopover
      text={label}
      width={232}
      isOpen={isOpen}
      onOpenChange={setIsOpen}
      aria-label={t('statistics.period.label', { period: label })}
    >
      {PRESET_NAMES.map((name) => (
        <OptionButton
          key={name}
          isSelected={name === presetName}
          onClick={() => selectAndClose(selectPreset, name)}
        >
          {t(`statistics.period.${name}`)}
        </OptionButton>
      ))}
      <Divider my="xs" />
      <CustomPeriodForm
        initialPeriod={period}
        onSubmit={(newPeriod) => selectAndClose(selectCustomPeriod, newPeriod)}
      />
    </CalendarPopover>
  );
}
