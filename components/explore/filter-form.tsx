import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PartyFilter } from '@/components/party/party-filter';
import { INTENSITY_SYMBOLS } from '@/components/poi/poi-appearance';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { INTENSITIES, POI_TYPES, SHOP_CATEGORIES, SHOW_CATEGORIES } from '@/domain/poi/attributes';
import { setFilterTypes, updateFilters, type PoiFilters } from '@/domain/poi/filters';

import { HeightFilter } from './height-filter';
import { OptionChips } from './option-chips';
import { RestaurantFilterChips } from './restaurant-filter-chips';

interface FilterFormProps {
  filters: PoiFilters;
  onChange: (filters: PoiFilters) => void;
}

export function FilterForm({ filters, onChange }: FilterFormProps): ReactElement {
  const { t } = useTranslation();

  function applyChanges(changes: Partial<PoiFilters>): void {
    onChange(updateFilters(filters, changes));
  }

  return (
    <>
      <ChipGroup>
        <Chip
          icon="clock"
          label={t('explore.filters.openNow')}
          isSelected={filters.isOpenNow}
          onPress={() => applyChanges({ isOpenNow: !filters.isOpenNow })}
        />
        <Chip
          icon="accessible"
          label={t('poi.stepFree')}
          isSelected={filters.isStepFree}
          onPress={() => applyChanges({ isStepFree: !filters.isStepFree })}
        />
        <Chip
          icon="indoor"
          label={t('poi.indoor')}
          isSelected={filters.isIndoor}
          onPress={() => applyChanges({ isIndoor: !filters.isIndoor })}
        />
      </ChipGroup>
      {/* Near the top, where the keyboard and the footer cannot cover it. */}
      <HeightFilter
        heightCm={filters.heightCm}
        onChange={(heightCm) => applyChanges({ heightCm })}
      />
      <OptionChips
        title={t('explore.filters.type')}
        options={POI_TYPES}
        selection={filters.types}
        getLabel={(type) => t(`poi.types.${type}`)}
        onChange={(types) => onChange(setFilterTypes(filters, types))}
      />
      <OptionChips
        title={t('explore.filters.intensity')}
        options={INTENSITIES}
        selection={filters.intensities}
        getLabel={(intensity) => t(`poi.intensity.${intensity}`)}
        getIcon={(intensity) => INTENSITY_SYMBOLS[intensity].icon}
        onChange={(intensities) => applyChanges({ intensities })}
      />
      <PartyFilter
        isEnabled={filters.isForWholeParty}
        onChange={(isForWholeParty) => applyChanges({ isForWholeParty })}
      />
      <OptionChips
        title={t('explore.filters.showCategory')}
        options={SHOW_CATEGORIES}
        selection={filters.showCategories}
        getLabel={(category) => t(`poi.showCategory.${category}`)}
        onChange={(showCategories) => applyChanges({ showCategories })}
      >
        <Chip
          icon="family"
          label={t('poi.goodWithChildren')}
          isSelected={filters.isGoodWithChildren}
          onPress={() => applyChanges({ isGoodWithChildren: !filters.isGoodWithChildren })}
        />
      </OptionChips>
      <OptionChips
        title={t('explore.filters.shopCategory')}
        options={SHOP_CATEGORIES}
        selection={filters.shopCategories}
        getLabel={(category) => t(`poi.shopCategory.${category}`)}
        onChange={(shopCategories) => applyChanges({ shopCategories })}
      />
      <RestaurantFilterChips filters={filters} onChange={applyChanges} />
    </>
  );
}
