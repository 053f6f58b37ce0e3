import fc from 'fast-check';

import { layOutLabels } from '@/domain/ar/label-layout';
import {
  getAngleDifference,
  getCameraOrientation,
  isCompassDisturbed,
  smoothOrientation,
} from '@/domain/ar/orientation';

import { createPoi } from '../support/factories';

const UPRIGHT = { x: 0, y: 1, z: 0 };
const POSITION = { lat: 41.1, lng: 1.1 };
const LABEL_WIDTH_DEGREES = 15;

test.each([
  ['north', { x: 0, y: -38, z: -25 }, 2],
  ['east', { x: -25, y: -38, z: 0 }, 92],
  ['south', { x: 0, y: -38, z: 25 }, 182],
])(
  'an upright phone facing magnetic %s has that true heading',
  (_name, magneticField, expected) => {
    expect(getCameraOrientation({ up: UPRIGHT, magneticField }).heading).toBeCloseTo(expected);
  },
);

test('smoothing from 359° to 1° passes through north', () => {
  const pose = { pitch: 0, roll: 0 };

  const { heading } = smoothOrientation({ ...pose, heading: 359 }, { ...pose, heading: 1 });

  expect(Math.abs(getAngleDifference(0, heading))).toBeLessThan(1);
});

test.each([
  [0, true],
  [46, false],
  [120, true],
])('a field of %i µT counts as disturbed: %s', (strength, expected) => {
  const magneticField = { x: strength, y: 0, z: 0 };

  expect(isCompassDisturbed({ up: UPRIGHT, magneticField })).toBe(expected);
});

test('no two labels of a row overlap', () => {
  const offset = fc.integer({ min: -200, max: 200 }).map((value) => value / 1e5);
  fc.assert(
    fc.property(fc.array(fc.tuple(offset, offset), { maxLength: 60, size: 'max' }), (offsets) => {
      const pois = offsets.map(([north, east], index) =>
        createPoi({ id: `poi-${index}`, lat: POSITION.lat + north, lng: POSITION.lng + east }),
      );

      const labels = layOutLabels(pois, POSITION, LABEL_WIDTH_DEGREES);

      const overlaps = labels.filter((a) =>
        labels.some(
          (b) =>
            a !== b &&
            a.rowIndex === b.rowIndex &&
            Math.abs(getAngleDifference(a.bearing, b.bearing)) < LABEL_WIDTH_DEGREES,
        ),
      );
      expect(overlaps).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a distant POI has no label', () => {
  expect(layOutLabels([createPoi({ lat: 41.11 })], POSITION, LABEL_WIDTH_DEGREES)).toEqual([]);
});

test('the selected POI has a label however distant it is', () => {
  const poi = createPoi({ lat: 41.11 });

  expect(layOutLabels([], POSITION, LABEL_WIDTH_DEGREES, poi)).toMatchObject([{ poi }]);
});
