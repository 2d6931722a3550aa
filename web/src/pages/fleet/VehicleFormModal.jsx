import { FUEL_VALUES, LIMITS, VEHICLE_BASE_STATUS_VALUES } from '@redlane/common/api/generated/constants';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCreateVehicle, useUpdateVehicle } from '@redlane/common/queries/vehicles';
import { createVehicleFormSchema, getVehicleFormValues } from '@redlane/common/schemas/vehicles';
import {
  CountField,
  DateField,
  FieldRow,
  SegmentedField,
  SelectField,
  TextField,
} from '../../components/form/fields';
import { FormModal } from '../../components/form/FormModal';
import { useToast } from '../../hooks/useToast';

/** Edits `vehicle`, or adds a vehicle without it. */
export function VehicleFormModal({ vehicle, onClose }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const createMutation = useCreateVehicle();
  const updateMutation = useUpdateVehicle(vehicle?.id);
  const schemaForm = useSchemaForm(createVehicleFormSchema, getVehicleFormValues(vehicle));
  const submission = useFormSubmit(schemaForm, async (values) => {
    const { plate } = await (vehicle ? updateMutation : createMutation).mutateAsync(values);
    showSuccess(t(vehicle ? 'vehicleForm.saved' : 'vehicleForm.added', { plate }));
    onClose();
  });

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
    </FormModal>
  );
}
