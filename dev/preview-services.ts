import type { AppServices } from '@/services/app-services';

import { fakeCamera, fakeOrientation } from './fakes/ar-devices';
import { fakeBrightness } from './fakes/brightness';
import { fakeCrashReporter } from './fakes/crash-reporter';
import { fakeImageCache } from './fakes/image-cache';
import { fakeLocation } from './fakes/location';
import { fakeMapView } from './fakes/map-view';
import { fakeNetworkStatus } from './fakes/network-status';
import { fakePaymentBrowser } from './fakes/payment-browser';
import { fakePush } from './fakes/push';
import { fakeSecureStorage } from './fakes/secure-storage';
import { fakeSharing } from './fakes/sharing';
import { FakeTimePicker } from './fakes/time-picker';

export function createPreviewServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    brightness: fakeBrightness,
    camera: fakeCamera,
    crashReporter: fakeCrashReporter,
    imageCache: fakeImageCache,
    location: fakeLocation,
    MapView: fakeMapView,
    networkStatus: fakeNetworkStatus,
    orientation: fakeOrientation,
    paymentBrowser: fakePaymentBrowser,
    push: fakePush,
    secureStorage: fakeSecureStorage,
    sharing: fakeSharing,
    TimePicker: FakeTimePicker,
  };
}
