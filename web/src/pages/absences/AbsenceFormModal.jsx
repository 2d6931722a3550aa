import { useAbsenceForm } from '@redlane/common/forms/useAbsenceForm';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Info } from 'lucide-react';
import { DateField } from '../../components/form/dateFields';
import { FieldRow } from '../../components/form/fields';
import { FormModal } from '../../components/form/FormModal';
import { PersonSelect, RecordField } from '../../components/form/RecordSelect';
import { Notice } from '../../components/Notice';
import { useToast } from '../../hooks/useToast';

export function AbsenceFormModal({ onClose, openAffectedTrips }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const { schemaForm, saveValues } = useAbsenceForm({ showSuccess, onClose, openAffectedTrips });
  const submission = useFormSubmit(schemaForm, saveValues);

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
