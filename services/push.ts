import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationPermission } from '@/domain/reminders';
import { i18n } from '@/i18n';

/** Local notifications: the phone schedules them, so they arrive offline and with the app closed. */
export interface PushService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's permission prompt, if it can still be shown. */
  register(): Promise<NotificationPermission>;
  /** Reports each tapped notification, also the one that started the app. Returns the unsubscribe. */
  onMessage(listener: (notification: LocalNotification) => void): () => void;
  listScheduled(): Promise<LocalNotification[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  openSettings(): Promise<void>;
  /**
   * Null unless the system delays notifications until the user allows exact alarms. The choice
   * cannot be read: expo-notifications does not expose `canScheduleExactAlarms()`, and
   * `PermissionsAndroid.check` reads the manifest's grant, not the user's.
   */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

const CHANNEL_ID = 'reminders';
/** From Android 14, SCHEDULE_EXACT_ALARM is denied until the user grants it. */
const ANDROID_14_API_LEVEL = 34;

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  // `status.status` is no guide: Android 13 reports "denied" before the first prompt.
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'blocked';
}

function toLocalNotification({
  identifier,
  content,
}: Notifications.NotificationRequest): LocalNotification {
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    path: String(content.data?.path ?? '/'),
    // iOS returns a date trigger as an interval from an unknown start, so `data` holds the time.
    firesAt: Number(content.data?.firesAt),
  };
}

/** Creates Android's channel, or renames it to the current language. */
async function saveChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

async function register(): Promise<NotificationPermission> {
  // Android 13 shows no prompt until a channel exists.
  await saveChannel();
  return toPermission(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

function onMessage(listener: (notification: LocalNotification) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would get this tap again.
    Notifications.clearLastNotificationResponse();
    listener(toLocalNotification(notification.request));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

async function listScheduled(): Promise<LocalNotification[]> {
  return (await Notifications.getAllScheduledNotificationsAsync()).map(toLocalNotification);
}

async function schedule({ id, title, body, path, firesAt }: LocalNotification): Promise<void> {
  await saveChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path, firesAt } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: firesAt,
      channelId: CHANNEL_ID,
    },
  });
}

export function createPushService(): PushService {
  // Without a handler, a notification that fires while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const isExactAlarmOptIn = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;

  return {
    getPermission,
    register,
    onMessage,
    listScheduled,
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    openSettings: Linking.openSettings,
    openExactAlarmSettings: isExactAlarmOptIn
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
