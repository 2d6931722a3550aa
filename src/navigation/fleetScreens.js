import { VehicleFormScreen } from '../screens/fleet/VehicleFormScreen';
import { VehicleListScreen } from '../screens/fleet/VehicleListScreen';
import { Stack } from './Stack';

export function renderFleetScreens({ t, hasPrivilege, getFormOptions }) {
  return (
    <Stack.Group>
      {hasPrivilege('fleet.manage', 'fleet.track', 'reservations.assign') && (
        <Stack.Screen
          name="VehicleList"
          component={VehicleListScreen}
          options={{ title: t('fleet.title') }}
        />
      )}
      {hasPrivilege('fleet.manage') && (
        <Stack.Screen
          name="VehicleForm"
          component={VehicleFormScreen}
          options={getFormOptions(t('vehicleForm.newTitle'))}
        />
      )}
    </Stack.Group>
  );
}
