import { getDistanceMetres, type Coordinates } from '@/domain/map/geometry';
import {
  findShortestPaths,
  getWalkMetres,
  toWalkMinutes,
  type ShortestPaths,
} from '@/domain/map/routing';
import { snapToWalkway, type WalkwayGraph } from '@/domain/map/walkway-graph';
import type { Task } from '@/domain/planner';

import type { WalkingPace } from './types';

/** Walking time relative to the map's pace. */
const PACE_FACTORS: Record<WalkingPace, number> = { relaxed: 1.3, normal: 1, brisk: 0.8 };
/** Path length over straight-line distance, where there is no walkway graph to measure on. */
const DETOUR_FACTOR = 1.4;

/** Keyed by identity, so a POI's paths last until the catalogue or the map changes. */
const pathCache = new WeakMap<WalkwayGraph, WeakMap<Coordinates, ShortestPaths>>();

function getShortestPaths(graph: WalkwayGraph, origin: Coordinates): ShortestPaths {
  const pathsByOrigin = pathCache.get(graph) ?? new WeakMap<Coordinates, ShortestPaths>();
  const paths = pathsByOrigin.get(origin) ?? findShortestPaths(graph, snapToWalkway(graph, origin));
  pathCache.set(graph, pathsByOrigin.set(origin, paths));
  return paths;
}

export function getWalkMinutes(
  graph: WalkwayGraph | null,
  pace: WalkingPace,
  from: Coordinates,
  to: Coordinates,
): number {
  if (from === to) return 0;
  const pathMetres = graph
    ? getWalkMetres(getShortestPaths(graph, from), getShortestPaths(graph, to).origin)
    : Infinity;
  const metres = Number.isFinite(pathMetres)
    ? pathMetres
    : getDistanceMetres(from, to) * DETOUR_FACTOR;
  return toWalkMinutes(metres * PACE_FACTORS[pace]);
}

/** Minutes between each pair of `points`; a null point is 0 from everywhere. */
export function* buildWalkMinutes(
  graph: WalkwayGraph | null,
  pace: WalkingPace,
  points: readonly (Coordinates | null)[],
): Task<number[][]> {
  const matrix: number[][] = [];
  for (const from of points) {
    const row: number[] = [];
    for (const to of points) {
      row.push(from && to ? getWalkMinutes(graph, pace, from, to) : 0);
      yield;
    }
    matrix.push(row);
  }
  return matrix;
}
