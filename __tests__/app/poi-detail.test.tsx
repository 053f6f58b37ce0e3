import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/resort-time';
import type { MenuItem } from '@/store/api/generated';

import { pressControl } from '../support/explore';
import { createLive, createPoi } from '../support/factories';
import { setNetworkConnected } from '../support/native-modules/device';
import { renderApp, restartApp } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

const RESTAURANT = createPoi({
  id: 'la-barca',
  name: 'La Barca',
  type: 'restaurant',
  tableService: true,
});

function createDish(fields: Partial<MenuItem>): MenuItem {
  return { name: 'Salad', description: '', priceCents: 950, allergens: [], ...fields };
}

describe('POI detail', () => {
  it('shows a wait of 0 minutes', async () => {
    stubResort({}, [createLive({ waitMinutes: 0 })]);

    await renderApp('poi/tramontana');

    expect(screen.getByTestId('wait-tile')).toHaveTextContent(/^0\s*min wait$/);
  });

  it('marks the performances that are no longer available', async () => {
    const show = createPoi({ id: 'circus', type: 'show', showTimes: ['11:00', '16:00'] });
    stubResort({ pois: [show] }, [
      createLive({ poiId: 'circus', waitMinutes: null, nextShowTimes: ['16:00'] }),
    ]);

    await renderApp('poi/circus');

    expect(screen.getByLabelText(/no longer available/)).toHaveTextContent('11:00');
  });

  it("does not apply yesterday's stored performances to today", async () => {
    const show = createPoi({ id: 'circus', type: 'show', showTimes: ['16:00'] });
    stubResort({ pois: [show] }, [createLive({ poiId: 'circus', waitMinutes: null })]);
    await renderApp('poi/circus');
    await act(async () => setNetworkConnected(false));
    jest.setSystemTime(Date.now() + DAY_MS);

    await restartApp('poi/circus');

    expect(screen.getByText('16:00')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/no longer available/)).toBeNull();
  });

  it('offers no table at a restaurant without table service', async () => {
    stubResort({ pois: [{ ...RESTAURANT, tableService: false }] });

    await renderApp('poi/la-barca');

    expect(screen.getByRole('button', { name: /View menu/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book a table' })).toBeNull();
  });

  it('explains a link to an unknown POI', async () => {
    stubResort();

    await renderApp('poi/unknown');

    expect(screen.getByText("We can't find this place")).toBeOnTheScreen();
  });
});

describe('Menu', () => {
  async function hideMolluscs() {
    const items = [
      createDish({ name: 'Salad' }),
      createDish({ name: 'Paella', allergens: ['fish', 'molluscs'] }),
    ];
    stubResort({
      pois: [RESTAURANT],
      menus: [{ restaurantId: 'la-barca', sections: [{ title: 'Mains', items }] }],
    });
    await renderApp('poi/la-barca/menu');
    await pressControl('button', /Allergen filter/);
    await pressControl('checkbox', 'Molluscs');
    await pressControl('button', 'Show 1 dish');
  }

  it('hides the dishes that contain a chosen allergen', async () => {
    await hideMolluscs();

    expect(screen.getByText('Salad')).toBeOnTheScreen();
    expect(screen.queryByText('Paella')).toBeNull();
  });

  it.each(['dining', 'poi/la-barca'])('counts the remaining dishes on %s', async (path) => {
    await hideMolluscs();

    await restartApp(path);

    expect(screen.getByText('1 dish without molluscs')).toBeOnTheScreen();
  });

  it('warns of traces above the dishes once it filters', async () => {
    await hideMolluscs();

    expect(screen.getAllByText(/traces are possible|^Salad$/)[0]).toHaveTextContent(/traces/);
  });

  it('remembers the chosen allergens after a restart', async () => {
    await hideMolluscs();

    await restartApp('poi/la-barca/menu');

    expect(screen.getByText('Molluscs · 1 dish hidden')).toBeOnTheScreen();
  });
});
