import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import type { LocationAccess, UserPosition } from '@/domain/map/location';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the prompt that leads to precise access, or opens Settings if none can be shown. */
  requestAccess(): Promise<LocationAccess>;
  /** Calls `listener` when the access may have changed outside the app; returns the unsubscribe. */
  subscribeToAccessChanges(listener: () => void): () => void;
  /** One coarse position. Rejects without access, or after `POSITION_TIMEOUT_MS`. */
  getCurrentPosition(): Promise<UserPosition>;
  /** Needs granted access. Resolves to the function that stops the updates. */
  watchPosition(listener: (position: UserPosition) => void): Promise<() => void>;
}

const POSITION_TIMEOUT_MS = 15_000;
const CACHED_POSITION_MAX_AGE_MS = 5 * 60_000;
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 3,
  timeInterval: 2000,
  // Android would otherwise show its accuracy dialog each time a screen starts watching.
  mayShowUserSettingsDialog: false,
};

function toUserPosition({ coords }: Location.LocationObject): UserPosition {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy ?? 0 };
}

async function getAccess(): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  const permission = await Location.getForegroundPermissionsAsync();
  if (!permission.granted) return permission.canAskAgain ? 'requestable' : 'blocked';
  const isApproximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

async function requestAccess(): Promise<LocationAccess> {
  const access = await getAccess();
  if (access === 'requestable') {
    await Location.requestForegroundPermissionsAsync();
  } else if (access === 'services_off' && Platform.OS === 'android') {
    // Rejects when the user declines the dialog, which leaves the access unchanged.
    await Location.enableNetworkProviderAsync().catch(() => undefined);
  } else if (access !== 'precise') {
    await Linking.openSettings();
  }
  return getAccess();
}

function subscribeToAccessChanges(listener: () => void): () => void {
  // iOS has no `focus` event, and logs an error for a listener of it.
  if (Platform.OS !== 'android') return () => undefined;
  // Android's quick settings panel blurs the window without changing the app state.
  const subscription = AppState.addEventListener('focus', listener);
  return () => subscription.remove();
}

async function getCurrentPosition(): Promise<UserPosition> {
  const cached = await Location.getLastKnownPositionAsync({ maxAge: CACHED_POSITION_MAX_AGE_MS });
  if (cached) return toUserPosition(cached);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then((location) => resolve(toUserPosition(location)), reject)
      .finally(() => clearTimeout(timer));
  });
}

async function watchPosition(listener: (position: UserPosition) => void): Promise<() => void> {
  const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
    listener(toUserPosition(location)),
  );
  return () => subscription.remove();
}

export function createLocationService(): LocationService {
  return { getAccess, requestAccess, subscribeToAccessChanges, getCurrentPosition, watchPosition };
}
