import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.marvento.app';

const config: ExpoConfig = {
  name: 'Marvento',
  slug: 'marvento',
  scheme: 'marvento',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Without it, Android 12 and later may deliver a reminder after its event.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0A5BF0',
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    '@sentry/react-native',
    'expo-font',
    'expo-image',
    'expo-status-bar',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['es', 'en', 'ca', 'fr'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0A5BF0' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 240,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0B1120' },
      },
    ],
  ],
};

export default config;
