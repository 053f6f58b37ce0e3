import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getLocationStatus, type LocationStatus, type UserPosition } from '@/domain/map/location';
import { findShortestPaths, getWalkMetres, toWalkMinutes } from '@/domain/map/routing';
import { buildWalkwayGraph, snapToWalkway, type WalkwayGraph } from '@/domain/map/walkway-graph';

import type { Poi } from './api/generated';
import { selectPois } from './catalogue-slice';
import { selectLocationAccess, selectUserPosition } from './location-slice';
import { selectResortMap } from './map-slice';
import type { RootState } from './types';

export function selectLocationStatus(state: RootState): LocationStatus {
  const bounds = selectResortMap(state)?.bounds ?? null;
  return getLocationStatus(selectLocationAccess(state), selectUserPosition(state), bounds);
}

/** The user's position if it is precise and inside the resort, otherwise null. */
export function selectResortPosition(state: RootState): UserPosition | null {
  return selectLocationStatus(state) === 'in_resort' ? selectUserPosition(state) : null;
}

export const selectWalkwayGraph = createSelector(
  (state: RootState) => selectResortMap(state)?.walkways,
  (walkways) => (walkways ? buildWalkwayGraph(walkways) : null),
);

// Snapping every POI is the slow step, so it runs once, and only for a user in the resort.
const snapPois = lruMemoize((graph: WalkwayGraph, pois: Poi[]) =>
  pois.map((poi) => ({ poiId: poi.id, point: snapToWalkway(graph, poi) })),
);

/** The walking distance from the user to each POI; null unless the user is in the resort. */
export const selectWalkMetresByPoiId = createSelector(
  [selectWalkwayGraph, selectPois, selectResortPosition],
  (graph, pois, position): ReadonlyMap<string, number> | null => {
    if (!graph || !position) return null;
    const shortestPaths = findShortestPaths(graph, snapToWalkway(graph, position));
    return new Map(
      snapPois(graph, pois).map(({ poiId, point }) => [poiId, getWalkMetres(shortestPaths, point)]),
    );
  },
);

export function selectWalkMinutes(state: RootState, poiId: string): number | null {
  const metres = selectWalkMetresByPoiId(state)?.get(poiId) ?? Infinity;
  return metres === Infinity ? null : toWalkMinutes(metres);
}
