import type { Beam, State, StateGroup, Successor } from './beam-state';
import type { StopNode } from './model';

/** Per unit of weight, so that missing a stop outweighs any plausible difference in time. */
const MISSED_STOP_PENALTY = 100;

/** The weight of the remaining stops that cannot be reached after `successor`. */
function getMissedWeight(successor: Successor): number {
  const { remaining } = successor.parentGroup;
  let weight = 0;
  for (let index = 0; index < remaining.length; index++) {
    const node = remaining[index]!;
    const arrival = successor.finish + node.walkFrom[successor.location]!;
    if (arrival >= node.finishByArrival.length && node !== successor.node) weight += node.weight;
  }
  return weight;
}

/** The Held-Karp step: of all states in a group, only the first to arrive at `node` matters. */
function findFirstToArrive(states: readonly State[], { walkFrom }: StopNode): State {
  let first = states[0]!;
  for (let index = 1; index < states.length; index++) {
    const state = states[index]!;
    if (state.finish + walkFrom[state.location]! < first.finish + walkFrom[first.location]!) {
      first = state;
    }
  }
  return first;
}

/** What all successors of one group share. */
interface Expansion {
  group: StateGroup;
  /** By location, the minutes that each stop is expected to add. */
  estimates: readonly number[];
  /** The sum of `estimates` over `group.remaining`. */
  remainingMinutes: number;
  /** Up to this offset, no remaining stop can have been missed. */
  safeDeparture: number;
  beam: Beam;
}

function addSuccessor(expansion: Expansion, parent: State, node: StopNode): void {
  const arrival = parent.finish + node.walkFrom[parent.location]!;
  if (arrival >= node.finishByArrival.length) return;
  const finish = node.finishByArrival[arrival]!;
  const score = finish + expansion.remainingMinutes - expansion.estimates[node.location]!;
  if (score >= expansion.beam.cutoff) return;

  const successor = {
    parent,
    location: node.isLocationIndependent ? parent.location : node.location,
    finish,
    node,
    parentGroup: expansion.group,
    score,
  };
  if (finish > expansion.safeDeparture) {
    successor.score += MISSED_STOP_PENALTY * getMissedWeight(successor);
  }
  expansion.beam.successors.push(successor);
}

/**
 * Adds to `beam` each way to extend `group` by one stop. This is the hot path: it uses
 * index loops and no closures, because Hermes interprets it without a JIT.
 */
export function expandGroup(group: StateGroup, estimates: readonly number[], beam: Beam): void {
  const { remaining, states } = group;
  let remainingMinutes = 0;
  let safeDeparture = Infinity;
  for (let index = 0; index < remaining.length; index++) {
    const node = remaining[index]!;
    remainingMinutes += estimates[node.location]!;
    if (node.safeDeparture < safeDeparture) safeDeparture = node.safeDeparture;
  }

  const expansion = { group, estimates, remainingMinutes, safeDeparture, beam };
  for (let index = 0; index < remaining.length; index++) {
    const node = remaining[index]!;
    if (node.predecessor && remaining.includes(node.predecessor)) continue;
    if (node.isLocationIndependent) {
      for (const state of states) addSuccessor(expansion, state, node);
    } else {
      const parent = states.length === 1 ? states[0]! : findFirstToArrive(states, node);
      addSuccessor(expansion, parent, node);
    }
  }
}
