import { createPoi } from './factories';
import { stubRoute } from './fake-api';
import { createPoint, createResortMap } from './map';
import { deviceLocation } from './native-modules/location';
import { stubResort } from './stub-resort';

export const WEST_SHORE = createPoint(0, 100);

export const coaster = createPoi({
  id: 'tramontana',
  name: 'Tramontana',
  ...createPoint(140, 100),
});
export const tower = createPoi({ id: 'el-faro', name: 'El Faro', ...createPoint(0, -100) });

export function stubMappedResort() {
  stubResort({ pois: [coaster, tower] });
  stubRoute('GET /map', createResortMap());
}

export function grantLocation(position = WEST_SHORE) {
  Object.assign(deviceLocation, { permission: 'granted', position });
}
