import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { EMPTY_FILTERS } from '@/domain/poi/filters';
import type { PoiGroup } from '@/domain/poi/sorting';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import {
  filtersChanged,
  parkSelected,
  selectFilters,
  selectSortOrder,
} from '@/store/filters-slice';
import { selectCurrentPark, selectExploreItems } from '@/store/poi-selectors';

import { ListNotices } from './list-notices';
import { ParkTabs } from './park-tabs';
import { PoiList } from './poi-list';
import { SortSheet } from './sort-sheet';
import { TypeChipRow } from './type-chip-row';

/** The filtered POIs of one park, grouped by type. */
export const ParkPois = memo(function ParkPois(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const parkId = useAppSelector(selectCurrentPark)?.id;
  const filters = useAppSelector(selectFilters);
  const sortOrder = useAppSelector(selectSortOrder);
  const items = useAppSelector(selectExploreItems);
  const isSingleColumn = useIsSingleColumn();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  function renderGroupHeader(group: PoiGroup): ReactElement {
    const sortAction = {
      label: t(`explore.sort.${sortOrder}`),
      onPress: () => setIsSortSheetOpen(true),
    };
    return (
      <SectionHeader
        title={t(`poi.types.${group.type}`)}
        count={group.pois.length}
        action={group === items[0] ? sortAction : undefined}
        style={styles.groupHeader}
      />
    );
  }

  const controls = (
    <>
      <View style={styles.tabs}>
        <ParkTabs parkId={parkId} onChange={(id) => dispatch(parkSelected(id))} />
      </View>
      <TypeChipRow />
    </>
  );

  // With large text the controls scroll with the list, which they would otherwise crowd out.
  return (
    <>
      {!isSingleColumn && controls}
      <PoiList
        items={items}
        scrollResetKey={JSON.stringify([parkId, filters, sortOrder])}
        renderGroupHeader={renderGroupHeader}
        riderHeightCm={filters.heightCm}
        ListHeaderComponent={
          <>
            {isSingleColumn && <View style={styles.scrollingControls}>{controls}</View>}
            <ListNotices />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="filters"
            accent="violet"
            title={t('explore.empty.title')}
            message={t('explore.empty.message')}
            action={{
              label: t('explore.empty.action'),
              onPress: () => dispatch(filtersChanged(EMPTY_FILTERS)),
            }}
          />
        }
      />
      {isSortSheetOpen && <SortSheet onClose={() => setIsSortSheetOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: 6 },
  scrollingControls: { marginHorizontal: -spacing.gutter },
  groupHeader: { paddingVertical: spacing.md },
});
