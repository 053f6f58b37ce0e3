import { START_LOCATION, type StopNode } from './model';

/** A feasible order of stops with the three criteria that rank it, most important first. */
export interface Route {
  nodes: readonly StopNode[];
  weight: number;
  finish: number;
  /** Walking, queueing and riding; the rest of the time until `finish` is free. */
  busyMinutes: number;
  /** Where the party is at `finish`. */
  location: number;
}

export const EMPTY_ROUTE: Route = {
  nodes: [],
  weight: 0,
  finish: 0,
  busyMinutes: 0,
  location: START_LOCATION,
};

/** Returns `undefined` if a stop cannot be visited at its turn. */
export function evaluateRoute(nodes: readonly StopNode[]): Route | undefined {
  let location = START_LOCATION;
  let finish = 0;
  let weight = 0;
  let freeMinutes = 0;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    const arrival = finish + node.walkFrom[location]!;
    if (arrival >= node.finishByArrival.length) return undefined;
    if (node.predecessor && nodes.lastIndexOf(node.predecessor, index) < 0) return undefined;
    finish = node.finishByArrival[arrival]!;
    freeMinutes += node.joinByArrival[arrival]! - arrival;
    weight += node.weight;
    if (!node.isLocationIndependent) location = node.location;
  }
  return { nodes, weight, finish, busyMinutes: finish - freeMinutes, location };
}

/** One stop of a route and the walk to it. Times are offsets from the problem's `startMinute`. */
export interface Leg {
  node: StopNode;
  departure: number;
  arrival: number;
  join: number;
  finish: number;
}

export function listLegs({ nodes }: Route): Leg[] {
  const legs: Leg[] = [];
  let location = START_LOCATION;
  let departure = 0;
  for (const node of nodes) {
    const arrival = departure + node.walkFrom[location]!;
    const finish = node.finishByArrival[arrival]!;
    legs.push({ node, departure, arrival, join: node.joinByArrival[arrival]!, finish });
    if (!node.isLocationIndependent) location = node.location;
    departure = finish;
  }
  return legs;
}

function isBetterRoute(route: Route, other: Route): boolean {
  if (route.weight !== other.weight) return route.weight > other.weight;
  if (route.finish !== other.finish) return route.finish < other.finish;
  return route.busyMinutes < other.busyMinutes;
}

/** Prefers `current` on a tie. */
export function pickBetterRoute(current: Route, candidate: Route | undefined): Route {
  return candidate && isBetterRoute(candidate, current) ? candidate : current;
}

/** What a search may use: every route starts with `prefix` and draws on `nodes`. */
export interface SearchSpace {
  prefix: Route;
  /** Includes the stops of `prefix`. */
  nodes: readonly StopNode[];
}
