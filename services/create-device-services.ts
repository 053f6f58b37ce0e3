import { MAPBOX_TOKEN, SENTRY_DSN } from '@/constants/config';

import type { AppServices } from './app-services';
import { createCrashReporter } from './crash-reporter';
import { imageCache } from './image-cache';
import { createLocationService } from './location';
import { createMapboxView } from './mapbox-view';
import { createNetworkStatus } from './network-status';
import { secureStorage } from './secure-storage';
import { NativeTimePicker } from './time-picker';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    crashReporter: createCrashReporter(SENTRY_DSN),
    imageCache,
    location: createLocationService(),
    MapView: createMapboxView(MAPBOX_TOKEN),
    networkStatus: createNetworkStatus(),
    secureStorage,
    TimePicker: NativeTimePicker,
  };
}
