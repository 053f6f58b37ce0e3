import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { clearFilters, countActiveFilters, type PoiFilters } from '@/domain/poi/filters';

interface FilterActionsProps {
  filters: PoiFilters;
  matchCount: number;
  onChange: (filters: PoiFilters) => void;
  onApply: () => void;
}

/** The footer of a filter sheet. */
export function FilterActions({
  filters,
  matchCount,
  onChange,
  onApply,
}: FilterActionsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.actions}>
      <Button
        label={t('explore.filters.clear')}
        variant="neutral"
        isDisabled={countActiveFilters(filters) === 0}
        onPress={() => onChange(clearFilters(filters))}
        style={styles.clearButton}
      />
      <Button
        label={
          matchCount === 0
            ? t('explore.filters.noResults')
            : t('explore.filters.showResults', { count: matchCount })
        }
        isDisabled={matchCount === 0}
        onPress={onApply}
        style={styles.applyButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  clearButton: { maxWidth: '42%' },
  applyButton: { flex: 1 },
});
