import { useState } from 'react';
import { describeOccurrenceRefusal } from '../format/series';
import { useLocale } from '../locales/LocaleProvider';
import { useSaveReservation } from '../queries/reservations';
import {
  createReservationFormSchema,
  getNewReservationFormValues,
  getRebookingFormValues,
  getReservationFormValues,
} from '../schemas/reservations';
import { createSeriesFormSchema, SERIES_FORM_VALUES } from '../schemas/series';
import { mergeReservationEdits } from './reservationConflict';
import { createReservationSaver } from './reservationSaver';
import { useRecurrence } from './useRecurrence';
import { useSchemaForm } from './useSchemaForm';

function getInitialValues({ reservation, template, userId, canBookForOthers, canChooseClient }) {
  if (reservation) return getReservationFormValues(reservation);
  const values = template
    ? getRebookingFormValues(template, { canBookForOthers })
    : getNewReservationFormValues();
  return {
    ...values,
    // A template's client may date from before the organization became internal.
    clientId: canChooseClient ? values.clientId : null,
    // An edit reads null as "unchanged", and a retry can turn the creation into an edit.
    requesterId: values.requesterId ?? userId,
  };
}

/**
 * The form that edits `reservation`, books `template` again, or starts empty.
 * `saveValues` resolves to `{ reservation, seriesResult }`, or to null when the form itself shows why nothing was
 * saved. After a version conflict it holds both people's changes, and `conflict` is `{ currentReservation, changes }`.
 *
 * @param {{ reservation?, template?, userId, canBookForOthers, canChooseClient, createId }} options
 */
export function useReservationForm(options) {
  const { reservation, createId } = options;
  const locale = useLocale();
  const [initialValues] = useState(() => ({ ...getInitialValues(options), ...SERIES_FORM_VALUES }));
  const [saver] = useState(() => createReservationSaver(reservation, createId));
  const [conflict, setConflict] = useState(null);
  // An idempotency key covers one path, so a retry must not switch between a reservation and a series.
  const [isLocked, setIsLocked] = useState(false);
  const saveMutation = useSaveReservation(saver);
  const schemaForm = useSchemaForm(
    (t) =>
      createReservationFormSchema(t, conflict?.currentReservation ?? reservation).and(
        createSeriesFormSchema(t, locale.timeZone),
      ),
    initialValues,
  );
  const recurrence = { ...useRecurrence(schemaForm.form), isLocked };

  function mergeConflict(currentReservation) {
    const { values, changes } = mergeReservationEdits({
      baseReservation: saver.getBaseReservation(),
      currentReservation,
      typedValues: schemaForm.form.getValues(),
    });
    for (const [name, value] of Object.entries(values)) schemaForm.form.setValue(name, value);
    saver.setBaseReservation(currentReservation);
    setConflict({ currentReservation, changes });
  }

  function showOccurrenceRefusal(error) {
    const message = describeOccurrenceRefusal(locale, error);
    schemaForm.form.setError('scope', { message }, { shouldFocus: true });
  }

  async function saveValues(values) {
    try {
      return await saveMutation.mutateAsync(values);
    } catch (error) {
      if (error.isRetryable) setIsLocked(true);
      if (error.code === 'version_conflict') mergeConflict(error.details.currentReservation);
      else if (reservation && error.details?.occurrenceDate) showOccurrenceRefusal(error);
      else throw error;
      return null;
    }
  }

  return { schemaForm, saveValues, conflict, recurrence };
}
