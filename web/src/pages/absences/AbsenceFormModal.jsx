import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useLastDayFollowing } from '@redlane/common/forms/useLastDayFollowing';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCreateAbsence } from '@redlane/common/queries/absences';
import { createAbsenceFormSchema, getAbsenceFormValues } from '@redlane/common/schemas/absences';
import { Info } from 'lucide-react';
import { DateField } from '../../components/form/dateFields';
import { FieldRow } from '../../components/form/fields';
import { FormModal } from '../../components/form/FormModal';
import { PersonSelect, RecordField } from '../../components/form/RecordSelect';
import { Notice } from '../../components/Notice';
import { useToast } from '../../hooks/useToast';

export function AbsenceFormModal({ onClose, openAffectedTrips }) {
  const { t, getDate } = useLocale();
  const { showSuccess } = useToast();
  const createMutation = useCreateAbsence();
  const schemaForm = useSchemaForm(createAbsenceFormSchema, getAbsenceFormValues(null, getDate()));
  useLastDayFollowing(schemaForm.form);

  const submission = useFormSubmit(schemaForm, async (values) => {
    const { driverId, driverName } = await createMutation.mutateAsync(values);
    showSuccess(t('absenceForm.added', { name: driverName }));
    onClose();
    await openAffectedTrips({ driverId });
  });

  return (
    <FormModal
      title={t('absenceForm.title')}
      size="md"
      submission={submission}
      submitLabel={t('absences.add')}
      onClose={onClose}
    >
      <RecordField
        component={PersonSelect}
        name="driverId"
        label={t('absence.driverId')}
        filters={{ isDriver: true, active: true }}
        data-autofocus
      />
      <FieldRow>
        <DateField name="fromDate" label={t('absence.fromDate')} />
        <DateField name="toDate" label={t('absence.toDate')} />
      </FieldRow>
      <Notice role="note" tone="neutral" icon={Info} message={t('absenceForm.explanation')} />
    </FormModal>
  );
}
