import { useLastDayFollowing } from '@redlane/common/forms/useLastDayFollowing';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCreateAbsence } from '@redlane/common/queries/absences';
import { usePeople } from '@redlane/common/queries/users';
import { createAbsenceFormSchema, getAbsenceFormValues } from '@redlane/common/schemas/absences';
import Info from 'lucide-react-native/icons/info';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { Notice } from '../../components/Notice';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSearchText } from '../../hooks/useSearchText';
import { useToast } from '../../hooks/useToast';
import { useOpenAffectedTrips } from '../fleet/useOpenAffectedTrips';

function DriverField() {
  const { t } = useLocale();
  const search = useSearchText();
  const driversQuery = usePeople({ isDriver: true, active: true, q: search.q });
  const drivers = driversQuery.data ?? [];
  const hasNoDriver = search.q === '' && driversQuery.data?.length === 0;

  return (
    <SelectField
      name="driverId"
      label={t('absence.driverId')}
      hint={hasNoDriver ? t('absenceForm.noDrivers') : undefined}
      options={drivers.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      query={driversQuery}
      search={search}
    />
  );
}

export function AbsenceFormScreen({ navigation }) {
  const { t, getDate } = useLocale();
  const { showSuccess } = useToast();
  const openAffectedTrips = useOpenAffectedTrips();
  const createMutation = useCreateAbsence();
  const schemaForm = useSchemaForm(createAbsenceFormSchema, getAbsenceFormValues(null, getDate()));
  useLastDayFollowing(schemaForm.form);

  const submission = useFormSubmit(schemaForm, async (values) => {
    const { driverId, driverName } = await createMutation.mutateAsync(values);
    showSuccess(t('absenceForm.added', { name: driverName }));
    navigation.goBack();
    await openAffectedTrips({ driverId });
  });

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
