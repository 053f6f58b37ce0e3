import { act, fireEvent, screen } from '@testing-library/react-native';

import { getDistanceMetres, toLngLat } from '@/domain/map/geometry';

import { pressControl, queryButton } from '../support/explore';
import { createPoi } from '../support/factories';
import { createPoint, WALKWAYS } from '../support/map';
import { coaster, grantLocation, stubMappedResort, WEST_SHORE } from '../support/map-fixtures';
import { getRequestedCamera, getRouteLine, pressMap, renderMap } from '../support/mapbox';
import { moveDevice } from '../support/native-modules/location';
import { advanceTime } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

function createService(id: string, serviceKind: 'toilets' | 'parking', point) {
  return createPoi({ id, name: id, type: 'service', serviceKind, ...point });
}

beforeEach(stubMappedResort);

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

  it('ends at a destination that lies off the walkway', async () => {
    const destination = createPoint(160, 100);
    stubResort({ pois: [{ ...coaster, ...destination }] });
    grantLocation(destination);

    await renderMap('?poiId=tramontana&showRoute=true');

    expect(screen.getByText("You've arrived")).toBeVisible();
  });

  it('is framed again when the first position arrives', async () => {
    grantLocation(null);
    await renderMap('?poiId=tramontana&showRoute=true');

    await act(async () => moveDevice(createPoint(140, 70)));

    expect(getDistanceMetres(getRequestedCamera().center, coaster)).toBeLessThan(50);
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

    expect(queryButton('Stop 1, 3: El Faro')).toBeVisible();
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

  it('is one tap from a route', async () => {
    grantLocation();
    await renderMap();
    await saveSpot('Row C');
    await pressControl('button', 'Close');
    await act(async () => moveDevice(createPoint(140, 100)));

    await pressControl('button', 'Where I parked');

    expect(getRouteLine().at(-1)).toEqual(toLngLat(WEST_SHORE));
  });

  it('can be forgotten and restored', async () => {
    grantLocation();
    await renderMap();
    await saveSpot('');
    await pressControl('button', 'Change parking spot');

    await pressControl('button', 'Forget parking spot');
    expect(queryButton('My car')).toBeNull();
    await advanceTime(500);
    await pressControl('button', 'Undo');

    expect(queryButton('My car')).toBeVisible();
  });
});
