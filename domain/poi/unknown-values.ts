// An installed app outlives server releases, so a reply may hold enum values that it has no
// label or icon for. These functions replace them once, before the reply is stored.
import type { Catalogue, Poi, PoiLive } from '@/store/api/generated';

import {
  CUISINES,
  DIETARY_OPTIONS,
  INTENSITIES,
  POI_STATUSES,
  POI_TYPES,
  SERVICE_KINDS,
  SERVICE_TYPES,
  SHOP_CATEGORIES,
  SHOW_CATEGORIES,
} from './attributes';

function findKnown<Value>(knownValues: readonly Value[], value: Value | null): Value | null {
  return knownValues.find((knownValue) => knownValue === value) ?? null;
}

function removeUnknownAttributes(poi: Poi): Poi {
  return {
    ...poi,
    intensity: findKnown(INTENSITIES, poi.intensity),
    showCategory: findKnown(SHOW_CATEGORIES, poi.showCategory),
    shopCategory: findKnown(SHOP_CATEGORIES, poi.shopCategory),
    cuisine: findKnown(CUISINES, poi.cuisine),
    serviceType: findKnown(SERVICE_TYPES, poi.serviceType),
    serviceKind: findKnown(SERVICE_KINDS, poi.serviceKind),
    dietaryOptions: poi.dietaryOptions.filter((option) => DIETARY_OPTIONS.includes(option)),
  };
}

/** Removes POIs of an unknown type. Allergens stay: a dish must not appear to have none. */
export function removeUnknownValues(catalogue: Catalogue): Catalogue {
  const pois = catalogue.pois.filter((poi) => POI_TYPES.includes(poi.type));
  return { ...catalogue, pois: pois.map(removeUnknownAttributes) };
}

/** Any status other than `open` is a kind of closure. */
export function replaceUnknownStatus(live: PoiLive): PoiLive {
  return POI_STATUSES.includes(live.status) ? live : { ...live, status: 'closed' };
}
