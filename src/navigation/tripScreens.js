import { ActiveTripScreen } from '../screens/trips/ActiveTripScreen';
import { MyTripsScreen } from '../screens/trips/MyTripsScreen';
import { Stack } from './Stack';

/** ActiveTrip needs no flag: a user who stops being a driver during a trip still has to end it. */
export function renderTripScreens({ t, user, getMapOptions }) {
  return (
    <Stack.Group>
      {user.isDriver && (
        <Stack.Screen name="MyTrips" component={MyTripsScreen} options={{ title: t('myTrips.title') }} />
      )}
      <Stack.Screen
        name="ActiveTrip"
        component={ActiveTripScreen}
        options={getMapOptions(t('activeTrip.title'))}
      />
    </Stack.Group>
  );
}
