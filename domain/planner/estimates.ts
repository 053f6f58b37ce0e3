import type { StopNode } from './model';
import { listLegs, type Route } from './route';

const SAMPLE_INTERVAL_MINUTES = 10;
const MIN_LOOKAHEAD_MINUTES = 30;
const NEAREST_ORIGIN_COUNT = 8;
/** A good order meets a queue nearer to its minimum than to its mean. */
const MINIMUM_WAIT_WEIGHT = 0.65;
/** How much of an estimate comes from what the stop took in the pilot route. */
const PILOT_WEIGHT = 0.3;

function interpolate(from: number, to: number, weight: number): number {
  return from + (to - from) * weight;
}

/** Expected minutes from joining to finishing, for a visit between the offsets `from` and `to`. */
function estimateVisitMinutes(node: StopNode, from: number, to: number): number {
  const { finishByArrival, joinByArrival } = node;
  const lastArrival = Math.min(to, finishByArrival.length - 1);
  let minimum = Infinity;
  let total = 0;
  let sampleCount = 0;
  for (let arrival = from; arrival <= lastArrival; arrival += SAMPLE_INTERVAL_MINUTES) {
    const minutes = finishByArrival[arrival]! - joinByArrival[arrival]!;
    if (minutes < minimum) minimum = minutes;
    total += minutes;
    sampleCount++;
  }
  if (sampleCount === 0) return node.stop.durationMinutes;
  return interpolate(total / sampleCount, minimum, MINIMUM_WAIT_WEIGHT);
}

/** Expected walk to `node`: the mean over its nearest origins among `nodes`. */
function estimateWalkMinutes(node: StopNode, nodes: readonly StopNode[]): number {
  const nearestWalks = nodes
    .filter((origin) => origin !== node && !origin.isLocationIndependent)
    .map((origin) => node.walkFrom[origin.location]!)
    .sort((first, second) => first - second)
    .slice(0, NEAREST_ORIGIN_COUNT);
  return nearestWalks.reduce((sum, walk) => sum + walk, 0) / Math.max(1, nearestWalks.length);
}

/**
 * Returns a function that gives, by location, the minutes that each of `nodes` is expected to add
 * to a route if it is left until after the offset `from`. This makes routes comparable that have
 * visited different stops. `pilot`, a route from an earlier search, makes the estimates closer.
 */
export function createEstimator(
  nodes: readonly StopNode[],
  start: number,
  pilot?: Route,
): (from: number) => number[] {
  const walks = nodes.map((node) => estimateWalkMinutes(node, nodes));
  const pilotLegs = new Map(pilot ? listLegs(pilot).map((leg) => [leg.node, leg]) : []);
  const expectedFinish =
    pilot?.finish ??
    nodes.reduce(
      (finish, node, index) => finish + walks[index]! + estimateVisitMinutes(node, start, Infinity),
      start,
    );
  return (from) => {
    const to = Math.max(from + MIN_LOOKAHEAD_MINUTES, expectedFinish);
    const estimates: number[] = [];
    nodes.forEach((node, index) => {
      const minutes = walks[index]! + estimateVisitMinutes(node, from, to);
      const leg = pilotLegs.get(node);
      estimates[node.location] =
        leg && leg.departure >= from
          ? interpolate(minutes, leg.arrival - leg.departure + leg.finish - leg.join, PILOT_WEIGHT)
          : minutes;
    });
    return estimates;
  };
}
