import type { Task } from './task';
import { buildTimetable, type Timetable } from './timetable';
import type { PlannerProblem, PlannerStop } from './types';

/** Each weight exceeds the sum of all stops of lower weight, so priorities are strict. */
export const WEIGHTS = { repeat: 1, optional: 64, required: 64 ** 2, fixed: 64 ** 3 } as const;

/** A stop prepared for the search. Times are offsets from the problem's `startMinute`. */
export interface StopNode extends Timetable {
  stop: PlannerStop;
  /** Index in `walkMinutes`. */
  location: number;
  isLocationIndependent: boolean;
  /** Walk to this stop, indexed by the location of origin. */
  walkFrom: number[];
  /** Up to this offset, the stop can still be reached from any location. */
  safeDeparture: number;
  /** `2 ** index`; the sum over a set of stops identifies the set. */
  bit: number;
  weight: number;
  /** The stop that must be visited before this one. */
  predecessor: StopNode | undefined;
}

export const START_LOCATION = 0;

function getWeight(stop: PlannerStop): number {
  if (stop.isFixed) return WEIGHTS.fixed;
  if (stop.isRequired) return WEIGHTS.required;
  return stop.repeatOfStopId === undefined ? WEIGHTS.optional : WEIGHTS.repeat;
}

export function* buildNodes(problem: PlannerProblem): Task<StopNode[]> {
  const nodes: StopNode[] = [];
  for (const [index, stop] of problem.stops.entries()) {
    const location = index + 1;
    const isLocationIndependent = stop.isLocationIndependent ?? false;
    const { finishByArrival, joinByArrival } = buildTimetable(stop, problem);
    const walkFrom = problem.walkMinutes.map((row) => (isLocationIndependent ? 0 : row[location]!));
    nodes.push({
      stop,
      location,
      isLocationIndependent,
      finishByArrival,
      joinByArrival,
      walkFrom,
      safeDeparture: finishByArrival.length - 1 - Math.max(...walkFrom),
      bit: 2 ** index,
      weight: getWeight(stop),
      predecessor: nodes.find((node) => node.stop.id === stop.repeatOfStopId),
    });
    yield;
  }
  return nodes;
}
