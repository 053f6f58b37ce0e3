import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getDistanceMetres } from '@/domain/map/geometry';

import { pressControl, queryButton } from '../support/explore';
import { grantLocation, stubMappedResort, WEST_SHORE } from '../support/map-fixtures';
import { getRequestedCamera, renderMap } from '../support/mapbox';
import { countPositionWatchers, deviceLocation } from '../support/native-modules/location';
import { setAppState } from '../support/render-app';

const ENABLE_BANNER = 'Enable location to see where you are';

beforeEach(stubMappedResort);

describe('location', () => {
  it('shows the dot once the prompt is accepted', async () => {
    deviceLocation.position = WEST_SHORE;
    await renderMap();

    await pressControl('button', ENABLE_BANNER);

    expect(screen.getByLabelText('You are here')).toBeVisible();
    expect(queryButton(ENABLE_BANNER)).toBeNull();
  });

  it('opens Settings once refused for good', async () => {
    deviceLocation.permission = 'blocked';
    await renderMap();

    await pressControl('button', ENABLE_BANNER);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('shows the dot on returning from Settings', async () => {
    deviceLocation.permission = 'blocked';
    await renderMap();
    await setAppState('background');

    grantLocation();
    await setAppState('active');

    expect(await screen.findByLabelText('You are here')).toBeVisible();
  });

  it.each([
    [/^Location is switched off/, { hasServices: false }],
    [/^Turn on precise location/, { isApproximate: true }],
    [/^You're away from the parks$/, { position: { lat: 41.39, lng: 2.17 } }],
  ])('shows %s instead of the dot', async (message, state) => {
    grantLocation();
    Object.assign(deviceLocation, state);

    await renderMap();

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.queryByLabelText('You are here')).toBeNull();
  });

  it('is centred by the locate button after its prompt', async () => {
    deviceLocation.position = WEST_SHORE;
    await renderMap();

    await pressControl('button', 'Show where I am');

    expect(getDistanceMetres(getRequestedCamera().center, WEST_SHORE)).toBeLessThan(30);
  });

  it('stops in the background', async () => {
    grantLocation();
    await renderMap();
    expect(countPositionWatchers()).toBe(1);

    await setAppState('background');

    expect(countPositionWatchers()).toBe(0);
  });

  it('stops on a screen that does not need it', async () => {
    grantLocation();
    await renderMap();

    await pressControl('tab', 'Bookings');

    expect(countPositionWatchers()).toBe(0);
  });

  it('is forgotten after a long time in the background', async () => {
    grantLocation();
    await renderMap();
    await setAppState('background');
    deviceLocation.position = null;
    jest.setSystemTime(Date.now() + 10 * 60_000);

    await setAppState('active');

    expect(screen.queryByLabelText('You are here')).toBeNull();
  });
});
