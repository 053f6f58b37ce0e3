import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressControl } from '../support/explore';
import { stubRoute } from '../support/fake-api';
import { createResortMap } from '../support/map';
import { renderMap } from '../support/mapbox';
import { renderApp } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

beforeEach(() => {
  const window = { width: 320, height: 640, scale: 2, fontScale: 2 };
  jest.spyOn(Dimensions, 'get').mockReturnValue(window);
  stubResort();
});

it('grows the content to 200% and a pinned footer less', async () => {
  await renderApp('poi/tramontana');

  expect(screen.getByText('Race the north wind.')).toHaveProp('maxFontSizeMultiplier', 2);
  expect(screen.getByText('Add to my day')).toHaveProp('maxFontSizeMultiplier', 1.35);
});

it('grows a sheet to 200% although it opens from a pinned bar', async () => {
  await renderApp('explore');

  await pressControl('button', 'Filters');

  expect(screen.getByText('Ride intensity')).toHaveProp('maxFontSizeMultiplier', 2);
});

it("scrolls Explore's park tabs with the list", async () => {
  await renderApp('explore');

  const [list] = screen.UNSAFE_getAllByProps({ keyboardDismissMode: 'on-drag' });

  expect(within(list).getByRole('tab', { name: 'Marvento Park' })).toBeOnTheScreen();
});

it("hides the map's banners while a card is open", async () => {
  stubRoute('GET /map', createResortMap());
  await renderMap('?poiId=tramontana');
  expect(screen.queryByText(/^Enable location/)).toBeNull();

  await pressControl('button', 'Close');

  expect(screen.getByText(/^Enable location/)).toBeOnTheScreen();
});
