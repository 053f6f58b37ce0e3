import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import * as poiAppearance from '@/components/poi/poi-appearance';
import * as statusAppearance from '@/components/poi/status-appearance';

import { createRestaurant } from '../support/dining-factories';
import { queryButton } from '../support/explore';
import { createLive, createPoi } from '../support/factories';
import { sendLiveMessage } from '../support/fake-web-socket';
import { createPlan } from '../support/itinerary-steps';
import { coaster, stubMappedResort, tower } from '../support/map-fixtures';
import { renderMap } from '../support/mapbox';
import { notificationsModule } from '../support/native-modules/notifications';
import { advanceTime, renderApp } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

const show = createPoi({
  id: 'circo',
  name: 'Circo',
  type: 'show',
  showTimes: ['17:00'],
  durationMinutes: 30,
});

async function sendWait(poiId: string) {
  const changes = [createLive({ poiId, waitMinutes: 40 })];
  await act(async () => sendLiveMessage({ type: 'live', changes }));
  await advanceTime(1_000);
}

beforeEach(() => {
  stubMappedResort();
  stubResort({ pois: [coaster, tower, show, createRestaurant()] }, [
    createLive({ poiId: show.id, waitMinutes: null, nextShowTimes: ['17:00'] }),
  ]);
});

afterEach(() => jest.restoreAllMocks());

test("on the map, only that ride's pin renders", async () => {
  await renderMap();
  const pinRenderSpy = jest.spyOn(statusAppearance, 'getStatusAppearance');

  await sendWait(tower.id);

  expect(queryButton(/^El Faro/)).toHaveTextContent('40 min');
  expect(pinRenderSpy).toHaveBeenCalledTimes(1);
});

test('on Dining, no row renders', async () => {
  await renderApp('dining');
  const rowRenderSpy = jest.spyOn(poiAppearance, 'getPoiCategoryLabel');

  await sendWait(tower.id);

  expect(screen.getByText('La Barca')).toBeOnTheScreen();
  expect(rowRenderSpy).not.toHaveBeenCalled();
});

describe("with today's plan", () => {
  beforeEach(async () => {
    await createPlan('Tramontana', 'Circo');
    await advanceTime(1_000);
  });

  test('a ride outside the plan writes only live data to storage', async () => {
    jest.mocked(AsyncStorage.setItem).mockClear();

    await sendWait(tower.id);

    const writtenKeys = jest.mocked(AsyncStorage.setItem).mock.calls.map(([key]) => key);
    expect(writtenKeys).toEqual(['persist:live']);
  });

  test("a ride in the plan does not schedule the show's reminder again", async () => {
    expect(notificationsModule.scheduleNotificationAsync).toHaveBeenCalled();
    notificationsModule.scheduleNotificationAsync.mockClear();

    await sendWait(coaster.id);

    expect(notificationsModule.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
