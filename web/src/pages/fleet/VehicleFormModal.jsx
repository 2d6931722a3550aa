import { FUEL_VALUES, LIMITS, VEHICLE_BASE_STATUS_VALUES } from '@redlane/common/api/generated/constants';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useVehicleForm } from '@redlane/common/forms/useVehicleForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { AddressField } from '../../components/form/AddressField';
import { DateField } from '../../components/form/dateFields';
import { CountField, FieldRow, SegmentedField, SelectField, TextField } from '../../components/form/fields';
import { FormModal } from '../../components/form/FormModal';
import { useToast } from '../../hooks/useToast';

/** Edits `vehicle`, which must stay as it was when the form opened, or adds a vehicle without it. */
export function VehicleFormModal({ vehicle, onClose, openAffectedTrips }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const { schemaForm, saveValues } = useVehicleForm(vehicle, { showSuccess, onClose, openAffectedTrips });
  const submission = useFormSubmit(schemaForm, saveValues);

  return (
    <FormModal
      title={t(vehicle ? 'vehicleForm.editTitle' : 'vehicleForm.newTitle')}
      submission={submission}
      submitLabel={t(vehicle ? 'actions.save' : 'fleet.add')}
      onClose={onClose}
    >
      <FieldRow>
        <TextField name="plate" label={t('vehicle.plate')} data-autofocus />
        <TextField name="make" label={t('vehicle.make')} />
        <TextField name="model" label={t('vehicle.model')} />
      </FieldRow>
      <FieldRow>
        <TextField name="year" label={t('vehicle.year')} inputMode="numeric" />
        <SelectField
          name="fuel"
          label={t('vehicle.fuel')}
          options={FUEL_VALUES.map((value) => ({ value, label: t(`fuel.${value}`) }))}
        />
        <CountField
          name="seats"
          label={t('vehicle.seats')}
          description={t('vehicleForm.seatsHint')}
          min={1}
          max={LIMITS.maxSeats}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          name="mileageKm"
          label={t('vehicle.mileageKm')}
          inputMode="numeric"
          rightSection={t('units.km')}
        />
        <DateField name="nextServiceDate" label={t('vehicle.nextServiceDate')} />
        <DateField name="insuranceExpiry" label={t('vehicle.insuranceExpiry')} />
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
          description={t('vehicleForm.parkedAtHint')}
          placeholder={t(
            vehicle?.lastSeenAt ? 'vehicleForm.keepPosition' : 'addressPicker.searchPlaceholder',
          )}
          isOptional
        />
      )}
    </FormModal>
  );
}
