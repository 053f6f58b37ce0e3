import type { Coordinates } from './geometry';
import { findShortestPaths, getWalkMetres } from './routing';
import { snapToWalkway, type WalkwayGraph } from './walkway-graph';

/** The candidate with the shortest walk from `origin`; null if none can be reached. */
export function findNearest<Item extends Coordinates>(
  graph: WalkwayGraph,
  origin: Coordinates,
  candidates: readonly Item[],
): { item: Item; metres: number } | null {
  const shortestPaths = findShortestPaths(graph, snapToWalkway(graph, origin));
  const [nearest] = candidates
    .map((item) => ({ item, metres: getWalkMetres(shortestPaths, snapToWalkway(graph, item)) }))
    .filter(({ metres }) => metres < Infinity)
    .sort((first, second) => first.metres - second.metres);
  return nearest ?? null;
}
