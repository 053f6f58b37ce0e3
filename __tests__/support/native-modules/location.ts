const positionListeners = new Set<(location: unknown) => void>();

const DEFAULTS = {
  hasServices: true,
  permission: 'undetermined' as 'undetermined' | 'granted' | 'blocked',
  /** The permission after the system prompt. */
  promptResult: 'granted' as 'undetermined' | 'granted' | 'blocked',
  isApproximate: false,
  position: null as { lat: number; lng: number } | null,
};

/** The location state of the fake phone. A test may set it before `renderApp`. */
export const deviceLocation = { ...DEFAULTS };

export function resetLocation() {
  Object.assign(deviceLocation, DEFAULTS);
  positionListeners.clear();
}

function getLocationObject() {
  const { position } = deviceLocation;
  return position && { coords: { latitude: position.lat, longitude: position.lng, accuracy: 5 } };
}

export function moveDevice(position: { lat: number; lng: number }) {
  deviceLocation.position = position;
  positionListeners.forEach((listener) => listener(getLocationObject()));
}

export function countPositionWatchers() {
  return positionListeners.size;
}

async function getForegroundPermissionsAsync() {
  const { Platform } = jest.requireActual('react-native');
  const { permission, isApproximate } = deviceLocation;
  const details =
    Platform.OS === 'ios'
      ? { ios: { accuracy: isApproximate ? 'reduced' : 'full' } }
      : { android: { accuracy: isApproximate ? 'coarse' : 'fine' } };
  return { granted: permission === 'granted', canAskAgain: permission !== 'blocked', ...details };
}

export const locationModule = {
  Accuracy: { Balanced: 3, High: 4 },
  hasServicesEnabledAsync: async () => deviceLocation.hasServices,
  enableNetworkProviderAsync: jest.fn(async () => void (deviceLocation.hasServices = true)),
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync: jest.fn(() => {
    deviceLocation.permission = deviceLocation.promptResult;
    return getForegroundPermissionsAsync();
  }),
  getLastKnownPositionAsync: async () => null,
  /** Never settles without a position, like a phone that gets no fix. */
  getCurrentPositionAsync: () =>
    new Promise((resolve) => deviceLocation.position && resolve(getLocationObject())),
  async watchPositionAsync(_options, listener) {
    positionListeners.add(listener);
    if (deviceLocation.position) listener(getLocationObject());
    return { remove: () => positionListeners.delete(listener) };
  },
};
