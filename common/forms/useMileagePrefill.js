import { useRef } from 'react';

/**
 * Returns a function that fills a report form's `mileageStartKm` from a reservation's vehicle, unless the user
 * has typed one.
 *
 * @param {string} initialPrefill The field's initial value when it came from a vehicle, else ''.
 */
export function useMileagePrefill(form, initialPrefill) {
  const prefillRef = useRef(initialPrefill);

  return function prefillMileage(reservation) {
    if (!['', prefillRef.current].includes(form.getValues('mileageStartKm'))) return;
    prefillRef.current = String(reservation?.vehicle?.mileageKm ?? '');
    form.setValue('mileageStartKm', prefillRef.current);
  };
}
