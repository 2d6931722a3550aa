import { SignInScreen } from '../screens/auth/SignInScreen';
import { Stack } from './Stack';

export function renderSignedOutScreens({ t }) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ title: t('signIn.title'), headerShown: false }}
      />
    </Stack.Group>
  );
}

export function renderSetupScreens() {
  return null;
}
