import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { DIETARY_OPTIONS } from '@/domain/poi/attributes';
import { type PoiFilters, toggleValue } from '@/domain/poi/filters';

interface QuickFiltersProps {
  filters: PoiFilters;
  onChange: (filters: PoiFilters) => void;
}

export function QuickFilters({ filters, onChange }: QuickFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { serviceTypes, dietaryOptions, isOpenNow } = filters;

  return (
    <ChipRow>
      <Chip
        label={t('poi.serviceType.table')}
        isSelected={serviceTypes.includes('table')}
        onPress={() => onChange({ ...filters, serviceTypes: toggleValue(serviceTypes, 'table') })}
      />
      <Chip
        label={t('explore.filters.openNow')}
        isSelected={isOpenNow}
        onPress={() => onChange({ ...filters, isOpenNow: !isOpenNow })}
      />
      {DIETARY_OPTIONS.map((option) => (
        <Chip
          key={option}
          label={t(`poi.dietaryOption.${option}`)}
          isSelected={dietaryOptions.includes(option)}
          onPress={() =>
            onChange({ ...filters, dietaryOptions: toggleValue(dietaryOptions, option) })
          }
        />
      ))}
    </ChipRow>
  );
}
