import { HomeScreen } from '../screens/home/HomeScreen';
import { NeedsAttentionScreen } from '../screens/home/NeedsAttentionScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { Stack } from './Stack';

export function renderHomeScreens({ t }) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: t('home.title'), headerShown: false }}
      />
      <Stack.Screen
        name="NeedsAttention"
        component={NeedsAttentionScreen}
        options={{ title: t('attention.title') }}
      />
      <Stack.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ title: t('notifications.title') }}
      />
    </Stack.Group>
  );
}
