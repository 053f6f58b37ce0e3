/** In the phone's frame: x to the right, y to the top edge, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface SensorSample {
  /** Points away from the ground; any length. */
  up: Vector;
  /** In microtesla. */
  magneticField: Vector;
}

/** Where the back camera points, in degrees. */
export interface CameraOrientation {
  /** Clockwise from true north, from 0 up to 360. */
  heading: number;
  /** Positive above the horizon. */
  pitch: number;
  /** Positive when the phone is turned clockwise, as its user sees it. */
  roll: number;
}

/** Magnetic north lies this far east of true north at the resort. */
export const MAGNETIC_DECLINATION = 2;

/** The Earth's field is about 46 µT at the resort; far from that, the reading is disturbed. */
const MIN_FIELD_MICROTESLA = 25;
const MAX_FIELD_MICROTESLA = 65;

/** The share of each new sample in the smoothed orientation. */
const SMOOTHING_FACTOR = 0.15;

const toDegrees = (radians: number) => (radians * 180) / Math.PI;
const getLength = ({ x, y, z }: Vector) => Math.hypot(x, y, z);
const normalizeHeading = (degrees: number) => ((degrees % 360) + 360) % 360;

function getCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** Returns the shortest turn from `from` to `to`: -180 up to 180, positive clockwise. */
export function getAngleDifference(from: number, to: number): number {
  'worklet';
  return ((((to - from) % 360) + 540) % 360) - 180;
}

export function getCameraOrientation({ up, magneticField }: SensorSample): CameraOrientation {
  const east = getCrossProduct(magneticField, up);
  const north = getCrossProduct(up, east);
  // The camera looks along -z. `north` is longer than `east` by the length of `up`.
  const magneticHeading = toDegrees(Math.atan2(-east.z * getLength(up), -north.z));
  return {
    heading: normalizeHeading(magneticHeading + MAGNETIC_DECLINATION),
    pitch: toDegrees(Math.atan2(-up.z, Math.hypot(up.x, up.y))),
    roll: toDegrees(Math.atan2(-up.x, up.y)),
  };
}

/** Moves `previous` part of the way to `next`, along the shorter arc of each angle. */
export function smoothOrientation(
  previous: CameraOrientation,
  next: CameraOrientation,
): CameraOrientation {
  const moveAngle = (from: number, to: number) =>
    from + getAngleDifference(from, to) * SMOOTHING_FACTOR;
  return {
    heading: normalizeHeading(moveAngle(previous.heading, next.heading)),
    pitch: moveAngle(previous.pitch, next.pitch),
    roll: getAngleDifference(0, moveAngle(previous.roll, next.roll)),
  };
}

export function isCompassDisturbed({ magneticField }: SensorSample): boolean {
  const strength = getLength(magneticField);
  return strength < MIN_FIELD_MICROTESLA || strength > MAX_FIELD_MICROTESLA;
}
