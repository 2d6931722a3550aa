import { useState } from 'react';
import { useSaveReservation } from '../queries/reservations';
import {
  createReservationFormSchema,
  getNewReservationFormValues,
  getRebookingFormValues,
  getReservationFormValues,
} from '../schemas/reservations';
import { mergeReservationEdits } from './reservationConflict';
import { createReservationSaver } from './reservationSaver';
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
 * `saveValues` resolves to the saved reservation. After a version conflict it resolves to null: the form then holds
 * both people's changes, and `conflict` is `{ currentReservation, changes }`.
 *
 * @param {{ reservation?, template?, userId, canBookForOthers, canChooseClient, createId }} options
 */
export function useReservationForm(options) {
  const { reservation, createId } = options;
  const [initialValues] = useState(() => getInitialValues(options));
  const [saver] = useState(() => createReservationSaver(reservation, createId));
  const [conflict, setConflict] = useState(null);
  const saveMutation = useSaveReservation(saver);
  const schemaForm = useSchemaForm(
    (t) => createReservationFormSchema(t, conflict?.currentReservation ?? reservation),
    initialValues,
  );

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

  async function saveValues(values) {
    try {
      return await saveMutation.mutateAsync(values);
    } catch (error) {
      if (error.code !== 'version_conflict') throw error;
      mergeConflict(error.details.currentReservation);
      return null;
    }
  }

  return { schemaForm, saveValues, conflict };
}
