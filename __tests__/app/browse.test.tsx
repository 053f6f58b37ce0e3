import { act, fireEvent, screen, within } from '@testing-library/react-native';

import * as poiAppearance from '@/components/poi/poi-appearance';
import * as statusAppearance from '@/components/poi/status-appearance';
import { MINUTE_MS } from '@/domain/resort-time';
import type { MenuItem, Promotion } from '@/store/api/generated';

import { applyFilters, listRowIds, pressControl } from '../support/explore';
import {
  createHotel,
  createLive,
  createPark,
  createPoi,
  TODAY,
  TOMORROW,
} from '../support/factories';
import { stubHangingRoute } from '../support/fake-api';
import { sendLiveMessage } from '../support/fake-web-socket';
import { setNetworkConnected } from '../support/native-modules/device';
import { advanceTime, renderApp, restartApp } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

const PARKS = [createPark(), createPark({ id: 'laguna', name: 'Laguna', dateOpen: [TOMORROW] })];
const RIDES = [createPoi(), createPoi({ id: 'carousel', name: 'Carousel', intensity: 'gentle' })];
const RESTAURANT = createPoi({
  id: 'la-barca',
  name: 'La Barca',
  type: 'restaurant',
  tableService: true,
});

function createDish(fields: Partial<MenuItem>): MenuItem {
  return { name: 'Salad', description: '', priceCents: 950, allergens: [], ...fields };
}

function createPromotion(fields: Partial<Promotion> = {}): Promotion {
  return {
    id: 'summer',
    title: 'Summer nights',
    body: 'Open until late.',
    imageUrl: '/photos/summer.webp',
    validFrom: '2027-07-01',
    validTo: '2027-08-31',
    targetType: 'none',
    targetId: null,
    ...fields,
  };
}

async function sendLiveChange(fields: Parameters<typeof createLive>[0]) {
  await act(async () => sendLiveMessage({ type: 'live', changes: [createLive(fields)] }));
  await advanceTime(100);
}

describe('Home', () => {
  it("shows each park's hours for today", async () => {
    stubResort({ parks: PARKS });

    await renderApp();

    expect(screen.getByRole('button', { name: /Marvento Park/ })).toHaveTextContent(/10:00–23:00/);
    expect(screen.getByRole('button', { name: /Laguna/ })).toHaveTextContent(/Closed today/);
  });

  it('opens Explore on the tapped park', async () => {
    stubResort({ parks: PARKS });
    await renderApp();

    await pressControl('button', /Laguna/);

    expect(screen.getByRole('tab', { name: 'Laguna' })).toBeSelected();
  });

  it('removes a notice when it expires', async () => {
    const expiresAt = new Date(Date.now() + MINUTE_MS / 2).toISOString();
    stubResort({ notices: [{ id: 'wind', parkId: null, text: 'Strong wind today', expiresAt }] });
    await renderApp();
    expect(screen.getByText('Strong wind today')).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(screen.queryByText('Strong wind today')).toBeNull();
  });

  it('explains a first start without a network', async () => {
    setNetworkConnected(false);

    await renderApp();

    expect(screen.getByText(/Connect once to download/)).toBeOnTheScreen();
  });

  it('says when the cached content was last updated', async () => {
    stubResort();
    await renderApp();
    await act(async () => setNetworkConnected(false));

    await restartApp();

    expect(screen.getByText("You're offline · last updated 11:20")).toBeOnTheScreen();
  });

  it('keeps the content and offers a retry after a timeout', async () => {
    stubResort();
    await renderApp();
    stubHangingRoute('GET /catalogue');
    await restartApp();

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByText('10:00–23:00')).toBeOnTheScreen();
  });
});

