import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { LOCALES } from '@/domain/locale';
import { dependencies } from '@/package.json';

const USAGE_KEYS = ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription'];
/** The development client adds this key, and a build phase removes it from a release. */
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8', stdio: 'pipe' }),
);
const { ios, android } = config._internal.modResults;

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

function listMergedPermissions() {
  const entries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
  const permissions = new Set([
    ...entries.map((entry) => entry['android:name']),
    ...listLibraryPermissions(),
  ]);
  entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .forEach((entry) => permissions.delete(entry['android:name']));
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

test('iOS asks only for the camera and for location while in use', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_USAGE_KEY,
  );

  expect(usageKeys.sort()).toEqual(USAGE_KEYS);
});

test('iOS has no background modes', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test.each(LOCALES)('each iOS permission has a reason in %s', (locale) => {
  expect(Object.keys(config.locales[locale].ios).sort()).toEqual(USAGE_KEYS);
});

test('Android asks only for what the app uses', () => {
  expect(listMergedPermissions()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test("Android's offline storage may grow past the default of 6 MB", () => {
  const property = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');

  expect(Number(property.value)).toBeGreaterThan(6);
});
