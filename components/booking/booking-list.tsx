import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { useTabBarClearance } from '@/components/ui/use-tab-bar-clearance';
import { VirtualList } from '@/components/ui/virtual-list';
import { spacing } from '@/constants/theme';
import type { BookingSummary } from '@/domain/bookings/summary';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useTheme } from '@/hooks/use-theme';

import { BookingCard } from './booking-card';

function renderCard({ item }: { item: BookingSummary }): ReactElement {
  return (
    <View style={styles.item}>
      <BookingCard summary={item} />
    </View>
  );
}

interface BookingListProps {
  summaries: readonly BookingSummary[];
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function BookingList({ summaries, emptyState, onRefresh }: BookingListProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useTabBarClearance();
  const { run, isRunning } = useAsyncAction();

  return (
    <VirtualList
      data={summaries}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      ListEmptyComponent={emptyState}
      refreshControl={
        <RefreshControl
          refreshing={isRunning}
          onRefresh={() => void run(onRefresh)}
          tintColor={colors.link}
        />
      }
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.md } });
