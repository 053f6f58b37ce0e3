import Mapbox, { MapView, MarkerView } from '@rnmapbox/maps';
import { act, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform, View } from 'react-native';

import { getDistanceMetres } from '@/domain/map/geometry';
import { createMapboxView } from '@/services/mapbox-view';

import { pressControl, queryButton } from '../support/explore';
import { createHotel, createLive, createPark } from '../support/factories';
import { createErrorResponse, stubRoute } from '../support/fake-api';
import { createPoint, createResortMap } from '../support/map';
import { coaster, stubMappedResort, tower } from '../support/map-fixtures';
import { getRequestedCamera, layOutMap, moveCamera, pressMap, renderMap } from '../support/mapbox';
import { device } from '../support/native-modules/device';
import { renderApp, restartApp } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

const lagoon = createPark({
  id: 'laguna',
  name: 'Laguna',
  kind: 'water',
  centerLng: 1.108,
  entranceLng: 1.106,
});

beforeEach(stubMappedResort);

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

    expect(queryButton(/^Tramontana/)).toBeVisible();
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

    expect(queryButton('El Faro · Temporarily closed')).toHaveTextContent('Closed');
  });

  it('show the opening time of a ride that opens later today', async () => {
    stubResort({ pois: [{ ...tower, openTime: '12:00', closeTime: '20:00' }] }, [
      createLive({ poiId: 'el-faro', status: 'closed', waitMinutes: null }),
    ]);

    await renderMap();

    expect(queryButton(/^El Faro/)).toHaveTextContent('Opens 12:00');
  });

  it('lose no taps to the label of a zone', async () => {
    await renderMap();

    const label = screen
      .UNSAFE_getAllByType(MarkerView)
      .find((marker) => within(marker).queryByText('Cabo Norte'));

    // Android honours `pointerEvents`; iOS takes every touch within the bounds of the content.
    expect(label.props.pointerEvents).toBe('none');
    const content = label.findAllByType(View).find(({ props }) => props.style?.width);
    expect(content?.props.style).toEqual(Platform.select({ ios: { width: 1, height: 1 } }));
  });

  it('are unmounted when far out of view', async () => {
    await renderMap();

    await moveCamera({ center: coaster, zoom: 19 });

    expect(queryButton(/^Tramontana/)).toBeVisible();
    expect(queryButton(/^El Faro/)).toBeNull();
  });

  it('come out of a cluster when it is pressed', async () => {
    stubResort({ pois: [coaster, { ...tower, ...createPoint(140, 70) }] });
    await renderMap();
    await moveCamera({ center: coaster, zoom: 15 });

    await pressControl('button', '2 places, zoom in');
    await moveCamera(getRequestedCamera());

    expect(queryButton(/^El Faro/)).toBeVisible();
  });

  it('follow the type chips', async () => {
    await renderMap();

    await pressControl('checkbox', 'Shows');

    expect(queryButton(/^Tramontana/)).toBeNull();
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

    expect(queryButton('Park: Laguna')).toBeVisible();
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

    expect(queryButton(/^Tramontana/)).toBeVisible();
    expect(queryButton('End route')).toBeNull();
  });
});
