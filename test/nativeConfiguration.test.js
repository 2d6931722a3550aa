import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const ANDROID_PERMISSION_USES = {
  ACCESS_COARSE_LOCATION: 'Position sharing',
  ACCESS_FINE_LOCATION: 'Position sharing',
  ACCESS_NETWORK_STATE: 'Offline detection',
  CAMERA: 'Report photos',
  FOREGROUND_SERVICE: 'Position sharing with the screen locked',
  FOREGROUND_SERVICE_LOCATION: 'Position sharing with the screen locked',
  INTERNET: 'The API',
  POST_NOTIFICATIONS: 'Trip reminders',
  RECEIVE_BOOT_COMPLETED: 'Trip reminders after the phone restarts',
  SCHEDULE_EXACT_ALARM: 'Trip reminders on time',
  VIBRATE: 'Haptics',
  WRITE_EXTERNAL_STORAGE: 'The camera before Android 10',
};

let config;

beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const commandArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  config = JSON.parse(execFileSync(process.execPath, commandArguments, { env }));
});

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions() {
  return globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml')
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?name="([^"]+)"/g)])
    .map(([, name]) => name);
}

function listMergedPermissions() {
  const elements = config._internal.modResults.android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const getName = (element) => element['android:name'];
  const removedNames = elements.filter((element) => element['tools:node'] === 'remove').map(getName);
  return [...new Set([...elements.map(getName), ...listLibraryPermissions()])]
    .filter((name) => !removedNames.includes(name))
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}

const getInfoPlist = () => config._internal.modResults.ios.infoPlist;

function listUsageKeys(values) {
  return Object.keys(values)
    .filter((key) => key.includes('UsageDescription'))
    .sort();
}

describe('the generated native configuration', () => {
  it('declares on Android only the permissions that the app uses', () => {
    expect(listMergedPermissions()).toEqual(Object.keys(ANDROID_PERMISSION_USES));
  });

  it('asks on iOS only for the camera, the photos and the when-in-use location', () => {
    expect(listUsageKeys(getInfoPlist())).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has location as its only iOS background mode', () => {
    expect(getInfoPlist().UIBackgroundModes).toEqual(['location']);
  });

  it('has no push entitlement on iOS', () => {
    expect(config._internal.modResults.ios.entitlements).not.toHaveProperty('aps-environment');
  });

  it.each(['en', 'fr'])('explains every iOS permission in %s', (language) => {
    expect(listUsageKeys(config.locales[language].ios)).toEqual(listUsageKeys(getInfoPlist()));
  });
});
