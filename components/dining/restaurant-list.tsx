import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import { useTabBarClearance } from '@/components/ui/use-tab-bar-clearance';
import { VirtualList } from '@/components/ui/virtual-list';
import { spacing } from '@/constants/theme';
import { groupRestaurants, type RestaurantSection } from '@/domain/dining/restaurants';
import { useAppSelector } from '@/hooks/use-store';
import type { Poi } from '@/store/api/generated';
import { selectParks } from '@/store/catalogue-slice';

import { RestaurantRow } from './restaurant-row';

type ListItem = RestaurantSection | Poi;

function isSection(item: ListItem): item is RestaurantSection {
  return 'area' in item;
}

function getItemKey(item: ListItem): string {
  if (!isSection(item)) return item.id;
  return `section:${typeof item.area === 'string' ? item.area : item.area.id}`;
}

function AreaHeader({ area, data }: RestaurantSection): ReactElement {
  const { t } = useTranslation();
  const title = typeof area === 'string' ? t(`dining.list.${area}`) : area.name;
  return <SectionHeader title={title} count={data.length} style={styles.header} />;
}

interface RestaurantListProps {
  restaurants: Poi[];
  emptyState: ReactElement;
}

export function RestaurantList({ restaurants, emptyState }: RestaurantListProps): ReactElement {
  const sections = groupRestaurants(restaurants, useAppSelector(selectParks));
  const paddingBottom = useTabBarClearance();

  return (
    <VirtualList<ListItem>
      data={sections.flatMap((section) => [section, ...section.data])}
      keyExtractor={getItemKey}
      getItemType={(item) => (isSection(item) ? 'section' : 'restaurant')}
      renderItem={({ item }) =>
        isSection(item) ? <AreaHeader {...item} /> : <RestaurantRow restaurant={item} />
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
});
