import * as Sentry from '@sentry/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { createCatalogue, createLive, createPoi } from '../support/factories';
import { getRequests, stubHangingRoute, stubRoute } from '../support/fake-api';
import { getOpenSockets, sendLiveMessage } from '../support/fake-web-socket';
import { device, setNetworkConnected } from '../support/native-modules/device';
import { advanceTime, renderApp, restartApp, setAppState } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

const countPolls = () => getRequests('GET /poi-live').length;

async function sendWait(waitMinutes: number) {
  await act(async () => sendLiveMessage({ type: 'live', changes: [createLive({ waitMinutes })] }));
  await advanceTime(100);
}

beforeEach(() => stubResort());

test('waits are polled every 60 seconds on a park screen', async () => {
  await renderApp('explore');
  const initialCount = countPolls();

  await advanceTime(120_000);

  expect(countPolls()).toBe(initialCount + 2);
});

test('nothing is polled or streamed in the background', async () => {
  await renderApp('explore');
  await setAppState('background');
  const initialCount = countPolls();

  await advanceTime(120_000);

  expect(countPolls()).toBe(initialCount);
  expect(getOpenSockets()).toEqual([]);
});

test('a streamed wait shows at once', async () => {
  await renderApp('explore');

  await sendWait(45);

  expect(screen.getByText('45 min')).toBeOnTheScreen();
});

test('a streamed wait writes only live data to storage', async () => {
  await renderApp('explore');
  await advanceTime(1_000);
  jest.mocked(AsyncStorage.setItem).mockClear();

  await sendWait(45);

  expect(jest.mocked(AsyncStorage.setItem).mock.calls.map(([key]) => key)).toEqual([
    'persist:live',
  ]);
});

test('a poll that is slower than the previous one still arrives', async () => {
  stubRoute('GET /poi-live', () => new Promise((resolve) => setTimeout(resolve, 500, [])));
  await renderApp('explore');
  await advanceTime(61_000);
  stubRoute(
    'GET /poi-live',
    () => new Promise((resolve) => setTimeout(resolve, 5_000, [createLive({ waitMinutes: 45 })])),
  );

  await advanceTime(66_000);

  expect(screen.getByText('45 min')).toBeOnTheScreen();
});

test('a slow poll does not undo a newer streamed wait', async () => {
  await renderApp('explore');
  stubRoute(
    'GET /poi-live',
    () => new Promise((resolve) => setTimeout(resolve, 5_000, [createLive({ waitMinutes: 15 })])),
  );
  await advanceTime(61_000);
  await sendWait(45);

  await advanceTime(5_000);

  expect(screen.getByText('45 min')).toBeOnTheScreen();
});

test('the stream reconnects after it drops', async () => {
  await renderApp('explore');
  getOpenSockets()[0].close();

  await advanceTime(2_000);

  expect(getOpenSockets()).toHaveLength(1);
});

test('a catalogue change reaches an open screen', async () => {
  await renderApp('explore');
  stubResort({ pois: [createPoi({ name: 'Tramontana Reborn' })] });

  await act(async () => sendLiveMessage({ type: 'catalogue' }));
  await advanceTime(100);

  expect(screen.getByText('Tramontana Reborn')).toBeOnTheScreen();
});

test('a catalogue change during a slow download is not missed', async () => {
  await renderApp('explore');
  stubRoute(
    'GET /catalogue',
    () => new Promise((resolve) => setTimeout(resolve, 5_000, createCatalogue())),
  );
  await act(async () => sendLiveMessage({ type: 'catalogue' }));
  await advanceTime(1_000);
  stubResort({ pois: [createPoi({ name: 'Tramontana Reborn' })] });

  await act(async () => sendLiveMessage({ type: 'catalogue' }));
  await advanceTime(5_000);

  expect(screen.getByText('Tramontana Reborn')).toBeOnTheScreen();
});

test('a cold start shows cached content before any reply', async () => {
  await renderApp('explore');
  stubHangingRoute('GET /catalogue');
  stubHangingRoute('GET /poi-live');

  await restartApp('explore');

  expect(screen.getByText('Tramontana')).toBeOnTheScreen();
});

test('content loads by itself when the network returns', async () => {
  device.isConnected = false;
  await renderApp('explore');

  await act(async () => setNetworkConnected(true));
  await advanceTime(100);

  expect(await screen.findByText('Tramontana')).toBeOnTheScreen();
});

test('content loads by itself when a captive portal lets requests through', async () => {
  for (const route of ['GET /catalogue', 'GET /poi-live', 'GET /map', 'GET /health']) {
    stubRoute(route, () => new Response('<html>Accept the Wi-Fi terms</html>'));
  }
  await renderApp('explore');
  stubResort();

  await advanceTime(5_000);

  expect(await screen.findByText('Tramontana')).toBeOnTheScreen();
});

test('the app starts on corrupt storage', async () => {
  await renderApp('explore');
  await advanceTime(100);
  screen.unmount();
  for (const key of await AsyncStorage.getAllKeys()) await AsyncStorage.setItem(key, '{"a":');

  await renderApp('explore');

  expect(await screen.findByText('Tramontana')).toBeOnTheScreen();
});

test("the catalogue is requested in the phone's language", async () => {
  device.languageCode = 'ca';

  await renderApp();

  expect(getRequests('GET /catalogue')[0].query.get('locale')).toBe('ca');
});

test('crash reports are tagged with the name of the open screen', async () => {
  await renderApp('poi/tramontana');

  expect(Sentry.setTag).toHaveBeenLastCalledWith('screen', 'PoiDetail');
});

test('a render error shows the recovery screen and is reported', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  stubResort({ pois: [createPoi({ description: { unexpected: 'object' } })] });

  await renderApp('poi/tramontana');

  expect(screen.getByRole('button', { name: 'Start again' })).toBeOnTheScreen();
  expect(Sentry.captureException).toHaveBeenCalled();
  consoleError.mockRestore();
});
