import { Button, Popover, Stack, TextInput } from '@mantine/core';
import { addDaysToDate } from '@redlane/common/format/calendar';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CalendarDays, Check, ChevronDown } from 'lucide-react';
import { useState } from 'react';

const SHORTCUT_DAY_OFFSETS = [0, 1, -1];

/** `value` is a calendar date in the organization's time zone, or null for any date. */
export function DateFilter({ value, onChange }) {
  const { t, getDate, formatRelativeDay } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const shortcutDates = [null, ...SHORTCUT_DAY_OFFSETS.map((offset) => addDaysToDate(getDate(), offset))];
  const describeDate = (date) => (date ? formatRelativeDay(date) : t('reservationList.anyDate'));

  function selectShortcut(date) {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <Popover opened={isOpen} onChange={setIsOpen} position="bottom-start" shadow="md" trapFocus returnFocus>
      <Popover.Target>
        <Button
          variant="default"
          px="md"
          leftSection={<CalendarDays size={16} />}
          rightSection={<ChevronDown size={14} />}
          onClick={() => setIsOpen(!isOpen)}
        >
          {describeDate(value)}
        </Button>
      </Popover.Target>
      <Popover.Dropdown p="xs" w={208}>
        <Stack gap={0}>
          {shortcutDates.map((date) => (
            <Button
              key={date ?? 'any'}
              variant="default"
              bd={0}
              px="sm"
              fw={500}
              justify="space-between"
              rightSection={date === value ? <Check size={16} /> : <span />}
              aria-pressed={date === value}
              onClick={() => selectShortcut(date)}
            >
              {describeDate(date)}
            </Button>
          ))}
          <TextInput
            type="date"
            m="sm"
            min="2000-01-01"
            max="2199-12-31"
            label={t('reservationTable.otherDate')}
            defaultValue={value ?? ''}
            onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
            onKeyDown={({ key }) => key === 'Enter' && setIsOpen(false)}
          />
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}
