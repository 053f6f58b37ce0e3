import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterActions } from '@/components/explore/filter-actions';
import { RestaurantFilterChips } from '@/components/explore/restaurant-filter-chips';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { countActiveFilters, type PoiFilters } from '@/domain/poi/filters';
import { useAppSelector } from '@/hooks/use-store';
import { selectPoisByFilters } from '@/store/dining-selectors';

interface RestaurantFilterButtonProps {
  filters: PoiFilters;
  onChange: (filters: PoiFilters) => void;
}

/** Opens a sheet that edits a draft of `filters`, and reports it only when the visitor confirms. */
export function RestaurantFilterButton({
  filters,
  onChange,
}: RestaurantFilterButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(filters);
  const matchCount = useAppSelector((state) => selectPoisByFilters(state, draft).length);
  const count = countActiveFilters(filters);

  function openSheet(): void {
    setDraft(filters);
    setIsOpen(true);
  }

  function applyDraft(): void {
    onChange(draft);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon="filters"
        label={
          count > 0 ? t('explore.filters.buttonActive', { count }) : t('explore.filters.title')
        }
        badgeCount={count}
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        title={t('explore.filters.title')}
        onClose={() => setIsOpen(false)}
        footer={
          <FilterActions
            filters={draft}
            matchCount={matchCount}
            onChange={setDraft}
            onApply={applyDraft}
          />
        }
      >
        <RestaurantFilterChips
          filters={draft}
          onChange={(changes) => setDraft({ ...draft, ...changes })}
        />
      </Sheet>
    </>
  );
}
