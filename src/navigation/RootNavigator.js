import { DarkTheme, DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { SignedInContext, useAccount } from '../hooks/useAccount';
import { useRuntime } from '../hooks/useRuntime';
import { ReminderMonitor } from '../screens/reminders/ReminderMonitor';
import { TripMonitor } from '../screens/trips/TripMonitor';
import { useTheme } from '../theme/ThemeProvider';
import { AccessLossMonitor } from './AccessLossMonitor';
import { renderAddressScreens } from './addressScreens';
import { renderAdministrationScreens } from './administrationScreens';
import { renderSetupScreens, renderSignedOutScreens } from './authScreens';
import { renderFleetScreens } from './fleetScreens';
import { renderHomeScreens } from './homeScreens';
import { renderMapScreens } from './mapScreens';
import { renderReportScreens } from './reportScreens';
import { renderReservationScreens } from './reservationScreens';
import { createScreenOptions } from './screenOptions';
import { renderSettingsScreens } from './settingsScreens';
import { Stack } from './Stack';
import { renderTripScreens } from './tripScreens';

/** Gives the status bar the colour of the focused screen's header text. */
function ScreenStatusBar({ headerTintColor }) {
  const { colors, isDark } = useTheme();
  const isFocused = useIsFocused();
  return isFocused && <StatusBar style={isDark || headerTintColor === colors.onSolid ? 'light' : 'dark'} />;
}

function renderScreenLayout({ options, children }) {
  return (
    <>
      <ScreenStatusBar headerTintColor={options.headerTintColor} />
      {children}
    </>
  );
}

/** `renderScreens` gets `{ t, getFormOptions, getMapOptions }`. */
function AppStack({ navigationRef, renderScreens, children }) {
  const { t } = useLocale();
  const theme = useTheme();
  const { defaultOptions, ...optionBuilders } = createScreenOptions(t, theme);
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  const { primary, page, card, text, border } = theme.colors;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, primary, background: page, card, text, border } }}
    >
      <Stack.Navigator screenOptions={defaultOptions} screenLayout={renderScreenLayout}>
        {renderScreens({ t, ...optionBuilders })}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}

/** A screen exists only while the user holds its privilege, so losing one also closes its screens. */
function SignedInStack({ navigationRef }) {
  const account = useAccount();

  function renderMemberScreens(stackContext) {
    const context = { ...stackContext, ...account };
    return (
      <>
        {renderHomeScreens(context)}
        {renderReservationScreens(context)}
        {renderTripScreens(context)}
        {renderMapScreens(context)}
        {renderFleetScreens(context)}
        {renderReportScreens(context)}
        {renderAddressScreens(context)}
        {renderAdministrationScreens(context)}
        {renderSettingsScreens(context)}
      </>
    );
  }

  return (
    <AppStack
      navigationRef={navigationRef}
      renderScreens={account.organization ? renderMemberScreens : renderSetupScreens}
    >
      {account.organization && <TripMonitor />}
      {account.organization && <ReminderMonitor />}
      {account.organization && <AccessLossMonitor />}
    </AppStack>
  );
}

export function RootNavigator({ navigationRef }) {
  const { account, sync } = useStore(useRuntime().sessionStore);
  const signedInState = useMemo(() => ({ account, sync }), [account, sync]);
  if (!account) return <AppStack navigationRef={navigationRef} renderScreens={renderSignedOutScreens} />;

  return (
    <SignedInContext value={signedInState}>
      <SignedInStack navigationRef={navigationRef} />
    </SignedInContext>
  );
}
