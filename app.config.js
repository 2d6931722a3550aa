const { withInfoPlist } = require('expo/config-plugins');

const BRAND_RED = '#DC2626';
const SPLASH_BACKGROUND = '#111827';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const IOS_PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Redlane shares your position with your dispatcher and passengers during a trip that you have started, and finds where you are when you choose an address.',
    NSCameraUsageDescription: 'Redlane uses the camera to add photos to your reports.',
    NSPhotoLibraryUsageDescription: 'Redlane adds the photos that you choose to your reports.',
  },
  fr: {
    NSLocationWhenInUseUsageDescription:
      'Redlane partage votre position avec votre régulateur et vos passagers pendant un trajet que vous avez démarré, et vous localise quand vous choisissez une adresse.',
    NSCameraUsageDescription: 'Redlane utilise l’appareil photo pour ajouter des photos à vos rapports.',
    NSPhotoLibraryUsageDescription: 'Redlane ajoute à vos rapports les photos que vous choisissez.',
  },
};

// Added by the project template and by libraries, for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_LOCATION_BUTTON',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** expo-task-manager adds the `fetch` background mode, with no option to leave it out. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults: infoPlist } = plistConfig;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}

module.exports = {
  name: 'Redlane',
  slug: 'redlane',
  scheme: 'redlane',
  version: '0.3.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: IOS_PERMISSION_TEXTS.en }, fr: { ios: IOS_PERMISSION_TEXTS.fr } },
  ios: { bundleIdentifier: 'app.redlane.mobile' },
  android: {
    package: 'app.redlane.mobile',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_RED },
    // Without it, Android 12 and later may deliver a reminder after its trip has started.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // Plugins change a file in reverse order, so this one runs after all the others.
    withoutBackgroundFetch,
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: SPLASH_BACKGROUND },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-location',
      {
        locationWhenInUsePermission: IOS_PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        // With the when-in-use permission, these two keep a started trip's updates going while the screen is locked.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: IOS_PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: IOS_PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      // Reminders are local, so iOS needs no push entitlement.
      { icon: './assets/notification-icon.png', color: BRAND_RED, enableRemoteNotifications: false },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: googleMapsApiKey, iosGoogleMapsApiKey: googleMapsApiKey },
    ],
  ],
  extra: { apiUrl: process.env.REDLANE_API_URL, hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};
