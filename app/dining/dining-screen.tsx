import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { QuickFilters } from '@/components/dining/quick-filters';
import { RestaurantFilterButton } from '@/components/dining/restaurant-filter-button';
import { RestaurantList } from '@/components/dining/restaurant-list';
import { CatalogueGate } from '@/components/poi/catalogue-gate';
import { ConnectionBanner } from '@/components/poi/connection-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { countActiveFilters, EMPTY_FILTERS, type PoiFilters } from '@/domain/poi/filters';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useAppSelector } from '@/hooks/use-store';
import { useLocationTracking } from '@/hooks/use-user-location';
import { selectCatalogue } from '@/store/catalogue-slice';
import { selectPoisByFilters } from '@/store/dining-selectors';

const ALL_RESTAURANTS: PoiFilters = { ...EMPTY_FILTERS, types: ['restaurant'] };

/** Its filters are its own: they span the resort, and leave those of Explore and Map alone. */
export function DiningScreen(): ReactElement {
  const { t } = useTranslation();
  const hasCatalogue = useAppSelector((state) => selectCatalogue(state) !== null);
  const [filters, setFilters] = useState(ALL_RESTAURANTS);
  const restaurants = useAppSelector((state) => selectPoisByFilters(state, filters), shallowEqual);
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
      isScrollable={!hasCatalogue}
      banner={<ConnectionBanner />}
      headerRight={
        hasCatalogue && <RestaurantFilterButton filters={filters} onChange={setFilters} />
      }
    >
      <CatalogueGate>
        <QuickFilters filters={filters} onChange={setFilters} />
        <RestaurantList
          // New filters start from the top of the list.
          key={JSON.stringify(filters)}
          restaurants={restaurants}
          emptyState={emptyState}
        />
      </CatalogueGate>
    </Screen>
  );
}
