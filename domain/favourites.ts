/** The last intent per POI id that the server has not confirmed: true adds, false removes. */
export type PendingChanges = Record<string, boolean>;

/** Returns `poiIds` as they will be once the server has applied `changes`; additions go last. */
export function applyChanges(poiIds: string[], changes: PendingChanges): string[] {
  const addedIds = Object.keys(changes).filter((poiId) => changes[poiId]);
  return [...new Set([...poiIds, ...addedIds])].filter((poiId) => changes[poiId] !== false);
}

export type ParkGroup<Park, Poi> = { park: Park | null; pois: Poi[] };

/** Groups `pois` in the order of `parks`. POIs outside any park form a last group. */
export function groupByPark<Park extends { id: string }, Poi extends { parkId?: string | null }>(
  pois: Poi[],
  parks: Park[],
): ParkGroup<Park, Poi>[] {
  const findPark = (poi: Poi) => parks.find((park) => park.id === poi.parkId) ?? null;
  return [...parks, null]
    .map((park) => ({ park, pois: pois.filter((poi) => findPark(poi) === park) }))
    .filter((group) => group.pois.length > 0);
}
