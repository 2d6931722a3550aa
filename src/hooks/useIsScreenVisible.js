import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInForeground() {
  return AppState.currentState !== 'background';
}

/** True while the screen is on top and the app is in the foreground. Polling stops otherwise. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  return isFocused && isInForeground;
}
