import { screen } from '@testing-library/react-native';

import { stubRoute } from '../support/fake-api';
import { createPoint, createResortMap } from '../support/map';
import { renderMap } from '../support/mapbox';
import { deviceLocation } from '../support/native-modules/location';
import { stubResort } from '../support/stub-resort';

it('5. with location denied, the map shows no dot and the enable banner', async () => {
  stubResort();
  stubRoute('GET /map', createResortMap());
  Object.assign(deviceLocation, { permission: 'blocked', position: createPoint(0, 0) });

  await renderMap();

  expect(screen.getByRole('button', { name: 'Tramontana · 15 min' })).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'Enable location to see where you are' }),
  ).toBeVisible();
  expect(screen.queryByLabelText('You are here')).toBeNull();
});
