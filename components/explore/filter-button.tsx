import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { countActiveFilters } from '@/domain/poi/filters';
import { useAppSelector } from '@/hooks/use-store';
import { selectFilters } from '@/store/filters-slice';

import { FilterSheet } from './filter-sheet';

export function FilterButton({ variant }: { variant?: 'outline' | 'floating' }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = countActiveFilters(useAppSelector(selectFilters));

  return (
    <>
      <IconButton
        icon="filters"
        variant={variant}
        label={
          count > 0 ? t('explore.filters.buttonActive', { count }) : t('explore.filters.title')
        }
        badgeCount={count}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
