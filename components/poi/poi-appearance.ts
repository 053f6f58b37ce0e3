import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/icon';
import type { Accent } from '@/constants/theme';
import type { Intensity, PoiType, ServiceKind } from '@/domain/poi/attributes';
import type { Poi } from '@/store/api/generated';

export interface PoiSymbol {
  icon: IconName;
  accent: Accent;
}

export const TYPE_SYMBOLS: Record<PoiType, PoiSymbol> = {
  attraction: { icon: 'attraction', accent: 'blue' },
  show: { icon: 'show', accent: 'violet' },
  restaurant: { icon: 'dining', accent: 'green' },
  shop: { icon: 'shop', accent: 'pink' },
  service: { icon: 'info', accent: 'teal' },
};

export const INTENSITY_SYMBOLS: Record<Intensity, PoiSymbol> = {
  thrill: { icon: 'fire', accent: 'orange' },
  moderate: { icon: 'bolt', accent: 'violet' },
  gentle: { icon: 'leaf', accent: 'green' },
  children: { icon: 'balloon', accent: 'pink' },
};

const SERVICE_SYMBOLS: Record<ServiceKind, PoiSymbol> = {
  toilets: { icon: 'toilets', accent: 'teal' },
  first_aid: { icon: 'firstAid', accent: 'orange' },
  lockers: { icon: 'lockers', accent: 'violet' },
  baby_care: { icon: 'babyCare', accent: 'pink' },
  information: { icon: 'info', accent: 'blue' },
  lost_children: { icon: 'family', accent: 'orange' },
  atm: { icon: 'atm', accent: 'green' },
  water_fountain: { icon: 'water', accent: 'teal' },
  rental: { icon: 'stroller', accent: 'violet' },
  changing_rooms: { icon: 'hanger', accent: 'teal' },
  parking: { icon: 'parking', accent: 'blue' },
  entrance: { icon: 'gate', accent: 'blue' },
};

export function getPoiSymbol(poi: Poi): PoiSymbol {
  if (poi.intensity) return INTENSITY_SYMBOLS[poi.intensity];
  return poi.serviceKind ? SERVICE_SYMBOLS[poi.serviceKind] : TYPE_SYMBOLS[poi.type];
}

/** The most specific category of `poi`: its intensity, genre, cuisine, goods or service. */
export function getPoiCategoryLabel(poi: Poi, t: TFunction): string {
  if (poi.intensity) return t(`poi.intensity.${poi.intensity}`);
  if (poi.showCategory) return t(`poi.showCategory.${poi.showCategory}`);
  if (poi.cuisine) return t(`poi.cuisine.${poi.cuisine}`);
  if (poi.shopCategory) return t(`poi.shopCategory.${poi.shopCategory}`);
  if (poi.serviceKind) return t(`poi.serviceKind.${poi.serviceKind}`);
  return t(`poi.type.${poi.type}`);
}

/** Joins the parts that are present: "Cabo Norte · 4 min walk". */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
