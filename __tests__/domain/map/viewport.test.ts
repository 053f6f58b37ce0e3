import fc from 'fast-check';

import {
  centerCamera,
  fitCamera,
  getMetresPerPoint,
  MAX_ZOOM,
  getDegreesPerPoint,
  needsMarkerLayout,
} from '@/domain/map/camera';
import { clusterItems, getExpansionCamera, PIN_SIZE } from '@/domain/map/clustering';
import { getBearingDegrees, getBounds, getDistanceMetres } from '@/domain/map/geometry';

import { createPoint } from '../../support/map';

const FRAME = { width: 400, height: 800, topInset: 100, bottomInset: 100 };
const CENTER = createPoint(0, 0);
const NEIGHBOURS = [CENTER, createPoint(40, 0)];

it.each([
  [0, 100, 0],
  [100, 0, 90],
  [-100, 0, 270],
])('the bearing to %d m east and %d m north is %d°', (east, north, expectedDegrees) => {
  expect(getBearingDegrees(CENTER, createPoint(east, north))).toBeCloseTo(expectedDegrees);
});

describe('the camera', () => {
  it('fits bounds to the width inside the padding', () => {
    const bounds = getBounds([createPoint(-300, 0), createPoint(300, 50)]);

    const { zoom } = fitCamera(bounds, FRAME, { padding: 50 });

    expect(getMetresPerPoint(CENTER.lat, zoom)).toBeCloseTo(2, 1);
  });

  it('stops at the maximum zoom for a single point', () => {
    expect(fitCamera(getBounds([CENTER]), FRAME, { padding: 0, maxZoom: 17 }).zoom).toBe(17);
  });

  it('centres a point above the card that covers the bottom', () => {
    const { center } = centerCamera(CENTER, 16, { ...FRAME, bottomInset: 300 });

    expect(getBearingDegrees(center, CENTER)).toBe(0);
    expect(getDistanceMetres(center, CENTER)).toBeCloseTo(100 * getMetresPerPoint(41.1, 16), 0);
  });
});

it.each([
  ['a small pan', false, { center: createPoint(10, 0), zoom: 16 }],
  ['a small zoom', false, { center: CENTER, zoom: 16.1 }],
  ['a long pan', true, { center: createPoint(100, 0), zoom: 16 }],
  ['a zoom step', true, { center: CENTER, zoom: 16.3 }],
])('after %s, needing a new marker layout is %s', (_name, expected, next) => {
  expect(needsMarkerLayout({ center: CENTER, zoom: 16 }, next, FRAME)).toBe(expected);
});

describe('clusters', () => {
  it('join neighbours at a low zoom', () => {
    expect(clusterItems(NEIGHBOURS, 15)).toMatchObject([{ items: NEIGHBOURS }]);
  });

  it('split at the fractional zoom where the pins stop overlapping', () => {
    expect([16.5, 16.75].map((zoom) => clusterItems(NEIGHBOURS, zoom).length)).toEqual([1, 2]);
  });

  it('do not exist at the maximum zoom, even for identical coordinates', () => {
    expect(clusterItems([CENTER, { ...CENTER }], MAX_ZOOM)).toHaveLength(2);
  });

  it('are empty without items', () => {
    expect(clusterItems([], 15)).toEqual([]);
  });

  it('split at their expansion camera', () => {
    const [cluster] = clusterItems(NEIGHBOURS, 15);

    const { zoom } = getExpansionCamera(cluster, 15, FRAME);

    expect(clusterItems(NEIGHBOURS, zoom)).toHaveLength(2);
  });

  it('stand at their first item', () => {
    expect(clusterItems(NEIGHBOURS, 15)).toMatchObject([CENTER]);
  });

  it('do not overlap each other', () => {
    const offset = fc.integer({ min: -400, max: 400 });
    fc.assert(
      fc.property(fc.array(fc.tuple(offset, offset), { size: 'medium' }), (offsets) => {
        const items = offsets.map(([east, north]) => createPoint(east, north));
        const scale = getDegreesPerPoint(CENTER.lat, 15);
        const areOverlapping = (first, second) =>
          Math.abs(first.lng - second.lng) / scale.lng < PIN_SIZE.width - 1 &&
          Math.abs(first.lat - second.lat) / scale.lat < PIN_SIZE.height - 1;

        const clusters = clusterItems(items, 15);

        for (const cluster of clusters) {
          expect(clusters.filter((other) => areOverlapping(cluster, other))).toEqual([cluster]);
        }
      }),
      { seed: 1 },
    );
  });

  it('hold every item exactly once', () => {
    const offset = fc.integer({ min: -400, max: 400 });
    const zooms = fc.double({ min: 13, max: 19, noNaN: true });
    fc.assert(
      fc.property(fc.array(fc.tuple(offset, offset)), zooms, (offsets, zoom) => {
        const items = offsets.map(([east, north], id) => ({ id, ...createPoint(east, north) }));

        const clustered = clusterItems(items, zoom).flatMap((cluster) => cluster.items);

        expect(clustered.sort((first, second) => first.id - second.id)).toEqual(items);
      }),
      { seed: 1 },
    );
  });
});
