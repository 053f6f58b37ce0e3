import {
  type CameraOrientation,
  MAGNETIC_DECLINATION,
  type SensorSample,
  type Vector,
} from '@/domain/ar/orientation';

/** The Earth's field at the resort, in microtesla. */
const NORTH_FIELD = 25.5;
const DOWN_FIELD = 38;

/** Rotates the pair (`a`, `b`) anticlockwise by `degrees`. */
function rotatePair(a: number, b: number, degrees: number): [number, number] {
  const radians = (degrees * Math.PI) / 180;
  return [
    a * Math.cos(radians) - b * Math.sin(radians),
    a * Math.sin(radians) + b * Math.cos(radians),
  ];
}

/** Returns what ideal sensors read when the camera points along `orientation`. */
export function simulateSample({ heading, pitch, roll }: CameraOrientation): SensorSample {
  function toPhoneFrame(magneticNorth: number, up: number): Vector {
    const [right, ahead] = rotatePair(0, magneticNorth, heading - MAGNETIC_DECLINATION);
    const [forward, top] = rotatePair(ahead, up, -pitch);
    const [x, y] = rotatePair(right, top, roll);
    return { x, y, z: -forward };
  }
  return { up: toPhoneFrame(0, 1), magneticField: toPhoneFrame(NORTH_FIELD, -DOWN_FIELD) };
}
