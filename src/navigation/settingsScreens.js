import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { OrganizationSettingsScreen } from '../screens/settings/OrganizationSettingsScreen';
import { OwnDetailsScreen } from '../screens/settings/OwnDetailsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { Stack } from './Stack';

export function renderSettingsScreens({ t, hasPrivilege, getFormOptions }) {
  return (
    <Stack.Group>
      <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings.title') }} />
      <Stack.Screen
        name="OwnDetails"
        component={OwnDetailsScreen}
        options={getFormOptions(t('settings.ownDetails'))}
      />
      <Stack.Screen
        name="ChangePassword"
        component={ChangePasswordScreen}
        options={getFormOptions(t('settings.changePassword'))}
      />
      {hasPrivilege('organization.manage') && (
        <Stack.Screen
          name="OrganizationSettings"
          component={OrganizationSettingsScreen}
          options={getFormOptions(t('settings.organization'))}
        />
      )}
    </Stack.Group>
  );
}
