import type { TFunction } from 'i18next';

import type { PoiFilters } from '@/domain/poi/filters';

/** Names each filter that `countActiveFilters` counts, in the order of the filter sheet. */
export function listFilterLabels(filters: PoiFilters, t: TFunction): string[] {
  return [
    filters.isOpenNow && t('explore.filters.openNow'),
    filters.isStepFree && t('poi.stepFree'),
    filters.isIndoor && t('poi.indoor'),
    filters.heightCm !== null && t('poi.centimetres', { height: filters.heightCm }),
    ...filters.intensities.map((value) => t(`poi.intensity.${value}`)),
    filters.isForWholeParty && t('party.filter.title'),
    ...filters.showCategories.map((value) => t(`poi.showCategory.${value}`)),
    filters.isGoodWithChildren && t('poi.goodWithChildren'),
    ...filters.shopCategories.map((value) => t(`poi.shopCategory.${value}`)),
    ...filters.cuisines.map((value) => t(`poi.cuisine.${value}`)),
    ...filters.serviceTypes.map((value) => t(`poi.serviceType.${value}`)),
    ...filters.dietaryOptions.map((value) => t(`poi.dietaryOption.${value}`)),
  ].filter((label) => label !== false);
}
