import { radii } from '@redlane/common/theme';
import { Platform } from 'react-native';
import { AssignmentScreen } from '../screens/reservations/AssignmentScreen';
import { ReservationDetailScreen } from '../screens/reservations/ReservationDetailScreen';
import { ReservationFormScreen } from '../screens/reservations/ReservationFormScreen';
import { ReservationListScreen } from '../screens/reservations/ReservationListScreen';
import { SeriesResultScreen } from '../screens/reservations/SeriesResultScreen';
import { Stack } from './Stack';

// On iOS, `modal` is the system's page sheet. Its `formSheet` gives the content no height, which a footer needs.
const SHEET_OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'android' ? 'formSheet' : 'modal',
  sheetAllowedDetents: [1],
  sheetCornerRadius: radii.sheet,
};

/** The list and the detail need no privilege: anyone reads the reservations that they requested or drive. */
export function renderReservationScreens({ t, hasPrivilege, getFormOptions }) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="ReservationList"
        component={ReservationListScreen}
        options={{ title: t('reservationList.title') }}
      />
      <Stack.Screen
        name="ReservationDetail"
        component={ReservationDetailScreen}
        options={{ title: t('reservationDetail.title') }}
      />
      {hasPrivilege('reservations.create', 'reservations.assign') && (
        <Stack.Screen
          name="ReservationForm"
          component={ReservationFormScreen}
          options={getFormOptions(t('reservationActions.create'))}
        />
      )}
      <Stack.Screen
        name="SeriesResult"
        component={SeriesResultScreen}
        options={{ title: t('series.title') }}
      />
      {hasPrivilege('reservations.assign') && (
        <Stack.Screen
          name="Assignment"
          component={AssignmentScreen}
          options={{ ...SHEET_OPTIONS, title: t('reservationActions.assign') }}
        />
      )}
    </Stack.Group>
  );
}
