import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../locales/LocaleProvider';
import { useCreateAbsence } from '../queries/absences';
import { createAbsenceFormSchema, getAbsenceFormValues } from '../schemas/absences';
import { useSchemaForm } from './useSchemaForm';

/** The form that adds an absence. Its `toDate` moves along when its `fromDate` passes it. */
export function useAbsenceForm({ showSuccess, onClose, openAffectedTrips }) {
  const { t, getDate } = useLocale();
  const createMutation = useCreateAbsence();
  const schemaForm = useSchemaForm(createAbsenceFormSchema, getAbsenceFormValues(null, getDate()));
  const { form } = schemaForm;
  const fromDate = useWatch({ control: form.control, name: 'fromDate' });

  useEffect(() => {
    if (form.getValues('toDate') < fromDate) form.setValue('toDate', fromDate, { shouldValidate: true });
  }, [form, fromDate]);

  async function saveValues(values) {
    const { driverId, driverName } = await createMutation.mutateAsync(values);
    showSuccess(t('absenceForm.added', { name: driverName }));
    onClose();
    await openAffectedTrips({ driverId });
  }

  return { schemaForm, saveValues };
}
