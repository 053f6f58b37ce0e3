import type { PlannerProblem, PlannerStop } from './types';

/** A set of stops is identified by one bit per stop in a double, which holds 53 bits exactly. */
export const MAX_STOP_COUNT = 52;
const MAX_MINUTE = 48 * 60;

function assertMinutes(name: string, values: readonly number[]): void {
  for (const value of values) {
    if (!Number.isInteger(value) || value < 0 || value > MAX_MINUTE) {
      throw new RangeError(`${name} must be an integer from 0 to ${MAX_MINUTE}, got ${value}`);
    }
  }
}

function validateStop(stop: PlannerStop, earlierStopIds: ReadonlySet<string>): void {
  if (earlierStopIds.has(stop.id)) {
    throw new RangeError(`stops contains id "${stop.id}" more than once`);
  }
  if (stop.repeatOfStopId !== undefined && !earlierStopIds.has(stop.repeatOfStopId)) {
    throw new RangeError(
      `repeatOfStopId of stop "${stop.id}" must name an earlier stop, got "${stop.repeatOfStopId}"`,
    );
  }
  assertMinutes(`durationMinutes of stop "${stop.id}"`, [stop.durationMinutes]);
  assertMinutes(`waitMinutes of stop "${stop.id}"`, stop.waitMinutes ?? []);
  assertMinutes(`startMinutes of stop "${stop.id}"`, stop.startMinutes ?? []);
}

/** Throws a `RangeError` that names the first invalid field of `problem`. */
export function validateProblem(problem: PlannerProblem): void {
  const { startMinute, endMinute, stops, walkMinutes } = problem;
  assertMinutes('startMinute', [startMinute]);
  assertMinutes('endMinute', [endMinute]);
  if (endMinute < startMinute) {
    throw new RangeError(`endMinute ${endMinute} is before startMinute ${startMinute}`);
  }
  if (stops.length > MAX_STOP_COUNT) {
    throw new RangeError(`stops has ${stops.length} entries; the maximum is ${MAX_STOP_COUNT}`);
  }

  const size = stops.length + 1;
  if (walkMinutes.length !== size || walkMinutes.some((row) => row.length !== size)) {
    throw new RangeError(`walkMinutes must be a ${size} by ${size} matrix`);
  }
  walkMinutes.forEach((row) => assertMinutes('walkMinutes', row));

  const stopIds = new Set<string>();
  for (const stop of stops) {
    validateStop(stop, stopIds);
    stopIds.add(stop.id);
  }
}
