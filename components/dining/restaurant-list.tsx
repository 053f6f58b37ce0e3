import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import { useTabBarClearance } from '@/components/ui/use-tab-bar-clearance';
import { spacing } from '@/constants/theme';
import { groupRestaurants } from '@/domain/dining/restaurants';
import { useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectParks } from '@/store/catalogue-slice';

import { RestaurantRow } from './restaurant-row';

interface RestaurantListProps {
  restaurants: Poi[];
  emptyState: ReactElement;
}

export function RestaurantList({ restaurants, emptyState }: RestaurantListProps): ReactElement {
  const { t } = useTranslation();
  const parks = useAppSelector(selectParks);
  const paddingBottom = useTabBarClearance();

  return (
    <SectionList
      sections={groupRestaurants(restaurants, parks)}
      renderItem={({ item }) => <RestaurantRow restaurant={item} />}
      renderSectionHeader={({ section: { area, data } }) => (
        <SectionHeader
          title={typeof area === 'string' ? t(`dining.list.${area}`) : area.name}
          count={data.length}
          style={styles.header}
        />
      )}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  header: { paddingVertical: spacing.md },
});
