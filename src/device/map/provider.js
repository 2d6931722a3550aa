import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

function isExpoGo() {
  return Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
}

function hasGoogleMapsKey() {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

/** An Android build crashes when a map mounts without a key. Expo Go has its own. */
export function isMapAvailable() {
  return Platform.OS !== 'android' || isExpoGo() || hasGoogleMapsKey();
}

/** iOS has Google's map only in a build with a key, and Apple's otherwise. */
export function isGoogleProvider() {
  return Platform.OS === 'android' || (hasGoogleMapsKey() && !isExpoGo());
}
