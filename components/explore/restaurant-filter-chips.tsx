import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CUISINES, DIETARY_OPTIONS, SERVICE_TYPES } from '@/domain/poi/attributes';
import type { PoiFilters } from '@/domain/poi/filters';

import { OptionChips } from './option-chips';

interface RestaurantFilterChipsProps {
  filters: PoiFilters;
  onChange: (changes: Partial<PoiFilters>) => void;
}

export function RestaurantFilterChips({
  filters,
  onChange,
}: RestaurantFilterChipsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <OptionChips
        title={t('poi.facts.cuisine')}
        options={CUISINES}
        selection={filters.cuisines}
        getLabel={(cuisine) => t(`poi.cuisine.${cuisine}`)}
        onChange={(cuisines) => onChange({ cuisines })}
      />
      <OptionChips
        title={t('explore.filters.serviceType')}
        options={SERVICE_TYPES}
        selection={filters.serviceTypes}
        getLabel={(serviceType) => t(`poi.serviceType.${serviceType}`)}
        onChange={(serviceTypes) => onChange({ serviceTypes })}
      />
      <OptionChips
        title={t('explore.filters.diet')}
        options={DIETARY_OPTIONS}
        selection={filters.dietaryOptions}
        getLabel={(option) => t(`poi.dietaryOption.${option}`)}
        onChange={(dietaryOptions) => onChange({ dietaryOptions })}
      />
    </>
  );
}
