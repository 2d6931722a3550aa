import '@mantine/dates/styles.css';
import 'dayjs/locale/fr';
import { DateInput as MantineDateInput, DatePicker } from '@mantine/dates';
import { formatNumericDate, MAX_DATE, MIN_DATE, parseNumericDate } from '@redlane/common/format/numericDates';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CalendarDays } from 'lucide-react';
import { useState } from 'react';
import classes from './dateInputs.module.css';

// The browser's own date inputs follow its language instead of the user's, and so may put the month first.

const CONTROL_NAMES = [
  'previousMonth',
  'nextMonth',
  'previousYear',
  'nextYear',
  'previousDecade',
  'nextDecade',
];

function useCalendarProps() {
  const { t, language, getDate } = useLocale();
  const today = getDate();

  return {
    locale: language,
    minDate: MIN_DATE,
    maxDate: MAX_DATE,
    weekendDays: [],
    ariaLabels: Object.fromEntries(CONTROL_NAMES.map((name) => [name, t(`calendar.${name}`)])),
    getDayProps: (date) => ({ 'aria-current': date === today ? 'date' : undefined }),
    classNames: { day: classes.day },
  };
}

/** A month to pick a day from. `value` is a calendar date (YYYY-MM-DD) or null. */
export function Calendar({ value, onChange }) {
  const { getDate } = useLocale();
  return (
    <DatePicker {...useCalendarProps()} defaultDate={value ?? getDate()} value={value} onChange={onChange} />
  );
}

/** A date that is typed day first or picked. `value` is null while the text is not a date. Other props go to the input. */
export function DateInput({ value, onChange, popoverProps, ...props }) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  // Mantine keeps the last valid date, which a form would then submit under another text.
  function clearInvalidDate({ target }) {
    if (!parseNumericDate(target.value)) onChange(null);
  }

  return (
    <MantineDateInput
      {...useCalendarProps()}
      valueFormat={formatNumericDate}
      dateParser={parseNumericDate}
      placeholder={t('calendar.placeholder')}
      leftSection={<CalendarDays size={16} />}
      leftSectionPointerEvents="none"
      popoverProps={{
        shadow: 'md',
        onOpen: () => setIsOpen(true),
        onClose: () => setIsOpen(false),
        ...popoverProps,
      }}
      // Escape then closes the calendar, and not the dialog around it.
      data-mantine-stop-propagation={isOpen || undefined}
      value={value}
      onChange={onChange}
      onInput={clearInvalidDate}
      {...props}
    />
  );
}
