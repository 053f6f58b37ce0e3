import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PoiRow } from '@/components/poi/poi-row';
import { useTabBarClearance } from '@/components/ui/use-tab-bar-clearance';
import { VirtualList } from '@/components/ui/virtual-list';
import { spacing } from '@/constants/theme';
import { isPoiGroup, type PoiGroup, type PoiListItem } from '@/domain/poi/sorting';

interface PoiListProps extends Pick<
  FlashListProps<PoiListItem>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  items: readonly PoiListItem[];
  /** The list returns to the top when this value changes, but not when only `items` does. */
  scrollResetKey: string;
  isParkShown?: boolean;
  riderHeightCm?: number | null;
  renderGroupHeader?: (group: PoiGroup) => ReactElement;
}

export function PoiList({
  items,
  scrollResetKey,
  isParkShown,
  riderHeightCm,
  renderGroupHeader,
  ...listProps
}: PoiListProps): ReactElement {
  const listRef = useRef<FlashListRef<PoiListItem>>(null);
  const paddingBottom = useTabBarClearance();
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <VirtualList
      {...listProps}
      ref={listRef}
      data={items}
      keyExtractor={(item) => (isPoiGroup(item) ? `group:${item.type}` : item.id)}
      getItemType={(item) => (isPoiGroup(item) ? 'group' : 'poi')}
      renderItem={({ item }) =>
        isPoiGroup(item) ? (
          (renderGroupHeader?.(item) ?? null)
        ) : (
          <PoiRow
            poi={item}
            isParkShown={isParkShown}
            riderHeightCm={riderHeightCm}
            style={styles.row}
          />
        )
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: 10 },
});
