import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

import ca from './i18n/native/ca.json';
import en from './i18n/native/en.json';
import es from './i18n/native/es.json';
import fr from './i18n/native/fr.json';

const APPLICATION_ID = 'com.marvento.app';

/** Android's default of 6 MB would let a large catalogue leave no room for a new ticket. */
const withLargerStorage: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return gradleConfig;
  });

const config: ExpoConfig = {
  name: 'Marvento',
  slug: 'marvento',
  scheme: 'marvento',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is only for the dev server on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  locales: { ca, en, es, fr },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: [
      // Without it, Android 12 and later deliver about five compass samples a second.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      // Without it, Android may deliver a reminder after the show has started.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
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
    [
      'expo-camera',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: false }],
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

export default withLargerStorage(config);
