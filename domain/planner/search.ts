import { searchBeam } from './beam-search';
import { insertAbsentStops, relocateStops } from './local-search';
import { WEIGHTS } from './model';
import { pickBetterRoute, type Route, type SearchSpace } from './route';
import type { Task } from './task';

const MAX_REFILL_COUNT = 3;
const PILOT_WIDTH_FACTOR = 1 / 8;
const RETRY_WIDTH_FACTOR = 4;

/** A narrow search comes first, because its route tells the full one when the day is likely to end. */
function* findOrder(space: SearchSpace, widthFactor = 1): Task<Route> {
  const pilot = yield* searchBeam(space, PILOT_WIDTH_FACTOR);
  const route = yield* searchBeam(space, widthFactor, pilot);
  return yield* relocateStops(pickBetterRoute(route, pilot), space);
}

/** Alternates between adding stops and reordering the chosen ones, which frees time for more. */
export function* fillRoute(route: Route, space: SearchSpace): Task<Route> {
  let best = yield* insertAbsentStops(route, space);
  for (let round = 0; round < MAX_REFILL_COUNT; round++) {
    const reordered = pickBetterRoute(best, yield* findOrder({ ...space, nodes: best.nodes }));
    best = yield* insertAbsentStops(reordered, space);
    if (best === reordered) break;
  }
  return best;
}

/** Secures fixed stops, then required ones, so that no optional stop can displace them. */
function* findMandatoryRoute(space: SearchSpace): Task<Route> {
  let best = space.prefix;
  for (const minWeight of [WEIGHTS.fixed, WEIGHTS.required]) {
    const tier = { ...space, nodes: space.nodes.filter((node) => node.weight >= minWeight) };
    best = pickBetterRoute(yield* insertAbsentStops(best, tier), yield* searchBeam(tier));
  }
  return best;
}

export function* findBestRoute(space: SearchSpace): Task<Route> {
  let route = yield* insertAbsentStops(yield* findOrder(space), space);
  // With one stop absent, a minute or two may be all that is lacking, so a wider search pays off.
  if (route.nodes.length === space.nodes.length - 1) {
    route = pickBetterRoute(route, yield* findOrder(space, RETRY_WIDTH_FACTOR));
  }
  if (route.nodes.length === space.nodes.length) return route;
  return pickBetterRoute(route, yield* fillRoute(yield* findMandatoryRoute(space), space));
}
