import { HomeScreen } from '../screens/home/HomeScreen';
import { Stack } from './Stack';

export function renderHomeScreens({ t }) {
  return (
    <Stack.Screen
      name="Home"
      component={HomeScreen}
      options={{ title: t('home.title'), headerShown: false }}
    />
  );
}
