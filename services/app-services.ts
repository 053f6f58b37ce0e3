import type { BrightnessService } from './brightness';
import type { CameraService } from './camera';
import type { CrashReporter } from './crash-reporter';
import type { ImageCache } from './image-cache';
import type { LocationService } from './location';
import type { MapViewComponent } from './map-view';
import type { NetworkStatus } from './network-status';
import type { OrientationService } from './orientation';
import type { PaymentBrowser } from './payment-browser';
import type { PushService } from './push';
import type { SecureStorage } from './secure-storage';
import type { SharingService } from './sharing';
import type { TimePickerComponent } from './time-picker';

/** Everything that touches the device or a vendor. An entry point builds it once. */
export interface AppServices {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  brightness: BrightnessService;
  camera: CameraService;
  crashReporter: CrashReporter;
  imageCache: ImageCache;
  location: LocationService;
  /** Null when the build has no Mapbox token. */
  MapView: MapViewComponent | null;
  networkStatus: NetworkStatus;
  orientation: OrientationService;
  paymentBrowser: PaymentBrowser;
  push: PushService;
  secureStorage: SecureStorage;
  sharing: SharingService;
  TimePicker: TimePickerComponent;
}
