import TinyQueue from 'tinyqueue';

import type { Coordinates, LngLat } from './geometry';
import {
  snapToWalkway,
  type GraphNode,
  type SnappedPoint,
  type WalkwayGraph,
} from './walkway-graph';

/** A family's pace in a busy park: 4.2 km/h. */
const WALK_METRES_PER_MINUTE = 70;

interface Path {
  node: GraphNode;
  metres: number;
  previous: Path | null;
}

/** The shortest path from `origin` to each reachable node, by node index. */
export interface ShortestPaths {
  origin: SnappedPoint;
  paths: (Path | undefined)[];
}

export interface WalkRoute {
  line: LngLat[];
  metres: number;
  minutes: number;
}

/** Whole minutes, at least 1. */
export function toWalkMinutes(metres: number): number {
  return Math.max(1, Math.round(metres / WALK_METRES_PER_MINUTE));
}

function listEdgeEnds({ edge, offsetMetres }: SnappedPoint): { node: GraphNode; metres: number }[] {
  return [
    { node: edge.start, metres: offsetMetres },
    { node: edge.end, metres: edge.metres - offsetMetres },
  ];
}

/** Dijkstra's algorithm from `origin` over the whole graph. */
export function findShortestPaths(graph: WalkwayGraph, origin: SnappedPoint): ShortestPaths {
  const paths = new Array<Path | undefined>(graph.nodes.length).fill(undefined);
  const queue = new TinyQueue<Path>(
    listEdgeEnds(origin).map((end) => ({ ...end, previous: null })),
    (first, second) => first.metres - second.metres,
  );
  for (let path = queue.pop(); path; path = queue.pop()) {
    if (paths[path.node.index]) continue;
    paths[path.node.index] = path;
    for (const { node, metres } of path.node.links) {
      if (!paths[node.index]) queue.push({ node, metres: path.metres + metres, previous: path });
    }
  }
  return { origin, paths };
}

/** The last node before `destination` (null on the origin's edge) and the walkway distance. */
function findArrival(
  { origin, paths }: ShortestPaths,
  destination: SnappedPoint,
): { path: Path | null; metres: number } {
  const isSameEdge = origin.edge === destination.edge;
  let path: Path | null = null;
  let metres = isSameEdge ? Math.abs(origin.offsetMetres - destination.offsetMetres) : Infinity;
  for (const end of listEdgeEnds(destination)) {
    const candidate = paths[end.node.index];
    if (candidate && candidate.metres + end.metres < metres) {
      path = candidate;
      metres = candidate.metres + end.metres;
    }
  }
  return { path, metres };
}

/** Door-to-door distance; `Infinity` when no walkway leads to `destination`. */
export function getWalkMetres(shortestPaths: ShortestPaths, destination: SnappedPoint): number {
  const { metres } = findArrival(shortestPaths, destination);
  return shortestPaths.origin.approachMetres + metres + destination.approachMetres;
}

/** Returns null when no walkway leads to `destination`. */
export function buildRoute(
  shortestPaths: ShortestPaths,
  destination: SnappedPoint,
): WalkRoute | null {
  const metres = getWalkMetres(shortestPaths, destination);
  if (metres === Infinity) return null;
  const reversedLine = [destination.location, destination.point];
  for (let { path } = findArrival(shortestPaths, destination); path; path = path.previous) {
    reversedLine.push(path.node.point);
  }
  reversedLine.push(shortestPaths.origin.point, shortestPaths.origin.location);
  return { line: reversedLine.reverse(), metres, minutes: toWalkMinutes(metres) };
}

/** The route through `stops` in order; null with fewer than two stops or an unreachable one. */
export function buildMultiStopRoute(
  graph: WalkwayGraph,
  stops: readonly Coordinates[],
): WalkRoute | null {
  const [first, ...others] = stops.map((stop) => snapToWalkway(graph, stop));
  if (!first || others.length === 0) return null;
  const line: LngLat[] = [];
  let metres = 0;
  let origin = first;
  for (const destination of others) {
    const leg = buildRoute(findShortestPaths(graph, origin), destination);
    if (!leg) return null;
    line.push(...leg.line);
    metres += leg.metres;
    origin = destination;
  }
  return { line, metres, minutes: toWalkMinutes(metres) };
}
