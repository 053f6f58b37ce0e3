import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { POI_TYPES, type PoiType } from '@/domain/poi/attributes';
import { setFilterTypes } from '@/domain/poi/filters';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { filtersChanged, selectFilters } from '@/store/filters-slice';

/** Switches to one type in a tap. Several types are combined in the filter sheet. */
export function TypeChipRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFilters);

  function showTypes(types: PoiType[]): void {
    dispatch(filtersChanged(setFilterTypes(filters, types)));
  }

  return (
    <ChipRow>
      <Chip
        label={t('explore.allTypes')}
        isSelected={filters.types.length === 0}
        onPress={() => showTypes([])}
      />
      {POI_TYPES.map((type) => {
        const isSelected = filters.types.includes(type);
        return (
          <Chip
            key={type}
            label={t(`poi.types.${type}`)}
            isSelected={isSelected}
            onPress={() =>
              showTypes(isSelected ? filters.types.filter((other) => other !== type) : [type])
            }
          />
        );
      })}
    </ChipRow>
  );
}
