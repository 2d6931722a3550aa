import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../locales/LocaleProvider';
import { getDefaultRecurrence, summarizeOccurrences } from './recurrence';

/**
 * Fills a reservation form's weekdays and end date when Repeat is first switched on.
 * `occurrences` is summarizeOccurrences', and null while Repeat is off.
 */
export function useRecurrence({ control, setValue, getValues }) {
  const { getDate } = useLocale();
  const [isRepeating, startAt, weekdays, endDate] = useWatch({
    control,
    name: ['isRepeating', 'startAt', 'weekdays', 'endDate'],
  });
  const firstDate = isRepeating && startAt ? getDate(startAt) : null;

  useEffect(() => {
    if (!firstDate || getValues('endDate')) return;
    for (const [name, value] of Object.entries(getDefaultRecurrence(firstDate))) setValue(name, value);
  }, [firstDate, getValues, setValue]);

  return { isRepeating, occurrences: firstDate && summarizeOccurrences(firstDate, { weekdays, endDate }) };
}
