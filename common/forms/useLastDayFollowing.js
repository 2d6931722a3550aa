import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

/** Moves the form's `toDate` along when its `fromDate` passes it. */
export function useLastDayFollowing(form) {
  const fromDate = useWatch({ control: form.control, name: 'fromDate' });

  useEffect(() => {
    if (form.getValues('toDate') < fromDate) form.setValue('toDate', fromDate, { shouldValidate: true });
  }, [form, fromDate]);
}
