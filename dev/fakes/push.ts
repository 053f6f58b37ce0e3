import type { LocalNotification, NotificationPermission } from '@/domain/reminders';
import type { PushService } from '@/services/push';

export interface FakePushState {
  permission: NotificationPermission;
  /** The permission after the prompt, which is shown when `permission` is `requestable`. */
  promptResult: NotificationPermission;
  scheduled: LocalNotification[];
  /** As on Android 14 and later. */
  isExactAlarmOptIn: boolean;
}

declare global {
  interface Window {
    /** The fake phone's notification state, which survives a reload. */
    previewPush: {
      getState(): FakePushState;
      setState(changes: Partial<FakePushState>): void;
      /** Shows the earliest scheduled notification without waiting for its time. */
      fireNext(): void;
    };
  }
}

const STORAGE_KEY = 'preview:push';
const POLL_INTERVAL_MS = 1_000;
const BANNER_DURATION_MS = 15_000;
const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 10000; padding: 14px 16px;
  border: 0; border-radius: 20px; background: #2c2c2ef5; color: white; text-align: left;
  font: 15px/1.35 system-ui, sans-serif; box-shadow: 0 8px 24px #0005; cursor: pointer;`;
const DEFAULT_STATE: FakePushState = {
  permission: 'requestable',
  promptResult: 'granted',
  scheduled: [],
  isExactAlarmOptIn: false,
};

const listeners = new Set<(notification: LocalNotification) => void>();

function getState(): FakePushState {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

function setState(changes: Partial<FakePushState>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getState(), ...changes }));
}

function listOthers(notificationId: string): LocalNotification[] {
  return getState().scheduled.filter(({ id }) => id !== notificationId);
}

/** Draws what the phone's system would: a banner above the app. */
function showBanner(notification: LocalNotification): void {
  const title = document.createElement('strong');
  title.textContent = notification.title;
  const banner = document.createElement('button');
  banner.style.cssText = BANNER_STYLE;
  banner.dataset.testid = 'notification-banner';
  banner.append(title, document.createElement('br'), notification.body);
  banner.onclick = () => {
    banner.remove();
    listeners.forEach((listener) => listener(notification));
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

function fireEarliest(latestTime: number): void {
  const [earliest] = getState().scheduled.sort((a, b) => a.firesAt - b.firesAt);
  if (!earliest || earliest.firesAt > latestTime) return;
  setState({ scheduled: listOthers(earliest.id) });
  showBanner(earliest);
}

window.previewPush = { getState, setState, fireNext: () => fireEarliest(Infinity) };
setInterval(() => fireEarliest(Date.now()), POLL_INTERVAL_MS);

export const fakePush: PushService = {
  getPermission: async () => getState().permission,
  async register() {
    const { permission, promptResult } = getState();
    if (permission === 'requestable') setState({ permission: promptResult });
    return getState().permission;
  },
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  listScheduled: async () => getState().scheduled,
  schedule: async (notification) =>
    setState({ scheduled: [...listOthers(notification.id), notification] }),
  cancel: async (notificationId) => setState({ scheduled: listOthers(notificationId) }),
  openSettings: async () => setState({ permission: 'granted' }),
  get openExactAlarmSettings() {
    return getState().isExactAlarmOptIn ? async () => undefined : null;
  },
};
