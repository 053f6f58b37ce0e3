import type { NotificationRequestInput } from 'expo-notifications';

type Permission = 'undetermined' | 'granted' | 'blocked';

const responseListeners = new Set<(response: unknown) => void>();
const requestsById = new Map<string, NotificationRequestInput>();
let lastResponse: unknown = null;

const DEFAULTS = {
  permission: 'undetermined' as Permission,
  /** The permission after the system prompt. */
  promptResult: 'granted' as Permission,
};

/** The notification state of the fake phone. A test may set it before `renderApp`. */
export const deviceNotifications = { ...DEFAULTS };

export function resetNotifications() {
  Object.assign(deviceNotifications, DEFAULTS);
  responseListeners.clear();
  requestsById.clear();
  lastResponse = null;
}

export function listScheduledNotifications() {
  return [...requestsById.values()];
}

/** Delivers `request` and taps it, whether or not the app is running. */
export function tapNotification(request: NotificationRequestInput) {
  requestsById.delete(request.identifier!);
  const response = { notification: { request } };
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

async function getPermissionsAsync() {
  const { permission } = deviceNotifications;
  return { granted: permission === 'granted', canAskAgain: permission !== 'blocked' };
}

export const notificationsModule = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync,
  requestPermissionsAsync: jest.fn(() => {
    if (deviceNotifications.permission === 'undetermined') {
      deviceNotifications.permission = deviceNotifications.promptResult;
    }
    return getPermissionsAsync();
  }),
  getAllScheduledNotificationsAsync: async () => listScheduledNotifications(),
  scheduleNotificationAsync: jest.fn(async (request: NotificationRequestInput) => {
    requestsById.set(request.identifier!, request);
  }),
  cancelScheduledNotificationAsync: async (id: string) => void requestsById.delete(id),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: unknown) => void) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
