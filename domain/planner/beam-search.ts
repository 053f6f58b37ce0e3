import { expandGroup } from './beam-expansion';
import {
  findBestState,
  groupByVisitedSet,
  traceNodes,
  trimBeam,
  type Beam,
  type StateGroup,
  type Successor,
} from './beam-state';
import { createEstimator } from './estimates';
import type { StopNode } from './model';
import { evaluateRoute, pickBetterRoute, type Route, type SearchSpace } from './route';
import type { Task } from './task';

/** A search makes about `width * stopCount ** 2 / 2` transitions; this bounds that product. */
const WORK_LIMIT = 230_000;
const MIN_WIDTH = 150;
const MAX_WIDTH = 1500;
const GROUPS_PER_STEP = 16;

function getBeamWidth(stopCount: number): number {
  return Math.min(MAX_WIDTH, Math.max(MIN_WIDTH, Math.floor(WORK_LIMIT / stopCount ** 2)));
}

function hasPredecessorsIn(nodes: readonly StopNode[], { predecessor }: StopNode): boolean {
  return !predecessor || (nodes.includes(predecessor) && hasPredecessorsIn(nodes, predecessor));
}

function* expandGroups(
  groups: StateGroup[],
  estimates: number[],
  width: number,
): Task<Successor[]> {
  const beam: Beam = { width, successors: [], cutoff: Infinity };
  for (let index = 0; index < groups.length; index++) {
    expandGroup(groups[index]!, estimates, beam);
    if (beam.successors.length > 2 * width) trimBeam(beam);
    if (index % GROUPS_PER_STEP === 0) yield;
  }
  trimBeam(beam);
  return beam.successors;
}

/**
 * The Held-Karp recurrence over (visited set, last stop), keeping only the most promising states
 * at each depth. It is exact up to 9 stops, where no depth has more states than the beam holds.
 */
export function* searchBeam(
  { prefix, nodes }: SearchSpace,
  widthFactor = 1,
  pilot?: Route,
): Task<Route> {
  const remaining = nodes.filter(
    (node) => !prefix.nodes.includes(node) && hasPredecessorsIn(nodes, node),
  );
  const width = Math.ceil(widthFactor * getBeamWidth(remaining.length));
  const estimateMinutes = createEstimator(remaining, prefix.finish, pilot);
  const root = { parent: undefined, location: prefix.location, finish: prefix.finish };

  let best = prefix;
  let meanFinish = prefix.finish;
  let groups: StateGroup[] = [{ key: 0, weight: 0, remaining, states: [root] }];
  while (groups.length > 0) {
    const bestNodes = traceNodes(findBestState(groups));
    best = pickBetterRoute(best, evaluateRoute([...prefix.nodes, ...bestNodes]));

    const successors = yield* expandGroups(groups, estimateMinutes(meanFinish), width);
    const totalFinish = successors.reduce((sum, state) => sum + state.finish, 0);
    meanFinish = Math.round(totalFinish / successors.length);
    groups = groupByVisitedSet(successors);
  }
  return best;
}
