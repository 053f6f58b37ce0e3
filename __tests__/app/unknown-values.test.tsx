// A newer server may send enum values that this version of the app does not know.
import { fireEvent, screen } from '@testing-library/react-native';

import { listRowIds, pressControl } from '../support/explore';
import { createLive, createPoi } from '../support/factories';
import { stubRoute } from '../support/fake-api';
import { advanceTime, renderApp } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

const UNKNOWN = 'future_value';
const RAW_VALUE = new RegExp(UNKNOWN);

it('leaves out a POI of an unknown type', async () => {
  stubResort({ pois: [createPoi({ type: UNKNOWN })] });

  await renderApp('poi/tramontana');

  expect(screen.queryByRole('heading', { name: 'Tramontana' })).toBeNull();
  expect(screen.getByRole('button', { name: /explore/i })).toBeVisible();
});

it.each(['intensity', 'showCategory', 'shopCategory', 'cuisine', 'serviceKind'])(
  'lists a POI with an unknown %s',
  async (field) => {
    stubResort({ pois: [createPoi({ intensity: null, [field]: UNKNOWN })] });

    await renderApp('explore');

    expect(listRowIds()).toEqual(['tramontana']);
    expect(screen.queryByText(RAW_VALUE)).toBeNull();
  },
);

it('shows an unknown status as closed', async () => {
  stubResort({ pois: [createPoi()] }, [createLive({ status: UNKNOWN })]);

  await renderApp('explore');

  expect(screen.getByTestId('poi-row-tramontana')).toHaveTextContent(/Closed/);
});

it('warns of an unknown allergen', async () => {
  const dish = { name: 'Salad', description: '', priceCents: 950, allergens: [UNKNOWN] };
  stubResort({
    pois: [createPoi({ id: 'la-barca', type: 'restaurant' })],
    menus: [{ restaurantId: 'la-barca', sections: [{ title: 'Starters', items: [dish] }] }],
  });

  await renderApp('poi/la-barca/menu');

  expect(screen.getByText('Other allergen: ask our staff')).toBeVisible();
});

it('shows a promotion with an unknown target', async () => {
  const dates = { validFrom: '2027-07-01', validTo: '2027-08-31' };
  const texts = { title: 'Summer nights', body: 'Open until late.', imageUrl: '/photos/summer' };
  stubResort({ promotions: [{ id: 'summer', ...texts, ...dates, targetType: UNKNOWN }] });

  await renderApp('promotions');

  expect(screen.getByText('Summer nights')).toBeVisible();
});

it('shows transport options without an unknown mode or reason', async () => {
  const option = { hubName: 'Sants', distanceKm: 110, durationMin: 80, notes: 'Hourly.' };
  stubResort();
  stubRoute('GET /origins', [{ name: 'Barcelona', country: 'Spain', lat: 41.39, lng: 2.17 }]);
  stubRoute('POST /transport-options', [
    { ...option, mode: 'train', recommended: true, reason: UNKNOWN },
    { ...option, mode: UNKNOWN, recommended: false, reason: null },
  ]);
  await renderApp('getting-here');
  fireEvent.changeText(screen.getByLabelText('Starting point'), 'Barcelona');
  await advanceTime(500);

  await pressControl('button', /^Barcelona/);

  expect(screen.getByText('Train')).toBeVisible();
  expect(screen.queryByText(RAW_VALUE)).toBeNull();
});
