import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/resort-time';

import { pressControl } from '../support/explore';
import { createLive, createPark, createPoi, TOMORROW } from '../support/factories';
import { stubHangingRoute, stubRoute } from '../support/fake-api';
import { setNetworkConnected } from '../support/native-modules/device';
import { advanceTime, renderApp, restartApp } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

const PARKS = [createPark(), createPark({ id: 'laguna', name: 'Laguna', dateOpen: [TOMORROW] })];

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

  it('lists a show after midnight behind the evening shows', async () => {
    const pois = ['Aurora', 'Zenit'].map((name) =>
      createPoi({ id: name, name, type: 'show', hasFeed: false }),
    );
    stubResort({ pois }, [
      createLive({ poiId: 'Aurora', waitMinutes: null, nextShowTimes: ['00:15'] }),
      createLive({ poiId: 'Zenit', waitMinutes: null, nextShowTimes: ['23:30'] }),
    ]);

    await renderApp();

    const names = screen.getAllByText(/^(Aurora|Zenit)$/).map((text) => text.props.children);
    expect(names).toEqual(['Zenit', 'Aurora']);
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

  it('recovers with a retry when a weak signal dropped its requests', async () => {
    stubResort();
    await renderApp();
    stubRoute('GET /poi-live', () => Promise.reject(new TypeError('Network request failed')));
    await advanceTime(MINUTE_MS);
    stubResort();

    await pressControl('button', 'Try again');

    expect(screen.queryByText(/You're offline/)).toBeNull();
  });

  it('shows that a retry is running', async () => {
    stubResort();
    await renderApp();
    stubHangingRoute('GET /poi-live');
    await advanceTime(MINUTE_MS + 10_000);

    await pressControl('button', 'Try again');

    expect(screen.getByLabelText(/^Loading/)).toBeOnTheScreen();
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
