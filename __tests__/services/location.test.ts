import { AppState, Linking, Platform } from 'react-native';

import { createLocationService } from '@/services/location';

import { deviceLocation, locationModule } from '../support/native-modules/location';

const location = createLocationService();

it.each([
  ['requestable', {}],
  ['blocked', { permission: 'blocked' }],
  ['precise', { permission: 'granted' }],
  ['approximate', { permission: 'granted', isApproximate: true }],
  ['services_off', { permission: 'granted', hasServices: false }],
])('reports the access %s', async (expectedAccess, state) => {
  Object.assign(deviceLocation, state);

  expect(await location.getAccess()).toBe(expectedAccess);
});

it('does not open Settings after a refusal at the prompt', async () => {
  deviceLocation.promptResult = 'blocked';

  expect(await location.requestAccess()).toBe('blocked');
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

it('opens Settings to upgrade approximate access', async () => {
  Object.assign(deviceLocation, { permission: 'granted', isApproximate: true });

  await location.requestAccess();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('turns services on with the dialog on Android and Settings on iOS', async () => {
  deviceLocation.hasServices = false;

  await location.requestAccess();

  expect(
    Platform.OS === 'android' ? locationModule.enableNetworkProviderAsync : Linking.openSettings,
  ).toHaveBeenCalledTimes(1);
});

it('gives the current position', async () => {
  deviceLocation.position = { lat: 41.39, lng: 2.17 };

  expect(await location.getCurrentPosition()).toEqual({ lat: 41.39, lng: 2.17, accuracyMetres: 5 });
});

it('listens for the focus event only on Android', () => {
  location.subscribeToAccessChanges(jest.fn());

  expect(AppState.addEventListener).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('rejects when no position arrives within the timeout', async () => {
  const rejection = expect(location.getCurrentPosition()).rejects.toThrow('No position within');

  await jest.advanceTimersByTimeAsync(15_000);

  await rejection;
});
