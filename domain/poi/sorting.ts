import { parseServiceTime } from '@/domain/itinerary/service-day';
import type { Poi } from '@/store/api/generated';

import { POI_TYPES, type PoiType } from './attributes';
import type { LiveByPoiId } from './filters';
import { normalizeText } from './search';

export const SORT_ORDERS = ['featured', 'name', 'wait', 'distance'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export type WalkMetresByPoiId = ReadonlyMap<string, number>;

export interface PoiGroup {
  type: PoiType;
  pois: Poi[];
}

export type PoiListItem = Poi | PoiGroup;

/** A stable ascending sort that computes each key once. */
export function sortPoisByKey<Key extends number | string>(
  pois: readonly Poi[],
  getKey: (poi: Poi) => Key,
): Poi[] {
  return pois
    .map((poi) => ({ poi, key: getKey(poi) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ poi }) => poi);
}

export function sortPoisByName(pois: readonly Poi[]): Poi[] {
  return sortPoisByKey(pois, (poi) => normalizeText(poi.name));
}

/** Keeps the order of `pois` while the visitor's position is unknown. */
export function sortPoisByDistance(
  pois: readonly Poi[],
  walkMetresByPoiId: WalkMetresByPoiId | null,
): Poi[] {
  return sortPoisByKey(pois, (poi) => walkMetresByPoiId?.get(poi.id) ?? Infinity);
}

/** Shortest wait or earliest performance first, then other open POIs, then those that are not open. */
function getWaitSortKey(poi: Poi, liveByPoiId: LiveByPoiId): number {
  const live = liveByPoiId[poi.id];
  if (live?.status !== 'open') return Infinity;
  const [showTime] = live.nextShowTimes;
  return live.waitMinutes ?? (showTime ? parseServiceTime(showTime) : Number.MAX_VALUE);
}

/** `poisByName` must be sorted by name, which breaks ties in every order. */
export function sortPois(
  poisByName: Poi[],
  sortOrder: SortOrder,
  liveByPoiId: LiveByPoiId,
  walkMetresByPoiId: WalkMetresByPoiId | null,
): Poi[] {
  switch (sortOrder) {
    case 'name':
      return poisByName;
    case 'featured':
      return sortPoisByKey(poisByName, (poi) => (poi.isHeadline ? 0 : 1));
    case 'wait':
      return sortPoisByKey(poisByName, (poi) => getWaitSortKey(poi, liveByPoiId));
    case 'distance':
      return sortPoisByDistance(poisByName, walkMetresByPoiId);
  }
}

/** Returns each non-empty group followed by its POIs, as one list for a virtualised view. */
export function groupPoisByType(pois: readonly Poi[]): PoiListItem[] {
  return POI_TYPES.flatMap((type) => {
    const group = { type, pois: pois.filter((poi) => poi.type === type) };
    return group.pois.length > 0 ? [group, ...group.pois] : [];
  });
}

export function isPoiGroup(item: PoiListItem): item is PoiGroup {
  return 'pois' in item;
}
