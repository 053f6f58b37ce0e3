import Mapbox, { MapView } from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';

import { getDistanceMetres, toLngLat } from '@/domain/map/geometry';
import { createMapboxView } from '@/services/mapbox-view';

import { pressControl } from '../support/explore';
import { createHotel, createLive, createPark, createPoi } from '../support/factories';
import { createErrorResponse, stubRoute } from '../support/fake-api';
import { createPoint, createResortMap, WALKWAYS } from '../support/map';
import {
  getRequestedCamera,
  getRouteLine,
  layOutMap,
  moveCamera,
  pressMap,
  renderMap,
} from '../support/mapbox';
import { device } from '../support/native-modules/device';
import {
  countPositionWatchers,
  deviceLocation,
  moveDevice,
} from '../support/native-modules/location';
import { advanceTime, renderApp, restartApp, setAppState } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

const ENABLE_BANNER = 'Enable location to see where you are';
const WEST_SHORE = createPoint(0, 100);

const coaster = createPoi({ id: 'tramontana', name: 'Tramontana', ...createPoint(140, 100) });
const tower = createPoi({ id: 'el-faro', name: 'El Faro', ...createPoint(0, -100) });
const lagoon = createPark({
  id: 'laguna',
  name: 'Laguna',
  kind: 'water',
  centerLng: 1.108,
  entranceLng: 1.106,
});

function createService(id: string, serviceKind: 'toilets' | 'parking', point) {
  return createPoi({ id, name: id, type: 'service', serviceKind, ...point });
}

function getButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

function grantLocation(position = WEST_SHORE) {
  Object.assign(deviceLocation, { permission: 'granted', position });
}

beforeEach(() => {
  stubResort({ pois: [coaster, tower] });
  stubRoute('GET /map', createResortMap());
});

describe('the map view', () => {
  it('uses a style that needs no network', async () => {
    await renderMap();

    const style = JSON.parse(screen.UNSAFE_getByType(MapView).props.styleJSON);
    expect(style).toEqual({
      version: 8,
      sources: {},
      layers: [expect.objectContaining({ type: 'background' })],
    });
  });

  it('has telemetry switched off', async () => {
    await renderMap();

    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('is replaced by an explanation without a token', async () => {
    await renderApp('map', { MapView: createMapboxView('') });

    expect(screen.getByText("The map isn't available")).toBeVisible();
  });

  it('appears after retrying a failed first load', async () => {
    stubRoute('GET /map', () => createErrorResponse(500, 'internal_error'));
    await renderApp('map');
    stubRoute('GET /map', createResortMap());

    await pressControl('button', 'Try again');
    await layOutMap();

    expect(screen.getByText('Cabo Norte')).toBeVisible();
  });

  it('opens offline from storage', async () => {
    await renderMap();
    device.isConnected = false;
    stubRoute('GET /map', () => Promise.reject(new TypeError('Network request failed')));

    await restartApp('map');
    await layOutMap();

    expect(getButton(/^Tramontana/)).toBeVisible();
  });

  it('shows the notices of the current park only', async () => {
    const expiresAt = '2027-07-11T00:00:00Z';
    const notices = [
      { id: '1', parkId: 'marvento-park', text: 'The parade starts late', expiresAt },
      { id: '2', parkId: 'laguna', text: 'The wave pool is closed', expiresAt },
    ];
    stubResort({ notices });

    await renderMap();

    expect(screen.getByText('The parade starts late')).toBeVisible();
    expect(screen.queryByText('The wave pool is closed')).toBeNull();
  });

  it('moves to the chosen park', async () => {
    stubResort({ parks: [createPark(), lagoon] });
    await renderMap();

    await pressControl('button', 'Park: Marvento Park');
    await pressControl('radio', 'Laguna');

    expect(getRequestedCamera().center.lng).toBeCloseTo(1.107, 4);
  });
});

describe('pins', () => {
  it('show the status instead of the wait of a closed ride', async () => {
    stubResort({ pois: [tower] }, [createLive({ poiId: 'el-faro', status: 'temp_closed' })]);

    await renderMap();

    expect(getButton('El Faro · Temporarily closed')).toHaveTextContent('Closed');
  });

  it('are unmounted when far out of view', async () => {
    await renderMap();

    await moveCamera({ center: coaster, zoom: 19 });

    expect(getButton(/^Tramontana/)).toBeVisible();
    expect(getButton(/^El Faro/)).toBeNull();
  });

  it('come out of a cluster when it is pressed', async () => {
    stubResort({ pois: [coaster, { ...tower, ...createPoint(140, 70) }] });
    await renderMap();
    await moveCamera({ center: coaster, zoom: 15 });

    await pressControl('button', '2 places, zoom in');
    await moveCamera(getRequestedCamera());

    expect(getButton(/^El Faro/)).toBeVisible();
  });

  it('follow the type chips', async () => {
    await renderMap();

    await pressControl('checkbox', 'Shows');

    expect(getButton(/^Tramontana/)).toBeNull();
    expect(screen.getByText('Nothing in this park matches your filters')).toBeVisible();
  });

  it('open a card that leads to the detail', async () => {
    await renderMap();

    await pressControl('button', 'Tramontana · 15 min');
    await pressControl('button', 'Cabo Norte');

    expect(screen.getByText('Race the north wind.')).toBeVisible();
  });
});

describe('the selection', () => {
  it('is centred by "Show on map"', async () => {
    await renderMap('?poiId=el-faro');
    await pressControl('button', 'Tramontana · 15 min');
    await pressControl('button', 'Cabo Norte');
    await moveCamera({ center: tower, zoom: 18 });

    await pressControl('button', 'Show on map');

    expect(getRequestedCamera().zoom).toBe(18);
    expect(getDistanceMetres(getRequestedCamera().center, coaster)).toBeLessThan(30);
  });

  it('switches to the park of its POI', async () => {
    stubResort({ parks: [createPark(), lagoon], pois: [{ ...tower, parkId: 'laguna' }] });

    await renderMap('?poiId=el-faro');

    expect(getButton('Park: Laguna')).toBeVisible();
    expect(screen.getByTestId('poi-row-el-faro')).toBeVisible();
  });

  it('can be a hotel', async () => {
    stubResort({ hotels: [createHotel()] });

    await renderMap('?hotelId=hotel-laguna');

    expect(screen.getByText('Private beach and slides')).toBeVisible();
  });

  it('ends with a tap on the map', async () => {
    await renderMap('?poiId=tramontana');

    await pressMap();

    expect(screen.queryByTestId('poi-row-tramontana')).toBeNull();
  });

  it("ends with Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderMap('?poiId=tramontana');
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.queryByTestId('poi-row-tramontana')).toBeNull();
  });

  it('ignores an unknown id', async () => {
    await renderMap('?poiId=removed&showRoute=true');

    expect(getButton(/^Tramontana/)).toBeVisible();
    expect(getButton('End route')).toBeNull();
  });
});

