import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';

import { getPoiCategoryLabel } from '@/components/poi/poi-appearance';
import { buildSearchIndex } from '@/domain/poi/search';
import { i18n } from '@/i18n';
import type { Poi } from '@/store/api/generated';
import { selectMenus, selectPois } from '@/store/catalogue-slice';
import { selectLocale } from '@/store/settings-slice';

function getSearchKeywords(poi: Poi, t: TFunction): string {
  return [
    t(`explore.keywords.${poi.type}`),
    getPoiCategoryLabel(poi, t),
    poi.serviceKind && t(`explore.keywords.${poi.serviceKind}`),
    poi.serviceType && t(`poi.serviceType.${poi.serviceType}`),
    ...poi.dietaryOptions.map((option) => t(`poi.dietaryOption.${option}`)),
  ].join(' ');
}

/** Built on first use, and again only when the catalogue or the language changes. */
export const selectSearchIndex = createSelector(
  [selectPois, selectMenus, selectLocale],
  (pois, menus, locale) => {
    // Every POI asks for the same few labels, and a translation costs more than indexing it.
    const t = weakMapMemoize(i18n.getFixedT(locale));
    return buildSearchIndex(pois, menus, (poi) => getSearchKeywords(poi, t));
  },
);
