import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.marvento.app';

const config: ExpoConfig = {
  name: 'Marvento',
  slug: 'marvento',
  scheme: 'marvento',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: { package: APPLICATION_ID, allowBackup: false },
  plugins: [
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    '@sentry/react-native',
    'expo-font',
    'expo-image',
    'expo-status-bar',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['es', 'en', 'ca', 'fr'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-splash-screen',
  ],
};

export default config;
