import { Platform } from 'react-native';

import { createPushService } from '@/services/push';

import {
  deviceNotifications,
  listScheduledNotifications,
  notificationsModule,
  tapNotification,
} from '../support/native-modules/notifications';

const NOTIFICATION = {
  id: 'table:1',
  title: 'Your table at La Barca',
  body: 'At 14:15',
  path: '/table-bookings/1',
  firesAt: Date.parse('2027-07-10T11:45:00Z'),
};

test.each([
  ['undetermined', 'requestable'],
  ['granted', 'granted'],
  ['blocked', 'blocked'],
] as const)('the system permission %s is read as %s without a prompt', async (status, expected) => {
  deviceNotifications.permission = status;

  expect(await createPushService().getPermission()).toBe(expected);
  expect(notificationsModule.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each(['granted', 'blocked'] as const)(
  'registering returns %s from the prompt',
  async (result) => {
    deviceNotifications.promptResult = result;

    expect(await createPushService().register()).toBe(result);
  },
);

test('only Android has a channel by the time of the prompt', async () => {
  const { requestPermissionsAsync, setNotificationChannelAsync } = notificationsModule;

  await createPushService().register();

  const [promptOrder] = requestPermissionsAsync.mock.invocationCallOrder;
  const earlierCalls = setNotificationChannelAsync.mock.invocationCallOrder.filter(
    (order) => order < promptOrder,
  );
  expect(earlierCalls).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('a notification gets a date trigger on the reminders channel', async () => {
  await createPushService().schedule(NOTIFICATION);

  expect(listScheduledNotifications()).toMatchObject([
    { trigger: { type: 'date', date: NOTIFICATION.firesAt, channelId: 'reminders' } },
  ]);
});

test('a scheduled notification is listed as it was given', async () => {
  const push = createPushService();

  await push.schedule(NOTIFICATION);

  expect(await push.listScheduled()).toEqual([NOTIFICATION]);
});

test('a cancelled notification is no longer listed', async () => {
  const push = createPushService();
  await push.schedule(NOTIFICATION);

  await push.cancel(NOTIFICATION.id);

  expect(await push.listScheduled()).toEqual([]);
});

test('a notification that fires while the app is open shows a banner', async () => {
  createPushService();

  const [{ handleNotification }] = notificationsModule.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('the tap that started the app is reported once', async () => {
  const push = createPushService();
  await push.schedule(NOTIFICATION);
  tapNotification(listScheduledNotifications()[0]);
  const listener = jest.fn();

  push.onMessage(listener)();
  push.onMessage(listener);

  expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
});

test('a tap is not reported after unsubscribing', async () => {
  const push = createPushService();
  await push.schedule(NOTIFICATION);
  const listener = jest.fn();

  push.onMessage(listener)();
  tapNotification(listScheduledNotifications()[0]);

  expect(listener).not.toHaveBeenCalled();
});
