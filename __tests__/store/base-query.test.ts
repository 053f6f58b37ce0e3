import { createDeviceServices } from '@/services/create-device-services';
import { REFETCH } from '@/store/api/base-api';
import { api } from '@/store/api/generated';
import { selectClockOffsetMs, selectNow } from '@/store/clock-slice';
import { selectIsOffline } from '@/store/connectivity-slice';
import { createStore } from '@/store/create-store';

import {
  API_URL,
  createErrorResponse,
  createJsonResponse,
  stubHangingRoute,
  stubRoute,
} from '../support/fake-api';
import { device } from '../support/native-modules/device';

async function requestHealth(store = createStore(createDeviceServices(API_URL))) {
  const request = store.dispatch(api.endpoints.getHealth.initiate(undefined, REFETCH));
  await jest.advanceTimersByTimeAsync(10_000);
  return { store, error: (await request).error };
}

test('a network failure puts the app offline', async () => {
  device.isConnected = false;

  const { store } = await requestHealth();

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('a reply from the server ends the offline state', async () => {
  device.isConnected = false;
  const { store } = await requestHealth();
  device.isConnected = true;

  await requestHealth(store);

  expect(selectIsOffline(store.getState())).toBe(false);
});

test("a captive portal's page counts as offline", async () => {
  stubRoute('GET /health', () => new Response('<html>Accept the Wi-Fi terms</html>'));

  const { error } = await requestHealth();

  expect(error).toEqual({ code: 'offline' });
});

test('a request without a reply in 10 seconds times out', async () => {
  stubHangingRoute('GET /health');

  const { error } = await requestHealth();

  expect(error).toEqual({ code: 'timeout' });
});

test("a refusal carries the server's code and status", async () => {
  stubRoute('GET /health', () => createErrorResponse(503, 'service_unavailable'));

  const { error } = await requestHealth();

  expect(error).toMatchObject({ code: 'service_unavailable', status: 503 });
});

test("the app's time follows the server when the phone's clock is wrong", async () => {
  const serverTime = new Date('2027-07-12T08:00:00Z');
  stubRoute('GET /health', () => createJsonResponse({ status: 'ok' }, 200, serverTime));

  const { store } = await requestHealth();

  expect(selectNow(store.getState())).toBe(serverTime.getTime());
});

test('the time of a reply that may come from the HTTP cache is ignored', async () => {
  const cachedResponse = createJsonResponse({ status: 'ok' }, 200, new Date('2027-07-01'));
  cachedResponse.headers.set('ETag', '"1"');
  stubRoute('GET /health', () => cachedResponse);

  const { store } = await requestHealth();

  expect(selectClockOffsetMs(store.getState())).toBe(0);
});
