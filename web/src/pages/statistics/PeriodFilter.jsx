import { Button, Stack } from '@mantine/core';
import { getPeriodErrorCode, PRESET_NAMES } from '@redlane/common/format/periods';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { CalendarPopover, OptionButton } from '../../components/CalendarPopover';
import { DateInput } from '../../components/form/dateInputs';

function CustomPeriodForm({ initialPeriod, onSubmit }) {
  const { t } = useLocale();
  const [period, setPeriod] = useState(initialPeriod);
  const [errorCode, setErrorCode] = useState(null);

  function submitPeriod(event) {
    event.preventDefault();
    const newErrorCode = period.fromDate && period.toDate ? getPeriodErrorCode(period) : 'period_incomplete';
    setErrorCode(newErrorCode);
    if (!newErrorCode) onSubmit(period);
  }

  const getInputProps = (name) => ({
    // In a portal, a click on the calendar would close the filter around it.
    popoverProps: { position: 'right-start', withinPortal: false },
    label: t(`statistics.period.${name}`),
    value: period[name],
    onChange: (date) => setPeriod({ ...period, [name]: date }),
  });

  return (
    <Stack
      component="form"
      aria-label={t('statistics.period.custom')}
      gap="sm"
      p="sm"
      w={208}
      onSubmit={submitPeriod}
    >
      <DateInput {...getInputProps('fromDate')} />
      <DateInput {...getInputProps('toDate')} error={errorCode && t(`fieldErrors.${errorCode}`)} />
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
      aside={
        <CustomPeriodForm
          initialPeriod={period}
          onSubmit={(newPeriod) => selectAndClose(selectCustomPeriod, newPeriod)}
        />
      }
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
    </CalendarPopover>
  );
}
