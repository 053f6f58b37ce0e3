import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { spacing } from '@/constants/theme';
import { clearFilters, countActiveFilters } from '@/domain/poi/filters';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { filtersChanged, parkSelected, selectFilters } from '@/store/filters-slice';
import { selectCurrentPark, selectMatchCount } from '@/store/poi-selectors';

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
        <View style={styles.actions}>
          <Button
            label={t('explore.filters.clear')}
            variant="neutral"
            isDisabled={countActiveFilters(filters) === 0}
            onPress={() => setFilters(clearFilters(filters))}
            style={styles.clearButton}
          />
          <Button
            label={
              matchCount === 0
                ? t('explore.filters.noResults')
                : t('explore.filters.showResults', { count: matchCount })
            }
            isDisabled={matchCount === 0}
            onPress={applyDraft}
            style={styles.applyButton}
          />
        </View>
      }
    >
      <ParkTabs parkId={parkId} onChange={setParkId} />
      <FilterForm filters={filters} onChange={setFilters} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  clearButton: { maxWidth: '42%' },
  applyButton: { flex: 1 },
});
