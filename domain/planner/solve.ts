import { buildNodes, type StopNode } from './model';
import {
  isTradingStops,
  isWorthReordering,
  measureSavedMinutes,
  repairPreviousOrder,
} from './previous-order';
import { EMPTY_ROUTE, evaluateRoute, type Route, type SearchSpace } from './route';
import { fillRoute, findBestRoute } from './search';
import { buildSolution } from './solution';
import { runTask, type Task } from './task';
import type { PlannerProblem, PlannerSolution } from './types';
import { validateProblem } from './validation';

interface SearchResult {
  space: SearchSpace;
  route: Route;
}

function countFixedStops(nodes: readonly StopNode[]): number {
  return nodes.filter((node) => node.stop.isFixed).length;
}

/** Keeps `firstStopId` first, unless that loses a fixed stop which another start would keep. */
function* searchFromFirstStop(nodes: StopNode[], firstStopId?: string): Task<SearchResult> {
  const prefix = evaluateRoute(nodes.filter((node) => node.stop.id === firstStopId));
  const space = { nodes, prefix: prefix ?? EMPTY_ROUTE };
  const route = yield* findBestRoute(space);
  const fixedStopCount = countFixedStops(route.nodes);
  if (space.prefix.nodes.length === 0 || fixedStopCount === countFixedStops(nodes)) {
    return { space, route };
  }
  const unpinned = yield* searchFromFirstStop(nodes);
  return countFixedStops(unpinned.route.nodes) > fixedStopCount ? unpinned : { space, route };
}

function* solveProblem(problem: PlannerProblem): Task<PlannerSolution> {
  validateProblem(problem);
  const nodes = yield* buildNodes(problem);
  const availableNodes = nodes.filter((node) => node.finishByArrival.length > 0);
  const { space, route } = yield* searchFromFirstStop(availableNodes, problem.firstStopId);
  if (!problem.previousOrder) return buildSolution(problem, nodes, route, 0);

  const previous = yield* repairPreviousOrder(problem.previousOrder, space);
  const candidate = isTradingStops(route, previous) ? yield* fillRoute(previous, space) : route;
  return isWorthReordering(candidate, previous, problem.reorderThresholdMinutes ?? 0)
    ? buildSolution(problem, nodes, candidate, measureSavedMinutes(candidate, previous))
    : buildSolution(problem, nodes, previous, 0);
}

/**
 * Chooses and orders the stops of `problem`: as many as fit, by priority, finishing as early as
 * possible. Deterministic. Rejects with a `RangeError` if `problem` is invalid.
 */
export function solveItinerary(problem: PlannerProblem): Promise<PlannerSolution> {
  return runTask(solveProblem(problem));
}
