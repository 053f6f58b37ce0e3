import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getPoiCategoryLabel } from '@/components/poi/poi-appearance';
import { buildSearchIndex, searchPois } from '@/domain/poi/search';
import { useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectMenus, selectPois } from '@/store/catalogue-slice';
import { selectSearchCandidates } from '@/store/poi-selectors';

function getSearchKeywords(poi: Poi, t: TFunction): string {
  return [
    t(`explore.keywords.${poi.type}`),
    getPoiCategoryLabel(poi, t),
    poi.serviceKind && t(`explore.keywords.${poi.serviceKind}`),
    poi.serviceType && t(`poi.serviceType.${poi.serviceType}`),
    ...poi.dietaryOptions.map((option) => t(`poi.dietaryOption.${option}`)),
  ].join(' ');
}

/** Searches the whole resort. The index is built at mount and when the catalogue or language changes. */
export function usePoiSearch(query: string): Poi[] {
  const { t } = useTranslation();
  const pois = useAppSelector(selectPois);
  const menus = useAppSelector(selectMenus);
  const candidates = useAppSelector(selectSearchCandidates);
  const index = useMemo(
    () => buildSearchIndex(pois, menus, (poi) => getSearchKeywords(poi, t)),
    [menus, pois, t],
  );

  return useMemo(() => searchPois(index, candidates, query), [candidates, index, query]);
}
