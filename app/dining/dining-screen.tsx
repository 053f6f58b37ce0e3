import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuickFilters } from '@/components/dining/quick-filters';
import { RestaurantFilterButton } from '@/components/dining/restaurant-filter-button';
import { RestaurantList } from '@/components/dining/restaurant-list';
import { CatalogueGate } from '@/components/poi/catalogue-gate';
import { ConnectionBanner } from '@/components/poi/connection-banner';
import { PoiListSkeleton } from '@/components/poi/poi-list-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import {
  countActiveFilters,
  EMPTY_FILTERS,
  filterPois,
  type PoiFilters,
} from '@/domain/poi/filters';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useAppSelector } from '@/hooks/use-store';
import { useLocationTracking } from '@/hooks/use-user-location';
import { selectPois } from '@/store/catalogue-slice';
import { selectLiveByPoiId } from '@/store/live-slice';

const ALL_RESTAURANTS: PoiFilters = { ...EMPTY_FILTERS, types: ['restaurant'] };

/** Its filters are its own: they span the resort, and leave those of Explore and Map alone. */
export function DiningScreen(): ReactElement {
  const { t } = useTranslation();
  const pois = useAppSelector(selectPois);
  const liveByPoiId = useAppSelector(selectLiveByPoiId);
  const [filters, setFilters] = useState(ALL_RESTAURANTS);
  useLiveUpdates();
  useLocationTracking();

  const emptyState =
    countActiveFilters(filters) > 0 ? (
      <EmptyState
        icon="dining"
        accent="green"
        title={t('dining.list.noMatchTitle')}
        message={t('dining.list.noMatch')}
        action={{ label: t('explore.filters.clear'), onPress: () => setFilters(ALL_RESTAURANTS) }}
      />
    ) : (
      <EmptyState
        icon="dining"
        accent="green"
        title={t('dining.list.emptyTitle')}
        message={t('dining.list.empty')}
      />
    );

  return (
    <Screen
      title={t('dining.title')}
      isScrollable={false}
      banner={<ConnectionBanner />}
      headerRight={
        pois.length > 0 && (
          <RestaurantFilterButton
            filters={filters}
            countMatches={(draft) => filterPois(pois, draft, liveByPoiId).length}
            onChange={setFilters}
          />
        )
      }
    >
      <CatalogueGate
        skeleton={
          <View style={styles.skeleton}>
            <PoiListSkeleton />
          </View>
        }
      >
        <QuickFilters filters={filters} onChange={setFilters} />
        <RestaurantList
          // New filters start from the top of the list.
          key={JSON.stringify(filters)}
          restaurants={filterPois(pois, filters, liveByPoiId)}
          emptyState={emptyState}
        />
      </CatalogueGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
});
