import { canEveryoneRide, type PartyMember } from '@/domain/party';
import type { Poi, PoiLive } from '@/store/api/generated';

import {
  POI_TYPES,
  type Cuisine,
  type DietaryOption,
  type Intensity,
  type PoiType,
  type ServiceType,
  type ShopCategory,
  type ShowCategory,
} from './attributes';
import { canRide } from './heights';

/** An empty list, false and null each mean "no restriction". */
export interface PoiFilters {
  types: PoiType[];
  intensities: Intensity[];
  heightCm: number | null;
  isForWholeParty: boolean;
  showCategories: ShowCategory[];
  isGoodWithChildren: boolean;
  cuisines: Cuisine[];
  serviceTypes: ServiceType[];
  dietaryOptions: DietaryOption[];
  shopCategories: ShopCategory[];
  isOpenNow: boolean;
  isStepFree: boolean;
  isIndoor: boolean;
}

export type LiveByPoiId = Readonly<Record<string, PoiLive>>;

type FilterKey = keyof PoiFilters;

export const EMPTY_FILTERS: PoiFilters = {
  types: [],
  intensities: [],
  heightCm: null,
  isForWholeParty: false,
  showCategories: [],
  isGoodWithChildren: false,
  cuisines: [],
  serviceTypes: [],
  dietaryOptions: [],
  shopCategories: [],
  isOpenNow: false,
  isStepFree: false,
  isIndoor: false,
};

/** The filters that narrow only one type. */
const FILTER_KEYS_BY_TYPE: Record<PoiType, FilterKey[]> = {
  attraction: ['intensities', 'heightCm', 'isForWholeParty'],
  show: ['showCategories', 'isGoodWithChildren'],
  restaurant: ['cuisines', 'serviceTypes', 'dietaryOptions'],
  shop: ['shopCategories'],
  service: [],
};

function countSelections(value: PoiFilters[FilterKey]): number {
  if (Array.isArray(value)) return value.length;
  return value === null || value === false ? 0 : 1;
}

/** Types are not counted: the chip row always shows them. */
export function countActiveFilters({ types: _types, ...refinements }: PoiFilters): number {
  return Object.values(refinements).reduce<number>(
    (count, value) => count + countSelections(value),
    0,
  );
}

/** Resets the filters that `countActiveFilters` counts, and keeps the selected types. */
export function clearFilters(filters: PoiFilters): PoiFilters {
  return { ...EMPTY_FILTERS, types: filters.types };
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Applies `changes`, and selects each type whose own filter is then active. */
export function updateFilters(
  filters: PoiFilters,
  changes: Partial<Omit<PoiFilters, 'types'>>,
): PoiFilters {
  const updated = { ...filters, ...changes };
  const types = POI_TYPES.filter(
    (type) =>
      updated.types.includes(type) ||
      FILTER_KEYS_BY_TYPE[type].some((key) => countSelections(updated[key]) > 0),
  );
  return { ...updated, types };
}

/** Selects exactly `types`, and resets the own filters of every other type. */
export function setFilterTypes(filters: PoiFilters, types: PoiType[]): PoiFilters {
  const resetKeys = POI_TYPES.filter((type) => !types.includes(type)).flatMap(
    (type) => FILTER_KEYS_BY_TYPE[type],
  );
  return {
    ...filters,
    ...Object.fromEntries(resetKeys.map((key) => [key, EMPTY_FILTERS[key]])),
    types,
  };
}

function matchesAny<Value>(selection: readonly Value[], value: Value | null | undefined): boolean {
  return selection.length === 0 || (value != null && selection.includes(value));
}

function matchesTypeFilters(poi: Poi, filters: PoiFilters, party: readonly PartyMember[]): boolean {
  switch (poi.type) {
    case 'attraction':
      return (
        matchesAny(filters.intensities, poi.intensity) &&
        (filters.heightCm === null || canRide(poi, filters.heightCm)) &&
        (!filters.isForWholeParty || canEveryoneRide(poi, party))
      );
    case 'show':
      return (
        matchesAny(filters.showCategories, poi.showCategory) &&
        (!filters.isGoodWithChildren || poi.isGoodWithChildren)
      );
    case 'restaurant':
      return (
        matchesAny(filters.cuisines, poi.cuisine) &&
        matchesAny(filters.serviceTypes, poi.serviceType) &&
        (filters.dietaryOptions.length === 0 ||
          poi.dietaryOptions.some((option) => filters.dietaryOptions.includes(option)))
      );
    case 'shop':
      return matchesAny(filters.shopCategories, poi.shopCategory);
    case 'service':
      return true;
  }
}

/** Combines values with OR within a group and AND across groups; keeps the order of `pois`. */
export function filterPois(
  pois: readonly Poi[],
  filters: PoiFilters,
  liveByPoiId: LiveByPoiId,
  party: readonly PartyMember[] = [],
): Poi[] {
  return pois.filter(
    (poi) =>
      matchesAny(filters.types, poi.type) &&
      matchesTypeFilters(poi, filters, party) &&
      (!filters.isStepFree || poi.isStepFree) &&
      (!filters.isIndoor || poi.isIndoor) &&
      (!filters.isOpenNow || liveByPoiId[poi.id]?.status === 'open'),
  );
}
