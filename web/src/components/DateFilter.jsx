import { addDaysToDate } from '@redlane/common/format/calendar';
import { formatMonth } from '@redlane/common/format/months';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { CalendarPopover, OptionButton } from './CalendarPopover';
import { Calendar } from './form/dateInputs';
import { MonthSelect } from './MonthSelect';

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

  function selectDate(date) {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <CalendarPopover
      text={month ? formatMonth(locale, month) : describeDate(value)}
      aside={<Calendar value={value} onChange={selectDate} />}
      isOpen={isOpen}
      onOpenChange={setIsOpen}
    >
      {shortcutDates.map((date) => (
        <OptionButton key={date ?? 'any'} isSelected={isSelected(date)} onClick={() => selectDate(date)}>
          {describeDate(date)}
        </OptionButton>
      ))}
      {onMonthChange && (
        <MonthSelect
          m="sm"
          mt="auto"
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
