import { SavedAddressFormScreen } from '../screens/addresses/SavedAddressFormScreen';
import { SavedAddressListScreen } from '../screens/addresses/SavedAddressListScreen';
import { Stack } from './Stack';

export function renderAddressScreens({ t, hasPrivilege, getFormOptions }) {
  if (!hasPrivilege('reservations.assign')) return null;

  return (
    <Stack.Group>
      <Stack.Screen
        name="SavedAddressList"
        component={SavedAddressListScreen}
        options={{ title: t('savedAddresses.title') }}
      />
      <Stack.Screen
        name="SavedAddressForm"
        component={SavedAddressFormScreen}
        options={getFormOptions(t('savedAddresses.newTitle'))}
      />
    </Stack.Group>
  );
}
