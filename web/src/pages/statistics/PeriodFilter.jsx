import { Button, Divider, Popover, Stack, TextInput } from '@mantine/core';
import { getPeriodErrorCode, PRESET_NAMES } from '@redlane/common/format/periods';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CalendarDays, ChevronDown } from 'lucide-react';
import { useState } from 'react';
import { OptionButton } from '../../components/OptionButton';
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
    <Popover opened={isOpen} onChange={setIsOpen} position="bottom-start" shadow="md" trapFocus returnFocus>
      <Popover.Target>
        <Button
          variant="default"
          px="md"
          aria-label={t('statistics.period.label', { period: label })}
          leftSection={<CalendarDays size={16} />}
          rightSection={<ChevronDown size={14} />}
          onClick={() => setIsOpen(!isOpen)}
        >
          {label}
        </Button>
      </Popover.Target>
      <Popover.Dropdown p="xs" w={232}>
        <Stack gap={0}>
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
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}
