import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { OrganizationSetupScreen } from '../screens/auth/OrganizationSetupScreen';
import { SetPasswordScreen } from '../screens/auth/SetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { Stack } from './Stack';

export function renderSignedOutScreens({ t, getFormOptions }) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ title: t('signIn.title'), headerShown: false }}
      />
      <Stack.Screen name="SignUp" component={SignUpScreen} options={getFormOptions(t('signUp.title'))} />
      <Stack.Screen
        name="ForgotPassword"
        component={ForgotPasswordScreen}
        options={getFormOptions(t('forgotPassword.title'))}
      />
      <Stack.Screen
        name="SetPassword"
        component={SetPasswordScreen}
        options={getFormOptions(t('setPassword.reset.title'))}
      />
    </Stack.Group>
  );
}

export function renderSetupScreens({ t, getFormOptions }) {
  return (
    <Stack.Screen
      name="OrganizationSetup"
      component={OrganizationSetupScreen}
      options={getFormOptions(t('organizationSetup.title'))}
    />
  );
}
