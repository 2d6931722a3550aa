import { useLocale } from '../locales/LocaleProvider';
import { useCreateVehicle, useUpdateVehicle } from '../queries/vehicles';
import {
  canChangesAffectTrips,
  createVehicleFormSchema,
  getVehicleChanges,
  getVehicleFormValues,
} from '../schemas/vehicles';
import { useSchemaForm } from './useSchemaForm';

/** The form that edits `vehicle`, which must stay as it was when the form opened, or adds a vehicle without it. */
export function useVehicleForm(vehicle, { showSuccess, onClose, openAffectedTrips }) {
  const { t } = useLocale();
  const createMutation = useCreateVehicle();
  const updateMutation = useUpdateVehicle(vehicle?.id);
  const schemaForm = useSchemaForm(createVehicleFormSchema, getVehicleFormValues(vehicle));

  async function addVehicle(values) {
    const { plate } = await createMutation.mutateAsync(values);
    showSuccess(t('vehicleForm.added', { plate }));
    onClose();
  }

  async function saveChanges(values) {
    const changes = getVehicleChanges(vehicle, values);
    const { plate } = await updateMutation.mutateAsync(changes);
    showSuccess(t('vehicleForm.saved', { plate }));
    onClose();
    if (canChangesAffectTrips(changes)) await openAffectedTrips({ vehicleId: vehicle.id });
  }

  return { schemaForm, saveValues: vehicle ? saveChanges : addVehicle };
}
