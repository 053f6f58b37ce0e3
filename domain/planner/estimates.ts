import type { StopNode } from './model';

const SAMPLE_INTERVAL_MINUTES = 10;
const MIN_LOOKAHEAD_MINUTES = 30;
const NEAREST_ORIGIN_COUNT = 5;

/**
 * Expected minutes from joining to finishing, for a visit between the offsets `from` and `to`.
 * A good order meets a queue somewhere between its mean and its minimum; this takes the midpoint.
 */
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
  return sampleCount > 0 ? (minimum + total / sampleCount) / 2 : node.stop.durationMinutes;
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
 * visited different stops.
 */
export function createEstimator(
  nodes: readonly StopNode[],
  start: number,
): (from: number) => number[] {
  const walks = nodes.map((node) => estimateWalkMinutes(node, nodes));
  const expectedFinish = nodes.reduce(
    (finish, node, index) => finish + walks[index]! + estimateVisitMinutes(node, start, Infinity),
    start,
  );
  return (from) => {
    const to = Math.max(from + MIN_LOOKAHEAD_MINUTES, expectedFinish);
    const estimates: number[] = [];
    nodes.forEach((node, index) => {
      estimates[node.location] = walks[index]! + estimateVisitMinutes(node, from, to);
    });
    return estimates;
  };
}
