function createFakeSensor() {
  const listeners = new Set<(reading: unknown) => void>();
  return {
    listeners,
    isAvailableAsync: async () => arDevices.hasCompass,
    setUpdateInterval: jest.fn(),
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

const DEFAULTS = { hasCompass: true, cameraPermission: 'granted' };

/** The camera and compass of the fake phone. A test may set them before `renderApp`. */
export const arDevices = { ...DEFAULTS };

export function resetArDevices() {
  Object.assign(arDevices, DEFAULTS);
}

export const sensorsModule = {
  Accelerometer: createFakeSensor(),
  Magnetometer: createFakeSensor(),
};

async function getCameraPermissionsAsync() {
  const { cameraPermission } = arDevices;
  return { granted: cameraPermission === 'granted', canAskAgain: cameraPermission !== 'blocked' };
}

export const cameraPermissions = {
  getCameraPermissionsAsync,
  requestCameraPermissionsAsync: getCameraPermissionsAsync,
};

/** Reports `sample` as the platform does: iOS measures gravity, Android the opposite force. */
export function emitSensorSample({ up, magneticField }) {
  const sign = jest.requireActual('react-native').Platform.OS === 'ios' ? -1 : 1;
  const acceleration = { x: up.x * sign, y: up.y * sign, z: up.z * sign };
  sensorsModule.Accelerometer.listeners.forEach((listener) => listener(acceleration));
  sensorsModule.Magnetometer.listeners.forEach((listener) => listener(magneticField));
}

export function countSensorListeners() {
  return sensorsModule.Accelerometer.listeners.size + sensorsModule.Magnetometer.listeners.size;
}
