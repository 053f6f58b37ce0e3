import { act, screen } from '@testing-library/react-native';

import { applyFilters, listRowIds, pressControl } from '../support/explore';
import { createLive, createPark, createPoi } from '../support/factories';
import { setNetworkConnected } from '../support/native-modules/device';
import { renderApp, restartApp } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

const RESORT = {
  parks: [createPark(), createPark({ id: 'circuito', name: 'Circuito', kind: 'motor' })],
  pois: [
    createPoi({ id: 'tramontana', intensity: 'thrill' }),
    createPoi({ id: 'carousel', name: 'Carousel', intensity: 'gentle' }),
    createPoi({ id: 'mini-boats', name: 'Mini Boats', intensity: 'children' }),
    createPoi({ id: 'mine-train', name: 'Mine Train', intensity: 'moderate' }),
    createPoi({ id: 'photo-shop', name: 'Photo Shop', type: 'shop', shopCategory: 'photo' }),
    createPoi({ id: 'sweet-shop', name: 'Sweet Shop', type: 'shop', shopCategory: 'sweets' }),
    createPoi({ id: 'launch', name: 'Launch', parkId: 'circuito', intensity: 'thrill' }),
    createPoi({ id: 'karts', name: 'Karts', parkId: 'circuito', intensity: 'moderate' }),
    createPoi({
      id: 'pit-shop',
      name: 'Pit Shop',
      parkId: 'circuito',
      type: 'shop',
      shopCategory: 'fashion',
    }),
  ],
};

beforeEach(() => stubResort(RESORT));

test('check 2: Thrill in the motorsport park lists only its thrill rides', async () => {
  await renderApp('explore');

  await pressControl('tab', 'Circuito');
  await applyFilters('Thrill');

  expect(listRowIds()).toEqual(['launch']);
});

test("check 3: Children's and Gentle list only those two intensities", async () => {
  await renderApp('explore');

  await applyFilters("Children's", 'Gentle');

  expect(listRowIds().sort()).toEqual(['carousel', 'mini-boats']);
});

test('check 4: Photography lists only photo shops until the filters are cleared', async () => {
  await renderApp('explore');

  await applyFilters('Photography');
  expect(listRowIds()).toEqual(['photo-shop']);

  await pressControl('button', 'Clear filters');
  expect(listRowIds().sort()).toEqual(['photo-shop', 'sweet-shop']);
});

test('check 6: a temporarily closed ride shows its status and no wait', async () => {
  stubResort(RESORT, [createLive({ poiId: 'tramontana', status: 'temp_closed', waitMinutes: 35 })]);

  await renderApp('poi/tramontana');

  expect(screen.getByText('Temporarily closed')).toBeOnTheScreen();
  expect(screen.queryByText(/35|min wait/)).toBeNull();
});

test('check 11: offline, a cached POI opens and Buy tickets explains why it cannot', async () => {
  await renderApp();
  await act(async () => setNetworkConnected(false));
  await restartApp('poi/tramontana');
  expect(screen.getByText('Race the north wind.')).toBeOnTheScreen();

  await pressControl('button', /Buy tickets/);

  expect(screen.getByText('Buying and booking need a connection.')).toBeOnTheScreen();
  expect(screen.getAllByText("You're offline")).not.toHaveLength(0);
});
