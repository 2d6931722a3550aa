import { NativeSelect } from '@mantine/core';
import { addMonthsToMonth, formatMonth, getLocalMonth, listMonths } from '@redlane/common/format/months';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useAccount } from '../hooks/useAccount';

const MIN_PAST_MONTH_COUNT = 12;

/**
 * Chooses a month, YYYY-MM, back to the organization's first. Firefox and Safari have no month input.
 * `emptyLabel` offers null under that name. Other props go to the input.
 */
export function MonthSelect({ value, onChange, emptyLabel, futureMonthCount = 0, ...inputProps }) {
  const locale = useLocale();
  const currentMonth = getLocalMonth(useNow(), locale.timeZone);
  const creationMonth = getLocalMonth(useAccount().organization.createdAt, locale.timeZone);
  const [firstMonth] = [creationMonth, addMonthsToMonth(currentMonth, -MIN_PAST_MONTH_COUNT)].sort();
  const months = listMonths(firstMonth, addMonthsToMonth(currentMonth, futureMonthCount));
  const offeredMonths = !value || months.includes(value) ? months : [value, ...months];
  const options = offeredMonths.map((month) => ({ value: month, label: formatMonth(locale, month) }));

  return (
    <NativeSelect
      {...inputProps}
      data={emptyLabel ? [{ value: '', label: emptyLabel }, ...options] : options}
      value={value ?? ''}
      onChange={({ target }) => onChange(target.value || null)}
    />
  );
}
