import { FUEL_VALUES, LIMITS, VEHICLE_BASE_STATUS_VALUES } from '@redlane/common/api/generated/constants';
import { useVehicleForm } from '@redlane/common/forms/useVehicleForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SelectField } from '../../components/form/SelectField';
import { StepperField } from '../../components/form/StepperField';
import { TextField } from '../../components/form/TextField';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';
import { AddressField } from '../addresses/AddressField';
import { useOpenAffectedTrips } from './useOpenAffectedTrips';

/** Edits `route.params.vehicle`, or adds a vehicle without it. */
export function VehicleFormScreen({ navigation, route }) {
  const vehicle = route.params?.vehicle;
  const { t } = useLocale();
  const { schemaForm, saveValues } = useVehicleForm(vehicle, {
    ...useToast(),
    onClose: navigation.goBack,
    openAffectedTrips: useOpenAffectedTrips(),
  });
  const submission = useFormSubmit(schemaForm, saveValues);

  return (
    <FormScreen submission={submission} submitLabel={t(vehicle ? 'actions.save' : 'fleet.add')}>
      {vehicle && <ScreenHeader title={t('vehicleForm.editTitle')} />}
      <TextField name="plate" label={t('vehicle.plate')} autoCapitalize="characters" autoCorrect={false} />
      <FieldRow>
        <TextField name="make" label={t('vehicle.make')} autoCapitalize="words" autoCorrect={false} />
        <TextField name="model" label={t('vehicle.model')} autoCapitalize="words" autoCorrect={false} />
      </FieldRow>
      <FieldRow>
        <TextField name="year" label={t('vehicle.year')} inputMode="numeric" />
        <SelectField
          name="fuel"
          label={t('vehicle.fuel')}
          options={FUEL_VALUES.map((value) => ({ value, label: t(`fuel.${value}`) }))}
        />
      </FieldRow>
      <StepperField
        name="seats"
        label={t('vehicle.seats')}
        hint={t('vehicleForm.seatsHint')}
        min={1}
        max={LIMITS.maxSeats}
      />
      <TextField name="mileageKm" label={t('vehicle.mileageKm')} inputMode="numeric" unit={t('units.km')} />
      <FieldRow>
        <DateField name="nextServiceDate" label={t('vehicle.nextServiceDate')} isOptional />
        <DateField name="insuranceExpiry" label={t('vehicle.insuranceExpiry')} isOptional />
      </FieldRow>
      <SegmentedField
        name="status"
        label={t('vehicle.status')}
        options={VEHICLE_BASE_STATUS_VALUES.map((value) => ({ value, label: t(`status.${value}`) }))}
      />
      {vehicle?.status !== 'in_use' && (
        <AddressField
          name="parkedAt"
          label={t('vehicle.parkedAt')}
          hint={t('vehicleForm.parkedAtHint')}
          placeholder={t(vehicle?.lastSeenAt ? 'vehicleForm.keepPosition' : 'form.notSet')}
          isOptional
        />
      )}
    </FormScreen>
  );
}
