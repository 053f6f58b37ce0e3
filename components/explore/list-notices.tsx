import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import { clearFilters, countActiveFilters } from '@/domain/poi/filters';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { filtersChanged, selectFilters, selectSortOrder } from '@/store/filters-slice';
import { selectResortPosition } from '@/store/map-selectors';

/** Explains why the list is shorter, or in another order, than the visitor may expect. */
export function ListNotices(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFilters);
  const count = countActiveFilters(filters);
  const lacksPosition = useAppSelector(
    (state) => selectSortOrder(state) === 'distance' && selectResortPosition(state) === null,
  );

  return (
    <>
      {count > 0 && (
        <Notice
          icon="filters"
          message={t('explore.filters.activeCount', { count })}
          action={{
            label: t('explore.filters.clear'),
            onPress: () => dispatch(filtersChanged(clearFilters(filters))),
          }}
          style={styles.notice}
        />
      )}
      {lacksPosition && (
        <Notice
          tone="neutral"
          icon="locate"
          message={t('explore.sort.fallback')}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.xs },
});
