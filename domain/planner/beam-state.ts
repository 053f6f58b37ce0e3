import type { StopNode } from './model';

/** A partial route, linked backwards to the root state. */
export interface State {
  parent: State | undefined;
  location: number;
  finish: number;
  /** The last stop visited; absent in the root state. */
  node?: StopNode;
}

export interface Successor extends State {
  node: StopNode;
  parentGroup: StateGroup;
  /** Projected finish of the whole route, plus a penalty for stops that it can no longer reach. */
  score: number;
}

/** The states that have visited the same set of stops. */
export interface StateGroup {
  key: number;
  weight: number;
  remaining: readonly StopNode[];
  states: State[];
}

/** The best successors found so far at one depth. */
export interface Beam {
  width: number;
  successors: Successor[];
  /** A successor needs a lower score than this to be among the best `width`. */
  cutoff: number;
}

/** Discards all but the best `beam.width` successors and lowers the cutoff to match. */
export function trimBeam(beam: Beam): void {
  const { successors, width } = beam;
  if (successors.length <= width) return;
  // A typed array sorts natively, several times faster than with a comparator in an interpreter.
  const cutoff = new Float64Array(successors.map(({ score }) => score)).sort()[width - 1]!;
  const better = successors.filter(({ score }) => score < cutoff);
  const tied = successors.filter(({ score }) => score === cutoff);
  beam.successors = better.concat(tied).slice(0, width);
  beam.cutoff = cutoff;
}

export function groupByVisitedSet(successors: readonly Successor[]): StateGroup[] {
  const groups = new Map<number, StateGroup>();
  for (const successor of successors) {
    const { parentGroup, node } = successor;
    const key = parentGroup.key + node.bit;
    const group = groups.get(key);
    if (group) {
      group.states.push(successor);
    } else {
      const remaining = parentGroup.remaining.slice();
      remaining.splice(remaining.indexOf(node), 1);
      groups.set(key, {
        key,
        weight: parentGroup.weight + node.weight,
        remaining,
        states: [successor],
      });
    }
  }
  return [...groups.values()];
}

/** The state with the most weight, and of those the one that finishes first. */
export function findBestState(groups: readonly StateGroup[]): State {
  const maxWeight = Math.max(...groups.map((group) => group.weight));
  return groups
    .flatMap((group) => (group.weight === maxWeight ? group.states : []))
    .reduce((best, state) => (state.finish < best.finish ? state : best));
}

export function traceNodes({ parent, node }: State): StopNode[] {
  return parent && node ? [...traceNodes(parent), node] : [];
}
