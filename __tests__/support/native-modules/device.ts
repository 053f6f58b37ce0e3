const networkListeners = new Set<(state: { isConnected: boolean }) => void>();

/** The state of the fake phone. A test may set it before `renderApp`. */
export const device = {
  isConnected: true,
  languageCode: 'en',
  secureItems: new Map<string, string>(),
};

export function resetDevice() {
  device.isConnected = true;
  device.languageCode = 'en';
  device.secureItems.clear();
}

export function setNetworkConnected(isConnected: boolean) {
  device.isConnected = isConnected;
  networkListeners.forEach((listener) => listener({ isConnected }));
}

export const netInfoModule = {
  configure: jest.fn(),
  addEventListener(listener) {
    networkListeners.add(listener);
    listener({ isConnected: device.isConnected });
    return () => networkListeners.delete(listener);
  },
};

const getLocales = () => [{ languageCode: device.languageCode }];

export const localizationModule = { getLocales, useLocales: getLocales };

export const secureStoreModule = {
  getItemAsync: async (key) => device.secureItems.get(key) ?? null,
  setItemAsync: async (key, value) => void device.secureItems.set(key, value),
  deleteItemAsync: async (key) => void device.secureItems.delete(key),
};