describe('location', () => {
  it('shows the dot once the prompt is accepted', async () => {
    deviceLocation.position = WEST_SHORE;
    await renderMap();

    await pressControl('button', ENABLE_BANNER);

    expect(screen.getByLabelText('You are here')).toBeVisible();
    expect(getButton(ENABLE_BANNER)).toBeNull();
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

describe('a route', () => {
  it('is drawn along the walkways from the user', async () => {
    grantLocation();
    await renderMap('?poiId=tramontana');

    await pressControl('button', 'Route');

    expect(getRouteLine()).toEqual(
      expect.arrayContaining([toLngLat(WEST_SHORE), WALKWAYS.nodes[1]]),
    );
    expect(screen.getByText('620 m from where you are')).toBeVisible();
  });

  it('follows the user to the destination', async () => {
    grantLocation();
    await renderMap('?poiId=tramontana&showRoute=true');

    await act(async () => moveDevice(createPoint(140, 90)));

    expect(screen.getByText("You've arrived")).toBeVisible();
  });

  it('starts at the entrance without a position', async () => {
    await renderMap('?poiId=tramontana&showRoute=true');

    expect(screen.getByText('410 m from the Marvento Park entrance')).toBeVisible();
  });

  it('survives a tap on the map and a change of tab', async () => {
    await renderMap('?poiId=tramontana&showRoute=true');

    await pressMap();
    await pressControl('tab', 'Bookings');
    await pressControl('tab', 'Map');

    expect(getRouteLine()).not.toBeNull();
  });

  it('is removed by "End route"', async () => {
    await renderMap('?poiId=tramontana&showRoute=true');

    await pressControl('button', 'End route');

    expect(getRouteLine()).toBeNull();
  });

  it('numbers the stops of an itinerary, including a repeated one', async () => {
    await renderMap('?routePoiIds=el-faro,tramontana,el-faro');

    expect(getButton('Stop 1, 3: El Faro')).toBeVisible();
    expect(screen.getByText('840 m · 12 min of walking')).toBeVisible();
  });

  it('leads to the toilets with the shortest walk in two taps', async () => {
    const acrossTheLake = createService('east-toilets', 'toilets', createPoint(140, 100));
    const downThePath = createService('south-toilets', 'toilets', createPoint(0, -110));
    stubResort({ pois: [acrossTheLake, downThePath] });
    grantLocation();
    await renderMap();

    await pressControl('button', 'Find');
    await pressControl('button', /^Nearest toilets/);

    expect(getRouteLine().at(-1)).toEqual(toLngLat(downThePath));
  });
});

describe('the parking spot', () => {
  async function saveSpot(note: string) {
    await pressControl('button', 'Find');
    await pressControl('button', /^Save where I parked/);
    fireEvent.changeText(screen.getByLabelText('Row or space (optional)'), note);
    await pressControl('button', 'Save');
  }

  it('is a car park when there is no position', async () => {
    stubResort({ pois: [createService('Mestral', 'parking', createPoint(0, -140))] });
    await renderMap();

    await saveSpot(' Row C ');

    expect(screen.getByText('Mestral · Row C')).toBeVisible();
  });

  it('stays where it was saved when its note is edited elsewhere', async () => {
    grantLocation();
    await renderMap();
    await saveSpot('Row C');
    await act(async () => moveDevice(createPoint(140, 100)));

    await pressControl('button', 'Change parking spot');
    await pressControl('button', 'Save');
    await pressControl('button', 'Route');

    expect(getRouteLine().at(-1)).toEqual(toLngLat(WEST_SHORE));
  });

  it('can be forgotten and restored', async () => {
    grantLocation();
    await renderMap();
    await saveSpot('');
    await pressControl('button', 'Change parking spot');

    await pressControl('button', 'Forget parking spot');
    expect(getButton('My car')).toBeNull();
    await advanceTime(500);
    await pressControl('button', 'Undo');

    expect(getButton('My car')).toBeVisible();
  });
});
