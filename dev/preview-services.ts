import type { AppServices } from '@/services/app-services';

import { fakeCrashReporter } from './fakes/crash-reporter';
import { fakeImageCache } from './fakes/image-cache';
import { fakeLocation } from './fakes/location';
import { fakeMapView } from './fakes/map-view';
import { fakeNetworkStatus } from './fakes/network-status';
import { fakeSecureStorage } from './fakes/secure-storage';
import { FakeTimePicker } from './fakes/time-picker';

export function createPreviewServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    crashReporter: fakeCrashReporter,
    imageCache: fakeImageCache,
    location: fakeLocation,
    MapView: fakeMapView,
    networkStatus: fakeNetworkStatus,
    secureStorage: fakeSecureStorage,
    TimePicker: FakeTimePicker,
  };
}
