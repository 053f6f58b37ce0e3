import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { TabScreenProps } from '@/app/navigation/routes';
import { FilterButton } from '@/components/explore/filter-button';
import { ParkPois } from '@/components/explore/park-pois';
import { selectSearchIndex } from '@/components/explore/search-index';
import { SearchResults } from '@/components/explore/search-results';
import { CatalogueGate } from '@/components/poi/catalogue-gate';
import { ConnectionBanner } from '@/components/poi/connection-banner';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { spacing } from '@/constants/theme';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/use-store';
import { useLocationTracking } from '@/hooks/use-user-location';
import { selectCatalogue } from '@/store/catalogue-slice';
import { parkSelected } from '@/store/filters-slice';

export function ExploreScreen({ route: { params } }: TabScreenProps<'Explore'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const hasCatalogue = useAppSelector((state) => selectCatalogue(state) !== null);
  const isSingleColumn = useIsSingleColumn();
  const searchRef = useRef<TextInput>(null);
  // A query belongs to the params it was typed under, so a link from another screen clears it.
  const [search, setSearch] = useState({ params, text: '' });
  const searchText = search.params === params ? search.text : '';
  // A keystroke renders only the field; the memoised lists follow in a render that can be interrupted.
  const query = useDeferredValue(searchText.trim());
  useLiveUpdates();
  useLocationTracking();

  useEffect(() => {
    if (params?.parkId) dispatch(parkSelected(params.parkId));
    if (params?.focusSearch) searchRef.current?.focus();
  }, [dispatch, params]);

  const header = (
    <>
      <View style={styles.header}>
        <SearchField
          ref={searchRef}
          label={t('explore.search.label')}
          placeholder={t(isSingleColumn ? 'home.search' : 'explore.search.placeholder')}
          value={searchText}
          // Builds the index while the keyboard opens, ahead of the first keystroke.
          onFocus={() => selectSearchIndex(store.getState())}
          onChangeText={(text) => setSearch({ params, text })}
          style={styles.search}
        />
        {hasCatalogue && query === '' && <FilterButton />}
      </View>
      <ConnectionBanner />
    </>
  );

  return (
    <Screen banner={header} isScrollable={!hasCatalogue}>
      <CatalogueGate>{query === '' ? <ParkPois /> : <SearchResults query={query} />}</CatalogueGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  search: { flex: 1 },
});
