import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@/components/poi/poi-appearance';
import { Notice } from '@/components/ui/notice';
import { spacing } from '@/constants/theme';
import { clearFilters } from '@/domain/poi/filters';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { filtersChanged, selectFilters, selectSortOrder } from '@/store/filters-slice';
import { selectResortPosition } from '@/store/map-selectors';

import { listFilterLabels } from './filter-labels';

/** Explains why the list is shorter, or in another order, than the visitor may expect. */
export function ListNotices(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFilters);
  const labels = listFilterLabels(filters, t);
  const lacksPosition = useAppSelector(
    (state) => selectSortOrder(state) === 'distance' && selectResortPosition(state) === null,
  );

  return (
    <>
      {labels.length > 0 && (
        <Notice
          icon="filters"
          message={joinDetails(labels)}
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
