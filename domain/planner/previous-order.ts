import { insertAbsentStops } from './local-search';
import { evaluateRoute, type Route, type SearchSpace } from './route';
import type { Task } from './task';

/** Retimes `previousOrder`: stops that no longer fit are removed, and absent ones inserted. */
export function* repairPreviousOrder(
  previousOrder: readonly string[],
  space: SearchSpace,
): Task<Route> {
  let route = space.prefix;
  for (const stopId of previousOrder) {
    const node = space.nodes.find(({ stop }) => stop.id === stopId);
    if (node && !route.nodes.includes(node)) route = evaluateRoute([...route.nodes, node]) ?? route;
  }
  return yield* insertAbsentStops(route, space);
}

/** Whether `route` drops a stop of `previous` without gaining any of a higher priority. */
export function isTradingStops(route: Route, previous: Route): boolean {
  const lostNodes = previous.nodes.filter((node) => !route.nodes.includes(node));
  if (lostNodes.length === 0) return false;
  const maxLostWeight = Math.max(...lostNodes.map(({ weight }) => weight));
  const sumHigherWeights = ({ nodes }: Route) =>
    nodes.reduce((sum, { weight }) => (weight > maxLostWeight ? sum + weight : sum), 0);
  return sumHigherWeights(route) <= sumHigherWeights(previous);
}

export function isWorthReordering(best: Route, previous: Route, thresholdMinutes: number): boolean {
  if (best.weight !== previous.weight) return best.weight > previous.weight;
  if (best.finish > previous.finish) return false;
  // A late show or booking fixes the finish, so the gain may be in queueing and walking alone.
  const gain = Math.max(previous.finish - best.finish, previous.busyMinutes - best.busyMinutes);
  return gain > 0 && gain >= thresholdMinutes;
}

/** Zero unless both routes visit the same stops, because the finishes are not comparable then. */
export function measureSavedMinutes(route: Route, previous: Route): number {
  const hasSameStops =
    route.nodes.length === previous.nodes.length &&
    route.nodes.every((node) => previous.nodes.includes(node));
  return hasSameStops ? previous.finish - route.finish : 0;
}
