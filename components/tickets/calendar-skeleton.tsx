import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { radius, spacing } from '@/constants/theme';

const WEEK_KEYS = [0, 1, 2, 3, 4];
const DAY_KEYS = [0, 1, 2, 3, 4, 5, 6];

export function CalendarSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.calendar}>
      <Skeleton height={24} width="40%" />
      {WEEK_KEYS.map((weekKey) => (
        <View key={weekKey} style={styles.week}>
          {DAY_KEYS.map((dayKey) => (
            <Skeleton key={dayKey} height={40} radius={radius.md} style={styles.day} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingTop: spacing.md },
  week: { flexDirection: 'row', gap: spacing.md },
  day: { flex: 1 },
});
