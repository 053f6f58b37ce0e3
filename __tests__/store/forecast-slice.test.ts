import { addDaysToDate } from '@/domain/resort-time';
import { createDeviceServices } from '@/services/create-device-services';
import { createStore } from '@/store/create-store';
import {
  MAX_STORED_FORECASTS,
  refreshForecast,
  selectForecast,
  selectForecasts,
} from '@/store/forecast-slice';

import { TODAY } from '../support/factories';
import { API_URL, createErrorResponse, stubRoute } from '../support/fake-api';

async function createStoreWithForecast() {
  stubRoute('GET /wait-forecasts', ({ query }) => ({
    ...Object.fromEntries(query),
    attractions: [],
  }));
  const store = createStore(createDeviceServices(API_URL));
  await store.dispatch(refreshForecast('laguna', TODAY));
  return store;
}

test('an unchanged reply keeps the identity of the stored forecasts', async () => {
  const store = await createStoreWithForecast();
  const forecasts = selectForecasts(store.getState());

  await store.dispatch(refreshForecast('laguna', TODAY));

  expect(selectForecasts(store.getState())).toBe(forecasts);
});

test('a failed refresh keeps the stored forecast', async () => {
  const store = await createStoreWithForecast();
  stubRoute('GET /wait-forecasts', () => createErrorResponse(500, 'internal_error'));

  expect(await store.dispatch(refreshForecast('laguna', TODAY))).toBe(false);
  expect(selectForecast(store.getState(), 'laguna', TODAY)).toBeDefined();
});

test('the oldest forecast makes room when the store is full', async () => {
  const store = await createStoreWithForecast();

  for (let dayCount = 1; dayCount <= MAX_STORED_FORECASTS; dayCount += 1) {
    await store.dispatch(refreshForecast('laguna', addDaysToDate(TODAY, dayCount)));
  }

  expect(selectForecasts(store.getState())).toHaveLength(MAX_STORED_FORECASTS);
  expect(selectForecast(store.getState(), 'laguna', TODAY)).toBeUndefined();
});
