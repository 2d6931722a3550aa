import { useAbsenceForm } from '@redlane/common/forms/useAbsenceForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Info from 'lucide-react-native/icons/info';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { Notice } from '../../components/Notice';
import { usePersonChoices } from '../../hooks/useChoices';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { useOpenAffectedTrips } from '../fleet/useOpenAffectedTrips';

function DriverField() {
  const { t } = useLocale();
  const choices = usePersonChoices({ isDriver: true, active: true });
  const hasNoDriver = choices.search.q === '' && choices.query.data?.length === 0;

  return (
    <SelectField
      name="driverId"
      label={t('absence.driverId')}
      hint={hasNoDriver ? t('absenceForm.noDrivers') : undefined}
      {...choices}
    />
  );
}

export function AbsenceFormScreen({ navigation }) {
  const { t } = useLocale();
  const { schemaForm, saveValues } = useAbsenceForm({
    ...useToast(),
    onClose: navigation.goBack,
    openAffectedTrips: useOpenAffectedTrips(),
  });
  const submission = useFormSubmit(schemaForm, saveValues);

  return (
    <FormScreen submission={submission} submitLabel={t('absences.add')}>
      <DriverField />
      <FieldRow>
        <DateField name="fromDate" label={t('absence.fromDate')} />
        <DateField name="toDate" label={t('absence.toDate')} />
      </FieldRow>
      <Notice tone="neutral" icon={Info} message={t('absenceForm.explanation')} />
    </FormScreen>
  );
}