describe('Explore', () => {
  beforeEach(() => stubResort({ parks: PARKS, pois: RIDES }));

  it('renders only the status of the ride whose wait changed', async () => {
    await renderApp('explore');
    const rowRenderSpy = jest.spyOn(poiAppearance, 'getPoiCategoryLabel');
    const statusRenderSpy = jest.spyOn(statusAppearance, 'getStatusAppearance');

    await sendLiveChange({ poiId: 'carousel', waitMinutes: 40 });

    expect(screen.getByTestId('poi-row-carousel')).toHaveTextContent(/40 min/);
    expect(statusRenderSpy).toHaveBeenCalledTimes(1);
    expect(rowRenderSpy).not.toHaveBeenCalled();
  });

  it('shows the age of a reading older than 10 minutes', async () => {
    const updatedAt = new Date(Date.now() - 12 * MINUTE_MS).toISOString();
    stubResort({ pois: RIDES }, [createLive({ poiId: 'carousel', updatedAt })]);

    await renderApp('explore');

    expect(
      within(screen.getByTestId('poi-row-carousel')).getByText('updated 12 min ago'),
    ).toBeOnTheScreen();
  });

  it('drops a ride from "Open now" when it closes', async () => {
    await renderApp('explore');
    await applyFilters('Open now');

    await sendLiveChange({ poiId: 'carousel', status: 'temp_closed' });

    expect(listRowIds()).toEqual(['tramontana']);
  });

  it('discards filter edits when the sheet is closed', async () => {
    await renderApp('explore');
    await pressControl('button', 'Filters');
    await pressControl('checkbox', 'Thrill');

    await pressControl('button', 'Close');

    expect(listRowIds()).toHaveLength(2);
  });

  it("closes the filter sheet with Android's back button", async () => {
    await renderApp('explore');
    await pressControl('button', 'Filters');

    fireEvent(screen.getByRole('heading', { name: 'Filters' }), 'requestClose');

    expect(screen.queryByRole('heading', { name: 'Filters' })).toBeNull();
  });

  it('searches other parks and ignores the filters', async () => {
    const toilets = createPoi({
      id: 'toilets',
      name: 'Aseos',
      parkId: 'laguna',
      type: 'service',
      serviceKind: 'toilets',
    });
    stubResort({ parks: PARKS, pois: [...RIDES, toilets] });
    await renderApp('explore');
    await applyFilters('Thrill');

    fireEvent.changeText(screen.getByLabelText('Search the resort'), 'WC');
    await advanceTime(100);

    expect(listRowIds()).toEqual(['toilets']);
  });
});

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

  it('remembers the chosen allergens after a restart', async () => {
    await hideMolluscs();

    await restartApp('poi/la-barca/menu');

    expect(screen.getByText('Molluscs · 1 dish hidden')).toBeOnTheScreen();
  });
});

describe('Promotions', () => {
  it('shows the validity dates', async () => {
    stubResort({ promotions: [createPromotion()] });

    await renderApp('promotions');

    expect(screen.getByText('Valid 1 Jul – 31 August 2027')).toBeOnTheScreen();
  });

  it('lists a promotion through its last day and not after', async () => {
    stubResort({
      promotions: [
        createPromotion({ id: 'ended', validTo: '2027-07-09' }),
        createPromotion({ id: 'last-day', validTo: TODAY }),
      ],
    });

    await renderApp('promotions');

    expect(screen.getByTestId(/^promotion-/)).toHaveProp('testID', 'promotion-last-day');
  });

  it('opens the booking form of the restaurant that a promotion targets', async () => {
    stubResort({
      pois: [RESTAURANT],
      promotions: [createPromotion({ targetType: 'restaurant', targetId: 'la-barca' })],
    });
    await renderApp('promotions');

    await pressControl('button', 'Book a table');

    expect(screen.getByRole('heading', { name: 'Book a table' })).toBeOnTheScreen();
  });

  it('opens the hotel that a promotion targets', async () => {
    stubResort({
      hotels: [createHotel()],
      promotions: [createPromotion({ targetType: 'hotel', targetId: 'hotel-laguna' })],
    });
    await renderApp('promotions');

    await pressControl('button', 'See the hotel');

    expect(screen.getByText('Rooms around a lagoon.')).toBeOnTheScreen();
  });
});
