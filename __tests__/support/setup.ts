// Mocks native modules only: the navigator, store, translations and services are the real ones.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { installFakeApi } from './fake-api';
import { installFakeWebSocket } from './fake-web-socket';
import { resetArDevices } from './native-modules/ar-devices';
import { resetDevice } from './native-modules/device';
import { resetDisplay } from './native-modules/display';
import { resetLocation } from './native-modules/location';
import { resetNotifications } from './native-modules/notifications';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
// The test renderer has no native views, so it has no handle for a sheet's scroll view.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
  setTag: jest.fn(),
}));
jest.mock(
  '@react-native-community/netinfo',
  () => jest.requireActual('./native-modules/device').netInfoModule,
);
jest.mock(
  'expo-localization',
  () => jest.requireActual('./native-modules/device').localizationModule,
);
jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  Camera: jest.requireActual('./native-modules/ar-devices').cameraPermissions,
}));
jest.mock('expo-sensors', () => jest.requireActual('./native-modules/ar-devices').sensorsModule);
jest.mock('expo-brightness', () => jest.requireActual('./native-modules/display').brightnessModule);
jest.mock('expo-keep-awake', () => jest.requireActual('./native-modules/display').keepAwakeModule);
jest.mock(
  'expo-web-browser',
  () => jest.requireActual('./native-modules/web-browser').webBrowserModule,
);
jest.mock('expo-location', () => jest.requireActual('./native-modules/location').locationModule);
jest.mock(
  'expo-notifications',
  () => jest.requireActual('./native-modules/notifications').notificationsModule,
);
jest.mock(
  'expo-secure-store',
  () => jest.requireActual('./native-modules/device').secureStoreModule,
);

process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
// Both native modules export this event, but Mapbox's Jest setup omits it.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

// React captures a stack for every element in development, and Jest's limit of 100 makes that slow.
Error.stackTraceLimit = 15;

setUpTests();
configure({ asyncUtilTimeout: 5_000 });

const NOW = '2027-07-10T11:20:00+02:00';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW), doNotFake: ['nextTick', 'queueMicrotask'] });
  await AsyncStorage.clear();
  resetArDevices();
  resetDevice();
  resetDisplay();
  resetLocation();
  resetNotifications();
  installFakeApi();
  installFakeWebSocket();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});
