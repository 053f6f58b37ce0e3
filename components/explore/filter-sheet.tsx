import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { filtersChanged, parkSelected, selectFilters } from '@/store/filters-slice';
import { selectCurrentPark, selectMatchCount } from '@/store/poi-selectors';

import { FilterActions } from './filter-actions';
import { FilterForm } from './filter-form';
import { ParkTabs } from './park-tabs';

interface FilterSheetProps {
  onClose: () => void;
}

/** Edits a draft, initialised at mount, and stores it only when the visitor confirms. */
export function FilterSheet({ onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [filters, setFilters] = useState(useAppSelector(selectFilters));
  const [parkId, setParkId] = useState(useAppSelector(selectCurrentPark)?.id);
  const matchCount = useAppSelector((state) => selectMatchCount(state, filters, parkId));

  function applyDraft(): void {
    if (parkId !== undefined) dispatch(parkSelected(parkId));
    dispatch(filtersChanged(filters));
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('explore.filters.title')}
      footer={
        <FilterActions
          filters={filters}
          matchCount={matchCount}
          onChange={setFilters}
          onApply={applyDraft}
        />
      }
    >
      <ParkTabs parkId={parkId} onChange={setParkId} />
      <FilterForm filters={filters} onChange={setFilters} />
    </Sheet>
  );
}
