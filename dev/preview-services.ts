import type { AppServices } from '@/services/app-services';

import { fakeCamera, fakeOrientation } from './fakes/ar-devices';
import { fakeCrashReporter } from './fakes/crash-reporter';
import { fakeImageCache } from './fakes/image-cache';
import { fakeLocation } from './fakes/location';
import { fakeMapView } from './fakes/map-view';
import { fakeNetworkStatus } from './fakes/network-status';
import { fakePush } from './fakes/push';
import { fakeSecureStorage } from './fakes/secure-storage';
import { FakeTimePicker } from './fakes/time-picker';

export function createPreviewServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    camera: fakeCamera,
    crashReporter: fakeCrashReporter,
    imageCache: fakeImageCache,
    location: fakeLocation,
    MapView: fakeMapView,
    networkStatus: fakeNetworkStatus,
    orientation: fakeOrientation,
    push: fakePush,
    secureStorage: fakeSecureStorage,
    TimePicker: FakeTimePicker,
  };
}
