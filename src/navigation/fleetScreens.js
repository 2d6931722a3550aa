import { AbsenceFormScreen } from '../screens/absences/AbsenceFormScreen';
import { AbsenceListScreen } from '../screens/absences/AbsenceListScreen';
import { AffectedTripsScreen } from '../screens/fleet/AffectedTripsScreen';
import { VehicleDetailScreen } from '../screens/fleet/VehicleDetailScreen';
import { VehicleFormScreen } from '../screens/fleet/VehicleFormScreen';
import { VehicleListScreen } from '../screens/fleet/VehicleListScreen';
import { Stack } from './Stack';

export function renderFleetScreens({ t, hasPrivilege, getFormOptions }) {
  return (
    <Stack.Group>
      {hasPrivilege('fleet.manage', 'fleet.track', 'reservations.assign') && (
        <>
          <Stack.Screen
            name="VehicleList"
            component={VehicleListScreen}
            options={{ title: t('fleet.title') }}
          />
          <Stack.Screen
            name="VehicleDetail"
            component={VehicleDetailScreen}
            options={{ title: t('vehicleDetail.title') }}
          />
        </>
      )}
      {hasPrivilege('fleet.manage') && (
        <Stack.Screen
          name="VehicleForm"
          component={VehicleFormScreen}
          options={getFormOptions(t('vehicleForm.newTitle'))}
        />
      )}
      {hasPrivilege('reservations.assign') && (
        <>
          <Stack.Screen
            name="AffectedTrips"
            component={AffectedTripsScreen}
            options={{ title: t('affectedTrips.title') }}
          />
          <Stack.Screen
            name="Absences"
            component={AbsenceListScreen}
            options={{ title: t('absences.title') }}
          />
          <Stack.Screen
            name="AbsenceForm"
            component={AbsenceFormScreen}
            options={getFormOptions(t('absenceForm.title'))}
          />
        </>
      )}
    </Stack.Group>
  );
}
