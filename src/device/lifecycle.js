import NetInfo from '@react-native-community/netinfo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

SplashScreen.preventAutoHideAsync();

// NetInfo's own probe calls a Google host. The connection monitor probes the API instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function hideSplashScreen() {
  SplashScreen.hide();
}

/** Calls `listener(isConnected)` now and on every change. Returns the function that unsubscribes. */
export function subscribeToNetwork(listener) {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

export function subscribeToForeground(listener) {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => subscription.remove();
}
