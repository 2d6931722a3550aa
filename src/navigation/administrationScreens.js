import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { ClientFormScreen } from '../screens/clients/ClientFormScreen';
import { ClientListScreen } from '../screens/clients/ClientListScreen';
import { ProfileFormScreen } from '../screens/profiles/ProfileFormScreen';
import { ProfileListScreen } from '../screens/profiles/ProfileListScreen';
import { UserDetailScreen } from '../screens/users/UserDetailScreen';
import { UserFormScreen } from '../screens/users/UserFormScreen';
import { UserListScreen } from '../screens/users/UserListScreen';
import { Stack } from './Stack';

export function renderAdministrationScreens({ t, organization, hasPrivilege, getFormOptions }) {
  return (
    <Stack.Group>
      {hasPrivilege('users.manage') && (
        <>
          <Stack.Screen name="UserList" component={UserListScreen} options={{ title: t('users.title') }} />
          <Stack.Screen
            name="UserDetail"
            component={UserDetailScreen}
            options={{ title: t('userDetail.title') }}
          />
          <Stack.Screen
            name="UserForm"
            component={UserFormScreen}
            options={getFormOptions(t('users.invite'))}
          />
        </>
      )}
      {hasPrivilege('profiles.manage') && (
        <>
          <Stack.Screen
            name="ProfileList"
            component={ProfileListScreen}
            options={{ title: t('profiles.title') }}
          />
          <Stack.Screen
            name="ProfileForm"
            component={ProfileFormScreen}
            options={getFormOptions(t('user.profile'))}
          />
        </>
      )}
      {hasPrivilege('clients.manage') && organization.mode === 'b2b' && (
        <>
          <Stack.Screen
            name="ClientList"
            component={ClientListScreen}
            options={{ title: t('clients.title') }}
          />
          <Stack.Screen
            name="ClientForm"
            component={ClientFormScreen}
            options={getFormOptions(t('user.client'))}
          />
        </>
      )}
      {hasPrivilege('activity.view') && (
        <Stack.Screen name="Activity" component={ActivityScreen} options={{ title: t('activity.title') }} />
      )}
    </Stack.Group>
  );
}
