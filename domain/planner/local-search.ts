import type { StopNode } from './model';
import { evaluateRoute, pickBetterRoute, type Route, type SearchSpace } from './route';
import type { Task } from './task';

const MAX_SEGMENT_LENGTH = 3;
const MAX_PASS_COUNT = 4;

/** The best feasible route that has `segment` somewhere in `nodes`, from `firstIndex` on. */
function findBestInsertion(
  nodes: readonly StopNode[],
  segment: readonly StopNode[],
  firstIndex: number,
): Route | undefined {
  let best: Route | undefined;
  for (let index = firstIndex; index <= nodes.length; index++) {
    const candidateNodes = nodes.slice();
    candidateNodes.splice(index, 0, ...segment);
    const candidate = evaluateRoute(candidateNodes);
    best = best ? pickBetterRoute(best, candidate) : candidate;
  }
  return best;
}

/** Or-opt: moves runs of consecutive stops while that improves the route. */
export function* relocateStops(route: Route, { prefix }: SearchSpace): Task<Route> {
  const firstIndex = prefix.nodes.length;
  let best = route;
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    const bestBeforePass = best;
    for (let length = 1; length <= MAX_SEGMENT_LENGTH; length++) {
      for (let index = firstIndex; index + length <= best.nodes.length; index++) {
        const others = best.nodes.slice();
        const segment = others.splice(index, length);
        best = pickBetterRoute(best, findBestInsertion(others, segment, firstIndex));
        yield;
      }
    }
    if (best === bestBeforePass) break;
  }
  return best;
}

/** Adds absent stops while any fits: the highest priority first, then the cheapest. */
export function* insertAbsentStops(route: Route, { prefix, nodes }: SearchSpace): Task<Route> {
  let best = route;
  let current: Route;
  do {
    current = best;
    for (const node of nodes) {
      if (current.nodes.includes(node)) continue;
      best = pickBetterRoute(best, findBestInsertion(current.nodes, [node], prefix.nodes.length));
      yield;
    }
  } while (best !== current);
  return best;
}
