import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/resort-time';
import { createPushService } from '@/services/push';

import { createTableBooking } from '../support/dining-factories';
import { setServerClockOffset } from '../support/fake-api';
import {
  deviceNotifications,
  listScheduledNotifications,
  notificationsModule,
  tapNotification,
} from '../support/native-modules/notifications';
import { advanceTime, renderApp, restartApp, setAppState } from '../support/render-app';
import { storeSession } from '../support/session';
import { stubBookings } from '../support/stub-bookings';
import { stubResort } from '../support/stub-resort';

const TABLE = createTableBooking({
  restaurantName: 'La Barca',
  slotStart: '2027-07-10T14:15:00+02:00',
});
const FIRING_TIME = Date.parse('2027-07-10T13:45:00+02:00');

beforeEach(async () => {
  stubResort();
  stubBookings({ tables: [TABLE] });
  await storeSession();
});

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime(100);
}

async function returnToApp() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime(100);
}

test('a table is announced 30 minutes ahead, with its time at the resort', async () => {
  await renderApp();

  expect(listScheduledNotifications()).toMatchObject([
    {
      content: { title: 'Your table at La Barca', body: "We're expecting you at 14:15." },
      trigger: { date: FIRING_TIME },
    },
  ]);
});

test('a table booked less than 30 minutes ahead is announced 10 minutes ahead', async () => {
  jest.setSystemTime(FIRING_TIME + MINUTE_MS);

  await renderApp();

  expect(listScheduledNotifications()).toMatchObject([
    { trigger: { date: Date.parse('2027-07-10T14:05:00+02:00') } },
  ]);
});

test('a delivered reminder is not repeated with the short lead time', async () => {
  await renderApp();
  screen.unmount();
  jest.setSystemTime(FIRING_TIME + MINUTE_MS);
  tapNotification(listScheduledNotifications()[0]);

  await renderApp();

  expect(listScheduledNotifications()).toEqual([]);
});

test('a phone whose clock is an hour fast gets a trigger an hour later', async () => {
  setServerClockOffset(-HOUR_MS);

  await renderApp();

  expect(listScheduledNotifications()).toMatchObject([
    { trigger: { date: FIRING_TIME + HOUR_MS } },
  ]);
});

test('permission is not requested while there is nothing to be reminded of', async () => {
  stubBookings();

  await renderApp();

  expect(notificationsModule.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a refused prompt is not repeated, even where the system would allow it', async () => {
  deviceNotifications.promptResult = 'undetermined';
  await renderApp();

  await restartApp();

  expect(notificationsModule.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a prompt recorded in stored format 1 is not repeated', async () => {
  const storedSlice = { hasPrompted: 'true', _persist: '{"version":1}' };
  await AsyncStorage.setItem('persist:notifications', JSON.stringify(storedSlice));

  await renderApp();

  expect(notificationsModule.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the notification settings offer exact alarms where they are opt-in', async () => {
  const openExactAlarmSettings = jest.fn();
  await renderApp('account', { push: { ...createPushService(), openExactAlarmSettings } });
  await pressButton(/Notifications/);

  await pressButton(/^On-time reminders/);

  expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

test('the notification settings say when the phone blocks reminders', async () => {
  deviceNotifications.permission = 'blocked';
  await renderApp('account');

  await pressButton(/Notifications/);

  expect(screen.getByText(/^Notifications are turned off/)).toBeOnTheScreen();
});

test('allowing notifications in Settings schedules the reminders on return', async () => {
  deviceNotifications.permission = 'blocked';
  await renderApp();
  expect(listScheduledNotifications()).toEqual([]);

  deviceNotifications.permission = 'granted';
  await returnToApp();

  expect(listScheduledNotifications()).toHaveLength(1);
});

test('a cancelled table loses its reminder', async () => {
  await renderApp();

  stubBookings({ tables: [{ ...TABLE, status: 'cancelled' }] });
  await returnToApp();

  expect(listScheduledNotifications()).toEqual([]);
});

test('turning table reminders off removes them', async () => {
  await renderApp('account');
  await pressButton(/Notifications/);

  fireEvent(screen.getByLabelText('Table reminders'), 'valueChange', false);
  await advanceTime(100);

  expect(listScheduledNotifications()).toEqual([]);
});

test('signing out removes table reminders', async () => {
  await renderApp('account');

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(listScheduledNotifications()).toEqual([]);
});

test('a tap opens the booking', async () => {
  await renderApp();

  await act(async () => tapNotification(listScheduledNotifications()[0]));
  await advanceTime(100);

  expect(screen.getByText(TABLE.reference)).toBeOnTheScreen();
});

test('a tap that starts the app opens the booking', async () => {
  await renderApp();
  screen.unmount();

  tapNotification(listScheduledNotifications()[0]);
  await renderApp();

  expect(screen.getByText(TABLE.reference)).toBeOnTheScreen();
});
