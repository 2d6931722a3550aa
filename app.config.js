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
      'react-native-maps',
      { androidGoogleMapsApiKey: googleMapsApiKey, iosGoogleMapsApiKey: googleMapsApiKey },
    ],
  ],
  extra: { apiUrl: process.env.REDLANE_API_URL, hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};
