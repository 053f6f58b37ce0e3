import { act, fireEvent, screen, within } from '@testing-library/react-native';

import * as poiAppearance from '@/components/poi/poi-appearance';
import * as statusAppearance from '@/components/poi/status-appearance';
import { MINUTE_MS } from '@/domain/resort-time';

import { applyFilters, listRowIds, pressControl } from '../support/explore';
import { createLive, createPark, createPoi, TOMORROW } from '../support/factories';
import { sendLiveMessage } from '../support/fake-web-socket';
import { setNetworkConnected } from '../support/native-modules/device';
import { advanceTime, renderApp, restartApp } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

const PARKS = [createPark(), createPark({ id: 'laguna', name: 'Laguna', dateOpen: [TOMORROW] })];
const RIDES = [createPoi(), createPoi({ id: 'carousel', name: 'Carousel', intensity: 'gentle' })];

async function sendLiveChange(fields: Parameters<typeof createLive>[0]) {
  await act(async () => sendLiveMessage({ type: 'live', changes: [createLive(fields)] }));
  await advanceTime(100);
}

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

  async function enterHeight(text: string) {
    await pressControl('button', 'Filters');
    fireEvent.changeText(screen.getByLabelText('Rider’s height in cm'), text);
  }

  it.each([
    ['104', ['carousel', 'tramontana']],
    ['1,04', ['carousel', 'tramontana']],
    ['101', ['carousel']],
  ])('filters by the exact height %s', async (text, expectedIds) => {
    stubResort({ pois: [{ ...RIDES[0], minHeightCm: 102 }, RIDES[1]] });
    await renderApp('explore');
    await enterHeight(text);

    await pressControl('button', /^Show \d+ result/);

    expect(listRowIds().sort()).toEqual(expectedIds);
  });

  it('marks the rides that a child of that height may ride only with an adult', async () => {
    stubResort({ pois: [{ ...RIDES[0], minHeightCm: 100, minHeightAloneCm: 120 }, RIDES[1]] });
    await renderApp('explore');
    await enterHeight('104');

    await pressControl('button', /^Show \d+ result/);

    expect(screen.getByTestId('poi-row-tramontana')).toHaveTextContent(/With an adult/);
    expect(screen.getByTestId('poi-row-carousel')).not.toHaveTextContent(/With an adult/);
  });

  it('names the active filters', async () => {
    await renderApp('explore');

    await applyFilters('Thrill', 'Open now');

    expect(screen.getByText('Open now · Thrill')).toBeOnTheScreen();
  });

  it('drops a stored "Closed" once the ride has opened', async () => {
    const pois = [{ ...RIDES[0], openTime: '12:00', closeTime: '20:00' }];
    stubResort({ pois }, [createLive({ status: 'closed', waitMinutes: null })]);
    await renderApp('explore');
    await act(async () => setNetworkConnected(false));
    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);

    await restartApp('explore');

    expect(screen.getByTestId('poi-row-tramontana')).not.toHaveTextContent(/Closed/);
  });

  it('explains an impossible height', async () => {
    await renderApp('explore');

    await enterHeight('400');

    expect(screen.getByText('Enter a height between 50 and 230 cm.')).toBeOnTheScreen();
  });

  it('empties the height with "Clear filters"', async () => {
    await renderApp('explore');
    await enterHeight('104');

    await pressControl('button', 'Clear filters');

    expect(screen.getByLabelText('Rider’s height in cm')).toHaveDisplayValue('');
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
