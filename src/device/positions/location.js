import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { convertToFix } from './fix';
import { startUpdates, stopUpdates } from './locationUpdates';

/**
 * Never asks. `askable` means that requestPermission would show the system's dialog.
 *
 * @returns {Promise<'granted' | 'askable' | 'denied' | 'servicesOff'>}
 */
async function getAccess() {
  // With location services off, iOS reports the permission as denied, so they are checked first.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

/** Asks for the when-in-use permission, and resolves to true when it is granted. */
async function requestPermission() {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** Asks for the permission if need be. Resolves to null when it is denied, and rejects when there is no fix. */
async function getCurrentPosition() {
  if (!(await requestPermission())) return null;
  return convertToFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
}

/** Opens the switch of location services. iOS lets an app open only its own page. */
function openServicesSettings() {
  if (Platform.OS === 'ios') return Linking.openSettings();
  return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
}

export const location = {
  getAccess,
  requestPermission,
  getCurrentPosition,
  openServicesSettings,
  startUpdates,
  stopUpdates,
};
