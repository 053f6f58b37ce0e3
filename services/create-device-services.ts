import { MAPBOX_TOKEN, SENTRY_DSN } from '@/constants/config';

import type { AppServices } from './app-services';
import { createBrightnessService } from './brightness';
import { camera } from './camera';
import { createCrashReporter } from './crash-reporter';
import { imageCache } from './image-cache';
import { createLocationService } from './location';
import { createMapboxView } from './mapbox-view';
import { createNetworkStatus } from './network-status';
import { orientation } from './orientation';
import { paymentBrowser } from './payment-browser';
import { createPushService } from './push';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';
import { NativeTimePicker } from './time-picker';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    brightness: createBrightnessService(),
    camera,
    crashReporter: createCrashReporter(SENTRY_DSN),
    imageCache,
    location: createLocationService(),
    MapView: createMapboxView(MAPBOX_TOKEN),
    networkStatus: createNetworkStatus(),
    orientation,
    paymentBrowser,
    push: createPushService(),
    secureStorage,
    sharing,
    TimePicker: NativeTimePicker,
  };
}
