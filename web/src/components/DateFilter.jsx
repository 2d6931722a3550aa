import { TextInput } from '@mantine/core';
import { addDaysToDate } from '@redlane/common/format/calendar';
import { formatMonth } from '@redlane/common/format/months';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { MonthSelect } from './MonthSelect';
import { CalendarPopover, OptionButton } from './CalendarPopover';

const SHORTCUT_DAY_OFFSETS = [0, 1, -1];
const FUTURE_MONTH_COUNT = 3;

/**
 * `value` is a calendar date in the organization's time zone, or null for any date.
 * With `onMonthChange`, a whole `month` can be chosen in its place.
 */
export function DateFilter({ value, onChange, month, onMonthChange }) {
  const locale = useLocale();
  const { t, getDate, formatRelativeDay } = locale;
  const [isOpen, setIsOpen] = useState(false);
  const shortcutDates = [null, ...SHORTCUT_DAY_OFFSETS.map((offset) => addDaysToDate(getDate(), offset))];
  const describeDate = (date) => (date ? formatRelativeDay(date) : t('reservationList.anyDate'));
  const isSelected = (date) => !month && date === value;

  function selectShortcut(date) {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <CalendarPopover
      text={month ? formatMonth(locale, month) : describeDate(value)}
      width={208}
      isOpen={isOpen}
      onOpenChange={setIsOpen}
    >
      {shortcutDates.map((date) => (
        <OptionButton key={date ?? 'any'} isSelected={isSelected(date)} onClick={() => selectShortcut(date)}>
          {describeDate(date)}
        </OptionButton>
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
      {onMonthChange && (
        <MonthSelect
          mx="sm"
          mb="sm"
          label={t('monthFilter.label')}
          emptyLabel={t('monthFilter.none')}
          futureMonthCount={FUTURE_MONTH_COUNT}
          value={month}
          onChange={onMonthChange}
        />
      )}
    </CalendarPopover>
  );
}
