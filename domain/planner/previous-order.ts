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
