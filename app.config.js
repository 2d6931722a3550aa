const BRAND_RED = '#DC2626';
const SPLASH_BACKGROUND = '#111827';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

module.exports = {
  name: 'Redlane',
  slug: 'redlane',
  scheme: 'redlane',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.redlane.mobile' },
  android: {
    package: 'app.redlane.mobile',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_RED },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: SPLASH_BACKGROUND },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Redlane uses the camera to add photos to your reports.',
        photosPermission: 'Redlane adds the photos that you choose to your reports.',
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: googleMapsApiKey, iosGoogleMapsApiKey: googleMapsApiKey },
    ],
  ],
  locales: {
    fr: {
      ios: {
        NSCameraUsageDescription: 'Redlane utilise l’appareil photo pour ajouter des photos à vos rapports.',
        NSPhotoLibraryUsageDescription: 'Redlane ajoute à vos rapports les photos que vous choisissez.',
      },
    },
  },
  extra: { apiUrl: process.env.REDLANE_API_URL, hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};
